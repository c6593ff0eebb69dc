import { expect, test } from 'vitest';

import { startNativePhone } from '../support/phone/contract/native-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { addCachedImage } from '../support/phone/doubles/image-cache';
import { AppState } from '../support/phone/doubles/react-native';

test('evicting deletes only the named images from disk', async () => {
  ['deleted', 'kept'].forEach(addCachedImage);
  await startNativePhone('ios').imageCache.evictImages(['deleted', 'never-cached']);
  expect(listCacheFileNames()).toEqual(['kept']);
});

test('a clear that Android refuses in the background is repeated at the next start', async () => {
  addCachedImage('thumbnail');
  AppState.currentState = 'background';
  await startNativePhone('android').imageCache.clearImages();
  AppState.currentState = 'active';
  startNativePhone('android');
  await expect.poll(listCacheFileNames).toEqual([]);
});
