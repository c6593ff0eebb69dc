import {
  OBJECT_DETECTOR_INPUT_SIZE,
  OBJECT_DETECTOR_MODEL,
} from '@everyroll/models/objects/specification';

import { loadOnnxModel } from '../inference/onnx-model';
import { decodeDetections, type Detection } from './detections';
import { decodeSquare } from './model-input';

/** Blue, green and red, each with its offset in an RGB pixel. */
const INPUT_CHANNELS = [
  { offset: 2, mean: 103.53, deviation: 57.375 },
  { offset: 1, mean: 116.28, deviation: 57.12 },
  { offset: 0, mean: 123.675, deviation: 58.395 },
];

function normalizePixels(pixels: Uint8Array): Float32Array {
  const pixelCount = pixels.length / 3;
  const input = new Float32Array(pixels.length);
  for (const [planeIndex, { offset, mean, deviation }] of INPUT_CHANNELS.entries()) {
    const plane = input.subarray(planeIndex * pixelCount);
    for (let index = 0; index < pixelCount; index++) {
      plane[index] = ((pixels[index * 3 + offset] ?? 0) - mean) / deviation;
    }
  }
  return input;
}

export async function loadObjectDetector() {
  const runModel = await loadOnnxModel(OBJECT_DETECTOR_MODEL);
  return async function detectObjects(preview: Uint8Array): Promise<Detection[]> {
    const pixels = await decodeSquare(preview, OBJECT_DETECTOR_INPUT_SIZE);
    return decodeDetections(await runModel(normalizePixels(pixels)));
  };
}
