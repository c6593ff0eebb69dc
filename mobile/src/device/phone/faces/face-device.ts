import type { FaceDevice } from '@/device/faces';

import { aesCipher } from './cipher';
import { nativeImageDecoder } from './image-decoder';
import { createTfliteModelRunner } from './model-runner';

export function createPhoneFaceDevice(): FaceDevice {
  return { runModel: createTfliteModelRunner(), decoder: nativeImageDecoder, cipher: aesCipher };
}
