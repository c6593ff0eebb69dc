import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { ModelRecipe } from '../recipe';
import { buildEmbedder } from './embedder';
import { readEmbedderWeights } from './embedder-weights';
import { buildSampler } from './sampler';
import { DETECTOR_INPUT_SIZE, EMBEDDER_INPUT_SIZE, FACE_MODEL_FILE_NAMES } from './specification';

const DETECTOR_MODULE_PATH = '@mediapipe/face_detection/face_detection_full_range.tflite';

export const faceRecipes: ModelRecipe[] = [
  {
    fileName: FACE_MODEL_FILE_NAMES.detectorSampler,
    buildModel: () =>
      Promise.resolve(buildSampler({ size: DETECTOR_INPUT_SIZE, scale: 2 / 255, offset: -1 })),
  },
  {
    fileName: FACE_MODEL_FILE_NAMES.detector,
    buildModel: () => readFile(createRequire(import.meta.url).resolve(DETECTOR_MODULE_PATH)),
  },
  {
    fileName: FACE_MODEL_FILE_NAMES.embedderSampler,
    buildModel: () =>
      Promise.resolve(buildSampler({ size: EMBEDDER_INPUT_SIZE, scale: 1, offset: 0 })),
  },
  {
    fileName: FACE_MODEL_FILE_NAMES.embedder,
    buildModel: async () => buildEmbedder(await readEmbedderWeights()),
  },
];
