import { loadAndCompile, Tensor, type TypedArray } from '@litertjs/core';

import type { TensorData } from '../tflite/graph';

export interface LiteRtModel {
  inputs: { shape: number[]; type: string }[];
  /** Takes the inputs and returns a copy of the outputs, both in the model's order. */
  run: (inputs: readonly TensorData[]) => Promise<TensorData[]>;
}

/** Compiles a `.tflite` file for the CPU. The LiteRT runtime must already be loaded. */
export async function compileModel(bytesOrUrl: Uint8Array | string): Promise<LiteRtModel> {
  const model = await loadAndCompile(bytesOrUrl, { accelerator: 'wasm' });
  const inputs = model
    .getInputDetails()
    .map(({ shape, dtype }) => ({ shape: Array.from(shape), type: dtype }));

  return {
    inputs,
    async run(values) {
      const inputTensors: Tensor[] = [];
      let outputTensors: Tensor[] = [];
      try {
        for (const [index, data] of values.entries()) {
          inputTensors.push(new Tensor(data as TypedArray, inputs[index]?.shape));
        }
        outputTensors = await model.run(inputTensors);
        return outputTensors.map((tensor) => tensor.toTypedArray().slice());
      } finally {
        for (const tensor of [...inputTensors, ...outputTensors]) tensor.delete();
      }
    },
  };
}
