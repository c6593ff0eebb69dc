import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import type { TestPhone } from '../support/phone/contract/test-phone';
import { listCacheFileNames } from '../support/phone/doubles/file-system';
import { nativePicker } from '../support/phone/doubles/image-picker';
import { createRedImage } from '../support/phone/doubles/solid-image';
import { createMovie } from '../support/phone/movie-files';

const capturedAt = Date.parse('2030-06-15T14:30:00Z');
const datedJpeg = await createRedImage(30, 40)
  .withExif({ IFD2: { DateTimeOriginal: '2030:06:15 20:00:00' } })
  .toBuffer();
const datedPhoto = new File([datedJpeg], 'dated.jpg', { type: 'image/jpeg' });
const undatedPhoto = new File([await createRedImage(30, 40).toBuffer()], 'undated.jpg', {
  type: 'image/jpeg',
});
const video = new File([createMovie({ capturedAt })], 'video.mov', { type: 'video/quicktime' });

function pickMedia({ picker, selectFiles }: TestPhone, selection: File[], onProgress = () => {}) {
  selectFiles(selection);
  return picker.pickMedia({ timeZone: 'Asia/Kolkata', onProgress });
}

function pickImage({ picker, selectFiles }: TestPhone, selection: File[], maxEdge: number) {
  selectFiles(selection);
  return picker.pickImage({ maxEdge });
}

describeContract('picker', (startPhone) => {
  test('picks no files when the user cancels', async () => {
    expect(await pickMedia(startPhone(), [])).toEqual({ files: [], unsupportedCount: 0 });
  });

  test('delivers a photo’s exact bytes', async () => {
    const phone = startPhone();
    const { files } = await pickMedia(phone, [datedPhoto]);
    expect(await phone.readFile(files[0])).toEqual(datedJpeg);
  });

  test('reads an EXIF time without an offset in the event’s zone', async () => {
    const { files } = await pickMedia(startPhone(), [datedPhoto]);
    expect(files).toMatchObject([{ kind: 'photo', capturedAt }]);
  });

  test('reads a video’s time from a movie header that follows the media data', async () => {
    const { files } = await pickMedia(startPhone(), [video]);
    expect(files).toMatchObject([{ kind: 'video', capturedAt }]);
  });

  test('picks a file without a capture time as undated', async () => {
    const { files } = await pickMedia(startPhone(), [undatedPhoto]);
    expect(files).toMatchObject([{ capturedAt: null }]);
  });

  test('gives the same id only to the same file', async () => {
    const { files } = await pickMedia(startPhone(), [datedPhoto, datedPhoto, undatedPhoto]);
    expect(files.map(({ id }) => id === files[0].id)).toEqual([true, true, false]);
  });

  test('counts and leaves out a file that is no photo or video', async () => {
    const ticket = new File(['ticket'], 'ticket.pdf', { type: 'application/pdf' });
    const result = await pickMedia(startPhone(), [ticket, datedPhoto]);
    expect(result).toMatchObject({ files: [{ kind: 'photo' }], unsupportedCount: 1 });
  });

  test('reports how many files it has read', async () => {
    const onProgress = vi.fn();
    await pickMedia(startPhone(), [datedPhoto, video], onProgress);
    expect(onProgress.mock.calls.map((counts) => counts.join('/'))).toEqual(['1/2', '2/2']);
  });

  test.each([
    [20, { width: 15, height: 20 }],
    [1600, { width: 30, height: 40 }],
  ])('fits a 30 by 40 cover within %i pixels as %j', async (maxEdge, expectedSize) => {
    const phone = startPhone();
    const cover = await pickImage(phone, [datedPhoto], maxEdge);
    expect(await sharp(await phone.readFile(cover)).metadata()).toMatchObject(expectedSize);
  });

  test('picks no cover when the user cancels', async () => {
    expect(await pickImage(startPhone(), [], 20)).toBeNull();
  });
});

test('on iOS, a video that is kept in iCloud is downloaded', async () => {
  nativePicker.isInCloud = true;
  expect((await pickMedia(startNativePhone('ios'), [video])).files).toHaveLength(1);
});

test('on iOS, a picked file keeps its library asset id', async () => {
  const { files } = await pickMedia(startNativePhone('ios'), [datedPhoto]);
  expect(files).toMatchObject([{ id: 'dated.jpg/L0/001' }]);
});

test('of a picked cover, only the resized copy remains', async () => {
  await pickImage(startNativePhone('ios'), [datedPhoto], 20);
  expect(listCacheFileNames()).toEqual(['resized.jpg']);
});
