import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import { File } from 'expo-file-system';
import { createAssetAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { LocalFile, MediaSaver } from '@/device/files';

import { resolveFile } from '../file-store';
import { createTemporaryDirectory, deleteIfPresent } from '../temporary-files';
import { assertGranted, requestLibraryPermission } from './permission';

/** From Android 13, an app adds to the library without any permission. */
const UNRESTRICTED_SAVE_API_LEVEL = 33;

async function authorizeSave() {
  if (Platform.OS === 'android' && Platform.Version >= UNRESTRICTED_SAVE_API_LEVEL) return;
  assertGranted(await requestLibraryPermission());
}

async function createAsset(file: File): Promise<string | null> {
  const asset = await createAssetAsync(file.uri);
  // Despite its declared type, the asset is null when Android cannot read it back.
  return asset?.id ?? null;
}

export async function saveFile(file: LocalFile): Promise<string | null> {
  await authorizeSave();
  return createAsset(resolveFile(file));
}

export const phoneSaver: MediaSaver = {
  async saveRemoteMedia({ url, fileName, signal, onProgress }) {
    await authorizeSave();
    const savedName = fileName.startsWith(SAVED_FILE_PREFIX)
      ? fileName
      : SAVED_FILE_PREFIX + fileName;
    const directory = createTemporaryDirectory();
    try {
      const file = await File.downloadFileAsync(url, new File(directory, savedName), {
        signal,
        onProgress({ bytesWritten, totalBytes }) {
          if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
        },
      });
      return await createAsset(file);
    } finally {
      deleteIfPresent(directory);
    }
  },
};
