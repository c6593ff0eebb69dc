import { randomUUID } from 'node:crypto';

import type { Media } from '@everyroll/contract/media';
import fc from 'fast-check';
import sharp from 'sharp';

import { fetchMedia } from '../events/requests';
import { uploadMedia, type TestUser, type UploadOptions } from '../fixtures';
import { waitUntil } from '../wait-until';

const MOSAIC_GRID = { width: 16, height: 12, channels: 3 } as const;

/** Mosaics with the same seed are near-duplicates of each other, with unique bytes. */
export function createMosaic({ seed = 1, blurSigma = 0.3, brightness = 1 } = {}): Promise<Buffer> {
  const numRuns = MOSAIC_GRID.width * MOSAIC_GRID.height * MOSAIC_GRID.channels;
  const levels = fc.sample(fc.noBias(fc.nat(255)), { seed, numRuns });
  return sharp(Uint8Array.from(levels), { raw: MOSAIC_GRID })
    .resize(512, 384, { kernel: 'nearest' })
    .blur(blurSigma)
    .linear(brightness)
    .withExif({ IFD0: { ImageDescription: randomUUID() } })
    .jpeg()
    .toBuffer();
}

export function waitUntilScored(user: TestUser, item: { id: string }): Promise<Media> {
  return waitUntil(`media ${item.id} has a quality score`, async () => {
    const currentItem = await fetchMedia(user, item);
    return currentItem.qualityScore !== null && currentItem;
  });
}

export async function uploadScoredMedia(
  user: TestUser,
  event: { id: string },
  options?: UploadOptions,
): Promise<Media> {
  return waitUntilScored(user, await uploadMedia(user, event, options));
}
