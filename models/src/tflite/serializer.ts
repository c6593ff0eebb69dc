import { Builder } from 'flatbuffers';

import type { Operator, OptionField, Tensor, TensorData } from './graph';

const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const TENSOR_TYPE_CODES = { float32: 0, int32: 2, uint8: 3 };
const BUFFER_ALIGNMENT_BYTES = 16;
const MAX_LEGACY_OPERATOR_CODE = 127;

/** A table field; `undefined` omits it. */
type Field = OptionField | readonly [type: 'offset', value: number] | undefined;

/** Writes a table whose `fields` are listed in the order of their declaration in `schema.fbs`. */
function writeTable(builder: Builder, fields: readonly Field[]): number {
  builder.startObject(fields.length);
  fields.forEach((field, index) => {
    if (!field) return;
    const [type, value] = field;
    if (type === 'int8') builder.addFieldInt8(index, value, null);
    else if (type === 'int32') builder.addFieldInt32(index, value, null);
    else builder.addFieldOffset(index, value, 0);
  });
  return builder.endObject();
}

function writeVector(builder: Builder, type: 'int32' | 'offset', values: readonly number[]): Field {
  builder.startVector(4, values.length, 4);
  for (const value of values.toReversed()) {
    if (type === 'int32') builder.addInt32(value);
    else builder.addOffset(value);
  }
  return ['offset', builder.endVector()];
}

function writeBuffer(builder: Builder, data?: TensorData): number {
  if (!data) return writeTable(builder, []);
  builder.prep(BUFFER_ALIGNMENT_BYTES, data.byteLength);
  const bytes = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  return writeTable(builder, [['offset', builder.createByteVector(bytes)]]);
}

function writeTensor(builder: Builder, tensor: Tensor, index: number): number {
  return writeTable(builder, [
    writeVector(builder, 'int32', tensor.shape),
    ['int8', TENSOR_TYPE_CODES[tensor.type]],
    // The format reserves buffer 0.
    ['int32', index + 1],
    ['offset', builder.createString(`tensor_${index}`)],
  ]);
}

function writeOperatorCode(builder: Builder, code: number): number {
  const legacyCode = Math.min(code, MAX_LEGACY_OPERATOR_CODE);
  return writeTable(builder, [['int8', legacyCode], undefined, undefined, ['int32', code]]);
}

/** Lists `roots` and all tensors that they depend on, each after its dependencies. */
function sortTopologically(roots: readonly Tensor[]): Tensor[] {
  const sorted = new Set<Tensor>();
  function visitTensor(tensor: Tensor) {
    if (sorted.has(tensor)) return;
    tensor.operator?.inputs.forEach(visitTensor);
    sorted.add(tensor);
  }
  roots.forEach(visitTensor);
  return [...sorted];
}

/** Returns the `.tflite` file of the graph that computes `outputs` from `inputs`. */
export function serializeModel(inputs: readonly Tensor[], outputs: readonly Tensor[]): Uint8Array {
  const builder = new Builder();
  const tensors = sortTopologically([...inputs, ...outputs]);
  const codes = [...new Set(tensors.flatMap((tensor) => tensor.operator?.code ?? []))];

  function writeIndices(selection: readonly Tensor[]): Field {
    const indices = selection.map((tensor) => tensors.indexOf(tensor));
    return writeVector(builder, 'int32', indices);
  }

  function writeOperator({ code, inputs: operands, options }: Operator, result: Tensor): number {
    return writeTable(builder, [
      ['int32', codes.indexOf(code)],
      writeIndices(operands),
      writeIndices([result]),
      options && ['int8', options.type],
      options && ['offset', writeTable(builder, options.fields)],
    ]);
  }

  const bufferTables = tensors.map((tensor) => writeBuffer(builder, tensor.data));
  const tensorTables = tensors.map((tensor, index) => writeTensor(builder, tensor, index));
  const codeTables = codes.map((code) => writeOperatorCode(builder, code));
  const operatorTables = tensors.flatMap((tensor) =>
    tensor.operator ? writeOperator(tensor.operator, tensor) : [],
  );
  const subgraph = writeTable(builder, [
    writeVector(builder, 'offset', tensorTables),
    writeIndices(inputs),
    writeIndices(outputs),
    writeVector(builder, 'offset', operatorTables),
  ]);
  const model = writeTable(builder, [
    ['int32', SCHEMA_VERSION],
    writeVector(builder, 'offset', codeTables),
    writeVector(builder, 'offset', [subgraph]),
    undefined,
    writeVector(builder, 'offset', [writeBuffer(builder), ...bufferTables]),
  ]);
  builder.finish(model, FILE_IDENTIFIER);
  return builder.asUint8Array();
}
