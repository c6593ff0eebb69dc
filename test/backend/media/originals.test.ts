import { createBox } from '@everyroll/backend/integrations/formats/iso-boxes';
import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import { UndecodableMediaError } from '@everyroll/backend/integrations/undecodable-media-error';
import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import sharp, { type Sharp } from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { getTestRange, updateEvent } from '../../support/events/requests';
import {
  createEvent,
  createEventWithGuest,
  joinEvent,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { assembleDng } from '../../support/media/dng-files';
import { assembleHeic, encodeHeicTiles } from '../../support/media/heic-files';
import {
  convertWithFfmpeg,
  createTagInspector,
  listContentPacketHashes,
} from '../../support/media/media-tools';
import { replaceMethod } from '../../support/media/method-gates';
import { downloadFile, listStoredKeys } from '../../support/media/requests';
import { createPicture } from '../../support/media/test-picture';
import { createVideo } from '../../support/media/video-files';
import { downloadFilm, waitUntilReady } from '../../support/recaps/recap-fixtures';
import { RECAP_SERVER_OPTIONS } from '../../support/recaps/recap-server';
import { extractArchive } from '../../support/sharing/archives';
import { createExport } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';
import { uploadScoredMedia } from '../../support/tagging/fixtures';

/** Every private value starts with this text, so that it is found wherever it is left. */
const SECRET = 'PrivateValue';
const PHOTO_TAGS = [
  ...[
    '-GPSLatitude=48.85',
    '-GPSLongitude=2.29',
    '-XMP:GPSLatitude=48.85',
    `-GPSMapDatum=${SECRET}`,
  ],
  ...[`-XMP:City=${SECRET}`, `-IPTC:Sub-location=${SECRET}`, `-Comment=${SECRET}`],
  ...[
    `-EXIF:SerialNumber=${SECRET}`,
    `-EXIF:LensSerialNumber=${SECRET}`,
    `-IFD0:CameraSerialNumber=${SECRET}`,
  ],
  ...[`-IFD0:ImageDescription=${SECRET}`, '-EXIF:DateTimeOriginal=2030:06:15 14:30:00'],
];
const VIDEO_TAGS = `-metadata location=+48.8500+002.2900/ -metadata title=${SECRET}`;

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);
const { host, guest, event } = await createEventWithGuest(server, { timeZone: 'Europe/Paris' });
const inspector = createTagInspector();
afterAll(() => inspector.close());

const addPrivateTags = async (content: Buffer | Promise<Buffer>) =>
  inspector.addTags(await content, PHOTO_TAGS);
const jpeg = await addPrivateTags(
  createPicture().withIccProfile('p3').withMetadata({ orientation: 6 }).jpeg().toBuffer(),
);
const heic = await addPrivateTags(
  assembleHeic(await encodeHeicTiles(await createPicture().png().toBuffer(), 80)),
);
const clip = await createVideo({ encoding: `-pix_fmt yuv420p ${VIDEO_TAGS}`, hasSound: true });

/** Drones and dashboard cameras record their position as a text track. */
function addLocationTrack(video: Buffer): Promise<Buffer> {
  const subtitles = Buffer.from(`1\n00:00:00,000 --> 00:00:01,000\n${SECRET}\n`);
  return withTemporaryFile(subtitles, (filePath) =>
    convertWithFfmpeg(
      video,
      `-f srt -i ${filePath} -c copy -c:s mov_text -movflags use_metadata_tags -f mov`,
    ),
  );
}

function getImageFingerprint({ kind, mimeType }: Media, content: Buffer): Promise<unknown> {
  if (kind === 'video') return listContentPacketHashes(content);
  // ExifTool cannot hash the image data of a GIF.
  if (mimeType === 'image/gif') return sharp(content).png().toBuffer();
  return inspector.hashImageData(content);
}

async function shareFile(content: Buffer) {
  const item = await uploadProcessedMedia(guest, event, { content });
  return { item, content, sharedContent: await downloadFile(host, item.originalUrl) };
}

const FILE_FACTORIES: Record<string, () => Promise<Buffer> | Buffer> = {
  'JPEG with a secondary image': () => Buffer.concat([jpeg, jpeg]),
  'JPEG motion photo': () => Buffer.concat([jpeg, clip, Buffer.from(SECRET)]),
  HEIC: () => heic,
  'HEIC motion photo': () =>
    Buffer.concat([heic, createBox('mpvd', clip), createBox('sefd', Buffer.from(SECRET))]),
  AVIF: () => addPrivateTags(createPicture().avif({ effort: 0 }).toBuffer()),
  PNG: () => addPrivateTags(createPicture().png().toBuffer()),
  WebP: () => addPrivateTags(createPicture().webp().toBuffer()),
  GIF: () => addPrivateTags(createPicture().gif().toBuffer()),
  'DNG with a geotagged preview': () => addPrivateTags(assembleDng(jpeg)),
  MP4: () => clip,
  'fragmented MP4': () =>
    convertWithFfmpeg(clip, '-c copy -movflags frag_keyframe+empty_moov -f mp4'),
  'MOV with a location track': () => addLocationTrack(clip),
  WebM: () => createVideo({ container: 'webm', encoding: `-deadline realtime ${VIDEO_TAGS}` }),
};

