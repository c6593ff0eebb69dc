import { fileURLToPath } from 'node:url';

import { Image } from 'expo-image';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPhoneImageCache } from '@/device/phone/image-cache';

import { createPhoneStore } from '../../dev/stand-ins/phone-state';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { createStandInLifecycle } from '../../dev/stand-ins/system';
import { listCacheFileNames, mountFileSystem, writeCacheFile } from '../support/phone/file-system';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));
vi.mock('expo-image', () => ({
  Image: { getCachePathAsync: vi.fn(), clearMemoryCache: vi.fn(), clearDiskCache: vi.fn() },
}));

const createLifecycle = (isForeground: boolean) =>
  createStandInLifecycle(createPhoneStore({ isForeground }));

beforeEach(mountFileSystem);

test('evicting deletes only the named images from disk', async () => {
  const cachedPath = fileURLToPath(writeCacheFile('images/deleted', 'pixels').uri);
  writeCacheFile('images/kept', 'pixels');
  vi.mocked(Image.getCachePathAsync).mockImplementation(async (key) =>
    key === '/media/1/thumb' ? cachedPath : null,
  );
  const imageCache = createPhoneImageCache(createMemoryStorage(), createLifecycle(true));
  await imageCache.evictImages(['/media/1/thumb', '/media/1/preview']);
  expect(listCacheFileNames()).toEqual(['kept']);
});

test('a clear that Android refuses in the background is repeated at the next start', async () => {
  const storage = createMemoryStorage();
  vi.mocked(Image.clearDiskCache).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await createPhoneImageCache(storage, createLifecycle(false)).clearImages();
  createPhoneImageCache(storage, createLifecycle(true));
  await expect.poll(() => Image.clearDiskCache).toHaveBeenCalledTimes(2);
});
