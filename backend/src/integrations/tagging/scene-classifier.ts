import { loadModel } from '@everyroll/models/litert/node-loader';

import { getClassifierPath } from './classifier-file';
import { decodeSquare } from './model-input';

const INPUT_SIZE = 224;
const OUTPUT_SCALE = 1 / 256;

/** Returns a function from a preview to the probability of each of ImageNet's 1,000 classes. */
export async function loadSceneClassifier(directory: string) {
  const model = await loadModel(getClassifierPath(directory));
  return async function classifyScene(preview: Uint8Array): Promise<number[]> {
    const pixels = new Uint8Array(await decodeSquare(preview, INPUT_SIZE));
    const [output = []] = await model.run([pixels]);
    // The model puts a background class before ImageNet's.
    return Array.from(output, (value) => value * OUTPUT_SCALE).slice(1);
  };
}
