import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, type Executor, type Transaction } from '../../db/database';
import { media, type MediaRow } from '../../db/schema/media';
import { UNLIMITED_RETRIES, type Queue } from '../../jobs/job-types';

const MAX_COUNTED_BACKLOG = 4096;

export interface MediaJobPayload {
  mediaId: string;
}

export const photoQueue: Queue<MediaJobPayload> = {
  name: 'process-photo',
  retryLimit: UNLIMITED_RETRIES,
  retryDelaySeconds: 2,
};

export const videoQueue: Queue<MediaJobPayload> = { ...photoQueue, name: 'process-video' };

/** A literal, so that the planner can use the partial index on unprocessed items. */
const isProcessing = sql`${media.state} = 'processing'`;

/** Each doubling of the uploader's backlog lowers the priority, so a batch delays nobody else. */
export async function enqueueProcessing(
  context: Context,
  transaction: Transaction,
  item: MediaRow,
): Promise<void> {
  const backlog = transaction
    .select({ kind: media.kind })
    .from(media)
    .where(and(isProcessing, eq(media.kind, item.kind), eq(media.uploaderId, item.uploaderId)))
    .limit(MAX_COUNTED_BACKLOG)
    .as('backlog');
  const { itemCount } = await transaction
    .select({ itemCount: count() })
    .from(backlog)
    .then(getSingleRow);
  await context.jobQueue.enqueueJob(
    transaction,
    item.kind === 'photo' ? photoQueue : videoQueue,
    { mediaId: item.id },
    { priority: -Math.floor(Math.log2(itemCount)) },
  );
}

/** Whether any photo is waiting to become visible. Less urgent work yields while one is. */
export async function hasPendingPhotos(executor: Executor): Promise<boolean> {
  const rows = await executor
    .select({ kind: media.kind })
    .from(media)
    .where(and(isProcessing, eq(media.kind, 'photo')))
    .limit(1);
  return rows.length > 0;
}
