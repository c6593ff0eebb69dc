import { MODERATION_MODEL } from '@everyroll/models/moderation/specification';

import { loadOnnxModel } from '../inference/onnx-model';

/** Returns a function from packed 8-bit RGB to the probability of each of MODERATION_CLASSES. */
export async function loadModerationModel() {
  const runModel = await loadOnnxModel(MODERATION_MODEL);
  return async function computeProbabilities(pixels: Uint8Array): Promise<number[]> {
    const input = new Float32Array(pixels.length);
    for (let index = 0; index < input.length; index++) input[index] = (pixels[index] ?? 0) / 255;
    const [probabilities = []] = await runModel(input);
    return [...probabilities];
  };
}
