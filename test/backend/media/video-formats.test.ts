import { createFilmFormat } from '@everyroll/backend/integrations/film/film-format';
import { encodeScene } from '@everyroll/backend/integrations/film/scene-encoder';
import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import type { Media } from '@everyroll/contract/media';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { createEventWithGuest, uploadMedia, uploadProcessedMedia } from '../../support/fixtures';
import {
  convertWithFfmpeg,
  describeVideo,
  listContentPacketHashes,
} from '../../support/media/media-tools';
import { replaceMethod } from '../../support/media/method-gates';
import { downloadFile } from '../../support/media/requests';
import { measureColorError, readLayout } from '../../support/media/test-picture';
import {
  createHdrArguments,
  createVideo,
  HEVC_ARGUMENTS,
  setVideoRotation,
} from '../../support/media/video-files';
import { startSuiteServer } from '../../support/suite-server';

/** Without tone mapping, the error is over 50. */
const MAX_HDR_COLOR_ERROR = 20;

const server = await startSuiteServer();
const { host, guest, event } = await createEventWithGuest(server);
const silentVideo = await createVideo();

async function uploadVideo(content: Buffer) {
  const item = await uploadProcessedMedia(guest, event, { content, kind: 'video' });
  return {
    item,
    poster: await downloadFile(host, item.previewUrl),
    rendition: await downloadFile(host, item.videoUrl),
  };
}

function decodeFirstFrame(video: Buffer): Promise<Buffer> {
  return convertWithFfmpeg(video, '-frames:v 1 -c:v png -f image2');
}

/** Encodes the rendition as a recap does, and resolves to its card in a frame in mid-scene. */
async function decodeRecapCard(item: Media, poster: Buffer, rendition: Buffer): Promise<Buffer> {
  const segment = await encodeScene(
    { type: 'video', beatCount: 2, items: [item], startSec: 0 },
    createFilmFormat(server.context.settings),
    {
      readPreview: async () => poster,
      withVideoFile: (_mediaId, operation) => withTemporaryFile(rendition, operation),
    },
  );
  return convertWithFfmpeg(
    segment,
    '-ss 0.6 -vf crop=iw*0.9:iw*0.6 -frames:v 1 -c:v png -f image2',
  );
}

test.each([
  [0, 'red green blue yellow', { width: 192, height: 128 }],
  [90, 'blue red yellow green', { width: 128, height: 192 }],
  [180, 'yellow blue green red', { width: 192, height: 128 }],
  [270, 'green yellow red blue', { width: 128, height: 192 }],
])(
  'a video rotated by %i degrees is upright in its poster and playback',
  async (degrees, expectedLayout, expectedSize) => {
    const { item, poster, rendition } = await uploadVideo(setVideoRotation(silentVideo, degrees));

    expect(item).toMatchObject(expectedSize);
    for (const picture of [poster, await decodeFirstFrame(rendition)]) {
      expect(await readLayout(picture)).toEqual(expectedLayout.split(' '));
      expect(await sharp(picture).metadata()).toMatchObject(expectedSize);
    }
  },
);

test.each(['arib-std-b67', 'smpte2084'] as const)(
  'HEVC with transfer %s becomes H.264 in natural colours, in its poster and recap too',
  async (transfer) => {
    const content = await createVideo({
      container: 'mov',
      encoding: `${createHdrArguments(transfer)} ${HEVC_ARGUMENTS}`,
    });

    const { item, poster, rendition } = await uploadVideo(content);

    expect((await describeVideo(rendition)).streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709' },
    ]);
    const recapCard = await decodeRecapCard(item, poster, rendition);
    for (const picture of [poster, await decodeFirstFrame(rendition), recapCard]) {
      expect(await measureColorError(picture)).toBeLessThan(MAX_HDR_COLOR_ERROR);
    }
  },
);

describe('the rendition of H.264 with AAC', async () => {
  const content = await createVideo({ container: 'mov', hasSound: true });
  const { item, rendition } = await uploadVideo(content);

  test('is remuxed, with its index before its data', async () => {
    expect(await listContentPacketHashes(rendition)).toEqual(
      await listContentPacketHashes(content),
    );
    expect(rendition.indexOf('moov')).toBeLessThan(rendition.indexOf('mdat'));
  });

  test('answers range requests', async () => {
    const response = await host.fetchPath(item.videoUrl ?? '', {
      headers: { range: 'bytes=10-19' },
    });

    expect(response.status).toBe(206);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(rendition.subarray(10, 20));
  });
});

test('a live WebM recording of odd size gets a duration and an H.264 and AAC rendition', async () => {
  const encoding = '-s 191x127 -pix_fmt yuv420p -deadline realtime -live 1';
  const content = await createVideo({
    container: 'webm',
    encoding,
    hasSound: true,
    durationSec: 2,
  });

  const { item, rendition } = await uploadVideo(content);

  expect(item).toMatchObject({ mimeType: 'video/webm', durationSec: expect.closeTo(2, 0) });
  expect((await describeVideo(rendition)).streams).toMatchObject([
    { codec_name: 'h264' },
    { codec_name: 'aac' },
  ]);
});

test.each([
  [8, 5],
  [30, 5],
  [30, 1000],
])(
  'a video of %i seconds with a key frame interval of %i is blocked for a frame near its end',
  async (durationSec, keyFrameInterval) => {
    const encoding = `-vf fade=out:st=${durationSec - 3}:d=0.2 -pix_fmt yuv420p -g ${keyFrameInterval} -preset ultrafast`;
    const content = await createVideo({ encoding, durationSec });
    replaceMethod(server.moderator, 'classifyImage', async (pixels) =>
      pixels.every((value) => value < 10) ? 'blocked' : 'ok',
    );

    const item = await uploadProcessedMedia(guest, event, { content, kind: 'video' });

    expect(item).toMatchObject({ state: 'hidden', moderation: 'blocked' });
  },
);

test.each([
  ['an MP4 without its index', { encoding: '' }],
  ['an MP4 without its last samples', { encoding: '-movflags +faststart' }],
  ['a WebM without its last blocks', { container: 'webm', encoding: '-deadline realtime' }],
] as const)('%s is refused as truncated', async (_description, options) => {
  const content = (await createVideo(options)).subarray(0, -50);

  await expect(uploadMedia(guest, event, { content, kind: 'video' })).rejects.toMatchObject({
    status: 422,
    code: 'truncated_file',
  });
});

test('an MP4 with only sound is not a video', async () => {
  const content = await createVideo({ hasSound: true, encoding: '-vn' });

  await expect(uploadMedia(guest, event, { content, kind: 'video' })).rejects.toMatchObject({
    status: 415,
  });
});
