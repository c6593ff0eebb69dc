import { beforeEach, expect, test, vi } from 'vitest';

import { phoneFileStore } from '@/device/phone/file-store';
import { deleteAbandonedFiles } from '@/device/phone/temporary-files';

import {
  listCacheFileNames,
  mountFileSystem,
  moveContainer,
  writeCacheFile,
  writeUserFile,
} from '../support/phone/file-system';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));

const retainShot = (name = 'shot.jpg') =>
  phoneFileStore.retainFile(writeCacheFile(`Camera/${name}`, 'shot'));

beforeEach(mountFileSystem);

test('a retained file survives an app update and the next start', async () => {
  const file = await retainShot();
  moveContainer();
  deleteAbandonedFiles();
  expect(await phoneFileStore.hasFile(file)).toBe(true);
});

test('retaining a captured file leaves no second copy', async () => {
  await retainShot();
  expect(listCacheFileNames()).toEqual([]);
});

test('retaining a file of the user leaves it in place', async () => {
  const userFile = writeUserFile('DCIM/photo.jpg', 'photo');
  await phoneFileStore.retainFile(userFile);
  expect(await phoneFileStore.hasFile(userFile)).toBe(true);
});

test('a retained file can be deleted repeatedly', async () => {
  const file = await retainShot();
  await phoneFileStore.deleteFile(file);
  await phoneFileStore.deleteFile(file);
  expect(await phoneFileStore.hasFile(file)).toBe(false);
});

test('a selfie is deleted from the camera’s directory', async () => {
  await phoneFileStore.deleteFile(writeCacheFile('Camera/selfie.jpg', 'selfie'));
  expect(listCacheFileNames()).toEqual([]);
});

test('a retained photo is displayed through a file URI', async () => {
  expect(await phoneFileStore.getDisplayUri(await retainShot())).toMatch(/^file:.*\.jpg$/);
});

test('a retained video has no display URI', async () => {
  expect(await phoneFileStore.getDisplayUri(await retainShot('shot.mov'))).toBeNull();
});

test('a start deletes what a killed process left, but not the image cache', () => {
  for (const directory of ['Camera', 'ImagePicker', 'ImageManipulator', 'uploads', 'temporary']) {
    writeCacheFile(`${directory}/abandoned`, 'content');
  }
  writeCacheFile('image_manager_disk_cache/thumbnail', 'content');
  deleteAbandonedFiles();
  expect(listCacheFileNames()).toEqual(['thumbnail']);
});
