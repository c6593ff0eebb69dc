import { readFileSync } from 'node:fs';

import { describe, expect, test } from 'vitest';

import { startNativePhone } from '../support/phone/contract/native-phone';
import { listAllAssets } from '../support/phone/contract/test-phone';
import { nativeDevice } from '../support/phone/doubles/device-settings';
import { writeCacheFile } from '../support/phone/doubles/file-system';
import { addNativeAsset } from '../support/phone/doubles/media-library';
import { createRedImage } from '../support/phone/doubles/solid-image';
import { createMovie } from '../support/phone/movie-files';
import { hasSharedData, resolveSharedPath } from '../support/shared-data';

async function isImportedOn(modelName: string, content: Uint8Array) {
  const { library } = startNativePhone('ios');
  nativeDevice.modelName = modelName;
  return (await library.openAsset(addNativeAsset({ content }))).isImported;
}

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
  const phone = startNativePhone('android');
  addNativeAsset({ filePath, mediaType: filePath.endsWith('.mp4') ? 'video' : 'photo' });
  expect((await listAllAssets(phone))[0].origin).toBe(expectedOrigin);
});

test.each([
  [{ mediaSubtypes: ['livePhoto'] }, 'camera'],
  [{ albumTitle: 'Wedding' }, 'camera'],
  [{ filePath: 'IMG_0001.PNG', mediaSubtypes: ['screenshot'] }, 'screenshot'],
  [{ filePath: 'RPReplay_Final1907764205.MP4', mediaType: 'video' }, 'screen-recording'],
  [{ filePath: 'ScreenRecording_06-15-2030.MP4', mediaType: 'video' }, 'screen-recording'],
  [{ filePath: 'IMG_0001.DNG' }, 'camera'],
  [{ filePath: 'IMG_0001.MOV', mediaType: 'video' }, 'camera'],
  [{ filePath: 'IMG_0001.PNG' }, 'other-app'],
  [{ filePath: 'IMG_0001.MP4', mediaType: 'video' }, 'other-app'],
  [{ albumTitle: 'WhatsApp' }, 'other-app'],
])('on iOS, the origin of an asset with %j is %s', async (fields, expectedOrigin) => {
  const phone = startNativePhone('ios');
  addNativeAsset(fields);
  expect((await listAllAssets(phone))[0].origin).toBe(expectedOrigin);
});

test('a saved camera shot is recognized as the app’s own', async () => {
  const phone = startNativePhone('android');
  const shot = await phone.files.retainFile(writeCacheFile('Camera/shot.jpg', 'shot'));
  await phone.library.saveFile(shot);
  expect((await listAllAssets(phone))[0].origin).toBe('everyroll');
});

describe.each([
  ['iPhone 15 Pro', 'iPhone 15 Pro', false],
  ['iPhone 15 Pro', 'iPhone 15 Pro Max', true],
  ['iPhone 15 Pro', 'iPhone 15', true],
  ['iPhone 15 Pro', 'Pixel 8', true],
  ['iPhone XS', 'iPhone Xs', false],
  ['iPhone SE (3rd generation)', 'iPhone SE', false],
  ['iPhone99,1', 'iPhone 30', false],
  ['iPhone99,1', 'ILCE-7M4', true],
  ['iPad Pro (11-inch) (1st generation)', 'iPad Pro 11-inch', false],
  ['iPad (A16)', 'iPhone 15', true],
])(
  'on an %s, a file from the camera model %s has isImported %s',
  (modelName, model, isImported) => {
    test('for a photo', async () => {
      const jpeg = await createRedImage(8, 8)
        .withExif({ IFD0: { Model: model } })
        .toBuffer();
      expect(await isImportedOn(modelName, jpeg)).toBe(isImported);
    });

    test('for a video', async () => {
      expect(await isImportedOn(modelName, createMovie({ model }))).toBe(isImported);
    });
  },
);

test('on iOS, a photo that names no camera model is imported', async () => {
  expect(await isImportedOn('iPhone 15', await createRedImage(8, 8).toBuffer())).toBe(true);
});

test('on iOS, a video that names no camera model is not imported', async () => {
  expect(await isImportedOn('iPhone 15', createMovie({}))).toBe(false);
});

test.skipIf(!hasSharedData).each([
  ['iphone6-gps-no-offset.jpg', 'iPhone 6'],
  ['iphone6-h264-rotated-gps.mov', 'iPhone 6'],
  ['iphone7-p3-gps-no-offset.heic', 'iPhone 7'],
  ['iphone8-portrait-no-offset.heic', 'iPhone 8 Plus'],
  ['iphone11-cropped-gps-offset.heic', 'iPhone 11 Pro Max'],
  ['iphone13-p3-gps-offset.heic', 'iPhone 13 Pro'],
  ['iphone13-portrait-offset.heic', 'iPhone 13 Pro Max'],
  ['iphone14-hevc-hdr-rotated-gps.mov', 'iPhone 14 Pro'],
])('the real file %s is imported on any model but the %s', async (fileName, modelName) => {
  const content = readFileSync(resolveSharedPath('media/formats', fileName));
  const results = [
    await isImportedOn(modelName, content),
    await isImportedOn('iPhone Air', content),
  ];
  expect(results).toEqual([false, true]);
});
