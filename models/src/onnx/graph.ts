import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT64 } = TensorProto.DataType;

const IR_VERSION = 7;
const OPERATOR_SET_VERSION = 12;

/** Plain numbers are integers. */
export type Attributes = Record<string, number | number[] | string | { float: number }>;

/** A tensor in an ONNX graph, described by how it is computed. */
export type Value =
  | { kind: 'input' }
  | { kind: 'constant'; data: Float32Array | BigInt64Array; shape: number[] }
  | { kind: 'operator'; operator: string; inputs: Value[]; attributes: Attributes };

export function createFloats(values: ArrayLike<number>, shape = [values.length]): Value {
  return { kind: 'constant', data: new Float32Array(values), shape };
}

export function createIntegers(values: number[]): Value {
  return { kind: 'constant', data: BigInt64Array.from(values, BigInt), shape: [values.length] };
}

export function applyOperator(
  operator: string,
  inputs: Value[],
  attributes: Attributes = {},
): Value {
  return { kind: 'operator', operator, inputs, attributes };
}

function encodeAttributes(attributes: Attributes): Onnx.IAttributeProto[] {
  const types = AttributeProto.AttributeType;
  return Object.entries(attributes).map(([name, value]) => {
    if (typeof value === 'number') return { name, type: types.INT, i: value };
    if (typeof value === 'string') return { name, type: types.STRING, s: Buffer.from(value) };
    if (Array.isArray(value)) return { name, type: types.INTS, ints: value };
    return { name, type: types.FLOAT, f: value.float };
  });
}

/** Serializes the graph that computes `outputs` from one float tensor, which is named `input`. */
export function serializeGraph(inputShape: number[], outputs: Value[]): Uint8Array {
  const nodes: Onnx.INodeProto[] = [];
  const constants: Onnx.ITensorProto[] = [];
  const names = new Map<Value, string>();

  function addValue(value: Value): string {
    if (value.kind === 'input') return 'input';
    const existingName = names.get(value);
    if (existingName) return existingName;
    const name = `tensor${names.size}`;
    names.set(value, name);
    if (value.kind === 'constant') {
      const dataType = value.data instanceof Float32Array ? FLOAT : INT64;
      const rawData = new Uint8Array(value.data.buffer);
      constants.push({ name, dataType, dims: value.shape, rawData });
    } else {
      const input = value.inputs.map(addValue);
      const attribute = encodeAttributes(value.attributes);
      nodes.push({ opType: value.operator, input, output: [name], attribute });
    }
    return name;
  }

  const shape = { dim: inputShape.map((dimValue) => ({ dimValue })) };
  const input = [{ name: 'input', type: { tensorType: { elemType: FLOAT, shape } } }];
  const output = outputs.map((value) => ({
    name: addValue(value),
    type: { tensorType: { elemType: FLOAT } },
  }));
  return ModelProto.encode({
    irVersion: IR_VERSION,
    opsetImport: [{ version: OPERATOR_SET_VERSION }],
    graph: { name: 'main', input, output, node: nodes, initializer: constants },
  }).finish();
}
