import { BYTES_PER_PIXEL, MAX_IMAGE_SIZE } from '@everyroll/models/faces/specification';
import { Images } from 'react-native-nitro-image';

import type { DecodedImage, ImageDecoder } from '@/device/faces';

import { saveResizedJpeg } from '../image-resizing';

/** Keeps the height within `MAX_IMAGE_SIZE` for aspect ratios up to 1:2.5. */
const SELFIE_WIDTH = MAX_IMAGE_SIZE / 2.5;

/** Every step runs natively, off the JavaScript thread. */
async function decodeJpeg(buffer: ArrayBuffer): Promise<DecodedImage> {
  // Both platforms read the size from the data and ignore these dimensions.
  const encodedImage = { buffer, width: 0, height: 0, imageFormat: 'jpg' } as const;
  const original = await Images.loadFromEncodedImageDataAsync(encodedImage);
  try {
    const scale = MAX_IMAGE_SIZE / Math.max(original.width, original.height);
    const image =
      scale < 1
        ? await original.resizeAsync(
            Math.round(original.width * scale),
            Math.round(original.height * scale),
          )
        : original;
    const { width, height, buffer: pixels, pixelFormat } = await image.toRawPixelDataAsync();
    if (pixelFormat.length !== BYTES_PER_PIXEL) {
      throw new Error(`Expected ${BYTES_PER_PIXEL} channels, received pixelFormat ${pixelFormat}`);
    }
    return { width, height, pixels: new Uint8Array(pixels), channelOrder: pixelFormat };
  } finally {
    original.dispose();
  }
}

export const nativeImageDecoder: ImageDecoder = {
  decodePreview: decodeJpeg,
  async decodeSelfie({ uri }) {
    // The copy is upright, which matters because `decodeJpeg` ignores EXIF orientation.
    const copy = await saveResizedJpeg(uri, { width: SELFIE_WIDTH });
    return decodeJpeg(await copy.arrayBuffer().finally(() => copy.delete()));
  },
};
