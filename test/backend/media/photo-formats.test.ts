import { createBox } from '@everyroll/backend/integrations/formats/iso-boxes';
import { renderImage, renderPhoto } from '@everyroll/backend/integrations/imaging/photo-rendering';
import { inspectPhoto } from '@everyroll/backend/integrations/imaging/photo-source';
import { withTemporaryFile } from '@everyroll/backend/integrations/temporary-directories';
import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { describe, expect, test } from 'vitest';

import { createJpeg } from '../../support/fixtures';
import { assembleDng } from '../../support/media/dng-files';
import { assembleHeic, encodeHeicTiles, encodeIntegers } from '../../support/media/heic-files';
import { createGreyJpeg } from '../../support/media/jpeg-files';
import { convertWithFfmpeg } from '../../support/media/media-tools';
import {
  createPicture,
  measureColorError,
  PICTURE_SIZE,
  readLayout,
  readQuadrantColors,
} from '../../support/media/test-picture';
import { createHdrArguments } from '../../support/media/video-files';

const MAX_COLOR_ERROR = 6;
const TILE_EDGE = 80;
const PORTRAIT_SIZE = { width: PICTURE_SIZE.height, height: PICTURE_SIZE.width };

const jpeg = await createPicture().jpeg().toBuffer();
const png = await createPicture().png().toBuffer();
const heicTiles = await encodeHeicTiles(png, TILE_EDGE);

async function createDisplayP3Heic(): Promise<Buffer> {
  const displayP3Png = await createPicture().withIccProfile('p3').png().toBuffer();
  const { icc = Buffer.of() } = await sharp(displayP3Png).metadata();
  const profileBox = createBox('colr', Buffer.concat([Buffer.from('prof'), icc]));
  return assembleHeic(await encodeHeicTiles(displayP3Png, TILE_EDGE), [profileBox]);
}

const FILES_BY_FORMAT = {
  JPEG: jpeg,
  'progressive JPEG': await createPicture().jpeg({ progressive: true }).toBuffer(),
  'Display P3 JPEG': await createPicture().withIccProfile('p3').jpeg().toBuffer(),
  PNG: png,
  '16-bit PNG': await createPicture().toColourspace('rgb16').png().toBuffer(),
  WebP: await createPicture().webp().toBuffer(),
  GIF: await createPicture().gif().toBuffer(),
  AVIF: await createPicture().avif({ effort: 0 }).toBuffer(),
  'lossless AVIF': await createPicture().avif({ effort: 0, lossless: true }).toBuffer(),
  HEIC: assembleHeic(heicTiles),
  'Display P3 HEIC': await createDisplayP3Heic(),
};

describe.each(Object.entries(FILES_BY_FORMAT))('%s', (_format, content) => {
  test('is measured at its size', async () => {
    expect(await withTemporaryFile(content, inspectPhoto)).toEqual(PICTURE_SIZE);
  });

  test('is rendered in true colour', async () => {
    const { preview, thumbnail } = await withTemporaryFile(content, renderPhoto);

    expect(await measureColorError(preview)).toBeLessThan(MAX_COLOR_ERROR);
    expect(await measureColorError(thumbnail)).toBeLessThan(MAX_COLOR_ERROR);
  });

  test('is recognised as truncated without its last bytes', async () => {
    await expect(withTemporaryFile(content.subarray(0, -20), inspectPhoto)).rejects.toMatchObject({
      reason: 'truncated',
    });
  });
});

test.each([
  [1, 'red green blue yellow', PICTURE_SIZE],
  [2, 'green red yellow blue', PICTURE_SIZE],
  [3, 'yellow blue green red', PICTURE_SIZE],
  [4, 'blue yellow red green', PICTURE_SIZE],
  [5, 'red blue green yellow', PORTRAIT_SIZE],
  [6, 'blue red yellow green', PORTRAIT_SIZE],
  [7, 'yellow green blue red', PORTRAIT_SIZE],
  [8, 'green yellow red blue', PORTRAIT_SIZE],
])('EXIF orientation %i is applied', async (orientation, expectedLayout, expectedSize) => {
  const content = await createPicture().withMetadata({ orientation }).jpeg().toBuffer();

  const { preview } = await withTemporaryFile(content, renderPhoto);

  expect(await readLayout(preview)).toEqual(expectedLayout.split(' '));
  expect(await withTemporaryFile(content, inspectPhoto)).toEqual(expectedSize);
});

test.each([
  ['quarter turn', createBox('irot', Buffer.of(1)), 'green yellow red blue', PORTRAIT_SIZE],
  ['half turn', createBox('irot', Buffer.of(2)), 'yellow blue green red', PICTURE_SIZE],
  ['three-quarter turn', createBox('irot', Buffer.of(3)), 'blue red yellow green', PORTRAIT_SIZE],
  ['vertical mirroring', createBox('imir', Buffer.of(0)), 'blue yellow red green', PICTURE_SIZE],
  ['horizontal mirroring', createBox('imir', Buffer.of(1)), 'green red yellow blue', PICTURE_SIZE],
  [
    'crop',
    createBox('clap', encodeIntegers(4, [96, 1, 128, 1, -48, 1, 0, 1])),
    'red red blue blue',
    { width: 96, height: 128 },
  ],
])("a HEIC file's %s is applied", async (_transform, property, expectedLayout, expectedSize) => {
  const { preview } = await withTemporaryFile(assembleHeic(heicTiles, [property]), renderPhoto);

  expect(await readLayout(preview)).toEqual(expectedLayout.split(' '));
  expect(await sharp(preview).metadata()).toMatchObject(expectedSize);
});

