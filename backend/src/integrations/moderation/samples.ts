import { clamp, range } from 'es-toolkit';

import { UndecodableMediaError } from '../undecodable-media-error';
import { MODERATION_INPUT_BYTES } from './moderator';

const SAMPLE_INTERVAL_SECONDS = 2;
const MIN_VIDEO_SAMPLE_COUNT = 3;
export const MAX_SAMPLE_COUNT = 120;

/** The number of frames of a video stream that moderation sees. */
export function getVideoSampleCount(durationSec: number): number {
  const intervalCount = Math.ceil(durationSec / SAMPLE_INTERVAL_SECONDS);
  return clamp(intervalCount, MIN_VIDEO_SAMPLE_COUNT, MAX_SAMPLE_COUNT);
}

/** Splits a decoder's output into moderator inputs. Throws if it holds none. */
export function splitSamples(pixels: Uint8Array): Uint8Array[] {
  if (pixels.length === 0) throw new UndecodableMediaError('damaged');
  return range(0, pixels.length, MODERATION_INPUT_BYTES).map((offset) =>
    pixels.subarray(offset, offset + MODERATION_INPUT_BYTES),
  );
}
