import { setTimeout as delay } from 'node:timers/promises';

import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import { MODERATION_INPUT_BYTES } from '../../integrations/moderation/moderator';
import {
  DecoderInterruptedError,
  UndecodableMediaError,
} from '../../integrations/undecodable-media-error';
import type { JobAttempt } from '../../jobs/job-types';
import { alertHosts } from '../alerts/alert-creation';
import { recordArrivals } from '../alerts/media-arrivals';
import { lockEvent } from '../events/event-lock';
import { taggingQueue } from '../tagging/tagging-queue';
import { findItemOrPurgeFiles } from './media-deletion';
import { createRenditions, type ProcessedColumns } from './media-renditions';
import { updateMediaState } from './media-state';
import type { MediaJobPayload } from './processing-queues';

const MAX_INTERRUPTED_ATTEMPT_COUNT = 3;
const OUTAGE_DELAY_MS = 500;
const BLANK_PIXELS = new Uint8Array(MODERATION_INPUT_BYTES);

type ProcessingOutcome = ProcessedColumns | Pick<MediaRow, 'failureMessage'>;

/** During an outage, retries neither decode their files again nor cycle through the queue. */
async function assertModeratorAvailable(context: Context): Promise<void> {
  try {
    await context.moderator.classifyImage(BLANK_PIXELS);
  } catch (error) {
    await delay(OUTAGE_DELAY_MS);
    throw error;
  }
}

/** Throws if another attempt may succeed. */
async function attemptProcessing(
  context: Context,
  item: MediaRow,
  signal: AbortSignal,
): Promise<ProcessingOutcome> {
  try {
    return await createRenditions(context, item, signal);
  } catch (error) {
    if (error instanceof DecoderInterruptedError && !signal.aborted) {
      await context.database
        .update(media)
        .set({ interruptedAttemptCount: sql`${media.interruptedAttemptCount} + 1` })
        .where(eq(media.id, item.id));
      if (item.interruptedAttemptCount + 1 < MAX_INTERRUPTED_ATTEMPT_COUNT) throw error;
    } else if (!(error instanceof UndecodableMediaError)) {
      throw error;
    }
    context.logger.info({ err: error, mediaId: item.id }, 'File cannot be decoded');
    return { failureMessage: `This ${item.kind} could not be opened. The file may be damaged.` };
  }
}

/** Resolves to false if the item was deleted, or another run of the job finished first. */
function commitOutcome(
  context: Context,
  item: MediaRow,
  outcome: ProcessingOutcome,
): Promise<boolean> {
  return runTransaction(context.database, async (transaction) => {
    await lockEvent(transaction, item.eventId, 'share');
    const isStillPending = and(eq(media.id, item.id), eq(media.moderation, 'pending'));
    const [transition] = await updateMediaState(transaction, isStillPending, outcome);
    if (!transition) return false;
    if (transition.state === 'visible') {
      await recordArrivals(transaction, [transition]);
      await context.jobQueue.enqueueJob(transaction, taggingQueue, { mediaId: item.id });
    }
    if ('moderation' in outcome && outcome.moderation === 'blocked') {
      await alertHosts(context, transaction, { kind: 'media-blocked', eventId: item.eventId });
    }
    return true;
  });
}

export async function processMedia(
  context: Context,
  { mediaId }: MediaJobPayload,
  { retryCount, signal }: JobAttempt,
): Promise<void> {
  const item = await findItemOrPurgeFiles(context, mediaId);
  if (item?.moderation !== 'pending' || item.failureMessage !== null) return;
  if (retryCount > 0) await assertModeratorAvailable(context);
  const outcome = await attemptProcessing(context, item, signal);
  const isCommitted = await commitOutcome(context, item, outcome);
  if (!isCommitted) await findItemOrPurgeFiles(context, mediaId);
}
