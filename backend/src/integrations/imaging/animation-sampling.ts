import { MAX_PHOTO_PIXELS } from '@everyroll/contract/limits';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { MODERATION_INPUT_SIZE } from '../moderation/moderator';
import { MAX_SAMPLE_COUNT, splitSamples } from '../moderation/samples';
import { UndecodableMediaError } from '../undecodable-media-error';

/** Over all frames. A small file can describe any number of large frames. */
const MAX_ANIMATION_PIXELS = 10 * MAX_PHOTO_PIXELS;
/** Bounds the memory. A batch decodes the frames before it again, so it is large. */
const BATCH_FRAME_COUNT = 500;
/** Viewers show whatever they can decode of a damaged frame. */
const INPUT_OPTIONS = { limitInputPixels: false, failOn: 'none' } as const;

async function decodeFrames(filePath: string, firstIndex: number, frameCount: number) {
  const pixels = await sharp(filePath, { ...INPUT_OPTIONS, page: firstIndex, pages: frameCount })
    .resize(MODERATION_INPUT_SIZE, MODERATION_INPUT_SIZE, { fit: 'fill' })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer()
    .catch((cause: unknown) => {
      throw new UndecodableMediaError('damaged', { cause });
    });
  return splitSamples(pixels);
}

export async function sampleAnimation(filePath: string): Promise<Uint8Array[]> {
  const { width, height, pages: frameCount = 1 } = await sharp(filePath, INPUT_OPTIONS).metadata();
  if (frameCount === 1) return [];
  if (width * height * frameCount > MAX_ANIMATION_PIXELS) {
    throw new UndecodableMediaError('photo_too_large');
  }
  const isSampled = (index: number) => (index * MAX_SAMPLE_COUNT) % frameCount < MAX_SAMPLE_COUNT;
  const samples: Uint8Array[] = [];
  for (const firstIndex of range(0, frameCount, BATCH_FRAME_COUNT)) {
    const batchSize = Math.min(BATCH_FRAME_COUNT, frameCount - firstIndex);
    for (const [offset, frame] of (await decodeFrames(filePath, firstIndex, batchSize)).entries()) {
      // A copy, because a view would retain its whole batch.
      if (isSampled(firstIndex + offset)) samples.push(new Uint8Array(frame));
    }
  }
  return samples;
}
