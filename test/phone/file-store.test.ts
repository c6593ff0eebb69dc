import { expect, test } from 'vitest';

import { deleteAbandonedFiles } from '@/device/phone/temporary-files';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import type { TestPhone } from '../support/phone/contract/test-phone';
import {
  listCacheFileNames,
  moveContainer,
  writeCacheFile,
  writeUserFile,
} from '../support/phone/doubles/file-system';

async function retainShot(
  { files, addCapturedFile }: TestPhone,
  name = 'shot.jpg',
  type = 'image/jpeg',
) {
  return files.retainFile(await addCapturedFile(new File(['shot'], name, { type })));
}

describeContract('files', (startPhone) => {
  test('keeps a retained file readable after its source is deleted', async () => {
    const { files, addCapturedFile, readFile } = startPhone();
    const source = await addCapturedFile(new File(['shot'], 'shot.jpg'));
    const file = await files.retainFile(source);
    await files.deleteFile(source);
    expect([String(await readFile(file)), file.bytes]).toEqual(['shot', 4]);
  });

  test('deletes a retained file repeatedly', async () => {
    const phone = startPhone();
    const file = await retainShot(phone);
    await phone.files.deleteFile(file);
    await phone.files.deleteFile(file);
    expect(await phone.files.hasFile(file)).toBe(false);
  });

  test('has a display URI for a photo', async () => {
    const phone = startPhone();
    expect(await phone.files.getDisplayUri(await retainShot(phone))).toEqual(expect.any(String));
  });

  test('has no display URI for a video', async () => {
    const phone = startPhone();
    const video = await retainShot(phone, 'shot.mov', 'video/quicktime');
    expect(await phone.files.getDisplayUri(video)).toBeNull();
  });

  test('has no display URI for a deleted photo', async () => {
    const phone = startPhone();
    const photo = await retainShot(phone);
    await phone.files.deleteFile(photo);
    expect(await phone.files.getDisplayUri(photo)).toBeNull();
  });
});

test('a retained file survives an iOS update and the next start', async () => {
  const phone = startNativePhone('ios');
  const file = await retainShot(phone);
  moveContainer();
  deleteAbandonedFiles();
  expect(await phone.files.hasFile(file)).toBe(true);
});

test('retaining a captured file leaves no second copy', async () => {
  await retainShot(startNativePhone('ios'));
  expect(listCacheFileNames()).toEqual([]);
});

test('retaining a file of the user leaves it in place', async () => {
  const { files } = startNativePhone('android');
  const userFile = writeUserFile('DCIM/photo.jpg', 'photo');
  await files.retainFile(userFile);
  expect(await files.hasFile(userFile)).toBe(true);
});

test('a retained photo is displayed through a file URI', async () => {
  const phone = startNativePhone('ios');
  expect(await phone.files.getDisplayUri(await retainShot(phone))).toMatch(/^file:.*\.jpg$/);
});

test('a start deletes what a killed process left, but not the image cache', () => {
  for (const directory of ['Camera', 'ImagePicker', 'ImageManipulator', 'uploads', 'temporary']) {
    writeCacheFile(`${directory}/abandoned`, 'content');
  }
  writeCacheFile('image_manager_disk_cache/thumbnail', 'content');
  deleteAbandonedFiles();
  expect(listCacheFileNames()).toEqual(['thumbnail']);
});
