import sharp, { type ResizeOptions } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { MODERATION_INPUT_SIZE } from '../moderation/moderator';
import {
  fitInside,
  type RenderedImage,
  type RenderedPhoto,
  type Size,
  type TargetSize,
} from './imaging';
import { createPreview } from './photo-preview';

/** Optimised Huffman tables would save 1.5% of the bytes for 10% of the time. */
const PREVIEW_OPTIONS = { maxEdge: 1600, jpeg: { quality: 82, optimiseCoding: false } };
/** Grid tiles are square crops, so the short edge decides how sharp they look. */
const THUMBNAIL_SIZE = {
  width: 384,
  height: 384,
  fit: 'outside',
  withoutEnlargement: true,
} as const;
const THUMBNAIL_QUALITY = 75;
const IMAGE_QUALITY = 82;
const INTERMEDIATE_QUALITY = 95;
/** Leaves enough pixels on the short edge of a 2:1 photo to crop it to a square. */
const INTERMEDIATE_EDGE_FACTOR = 2;
const THUMBHASH_MAX_EDGE = 32;
const MODERATION_SIZE = { width: MODERATION_INPUT_SIZE, height: MODERATION_INPUT_SIZE };

async function resizePreview(preview: Buffer, size: ResizeOptions, quality: number) {
  const { data: jpeg, info } = await sharp(preview)
    .resize({ ...size, kernel: 'cubic' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  const moderationPixels = await sharp(jpeg)
    .resize({ ...MODERATION_SIZE, fit: 'fill' })
    .raw()
    .toBuffer();
  return { jpeg, moderationPixels, size: info };
}

async function computeThumbhash(moderationPixels: Buffer, pictureSize: Size): Promise<string> {
  const { width, height } = fitInside(pictureSize, THUMBHASH_MAX_EDGE);
  const pixels = await sharp(moderationPixels, { raw: { ...MODERATION_SIZE, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return Buffer.from(rgbaToThumbHash(width, height, pixels)).toString('base64');
}

/** Decodes the file once, and derives each smaller picture from the one before it. */
export async function renderPhoto(filePath: string): Promise<RenderedPhoto> {
  const preview = await createPreview(filePath, PREVIEW_OPTIONS);
  const { jpeg, moderationPixels, size } = await resizePreview(
    preview,
    THUMBNAIL_SIZE,
    THUMBNAIL_QUALITY,
  );
  const thumbhash = await computeThumbhash(moderationPixels, size);
  return { preview, thumbnail: jpeg, thumbhash, moderationPixels };
}

export async function renderImage(filePath: string, size: TargetSize): Promise<RenderedImage> {
  const preview = await createPreview(filePath, {
    maxEdge:
      Math.max(size.width, size.height) * (size.fit === 'cover' ? INTERMEDIATE_EDGE_FACTOR : 1),
    jpeg: { quality: INTERMEDIATE_QUALITY, optimiseCoding: false },
  });
  const resizeOptions = { ...size, withoutEnlargement: size.fit === 'inside' };
  const { jpeg, moderationPixels } = await resizePreview(preview, resizeOptions, IMAGE_QUALITY);
  return { jpeg, moderationPixels };
}
