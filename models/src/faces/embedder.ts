import { applyElementwise } from '../tflite/array-operators';
import { createConstant, createInput, type Tensor } from '../tflite/graph';
import {
  applyAddition,
  applyConvolution,
  applyPadding,
  applyPooling,
  type Activation,
} from '../tflite/operators';
import { serializeModel } from '../tflite/serializer';
import type { WeightLookup } from './embedder-weights';
import { EMBEDDER_INPUT_SIZE, EMBEDDING_LENGTH } from './specification';

const MEAN_RGB = Float32Array.of(122.782, 117.001, 104.298);

// prettier-ignore
const RESIDUAL_BLOCK_NAMES = [
  'conv32_1', 'conv32_2', 'conv32_3',
  'conv64_down', 'conv64_1', 'conv64_2', 'conv64_3',
  'conv128_down', 'conv128_1', 'conv128_2',
  'conv256_down', 'conv256_1', 'conv256_2',
  'conv256_down_out',
];

/** A convolution with the scale layer that follows it folded into its filter and bias. */
function applyScaledConvolution(
  input: Tensor,
  getWeights: WeightLookup,
  { name, stride, activation }: { name: string; stride: number; activation: Activation },
): Tensor {
  const filter = getWeights(`${name}/conv/filters`);
  const scales = getWeights(`${name}/scale/weights`).data;
  const offsets = getWeights(`${name}/scale/biases`).data;
  const scaleValue = (value: number, index: number) => value * (scales[index % scales.length] ?? 1);
  return applyConvolution(input, {
    filter: { shape: filter.shape, data: filter.data.map(scaleValue) },
    bias: getWeights(`${name}/conv/bias`).data.map(
      (value, index) => scaleValue(value, index) + (offsets[index] ?? 0),
    ),
    stride,
    padding: stride === 1 ? 'same' : 'valid',
    activation,
  });
}

/** Appends zeros on each axis where `input` is smaller than `other`, as dlib does before adding. */
function padToMatch(input: Tensor, other: Tensor): Tensor {
  const paddings = input.shape.map(
    (size, axis) => [0, Math.max(0, (other.shape[axis] ?? 0) - size)] as const,
  );
  return paddings.some(([, after]) => after > 0) ? applyPadding(input, paddings) : input;
}

function applyResidualBlock(input: Tensor, getWeights: WeightLookup, name: string): Tensor {
  const isDownsampling = name.includes('_down');
  const hidden = applyScaledConvolution(input, getWeights, {
    name: `${name}/conv1`,
    stride: isDownsampling ? 2 : 1,
    activation: 'relu',
  });
  const residual = applyScaledConvolution(hidden, getWeights, {
    name: `${name}/conv2`,
    stride: 1,
    activation: 'none',
  });
  const shortcut = isDownsampling
    ? applyPooling(input, { kind: 'average', size: 2, stride: 2, padding: 'valid' })
    : input;
  return applyAddition(padToMatch(shortcut, residual), padToMatch(residual, shortcut), 'relu');
}

/** dlib's face ResNet. Takes an aligned face as RGB in 0..255, and returns its embedding. */
export function buildEmbedder(getWeights: WeightLookup): Uint8Array {
  const input = createInput([1, EMBEDDER_INPUT_SIZE, EMBEDDER_INPUT_SIZE, 3]);
  const centered = applyElementwise('subtract', input, createConstant(MEAN_RGB));
  let features = applyScaledConvolution(applyElementwise('divide', centered, 255), getWeights, {
    name: 'conv32_down',
    stride: 2,
    activation: 'relu',
  });
  features = applyPooling(features, { kind: 'max', size: 3, stride: 2, padding: 'valid' });
  for (const name of RESIDUAL_BLOCK_NAMES) {
    features = applyResidualBlock(features, getWeights, name);
  }
  const [, size = 0, , channelCount = 0] = features.shape;
  const averages = applyPooling(features, { kind: 'average', size, stride: 1, padding: 'valid' });
  const embedding = applyConvolution(averages, {
    filter: { shape: [1, 1, channelCount, EMBEDDING_LENGTH], data: getWeights('fc').data },
  });
  return serializeModel([input], [embedding]);
}
