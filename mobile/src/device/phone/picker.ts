import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { readPhotoCaptureTime } from '@/device/file-metadata/photo-capture-time';
import { readVideoCaptureTime } from '@/device/file-metadata/video-capture-time';
import type { MediaPicker, PickedFile } from '@/device/picker';

import { createByteSource } from './file-bytes';
import { toLocalFile } from './file-store';
import { saveResizedJpeg } from './image-resizing';
import { deleteIfPresent } from './temporary-files';

/** Any lower quality makes the library re-encode each photo. */
const ORIGINAL_QUALITY = 1;

async function readPickedFile(asset: ImagePickerAsset, timeZone: string): Promise<PickedFile> {
  const { assetId, fileName, width, height } = asset;
  const kind = asset.type === 'video' ? 'video' : 'photo';
  const file = new File(asset.uri);
  const source = createByteSource(file);
  const capturedAt = await (kind === 'video'
    ? readVideoCaptureTime(source)
    : readPhotoCaptureTime(source, timeZone));
  // Android's photo picker gives no asset id.
  const fingerprint = JSON.stringify([fileName, file.size, width, height, capturedAt]);
  const id = assetId ?? (await digestStringAsync(CryptoDigestAlgorithm.SHA256, fingerprint));
  return { ...toLocalFile(file), id, kind, width, height, capturedAt };
}

export const phonePicker: MediaPicker = {
  async pickMedia({ timeZone, onProgress }) {
    const result = await launchImageLibraryAsync({
      // Without `livePhotos`, a Live Photo arrives as its still image.
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      quality: ORIGINAL_QUALITY,
      shouldDownloadFromNetwork: true,
    });
    const assets = result.assets ?? [];
    const files: PickedFile[] = [];
    for (const [index, asset] of assets.entries()) {
      // One unreadable file must not fail the rest of the selection.
      const file = asset.type ? await readPickedFile(asset, timeZone).catch(() => null) : null;
      if (file) files.push(file);
      onProgress?.(index + 1, assets.length);
    }
    return { files, unsupportedCount: assets.length - files.length };
  },

  async pickImage({ maxEdge }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      quality: ORIGINAL_QUALITY,
    });
    const asset = result.assets?.[0];
    // For anything but an image, Android gives the user's own file instead of a copy.
    if (asset?.type !== 'image') return null;
    const { uri, width, height } = asset;
    const size =
      width >= height ? { width: Math.min(width, maxEdge) } : { height: Math.min(height, maxEdge) };
    try {
      return toLocalFile(await saveResizedJpeg(uri, size));
    } finally {
      deleteIfPresent(new File(uri));
    }
  },
};
