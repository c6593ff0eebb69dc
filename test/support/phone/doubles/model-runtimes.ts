// Doubles of expo-asset, react-native-fast-tflite and @litertjs/core. Every model is the identity on
// two numbers, and overwrites its one output buffer in each run.
import { setImmediate as waitForNextTurn } from 'node:timers/promises';

const TENSOR_LENGTH = 2;

export const Asset = {
  fromModule: (id: number) => ({ downloadAsync: async () => ({ localUri: `file:///${id}` }) }),
};

/** Like HybridTfliteModel.cpp, it ignores an input of the wrong length, and runs on another thread. */
export async function loadTensorflowModel(source: { url?: string }, delegates: unknown) {
  if (!source.url?.startsWith('file:')) throw new Error('Android opens only URLs');
  if (!Array.isArray(delegates)) throw new TypeError('delegates must be an array');
  const [input, output] = [new Float32Array(TENSOR_LENGTH), new Float32Array(TENSOR_LENGTH)];
  return {
    async run([buffer]: ArrayBuffer[]) {
      if (buffer?.byteLength === input.byteLength) input.set(new Float32Array(buffer));
      await waitForNextTurn();
      output.set(input);
      return [output.buffer];
    },
  };
}

export const getGlobalLiteRtPromise = async () => {};

export class Tensor {
  constructor(private readonly data: Float32Array) {}
  toTypedArray() {
    return this.data;
  }
  delete() {}
}

export async function loadAndCompile() {
  const output = new Float32Array(TENSOR_LENGTH);
  return {
    getInputDetails: () => [{ shape: [TENSOR_LENGTH], dtype: 'float32' }],
    async run([input]: Tensor[]) {
      output.set(input.toTypedArray());
      return [new Tensor(output)];
    },
  };
}
