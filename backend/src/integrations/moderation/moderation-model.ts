import { MODERATION_MODEL } from '@everyroll/models/moderation/specification';
import { limitFunction } from 'p-limit';

import { loadOnnxModel } from '../inference/onnx-model';
import { MODERATION_INPUT_BYTES } from './moderator';

/** Returns a function from packed 8-bit RGB to the probability of each of MODERATION_CLASSES. */
export async function loadModerationModel() {
  const runModel = await loadOnnxModel(MODERATION_MODEL);
  // Shared by all calls to keep memory flat, so calls must not overlap.
  const input = new Float32Array(MODERATION_INPUT_BYTES);

  async function computeProbabilities(pixels: Uint8Array): Promise<number[]> {
    if (pixels.length !== input.length) {
      throw new Error(`Expected ${input.length} bytes in pixels, received ${pixels.length}`);
    }
    for (let index = 0; index < input.length; index++) input[index] = (pixels[index] ?? 0) / 255;
    const [probabilities = []] = await runModel(input);
    return [...probabilities];
  }

  return limitFunction(computeProbabilities, { concurrency: 1 });
}
