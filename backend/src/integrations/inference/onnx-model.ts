import { createRequire } from 'node:module';

import { resolveModelPath } from '@everyroll/models/model-path';
import type * as OnnxRuntime from 'onnxruntime-common';

// This release of the binding ships no type declarations. docs/models.md says why it is pinned.
const onnxRuntime = createRequire(import.meta.url)('onnxruntime-node') as typeof OnnxRuntime;

interface ModelSpecification {
  fileName: string;
  inputShape: number[];
}

/** Loads a built model, and returns a function that resolves to its outputs in graph order. */
export async function loadOnnxModel({ fileName, inputShape }: ModelSpecification) {
  // Photos are processed in parallel, so further threads would only compete with them for cores.
  const session = await onnxRuntime.InferenceSession.create(resolveModelPath(fileName), {
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
  });
  return async function runModel(input: Float32Array): Promise<Float32Array[]> {
    const outputs = await session.run({ input: new onnxRuntime.Tensor(input, inputShape) });
    return session.outputNames.map((name) => outputs[name]?.data as Float32Array);
  };
}
