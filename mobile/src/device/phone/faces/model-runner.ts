import detectorSampler from '@everyroll/models/dist/face-detector-sampler.tflite';
import detector from '@everyroll/models/dist/face-detector.tflite';
import embedderSampler from '@everyroll/models/dist/face-embedder-sampler.tflite';
import embedder from '@everyroll/models/dist/face-embedder.tflite';
import type { FaceModelName } from '@everyroll/models/faces/specification';
import type { TensorData } from '@everyroll/models/tflite/graph';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import type { ModelRunner } from '@/device/faces';
import { createExclusiveRunner } from '@/services/exclusive-runner';

const MODEL_ASSETS = { detectorSampler, detector, embedderSampler, embedder };

/** An Android release build bundles the file as a resource, and the library opens only URLs. */
async function loadModel(name: FaceModelName): Promise<TfliteModel> {
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  if (localUri === null) throw new Error(`The asset of model ${name} has no localUri`);
  return loadTensorflowModel({ url: localUri }, []);
}

/** The library takes whole buffers, and silently ignores one of the wrong length. */
function getExactBuffer(data: TensorData): ArrayBuffer {
  return (data.byteLength === data.buffer.byteLength ? data : data.slice()).buffer as ArrayBuffer;
}

export function createTfliteModelRunner(): ModelRunner {
  const models = new Map<FaceModelName, TfliteModel>();
  // An interpreter is not thread-safe, and enrolment can overlap with matching.
  const runExclusively = createExclusiveRunner();

  return (name, inputs) =>
    runExclusively(async () => {
      const model = models.get(name) ?? (await loadModel(name));
      models.set(name, model);
      const outputs = await model.run(inputs.map(getExactBuffer));
      // The library overwrites its output buffers in the next run.
      return outputs.map((buffer) => new Float32Array(buffer).slice());
    });
}
