import { createBox } from '@everyroll/backend/integrations/formats/iso-boxes';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

import {
  createEventWithGuest,
  createJpeg,
  uploadMedia,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { assembleHeic, encodeHeicTiles } from '../../support/media/heic-files';
import { convertWithFfmpeg } from '../../support/media/media-tools';
import { replaceMethod } from '../../support/media/method-gates';
import { downloadFile } from '../../support/media/requests';
import { createPicture } from '../../support/media/test-picture';
import { createVideo } from '../../support/media/video-files';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const { host, guest, event } = await createEventWithGuest(server);

/** Five frames, of which only the third is black. */
const clip = await createVideo({
  encoding: '-vf drawbox=t=fill:enable=eq(n\\,2) -pix_fmt yuv420p -movflags +faststart',
});
const animatedAvif = await convertWithFfmpeg(clip, '-usage realtime -cpu-used 8 -f avif');
const gif = await convertWithFfmpeg(clip, '-f gif');

beforeEach(() => {
  replaceMethod(server.moderator, 'classifyImage', async (pixels) =>
    pixels.subarray(pixels.length / 3, -pixels.length / 3).every((value) => value < 20)
      ? 'blocked'
      : 'ok',
  );
});

async function createMotionHeic(): Promise<Buffer> {
  const tiles = await encodeHeicTiles(await createPicture().png().toBuffer(), 192);
  return Buffer.concat([assembleHeic(tiles), createBox('mpvd', clip)]);
}

function createAvifWithSequence(): Buffer {
  const content = Buffer.from(animatedAvif);
  content.write('avif', content.indexOf('avis'));
  return content;
}

const FILE_FACTORIES: Record<string, () => Promise<Buffer> | Buffer> = {
  'an animated GIF': () => gif,
  'an animated WebP': () => sharp(gif, { animated: true }).webp({ effort: 0 }).toBuffer(),
  'an animated PNG': () => convertWithFfmpeg(clip, '-f apng'),
  'an AVIF with an image sequence': createAvifWithSequence,
  'a JPEG motion photo': async () => Buffer.concat([await createJpeg(), clip]),
  'a HEIC motion photo': createMotionHeic,
  'a video with a second track': () =>
    convertWithFfmpeg(clip, '-map 0 -map 0 -filter:v:0 negate -c:v:1 copy -f mp4'),
};

test.each(Object.entries(FILE_FACTORIES))(
  '%s is blocked for a frame that only its original shows',
  async (_description, createFile) => {
    const item = await uploadProcessedMedia(guest, event, { content: await createFile() });

    expect(item).toMatchObject({ state: 'hidden', moderation: 'blocked' });
  },
);

test('an AVIF that is labelled as an animation is unsupported', async () => {
  await expect(uploadMedia(guest, event, { content: animatedAvif })).rejects.toMatchObject({
    status: 415,
  });
});

test('the samples of a long animation reach its end', async () => {
  const filters =
    'scale=8:8,format=yuv420p,loop=510:1,trim=end_frame=510,drawbox=t=fill:enable=gte(n\\,505)';
  const content = await convertWithFfmpeg(await createJpeg(), `-vf ${filters} -f gif`);

  expect((await uploadProcessedMedia(guest, event, { content })).moderation).toBe('blocked');
});

test.each(['gif', 'apng'])('a harmless %s animation becomes visible', async (container) => {
  const content = await convertWithFfmpeg(clip, `-vf negate -f ${container}`);

  expect((await uploadProcessedMedia(guest, event, { content })).state).toBe('visible');
});

test.each([
  ['cannot be decoded', Buffer.from(clip).fill(0, clip.indexOf('mdat') + 4)],
  ['is followed by a JPEG end marker', Buffer.concat([clip, Buffer.of(0xff, 0xd9)])],
])('a photo reaches other members without a clip that %s', async (_description, trailer) => {
  const picture = await createPicture().jpeg().toBuffer();
  const content = Buffer.concat([picture, trailer]);

  const item = await uploadProcessedMedia(guest, event, { content });

  expect(await downloadFile(host, item.storagePath)).toEqual(picture);
});