describe.each(Object.entries(FILE_FACTORIES))('a geotagged %s', (_format, createFile) => {
  let file: Awaited<ReturnType<typeof shareFile>>;
  beforeAll(async () => {
    file = await shareFile(await createFile());
    expect(file.content.includes(SECRET)).toBe(true);
    expect(await inspector.listPrivateTags(file.content)).not.toEqual([]);
  });

  test('is downloaded by its uploader byte for byte', async () => {
    expect((await downloadFile(guest, file.item.originalUrl)).equals(file.content)).toBe(true);
  });

  test('reaches other members without location or serial numbers', async () => {
    const { originalUrl, previewUrl, thumbUrl, videoUrl } = file.item;
    for (const url of [originalUrl, previewUrl, thumbUrl, videoUrl].filter(Boolean)) {
      const download = await downloadFile(host, url);

      expect(await inspector.listPrivateTags(download)).toEqual([]);
      expect(download.includes(SECRET)).toBe(false);
    }
  });

  test('reaches other members with its image data unchanged', async () => {
    const expectedFingerprint = await getImageFingerprint(file.item, file.content);

    expect(expectedFingerprint).toBeDefined();
    expect(await getImageFingerprint(file.item, file.sharedContent)).toEqual(expectedFingerprint);
  });
});

describe('an album of a geotagged JPEG, HEIC and MOV has no location in', () => {
  let publicEvent: Event;

  beforeAll(async () => {
    const window = getTestRange('09:00', '10:00');
    publicEvent = await createEvent(host, { startAt: window.startAt, isPublic: true });
    await joinEvent(guest, publicEvent);
    for (const content of [jpeg, heic, await addLocationTrack(clip)]) {
      await uploadScoredMedia(guest, publicEvent, { content, capturedAt: window.startAt });
    }
    await updateEvent(host, publicEvent, window);
  });

  async function downloadArchiveFiles() {
    const archive = await downloadFile(host, (await createExport(host, publicEvent)).url);
    return [...(await extractArchive(archive)).values()];
  }

  async function downloadPageFiles() {
    const html = String(await downloadFile(host, `/p/${publicEvent.publicSlug}/tiles`));
    return Promise.all(
      (html.match(/\/public\/[^"]+/g) ?? []).map((url) => downloadFile(host, url)),
    );
  }

  async function downloadRecapFiles() {
    return [await downloadFilm(host, await waitUntilReady(host, publicEvent))];
  }

  test.each([
    ["another member's ZIP", downloadArchiveFiles, 3],
    ['the files of its public page', downloadPageFiles, 6],
    ['its recap', downloadRecapFiles, 1],
  ])('%s', async (_description, downloadFiles, expectedFileCount) => {
    const files = await downloadFiles();

    expect(files).toHaveLength(expectedFileCount);
    for (const file of files) {
      expect(await inspector.listPrivateTags(file)).toEqual([]);
      expect(file.includes(SECRET)).toBe(false);
    }
  });
});

test('a shared photo keeps its orientation, colour profile and capture time', async () => {
  const tagArguments = ['-Orientation', '-ProfileDescription', '-DateTimeOriginal'];

  const { sharedContent } = await shareFile(jpeg);

  expect(await inspector.readTags(sharedContent, tagArguments)).toMatchObject({
    Orientation: 'Rotate 90 CW',
    ProfileDescription: expect.any(String),
    DateTimeOriginal: '2030:06:15 14:30:00',
  });
});

test('a shared Ultra HDR photo keeps its gain map', async () => {
  // sharp's type declarations lack this documented method.
  const pipeline = sharp(jpeg) as Sharp & { withGainMap: () => Sharp };
  const content = await addPrivateTags(pipeline.withGainMap().jpeg().toBuffer());

  const { sharedContent } = await shareFile(content);

  expect((await sharp(sharedContent).metadata()).gainMap).toBeDefined();
  expect(await inspector.listPrivateTags(sharedContent)).toEqual([]);
});

test('a motion photo is one photo whose shared copy keeps its clip', async () => {
  const { item, sharedContent } = await shareFile(Buffer.concat([jpeg, clip]));

  const tags = await inspector.readTags(sharedContent, ['-b', '-MotionPhotoVideo']);
  const sharedClip = Buffer.from(String(tags.MotionPhotoVideo).replace('base64:', ''), 'base64');
  expect(item.kind).toBe('photo');
  expect(await listContentPacketHashes(sharedClip)).toEqual(await listContentPacketHashes(clip));
});

test('a JPEG whose EXIF block is unreadable is shared without it', async () => {
  const content = Buffer.from(jpeg);
  content.write('????', jpeg.indexOf('Exif\0\0') + 6);

  const { sharedContent } = await shareFile(content);

  expect(sharedContent.includes(SECRET)).toBe(false);
});

test('a JPEG without metadata is shared without a second copy', async () => {
  const { item, content, sharedContent } = await shareFile(await createPicture().jpeg().toBuffer());

  expect(sharedContent).toEqual(content);
  expect(await listStoredKeys(server, `media/${item.id}`)).not.toContain(
    `media/${item.id}/clean-original`,
  );
});

test('a file that cannot be cleaned is withheld from other members', async () => {
  const item = await uploadProcessedMedia(guest, event);
  replaceMethod(server.context.metadataRemover, 'storeCleanCopy', () =>
    Promise.reject(new UndecodableMediaError('damaged')),
  );

  await expect(downloadFile(host, item.originalUrl)).rejects.toMatchObject({
    code: 'original_unavailable',
  });
});

test('an original answers range requests', async () => {
  const item = await uploadProcessedMedia(guest, event);

  const response = await host.fetchPath(item.storagePath, { headers: { range: 'bytes=5-' } });

  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(
    (await downloadFile(host, item.storagePath)).subarray(5),
  );
});

test("an original is named by its capture time in the event's time zone", async () => {
  const item = await uploadProcessedMedia(guest, event);

  const { headers } = await guest.fetchPath(item.storagePath, { method: 'HEAD' });

  expect(headers.get('content-disposition')).toContain(
    `Everyroll-20300615-163000-${item.id.slice(0, 8)}.jpg`,
  );
});
