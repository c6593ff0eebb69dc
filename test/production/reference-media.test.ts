import { readFile } from 'node:fs/promises';

import type { MediaKind } from '@everyroll/contract/media';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { uploadProcessedMedia } from '../support/fixtures';
import { createLiveEvent } from '../support/media/live-event';
import { createTagInspector, listContentPacketHashes } from '../support/media/media-tools';
import { downloadFile } from '../support/media/requests';
import { createVideo } from '../support/media/video-files';
import { startProductionServer } from '../support/production-server';
import { hasSharedData, resolveSharedPath } from '../support/shared-data';

interface ManifestEntry {
  file: string;
  kind: MediaKind;
  width: number;
  height: number;
  hasGps: boolean;
}

const manifest: ManifestEntry[] = hasSharedData
  ? JSON.parse(await readFile(resolveSharedPath('media/manifest.json'), 'utf8'))
  : [];
const isIntact = (entry: ManifestEntry) => !entry.file.includes('shortened');

const server = await startProductionServer();
const inspector = createTagInspector();
afterAll(() => Promise.all([server.stop(), inspector.close()]));
const { host, guest, event, capturedAt } = await createLiveEvent(server);

async function uploadEntry({ file, kind }: ManifestEntry) {
  const content = await readFile(resolveSharedPath('media', file));
  return { content, item: await uploadProcessedMedia(guest, event, { content, kind, capturedAt }) };
}

test('the built server makes a generated photo and video visible', async () => {
  const photo = await uploadProcessedMedia(guest, event, { capturedAt });
  const video = await uploadProcessedMedia(guest, event, {
    capturedAt,
    content: await createVideo(),
  });

  expect([photo.state, video.state]).toEqual(['visible', 'visible']);
});

test.skipIf(!hasSharedData)(
  'reference files whose image data is cut short fail with a reason',
  async () => {
    const uploads = await Promise.all(
      manifest.filter((entry) => !isIntact(entry)).map(uploadEntry),
    );

    const failure = { item: { state: 'hidden', failureMessage: expect.any(String) } };
    expect(uploads).toMatchObject([failure, failure]);
  },
);

describe.each(manifest.filter(isIntact))('$file', (entry) => {
  let upload: Awaited<ReturnType<typeof uploadEntry>>;
  beforeAll(async () => {
    upload = await uploadEntry(entry);
  });

  test('becomes visible to another member at its displayed size', async () => {
    const preview = await sharp(await downloadFile(host, upload.item.previewUrl)).metadata();

    expect(upload.item).toMatchObject({
      state: 'visible',
      kind: entry.kind,
      width: entry.width,
      height: entry.height,
    });
    expect(preview.width / preview.height).toBeCloseTo(entry.width / entry.height, 1);
  });

  test('is downloaded by its uploader byte for byte', async () => {
    expect((await downloadFile(guest, upload.item.storagePath)).equals(upload.content)).toBe(true);
  });

  test('has no location or serial number in what another member can fetch', async () => {
    const { originalUrl, previewUrl, thumbUrl, videoUrl } = upload.item;
    const urls = entry.hasGps ? [originalUrl, previewUrl, thumbUrl, videoUrl] : [originalUrl];

    for (const url of urls.filter(Boolean)) {
      expect(await inspector.listPrivateTags(await downloadFile(host, url))).toEqual([]);
    }
  });

  test('reaches another member with its image data unchanged', async () => {
    // ExifTool cannot hash the image data of a WebM file.
    const hashContent = entry.file.endsWith('.webm')
      ? listContentPacketHashes
      : inspector.hashImageData;
    const expectedHash = await hashContent(upload.content);

    expect(expectedHash).toBeDefined();
    expect(await hashContent(await downloadFile(host, upload.item.storagePath))).toEqual(
      expectedHash,
    );
  });
});
