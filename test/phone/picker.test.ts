import { createHash } from 'node:crypto';

import { launchImageLibraryAsync } from 'expo-image-picker';
import sharp from 'sharp';
import { beforeEach, expect, test, vi } from 'vitest';

import { phonePicker } from '@/device/phone/picker';

import { listCacheFileNames, mountFileSystem, writeCacheFile } from '../support/phone/file-system';

vi.mock('expo-file-system', () => import('../support/phone/file-system'));
vi.mock('expo-image-picker', () => ({ launchImageLibraryAsync: vi.fn() }));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),
}));
// Names its output after the requested size.
vi.mock('expo-image-manipulator', () => {
  function resize(size: object) {
    const saveAsync = async () =>
      writeCacheFile(`${Object.entries(size).flat().join('-')}.jpg`, '');
    return { release() {}, renderAsync: async () => ({ release() {}, saveAsync }) };
  }
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => ({ resize }) } };
});

function createAsset(copyName: string, content: Uint8Array | string, fields: object = {}) {
  const { uri } = writeCacheFile(`ImagePicker/${copyName}`, content);
  return {
    uri,
    type: 'image',
    assetId: null,
    fileName: '33.jpg',
    width: 3000,
    height: 4000,
    ...fields,
  };
}

function selectAssets(assets: object[] | null) {
  vi.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: assets === null, assets });
}

function pickMedia(assets: object[] | null) {
  selectAssets(assets);
  return phonePicker.pickMedia({ timeZone: 'Asia/Kolkata' });
}

function createBox(type: string, content: Buffer): Buffer {
  const header = Buffer.from(`size${type}`);
  header.writeUInt32BE(header.length + content.length);
  return Buffer.concat([header, content]);
}

beforeEach(mountFileSystem);

test('the picker asks for original bytes, also of items kept in iCloud', async () => {
  await pickMedia(null);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 1, shouldDownloadFromNetwork: true }),
  );
});

test('cancelling picks no files', async () => {
  expect(await pickMedia(null)).toEqual({ files: [], unsupportedCount: 0 });
});

test('an EXIF time without an offset is read in the event’s zone', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .withExif({ IFD2: { DateTimeOriginal: '2030:06:15 20:00:00' } })
    .jpeg()
    .toBuffer();
  const { files } = await pickMedia([createAsset('copy.jpg', jpeg)]);
  expect(files).toMatchObject([{ kind: 'photo', capturedAt: Date.parse('2030-06-15T14:30:00Z') }]);
});

test('a video’s time is read from a movie header that follows the media data', async () => {
  const capturedAt = Date.parse('2030-06-15T14:30:00Z');
  const movieHeader = Buffer.alloc(100);
  movieHeader.writeUInt32BE((capturedAt - Date.UTC(1904, 0, 1)) / 1000, 4);
  const video = Buffer.concat([
    createBox('mdat', Buffer.alloc(5000)),
    createBox('moov', createBox('mvhd', movieHeader)),
  ]);
  const { files } = await pickMedia([createAsset('copy.mov', video, { type: 'video' })]);
  expect(files).toMatchObject([{ kind: 'video', capturedAt }]);
});

test('a file without a capture time is picked as undated', async () => {
  const { files } = await pickMedia([createAsset('copy.jpg', 'no metadata')]);
  expect(files).toMatchObject([{ capturedAt: null }]);
});

test('a picked file keeps its library asset id', async () => {
  const { files } = await pickMedia([createAsset('copy.jpg', 'photo', { assetId: 'A1/L0/001' })]);
  expect(files).toMatchObject([{ id: 'A1/L0/001' }]);
});

test('without an asset id, only copies of the same file share an id', async () => {
  const { files } = await pickMedia([
    createAsset('first.jpg', 'photo'),
    createAsset('second.jpg', 'photo'),
    createAsset('third.jpg', 'photo', { fileName: '34.jpg' }),
  ]);
  expect(files.map(({ id }) => id === files[0].id)).toEqual([true, true, false]);
});

test('a file that is no photo or video is counted and left out', async () => {
  const result = await pickMedia([
    { uri: 'content://documents/1', type: null },
    createAsset('copy.jpg', 'photo'),
  ]);
  expect(result).toMatchObject({ files: [{ kind: 'photo' }], unsupportedCount: 1 });
});

test('a cover is resized by its longer side, and only the resized copy remains', async () => {
  selectAssets([createAsset('copy.jpg', 'photo')]);
  await phonePicker.pickImage({ maxEdge: 1600 });
  expect(listCacheFileNames()).toEqual(['height-1600.jpg']);
});
