import { enableProdMode, tensor, type io } from '@tensorflow/tfjs';

import {
  applyOperator,
  createFloats,
  createIntegers,
  serializeGraph,
  type Attributes,
  type Value,
} from './graph';
import { readGraphModel, type SourceNode } from './tfjs-graph';

type ConvertInput = (index: number) => Value;
type NodeConverter = (node: SourceNode, convertInput: ConvertInput) => Value;

/**
 * TensorFlow's image operators take NHWC and ONNX's take NCHW. ONNX Runtime cancels adjacent
 * transposes when it loads the model.
 */
function applyImageOperator(
  operator: string,
  image: Value,
  parameters: Value[],
  attributes: Attributes,
): Value {
  const channelsFirst = applyOperator('Transpose', [image], { perm: [0, 3, 1, 2] });
  const output = applyOperator(operator, [channelsFirst, ...parameters], attributes);
  return applyOperator('Transpose', [output], { perm: [0, 2, 3, 1] });
}

function getWindowAttributes(node: SourceNode): Attributes {
  return {
    strides: node.getIntegersAttribute('strides').slice(1, 3),
    auto_pad: node.getStringAttribute('padding') === 'SAME' ? 'SAME_UPPER' : 'NOTSET',
  };
}

function convertConvolution(node: SourceNode, convertInput: ConvertInput): Value {
  const isDepthwise = node.operator.includes('Depthwise');
  const { values, shape } = node.getInput(1).getConstant();
  const filter = tensor(new Float32Array(values), shape).transpose(
    isDepthwise ? [2, 3, 0, 1] : [3, 2, 0, 1],
  );
  const parameters = [createFloats(filter.dataSync(), filter.shape)];
  if (node.inputCount > 2) parameters.push(convertInput(2));
  return applyImageOperator('Conv', convertInput(0), parameters, {
    ...getWindowAttributes(node),
    kernel_shape: shape.slice(0, 2),
    group: isDepthwise ? filter.shape[0] : 1,
  });
}

function applyFusedActivation(node: SourceNode, value: Value): Value {
  // The first fused operator is always the bias.
  const activation = node.getStringsAttribute('fused_ops')[1];
  if (activation === undefined) return value;
  if (activation !== 'Relu6') throw new Error(`Unsupported activation ${activation}`);
  return applyOperator('Clip', [value, createFloats([0], []), createFloats([6], [])]);
}

function convertFusedConvolution(node: SourceNode, convertInput: ConvertInput): Value {
  return applyFusedActivation(node, convertConvolution(node, convertInput));
}

function convertPad(node: SourceNode, convertInput: ConvertInput): Value {
  // TensorFlow lists [start, end] for each axis; ONNX lists all starts, then all ends.
  const { values } = node.getInput(1).getConstant();
  const pads = [0, 1].flatMap((side) => values.filter((_size, index) => index % 2 === side));
  const fillValue = node.inputCount > 2 ? convertInput(2) : createFloats([0], []);
  return applyOperator('Pad', [convertInput(0), createIntegers(pads), fillValue]);
}

function convertResize(node: SourceNode, convertInput: ConvertInput): Value {
  const image = convertInput(0);
  const imageShape = applyOperator('Shape', [image]);
  const batchAndChannels = applyOperator('Gather', [imageShape, createIntegers([0, 3])]);
  const heightAndWidth = createIntegers(node.getInput(1).getConstant().values);
  const sizes = applyOperator('Concat', [batchAndChannels, heightAndWidth], { axis: 0 });
  return applyImageOperator('Resize', image, [createFloats([]), createFloats([]), sizes], {
    mode: 'linear',
    coordinate_transformation_mode: 'half_pixel',
  });
}

function convertConcatenation(node: SourceNode, convertInput: ConvertInput): Value {
  const axisIndex = node.inputCount - 1;
  const inputs = Array.from({ length: axisIndex }, (_input, index) => convertInput(index));
  const [axis = 0] = node.getInput(axisIndex).getConstant().values;
  return applyOperator('Concat', inputs, { axis });
}

function createPoolConverter(operator: string): NodeConverter {
  return (node, convertInput) =>
    applyImageOperator(operator, convertInput(0), [], {
      ...getWindowAttributes(node),
      kernel_shape: node.getIntegersAttribute('ksize').slice(1, 3),
    });
}

function createBinaryConverter(operator: string): NodeConverter {
  return (_node, convertInput) => applyOperator(operator, [0, 1].map(convertInput));
}

function createUnaryConverter(getAttributes: (node: SourceNode) => Attributes): NodeConverter {
  return (node, convertInput) =>
    applyOperator(node.operator, [convertInput(0)], getAttributes(node));
}

/** The operators, and the variants of them, that the moderation model and the detector use. */
const NODE_CONVERTERS: Record<string, NodeConverter> = {
  Placeholder: () => ({ kind: 'input' }),
  Identity: (_node, convertInput) => convertInput(0),
  Const(node) {
    const { values, shape } = node.getConstant();
    return createFloats(values, shape);
  },
  Add: createBinaryConverter('Add'),
  AddV2: createBinaryConverter('Add'),
  Sub: createBinaryConverter('Sub'),
  Mul: createBinaryConverter('Mul'),
  LeakyRelu: createUnaryConverter((node) => ({
    alpha: { float: node.getFloatAttribute('alpha') },
  })),
  Softmax: createUnaryConverter(() => ({ axis: -1 })),
  Squeeze: createUnaryConverter((node) => ({ axes: node.getIntegersAttribute('squeeze_dims') })),
  Transpose: createUnaryConverter((node) => ({ perm: node.getInput(1).getConstant().values })),
  AvgPool: createPoolConverter('AveragePool'),
  MaxPool: createPoolConverter('MaxPool'),
  Conv2D: convertConvolution,
  _FusedConv2D: convertFusedConvolution,
  FusedDepthwiseConv2dNative: convertFusedConvolution,
  _FusedMatMul: (node, convertInput) =>
    applyFusedActivation(node, applyOperator('Gemm', [0, 1, 2].map(convertInput))),
  Pad: convertPad,
  PadV2: convertPad,
  ConcatV2: convertConcatenation,
  ResizeBilinear: convertResize,
};

interface GraphModelSource {
  modelJson: io.ModelJSON;
  weightBytes: Uint8Array;
  inputShape: number[];
  outputNodeNames: string[];
}

/** Converts the part of a TensorFlow.js graph model that computes `outputNodeNames` to ONNX. */
export function convertGraphModel(source: GraphModelSource): Uint8Array {
  // Silences TensorFlow.js's advice to install its native backend.
  enableProdMode();
  const getNode = readGraphModel(source.modelJson, source.weightBytes);
  const convertedNodes = new Map<string, Value>();

  function convertNode(node: SourceNode): Value {
    const converter = NODE_CONVERTERS[node.operator];
    if (!converter) throw new Error(`Unsupported operator ${node.operator} on node ${node.name}`);
    const value =
      convertedNodes.get(node.name) ??
      converter(node, (index) => convertNode(node.getInput(index)));
    convertedNodes.set(node.name, value);
    return value;
  }

  return serializeGraph(source.inputShape, source.outputNodeNames.map(getNode).map(convertNode));
}
