import { availableParallelism } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

import { addSeconds } from 'date-fns';
import { clamp } from 'es-toolkit';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import { hasPendingPhotos } from '../media/processing-queues';
import type { Segment } from './recap-plans';
import { createSegment } from './segment-cache';

/** After this long a batch starts no further segment, so that other events get their turn. */
const BATCH_DURATION_SECONDS = 10;
const INGEST_POLL_INTERVAL_MS = 500;
const CONCURRENCY = clamp(availableParallelism(), 1, 4);

/** Resolves to false if photos are still waiting to be processed at `deadline`. */
async function waitUntilIngestIsIdle(context: Context, deadline: Date, signal: AbortSignal) {
  while (context.clock.getDate() < deadline) {
    if (!(await hasPendingPhotos(context.database))) return true;
    await delay(INGEST_POLL_INTERVAL_MS, undefined, { signal });
  }
  return false;
}

/** Encodes as many of `segments` as fit in one batch, and resolves to the hashes that failed. */
export async function encodeSegmentBatch(
  context: Context,
  eventId: string,
  segments: Segment[],
  signal: AbortSignal,
): Promise<Set<string>> {
  const deadline = addSeconds(context.clock.getDate(), BATCH_DURATION_SECONDS);
  const failedHashes = new Set<string>();
  await pLimit(CONCURRENCY).map(segments, async (segment, index) => {
    try {
      signal.throwIfAborted();
      const isIngestIdle = await waitUntilIngestIsIdle(context, deadline, signal);
      // One segment per batch is encoded regardless, so that a busy server still finishes films.
      if (isIngestIdle || index === 0) await createSegment(context, eventId, segment, signal);
    } catch (error) {
      if (signal.aborted) return;
      context.logger.warn({ err: error, eventId }, 'Failed to encode a recap segment');
      failedHashes.add(segment.hash);
    }
  });
  signal.throwIfAborted();
  return failedHashes;
}
