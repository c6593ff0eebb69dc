import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset } from 'expo-media-library';
import { getAssetContentUriAsync } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { AssetFile } from '@/device/library';

import { hasErrorCode } from '../expo-results';
import { createByteSource } from '../file-bytes';
import { toLocalFile } from '../file-store';
import { allocateTemporaryFile, deleteIfPresent } from '../temporary-files';
import { isImportedFile } from './import-detection';
import { assertGranted, getLibraryPermission } from './permission';

/**
 * `copyAsync` exports the edited version, downloads from iCloud, and takes only a Live Photo's still
 * image. The media library's own lookups return the untrimmed video or a path outside the sandbox.
 */
async function exportIosAsset(assetId: string): Promise<AssetFile | null> {
  const copy = allocateTemporaryFile();
  try {
    await copyAsync({ from: `ph://${assetId}`, to: copy.uri });
    return { ...toLocalFile(copy), isImported: await isImportedFile(createByteSource(copy)) };
  } catch (error) {
    deleteIfPresent(copy);
    if (hasErrorCode(error, 'ERR_FAILED_TO_FIND_ASSET')) return null;
    throw error;
  }
}

/** `getAssetInfoAsync` would reject for every photo, because the app may not read locations. */
async function locateAndroidAsset(assetId: string): Promise<AssetFile | null> {
  try {
    const asset = new Asset(await getAssetContentUriAsync(assetId));
    const file = new File(await asset.getUri());
    return file.exists ? toLocalFile(file) : null;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_ASSET_NOT_FOUND')) return null;
    throw error;
  }
}

export async function openAsset(assetId: string): Promise<AssetFile | null> {
  // Without the permission, `copyAsync` never settles.
  assertGranted(await getLibraryPermission());
  return Platform.OS === 'ios' ? exportIosAsset(assetId) : locateAndroidAsset(assetId);
}
