import { loadOnnxModel } from '@everyroll/backend/integrations/inference/onnx-model';
import { loadModerationModel } from '@everyroll/backend/integrations/moderation/moderation-model';
import { MODERATION_INPUT_SIZE } from '@everyroll/backend/integrations/moderation/moderator';
import { MODERATION_CLASSES } from '@everyroll/models/moderation/specification';
import { readObjectDetectorSource } from '@everyroll/models/objects/recipe';
import { OBJECT_DETECTOR_MODEL } from '@everyroll/models/objects/specification';
import { convertGraphModel } from '@everyroll/models/onnx/converter';
import * as tensorflow from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import { load as loadNsfwjs } from 'nsfwjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';

await tensorflow.setBackend('wasm');

/** The model is unsure about these shapes, so its output is sensitive to a conversion error. */
const SHAPES_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="224" height="224">
  <rect width="224" height="224" fill="#7aa874"/>
  <circle cx="90" cy="100" r="60" fill="#f2b880"/>
  <path d="M20 210 L200 140 L160 20 Z" fill="#3050a0" opacity="0.6"/>
</svg>`;

test("the converted moderation model returns nsfwjs's probabilities", async () => {
  const pixels = await sharp(Buffer.from(SHAPES_SVG)).removeAlpha().raw().toBuffer();
  const referenceModel = await loadNsfwjs('MobileNetV2Mid');
  const expectedPredictions = await referenceModel.classify(
    tensorflow.tensor3d(pixels, [MODERATION_INPUT_SIZE, MODERATION_INPUT_SIZE, 3]),
  );
  const computeProbabilities = await loadModerationModel();

  const probabilities = await computeProbabilities(pixels);

  expect(probabilities).toHaveLength(expectedPredictions.length);
  for (const { className, probability } of expectedPredictions) {
    const actualProbability = probabilities[MODERATION_CLASSES.indexOf(className)];
    expect(Number(actualProbability) / probability).toBeCloseTo(1, 3);
  }
});

test("the converted object detector returns TensorFlow.js's outputs", async () => {
  const { modelJson, weightBytes, inputShape, outputNodeNames } = await readObjectDetectorSource();
  const input = tensorflow.randomNormal(inputShape, 0, 1, 'float32', 1);
  const referenceModel = tensorflow.loadGraphModelSync([
    modelJson,
    new Uint8Array(weightBytes).buffer,
  ]);
  const expectedGrids = [referenceModel.execute(input, outputNodeNames)].flat();
  const runModel = await loadOnnxModel(OBJECT_DETECTOR_MODEL);

  const grids = await runModel(input.dataSync<'float32'>());

  expect(grids).toHaveLength(expectedGrids.length);
  for (const [index, grid] of grids.entries()) {
    expect(expectedGrids[index]?.flatten().sub(grid).abs().max().arraySync()).toBeLessThan(0.001);
  }
});

test('the converter names an operator that it does not support', () => {
  const modelTopology = { node: [{ name: 'output', op: 'Einsum' }] };
  const source = {
    modelJson: { modelTopology, weightsManifest: [] },
    weightBytes: new Uint8Array(),
    inputShape: [1],
    outputNodeNames: ['output'],
  };

  expect(() => convertGraphModel(source)).toThrow('Unsupported operator Einsum');
});
