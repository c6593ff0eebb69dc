// A double of expo-image-picker, after MediaHandler.swift and MediaHandler.kt.
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { ImagePickerOptions } from 'expo-image-picker';
import sharp from 'sharp';

import { writeCacheFile } from './file-system';
import { createCodedError, createNativeState } from './native-state';
import { Platform } from './react-native';

export const nativePicker = createNativeState(() => ({
  /** Empty if the user cancels. */
  selection: [] as File[],
  isInCloud: false,
}));

async function copyFile(file: File, options: ImagePickerOptions) {
  const [type] = file.type.split('/');
  if (type !== 'image' && type !== 'video') return { type: null, uri: 'content://documents/1' };
  if (nativePicker.isInCloud && !options.shouldDownloadFromNetwork) {
    throw createCodedError('ERR_UNEXPECTED');
  }
  const original = new Uint8Array(await file.arrayBuffer());
  const isReencoded = type === 'image' && options.quality !== 1;
  const content = isReencoded ? await sharp(original).toBuffer() : original;
  const { width, height } =
    type === 'image' ? (await sharp(content).metadata()).autoOrient : { width: 4, height: 3 };
  const { uri } = writeCacheFile(`ImagePicker/${randomUUID()}${path.extname(file.name)}`, content);
  // Android's photo picker gives no asset id.
  const assetId = Platform.OS === 'ios' ? `${file.name}/L0/001` : null;
  return { type, uri, assetId, fileName: file.name, width, height };
}

export async function launchImageLibraryAsync(options: ImagePickerOptions) {
  const files = nativePicker.selection.slice(0, options.allowsMultipleSelection ? undefined : 1);
  if (files.length === 0) return { canceled: true, assets: null };
  return {
    canceled: false,
    assets: await Promise.all(files.map((file) => copyFile(file, options))),
  };
}
