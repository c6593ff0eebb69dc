import { BYTES_PER_PIXEL, MAX_IMAGE_SIZE } from '@everyroll/models/faces/specification';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';

import type { DecodedImage, ImageDecoder } from '@/device/faces';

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

/** Writes an upright, reduced copy of a photo. `decodeJpeg` ignores EXIF orientation. */
async function saveUprightCopy(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri).resize({ width: SELFIE_WIDTH });
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })
    .finally(() => image.release());
  return new File(result.uri);
}

export const nativeImageDecoder: ImageDecoder = {
  decodePreview: decodeJpeg,
  async decodeSelfie({ uri }) {
    const copy = await saveUprightCopy(uri);
    return decodeJpeg(await copy.arrayBuffer().finally(() => copy.delete()));
  },
};
