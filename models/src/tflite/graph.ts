export type TensorType = 'float32' | 'int32' | 'uint8';
export type TensorData = Float32Array | Int32Array | Uint8Array;

/** One scalar field of an options table. Enumerations and booleans are `int8`. */
export type OptionField = readonly [type: 'int8' | 'int32', value: number];

/** A builtin operator, in the numbering of TensorFlow Lite's `schema.fbs`. */
export interface Operator {
  /** The `BuiltinOperator` value. */
  code: number;
  inputs: readonly Tensor[];
  /** The `BuiltinOptions` union member and its fields, in the order of their declaration. */
  options?: { type: number; fields: readonly OptionField[] };
}

/** A graph node: a constant (`data`), an operator's result (`operator`), or else a model input. */
export interface Tensor {
  shape: readonly number[];
  type: TensorType;
  data?: TensorData;
  operator?: Operator;
}

export function countElements(shape: readonly number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

export function createInput(shape: readonly number[], type: TensorType = 'float32'): Tensor {
  return { shape, type };
}

function getTensorType(data: TensorData): TensorType {
  if (data instanceof Float32Array) return 'float32';
  return data instanceof Int32Array ? 'int32' : 'uint8';
}

export function createConstant(data: TensorData, shape: readonly number[] = [data.length]): Tensor {
  if (data.length !== countElements(shape)) {
    throw new Error(`data has ${data.length} elements, but shape is [${shape.join(', ')}].`);
  }
  return { shape, type: getTensorType(data), data };
}

/** Returns the output tensor of `operator`. */
export function applyOperator(
  operator: Operator,
  shape: readonly number[],
  type: TensorType = 'float32',
): Tensor {
  return { shape, type, operator };
}
