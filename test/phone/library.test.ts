import { existsSync } from 'node:fs';

import { beforeEach, expect, test, vi } from 'vitest';

import { PermissionDeniedError } from '@/device/files';
import { phoneFileStore } from '@/device/phone/file-store';
import { createPhoneLibrary } from '@/device/phone/library/photo-library';
import { phoneSaver } from '@/device/phone/library/saving';

import { listCacheFileNames, mountFileSystem, writeCacheFile } from '../support/phone/file-system';
import { addNativeAsset, nativeLibrary, resetNativeLibrary } from '../support/phone/media-library';
import { Platform } from '../support/phone/react-native';
import { startRecordingServer } from '../support/phone/recording-server';

vi.mock('react-native', () => import('../support/phone/react-native'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-device', () => ({ modelName: 'iPhone 15 Pro' }));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));
vi.mock('expo-file-system/legacy', () => import('../support/phone/media-library'));
vi.mock('expo-media-library', () => import('../support/phone/media-library'));
vi.mock('expo-media-library/legacy', () => import('../support/phone/media-library'));

async function getFirstAsset() {
  const range = { startAt: 1, endAt: Date.now() };
  const { assets } = await createPhoneLibrary().listAssets({ range, pageSize: 1 });
  return assets[0];
}

beforeEach(mountFileSystem);
beforeEach(() => {
  Object.assign(Platform, { OS: 'android', Version: 34 });
  resetNativeLibrary();
});

test.each([
  ['DCIM/Camera/PXL_20300615_143005123.MP.jpg', 'camera'],
  ['DCIM/100ANDRO/DSC_0001.JPG', 'camera'],
  ['DCIM/OpenCamera/VID_20300615.mp4', 'camera'],
  ['Pictures/Raw/PXL_20300615.dng', 'camera'],
  ['Pictures/IMG_20300615.jpg', 'camera'],
  ['Pictures/Screenshots/Bildschirmfoto.png', 'screenshot'],
  ['DCIM/Screenshots/Screenshot_20300615_Chrome.jpg', 'screenshot'],
  ['DCIM/Screen recordings/20300615.mp4', 'screen-recording'],
  ['Movies/screen-20300615-143005.mp4', 'screen-recording'],
  ['Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images/1.jpg', 'other-app'],
  ['DCIM/Snapchat/1.jpg', 'other-app'],
  ['Pictures/AnyChatApp/1.jpg', 'other-app'],
  ['Pictures/signal-2030-06-15-143005.jpg', 'other-app'],
  ['Download/ticket.jpg', 'other-app'],
  ['DCIM/Everyroll-20300615-143005-1f0c9a2b.jpg', 'everyroll'],
])('on Android, the origin of %s is %s', async (filePath, expectedOrigin) => {
  addNativeAsset({ filePath, mediaType: filePath.endsWith('.mp4') ? 'video' : 'photo' });
  expect((await getFirstAsset()).origin).toBe(expectedOrigin);
});

test.each([
  [{ mediaSubtypes: ['livePhoto'] }, 'camera'],
  [{ albumTitle: 'Wedding' }, 'camera'],
  [{ mediaSubtypes: ['screenshot'] }, 'screenshot'],
  [{ filePath: 'RPReplay_Final1907764205.MP4', mediaType: 'video' }, 'screen-recording'],
  [{ filePath: 'ScreenRecording_06-15-2030.MP4', mediaType: 'video' }, 'screen-recording'],
  [{ albumTitle: 'WhatsApp' }, 'other-app'],
])('on iOS, the origin of an asset with %j is %s', async (fields, expectedOrigin) => {
  Platform.OS = 'ios';
  addNativeAsset(fields);
  expect((await getFirstAsset()).origin).toBe(expectedOrigin);
});

test('a fractional capture time is rounded down, so it never crosses the start of a window', async () => {
  Platform.OS = 'ios';
  addNativeAsset({ creationTime: 999.9 });
  expect((await getFirstAsset()).creationTime).toBe(999);
});

test('an Android capture time of 0 means that the asset has none', async () => {
  addNativeAsset({ creationTime: 0 });
  expect((await getFirstAsset()).creationTime).toBeNull();
});

test('an Android display URI escapes its path', async () => {
  addNativeAsset({ filePath: 'DCIM/Camera/cake #1.jpg' });
  expect((await getFirstAsset()).displayUri).toBe(
    'file:///storage/emulated/0/DCIM/Camera/cake%20%231.jpg',
  );
});

test('deleting an opened Android asset leaves the user’s file', async () => {
  const file = await createPhoneLibrary().openAsset(addNativeAsset());
  await phoneFileStore.deleteFile(file);
  expect(existsSync(new URL(file.uri))).toBe(true);
});

test('deleting an opened iOS asset removes its exported copy', async () => {
  Platform.OS = 'ios';
  await phoneFileStore.deleteFile(await createPhoneLibrary().openAsset(addNativeAsset()));
  expect(listCacheFileNames()).toEqual([]);
});

test('subscribing before the consent sheet shows no permission prompt', async () => {
  nativeLibrary.access = 'undetermined';
  const library = createPhoneLibrary();
  library.subscribe(() => {});
  await library.getPermission();
  expect(nativeLibrary.promptCount).toBe(0);
});

test('Android does not ask again while access is limited', async () => {
  nativeLibrary.access = 'limited';
  await createPhoneLibrary().requestPermission();
  expect(nativeLibrary.promptCount).toBe(0);
});

test('a saved camera shot is recognized as the app’s own', async () => {
  const shot = await phoneFileStore.retainFile(writeCacheFile('Camera/shot.jpg', 'shot'));
  await createPhoneLibrary().saveFile(shot);
  expect((await getFirstAsset()).origin).toBe('everyroll');
});

test('a download is recognized as the app’s own, whatever its name', async () => {
  const { url } = await startRecordingServer();
  const id = await phoneSaver.saveRemoteMedia({ url, fileName: 'Beach-day-highlights.mp4' });
  expect(await getFirstAsset()).toMatchObject({ id, origin: 'everyroll' });
});

test('a download leaves no temporary copy', async () => {
  const { url } = await startRecordingServer();
  await phoneSaver.saveRemoteMedia({ url, fileName: 'photo.jpg' });
  expect(listCacheFileNames()).toEqual([]);
});

test('an error response is not saved to the library', async () => {
  const { url } = await startRecordingServer(404);
  await expect(phoneSaver.saveRemoteMedia({ url, fileName: 'photo.jpg' })).rejects.toThrow('404');
  expect(nativeLibrary.assets).toEqual([]);
});

test.each([{ OS: 'ios' }, { OS: 'android', Version: 32 }])(
  'without permission, %j downloads nothing',
  async (platform) => {
    Object.assign(Platform, platform);
    nativeLibrary.access = 'denied';
    const { url, requests } = await startRecordingServer();
    await expect(phoneSaver.saveRemoteMedia({ url, fileName: 'photo.jpg' })).rejects.toThrow(
      PermissionDeniedError,
    );
    expect(requests).toEqual([]);
  },
);

test('Android 13 saves without any permission', async () => {
  Platform.Version = 33;
  nativeLibrary.access = 'denied';
  await createPhoneLibrary().saveFile(writeCacheFile('Camera/shot.jpg', 'shot'));
  expect(nativeLibrary.assets).toHaveLength(1);
});
