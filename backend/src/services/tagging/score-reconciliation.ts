import { subMinutes } from 'date-fns';
import { and, eq, lt, not, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Database, type Transaction } from '../../db/database';
import { mediaFingerprints as fingerprints } from '../../db/schema/fingerprints';
import { media } from '../../db/schema/media';
import { isVisible, lockItems } from '../media/media-state';
import { lockEventScores, rankItem } from './bursts';
import { MAX_DEFERRAL_MINUTES } from './tagging-job';
import { taggingQueue } from './tagging-queue';

const BATCH_SIZE = 200;
const OVERDUE_MINUTES = MAX_DEFERRAL_MINUTES + 5;

// Each condition is the predicate of a partial index, so a sweep reads only the rows it changes.
const hasOutdatedScore = sql`(${isVisible}) = (${media.qualityScore} is null)`;
const hasOutdatedRank = sql`${fingerprints.isMarkedDown} and ${fingerprints.betterId} is null`;

interface ItemReference {
  mediaId: string;
  eventId: string;
}

function listOutdatedItems(database: Database, condition?: SQL): Promise<ItemReference[]> {
  return (
    database
      .select({ mediaId: media.id, eventId: media.eventId })
      .from(media)
      .where(and(hasOutdatedScore, condition))
      // Ordering by the indexed column keeps the planner from preferring a scan that stops early.
      .orderBy(media.state)
      .limit(BATCH_SIZE)
  );
}

async function updateEachItem(
  database: Database,
  items: ItemReference[],
  updateItem: (transaction: Transaction, mediaId: string) => Promise<void>,
) {
  for (const { mediaId, eventId } of items) {
    await runTransaction(database, async (transaction) => {
      await lockEventScores(transaction, eventId);
      await lockItems(transaction, [mediaId]);
      await updateItem(transaction, mediaId);
    });
  }
}

async function eraseScore(transaction: Transaction, mediaId: string) {
  const erasedItems = await transaction
    .update(media)
    .set({ qualityScore: null })
    .where(and(eq(media.id, mediaId), not(isVisible)))
    .returning({ id: media.id });
  if (erasedItems.length === 0) return;
  await transaction.delete(fingerprints).where(eq(fingerprints.mediaId, mediaId));
}

async function updateRank(transaction: Transaction, mediaId: string) {
  const [fingerprint] = await transaction
    .select()
    .from(fingerprints)
    .where(eq(fingerprints.mediaId, mediaId));
  if (fingerprint) await rankItem(transaction, fingerprint);
}

/** Covers failed jobs, and items that a review or a wider event window made visible. */
async function enqueueUnscoredItems({ database, jobQueue, clock }: Context) {
  // While jobs are waiting, a recent unscored item most likely has one of them.
  const hasWaitingJobs = (await jobQueue.boss.getQueueSize(taggingQueue.name)) > 0;
  const isOverdue = lt(media.createdAt, subMinutes(clock.getDate(), OVERDUE_MINUTES));
  const items = await listOutdatedItems(
    database,
    and(isVisible, hasWaitingJobs ? isOverdue : undefined),
  );
  for (const { mediaId } of items) {
    await jobQueue.enqueueJob(database, taggingQueue, { mediaId }, { deduplicationKey: mediaId });
  }
}

/** Makes the visible items, and only those, have a score, and promotes the next best of a burst. */
export async function reconcileScores(context: Context): Promise<void> {
  const { database } = context;
  await updateEachItem(database, await listOutdatedItems(database, not(isVisible)), eraseScore);
  const misrankedItems = await database
    .select()
    .from(fingerprints)
    .where(hasOutdatedRank)
    .orderBy(fingerprints.mediaId)
    .limit(BATCH_SIZE);
  await updateEachItem(database, misrankedItems, updateRank);
  await enqueueUnscoredItems(context);
}
