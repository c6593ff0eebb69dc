import { readFileSync } from 'node:fs';

import { readFileMetadata } from '@everyroll/web/media/file-metadata';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createPhotoFile, createVideoFile } from '../support/browser/media-files';
import { hasSharedData, resolveSharedPath } from '../support/shared-data';

const EVENT_TIME_ZONE = 'Europe/Paris';
const LOCAL_TIME_TAGS = { DateTimeOriginal: '2030:06:15 16:30:00' };
const EXPECTED_TIME = Date.parse('2030-06-15T14:30:00Z');

async function readCaptureTime(file: File, timeZone = EVENT_TIME_ZONE) {
  return (await readFileMetadata(file, timeZone))?.capturedAt;
}

async function readId(file: File) {
  return (await readFileMetadata(file, EVENT_TIME_ZONE))?.id;
}

describe('capture times', () => {
  test.each(['America/Los_Angeles', 'UTC', 'Asia/Kolkata'])(
    "a time without an offset is read in the event's zone on a device in %s",
    async (deviceTimeZone) => {
      vi.stubEnv('TZ', deviceTimeZone);
      onTestFinished(() => void vi.unstubAllEnvs());
      expect(await readCaptureTime(await createPhotoFile(LOCAL_TIME_TAGS))).toBe(EXPECTED_TIME);
    },
  );

  test('a photo and a video of the same moment get the same time', async () => {
    const files = [
      await createPhotoFile(LOCAL_TIME_TAGS),
      await createVideoFile('2030-06-15T14:30:00Z'),
    ];
    expect(await Promise.all(files.map((file) => readCaptureTime(file)))).toEqual([
      EXPECTED_TIME,
      EXPECTED_TIME,
    ]);
  });

  test('OffsetTimeOriginal counts when OffsetTime differs', async () => {
    const file = await createPhotoFile({
      DateTimeOriginal: '2030:06:15 09:30:00',
      OffsetTimeOriginal: '-05:00',
      OffsetTime: '+09:00',
    });
    expect(await readCaptureTime(file)).toBe(EXPECTED_TIME);
  });

  test.each(['png', 'webp', 'avif'] as const)('EXIF is read from %s', async (format) => {
    expect(await readCaptureTime(await createPhotoFile(LOCAL_TIME_TAGS, format))).toBe(
      EXPECTED_TIME,
    );
  });

  test('the modification time is not a capture time', async () => {
    const file = new File([await createPhotoFile({})], 'copy.jpg', { lastModified: EXPECTED_TIME });
    expect(await readCaptureTime(file)).toBeNull();
  });

  test('a video whose movie header holds no time has no capture time', async () => {
    expect(await readCaptureTime(await createVideoFile())).toBeNull();
  });

  test('a truncated file has its true capture time or none', async () => {
    const files = [
      await createPhotoFile(LOCAL_TIME_TAGS),
      await createVideoFile('2030-06-15T14:30:00Z'),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...files),
        fc.integer({ min: 1, max: 600 }),
        async (file, byteCount) => {
          const truncatedFile = new File([file.slice(0, byteCount)], file.name);
          expect([EXPECTED_TIME, null]).toContain(await readCaptureTime(truncatedFile));
        },
      ),
      { seed: 7 },
    );
  });
});

describe('ids', () => {
  test('a file that is selected again has the same id', async () => {
    const file = await createPhotoFile(LOCAL_TIME_TAGS);
    const copy = new File([file], file.name, { lastModified: 0 });
    expect(await readId(copy)).toBe(await readId(file));
  });

  test('two photos with the same name, size and time have different ids', async () => {
    const first = await createPhotoFile(LOCAL_TIME_TAGS);
    const second = await createPhotoFile(LOCAL_TIME_TAGS);
    expect(await readId(first)).not.toBe(await readId(second));
  });
});

test.each([
  new File(['text'], 'notes.txt', { type: 'text/plain' }),
  new File(['<svg/>'], 'logo.svg', { type: 'image/svg+xml' }),
  new File([], 'empty.jpg', { type: 'image/jpeg' }),
])('$name is not a photo or video', async (file) => {
  expect(await readFileMetadata(file, EVENT_TIME_ZONE)).toBeNull();
});

test.each(['IMG_0001.HEIC', 'IMG_0001.DNG'])('%s is a photo without a MIME type', async (name) => {
  const metadata = await readFileMetadata(new File(['content'], name), EVENT_TIME_ZONE);
  expect(metadata?.kind).toBe('photo');
});

interface ManifestEntry {
  file: string;
  kind: string;
  captureTime: string | null;
  offset: string | null;
}

test.skipIf(!hasSharedData)(
  "real camera files have the manifest's kind and capture time",
  async () => {
    const manifest: ManifestEntry[] = JSON.parse(
      readFileSync(resolveSharedPath('media/manifest.json'), 'utf8'),
    );
    for (const { file, kind, captureTime, offset } of manifest) {
      const content = readFileSync(resolveSharedPath('media', file));
      const localTime = captureTime?.replace(/^(\d+):(\d+):(\d+) /, '$1-$2-$3T');
      // A camera whose clock was never set writes a blank time.
      const expectedTime = Date.parse(`${localTime}${offset ?? 'Z'}`);
      expect.soft(await readFileMetadata(new File([content], file), 'UTC'), file).toMatchObject({
        kind,
        capturedAt: Number.isNaN(expectedTime) ? null : expectedTime,
      });
    }
  },
);