test('a 12 MP JPEG, which is decoded at half size, keeps its orientation and colours', async () => {
  const content = await createPicture()
    .resize(3024, 4032, { fit: 'fill', kernel: 'nearest' })
    .rotate(270)
    .withMetadata({ orientation: 6, icc: 'p3' })
    .jpeg()
    .toBuffer();

  const { preview } = await withTemporaryFile(content, renderPhoto);

  expect(await sharp(preview).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await measureColorError(preview)).toBeLessThan(MAX_COLOR_ERROR);
});

test.each([
  { width: 3199, height: 9 },
  { width: 3201, height: 9 },
  { width: 4799, height: 9 },
  { width: 4000, height: 1 },
  { width: 12_000, height: 2 },
])('the preview of a $width by $height JPEG is 1,600 pixels wide', async (size) => {
  const { preview } = await withTemporaryFile(await createJpeg(size), renderPhoto);

  expect(await sharp(preview).metadata()).toMatchObject({ width: 1600 });
});

test('a PQ AVIF is tone mapped to natural colours', async () => {
  const content = await convertWithFfmpeg(
    png,
    `${createHdrArguments('smpte2084')} -cpu-used 8 -f avif`,
  );

  const { thumbnail } = await withTemporaryFile(content, renderPhoto);

  expect(await measureColorError(thumbnail)).toBeLessThan(2 * MAX_COLOR_ERROR);
});

test('a CMYK JPEG is converted to RGB', async () => {
  const content = await createPicture()
    .withIccProfile('cmyk')
    .toColourspace('cmyk')
    .jpeg()
    .toBuffer();

  const { preview } = await withTemporaryFile(content, renderPhoto);

  expect(await sharp(preview).metadata()).toMatchObject({ space: 'srgb', hasProfile: false });
  expect(await readLayout(preview)).toEqual(['red', 'green', 'blue', 'yellow']);
});

test.each(['png', 'webp', 'avif'] as const)(
  'transparency in a %s becomes white',
  async (format) => {
    const content = await createPicture().ensureAlpha(0).toFormat(format, { effort: 1 }).toBuffer();

    const { thumbnail } = await withTemporaryFile(content, renderPhoto);

    expect(Math.min(...(await readQuadrantColors(thumbnail)).flat())).toBeGreaterThan(250);
  },
);

test('a DNG is shown by its largest preview, upright', async () => {
  const content = assembleDng(jpeg, 6);

  const { preview } = await withTemporaryFile(content, renderPhoto);

  expect(await readLayout(preview)).toEqual(['blue', 'red', 'yellow', 'green']);
  expect(await withTemporaryFile(content, inspectPhoto)).toEqual(PORTRAIT_SIZE);
});

test('a JPEG with stray bytes between its segments is rendered', async () => {
  const tableOffset = jpeg.indexOf(Buffer.of(0xff, 0xc4));
  const content = Buffer.concat([
    jpeg.subarray(0, tableOffset),
    Buffer.of(1, 2),
    jpeg.subarray(tableOffset),
  ]);

  const { thumbnail } = await withTemporaryFile(content, renderPhoto);

  expect(await measureColorError(thumbnail)).toBeLessThan(MAX_COLOR_ERROR);
});

test('a large photo gets a 1600-pixel preview, a thumbnail and a thumbhash of its shape', async () => {
  const photo = await withTemporaryFile(
    await createJpeg({ width: 1500, height: 2000 }),
    renderPhoto,
  );

  expect(await sharp(photo.preview).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(await sharp(photo.thumbnail).metadata()).toMatchObject({ width: 384, height: 512 });
  expect(thumbHashToApproximateAspectRatio(Buffer.from(photo.thumbhash, 'base64'))).toBeCloseTo(
    0.75,
    1,
  );
});

test.each([
  ['a single pixel', { width: 1, height: 1 }],
  ['a thin strip', { width: 9000, height: 2 }],
])('%s in greyscale gives complete RGB moderation pixels', async (_shape, size) => {
  const content = await sharp(await createJpeg(size))
    .toColourspace('b-w')
    .jpeg()
    .toBuffer();

  const { moderationPixels } = await withTemporaryFile(content, renderPhoto);

  expect(moderationPixels.length).toBe(224 * 224 * 3);
});

test('an image of a given size is converted to sRGB', async () => {
  const size = { width: 64, height: 64, fit: 'cover' } as const;

  const image = await withTemporaryFile(FILES_BY_FORMAT['Display P3 HEIC'], (path) =>
    renderImage(path, size),
  );

  expect(await sharp(image.jpeg).metadata()).toMatchObject({
    width: 64,
    height: 64,
    hasProfile: false,
  });
  expect(await measureColorError(image.jpeg)).toBeLessThan(MAX_COLOR_ERROR);
});

test('a photo of 200 megapixels is rendered', async () => {
  const content = await createGreyJpeg({ width: 16_320, height: 12_240 });

  const { preview } = await withTemporaryFile(content, renderPhoto);

  expect(await sharp(preview).metadata()).toMatchObject({ width: 1600, height: 1200 });
});
