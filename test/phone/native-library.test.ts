import { expect, test } from 'vitest';

import { startNativePhone } from '../support/phone/contract/native-phone';
import { listAllAssets } from '../support/phone/contract/test-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { addNativeAsset, nativeLibrary } from '../support/phone/doubles/media-library';

test('a fractional capture time is rounded down, so it never crosses the start of a window', async () => {
  const phone = startNativePhone('ios');
  addNativeAsset({ creationTime: 999.9 });
  expect((await listAllAssets(phone))[0].creationTime).toBe(999);
});

test('an Android capture time of 0 means that the asset has none', async () => {
  const phone = startNativePhone('android');
  addNativeAsset({ creationTime: 0 });
  expect((await listAllAssets(phone))[0].creationTime).toBeNull();
});

test('an Android display URI escapes its path', async () => {
  const phone = startNativePhone('android');
  addNativeAsset({ filePath: 'DCIM/Camera/cake #1.jpg' });
  expect((await listAllAssets(phone))[0].displayUri).toBe(
    'file:///storage/emulated/0/DCIM/Camera/cake%20%231.jpg',
  );
});

test('deleting an opened iOS asset removes its exported copy', async () => {
  const phone = startNativePhone('ios');
  await phone.files.deleteFile(await phone.library.openAsset(addNativeAsset()));
  expect(listCacheFileNames()).toEqual([]);
});

test('subscribing before the consent sheet shows no permission prompt', async () => {
  const phone = startNativePhone('android');
  nativeLibrary.access = 'undetermined';
  const { library } = phone;
  library.subscribe(() => {});
  await library.getPermission();
  expect(nativeLibrary.promptCount).toBe(0);
});

test('Android does not ask again while access is limited', async () => {
  const phone = startNativePhone('android');
  nativeLibrary.access = 'limited';
  await phone.library.requestPermission();
  expect(nativeLibrary.promptCount).toBe(0);
});
