import { FACE_MODEL_FILE_NAMES, type FaceModelName } from '@everyroll/models/faces/specification';
import { compileModel } from '@everyroll/models/litert/model';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { delay, memoize } from 'es-toolkit';

import type { ModelRunner } from '@/device/faces';

import { FACE_ASSET_PATH, LITERT_RUNTIME_NAME } from './asset-paths';

/** Runs the phone's `.tflite` files. The runtime and each model are fetched on first use. */
export function createLiteRtModelRunner(): ModelRunner {
  const loadModel = memoize(async (name: FaceModelName) => {
    await (getGlobalLiteRtPromise() ?? loadLiteRt(`${FACE_ASSET_PATH}/${LITERT_RUNTIME_NAME}.js`));
    return compileModel(`${FACE_ASSET_PATH}/${FACE_MODEL_FILE_NAMES[name]}`);
  });

  return async (name, inputs) => {
    const model = await loadModel(name);
    // LiteRT runs on the page's thread, so the page gets a turn between runs.
    await delay(0);
    return (await model.run(inputs)) as Float32Array[];
  };
}
