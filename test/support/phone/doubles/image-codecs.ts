// Doubles of expo-image-manipulator, which applies EXIF orientation, and of
// react-native-nitro-image, which ignores it.
import { fileURLToPath } from 'node:url';

import sharp, { type ResizeOptions } from 'sharp';

import { writeCacheFile } from './file-system';
import { createNativeState } from './native-state';
import { Platform } from './react-native';
import { createSolidPixels, decodeSolidImage, type SolidImage } from './solid-image';

export const nativeImageCodec = createNativeState(() => ({ pixelFormat: null as string | null }));

export const SaveFormat = { JPEG: 'jpeg' };

function createContext(uri: string, size?: ResizeOptions) {
  async function saveAsync() {
    const jpeg = await sharp(fileURLToPath(uri)).autoOrient().resize(size).jpeg().toBuffer();
    return { uri: writeCacheFile('ImageManipulator/resized.jpg', jpeg).uri };
  }
  return {
    resize: (newSize: ResizeOptions) => createContext(uri, newSize),
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  };
}

export const ImageManipulator = { manipulate: createContext };

function createImage({ width, height, color }: SolidImage) {
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage({ width: newWidth, height: newHeight, color }),
    async toRawPixelDataAsync() {
      const channelOrder = Platform.OS === 'ios' ? 'BGRA' : 'RGBA';
      const { buffer } = createSolidPixels({ width, height, color }, channelOrder);
      return { width, height, buffer, pixelFormat: nativeImageCodec.pixelFormat ?? channelOrder };
    },
    dispose() {},
  };
}

export const Images = {
  loadFromEncodedImageDataAsync: async ({ buffer }: { buffer: ArrayBuffer }) =>
    createImage(await decodeSolidImage(buffer, { autoOrient: false })),
};
