import { File } from 'expo-file-system';
import { Image } from 'expo-image';

import type { KeyValueStorage } from '@/device/storage';
import type { AppLifecycle, ImageCache } from '@/device/system';

import { deleteIfPresent, toFileUri } from './temporary-files';

const PENDING_CLEAR_KEY = 'image-cache-clear-pending';

async function deleteCachedImage(cacheKey: string) {
  const path = await Image.getCachePathAsync(cacheKey);
  if (path) deleteIfPresent(new File(toFileUri(path)));
}

export function createPhoneImageCache(
  storage: KeyValueStorage,
  lifecycle: AppLifecycle,
): ImageCache {
  async function clearImages() {
    await Image.clearMemoryCache();
    // Android clears nothing while the app has no activity, as in a background window.
    if (await Image.clearDiskCache()) await storage.removeItem(PENDING_CLEAR_KEY);
    else await storage.setItem(PENDING_CLEAR_KEY, 'true');
  }

  async function finishPendingClear() {
    if (lifecycle.isForeground() && (await storage.getItem(PENDING_CLEAR_KEY))) await clearImages();
  }

  void finishPendingClear();
  lifecycle.subscribe(() => void finishPendingClear());

  return {
    clearImages,
    async evictImages(cacheKeys) {
      await Promise.all(cacheKeys.map(deleteCachedImage));
      // The library cannot evict a single image from memory.
      await Image.clearMemoryCache();
    },
  };
}
