import {
  DETECTOR_INPUT_SIZE,
  EMBEDDER_INPUT_SIZE,
  EMBEDDING_LENGTH,
} from '@everyroll/models/faces/specification';
import { createInput } from '@everyroll/models/tflite/graph';
import { applyConvolution, applyPooling } from '@everyroll/models/tflite/operators';
import { serializeModel } from '@everyroll/models/tflite/serializer';

const ANCHOR_COUNT = 48 * 48;
const CENTRAL_ANCHOR_INDEX = 24 * 48 + 24;
/** Centre, size, eyes, nose, mouth and ears, in pixels from the anchor. */
const FACE_REGRESSION = [0, 0, 88, 88, -18, -20, 18, -20, 0, 0, 0, 18, -40, 0, 40, 0];

/** Builds a model whose outputs are linear functions of its input's mean colour. */
function buildMeanColorModel(
  size: number,
  layers: { weights: Float32Array; bias: Float32Array }[],
) {
  const input = createInput([1, size, size, 3]);
  const meanColor = applyPooling(input, { kind: 'average', size, stride: 1, padding: 'valid' });
  const outputs = layers.map(({ weights, bias }) =>
    applyConvolution(meanColor, { filter: { shape: [1, 1, 3, bias.length], data: weights }, bias }),
  );
  return serializeModel([input], outputs);
}

function buildDetector() {
  const regressions = new Float32Array(ANCHOR_COUNT * FACE_REGRESSION.length);
  regressions.set(FACE_REGRESSION, CENTRAL_ANCHOR_INDEX * FACE_REGRESSION.length);
  const isCentral = (index: number) => index % ANCHOR_COUNT === CENTRAL_ANCHOR_INDEX;
  return buildMeanColorModel(DETECTOR_INPUT_SIZE, [
    { weights: new Float32Array(3 * regressions.length), bias: regressions },
    {
      weights: new Float32Array(3 * ANCHOR_COUNT).map((_, index) => (isCentral(index) ? 4 : 0)),
      bias: new Float32Array(ANCHOR_COUNT).map((_, index) => (isCentral(index) ? 9 : -10)),
    },
  ]);
}

function buildEmbedder() {
  const weights = new Float32Array(3 * EMBEDDING_LENGTH).map((_, index) => Math.sin(index ** 2));
  return buildMeanColorModel(EMBEDDER_INPUT_SIZE, [
    { weights, bias: new Float32Array(EMBEDDING_LENGTH) },
  ]);
}

/**
 * Stand-ins for the two neural networks, with the same inputs and outputs. They see one face in the
 * middle of any picture that is not black, and identify a person by colour.
 */
export function buildColorModels() {
  return { detector: buildDetector(), embedder: buildEmbedder() };
}
