import { MAX_IMAGE_SIZE } from '@everyroll/models/faces/specification';
import type { BrowserFileStore } from '@everyroll/web/device/file-store';

import type { DecodedImage, FaceDevice } from '@/device/faces';
import { aesCipher } from '@/device/phone/faces/cipher';

import { createLiteRtModelRunner } from './model-runner';

async function decodeBlob(blob: Blob): Promise<DecodedImage> {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, MAX_IMAGE_SIZE / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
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
