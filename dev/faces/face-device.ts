import { MAX_IMAGE_SIZE } from '@everyroll/models/faces/specification';
import type { BrowserFileStore } from '@everyroll/web/device/file-store';
import { drawResizedImage } from '@everyroll/web/media/image-resizing';

import type { DecodedImage, FaceDevice } from '@/device/faces';
import { aesCipher } from '@/device/phone/faces/cipher';

import { createLiteRtModelRunner } from './model-runner';

async function decodeBlob(blob: Blob): Promise<DecodedImage> {
  const context = await drawResizedImage(blob, MAX_IMAGE_SIZE);
  const { width, height } = context.canvas;
  const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { width, height, pixels, channelOrder: 'RGBA' };
}

export function createStandInFaceDevice(files: BrowserFileStore): FaceDevice {
  return {
    runModel: createLiteRtModelRunner(),
    decoder: {
      decodePreview: (jpeg) => decodeBlob(new Blob([jpeg])),
      decodeSelfie: async (file) => decodeBlob(await files.readBlob(file)),
    },
    // expo-crypto also runs in browsers, so the phone's own adapter is used.
    cipher: aesCipher,
  };
}
