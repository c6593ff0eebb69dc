import { and, eq, inArray, isNull, lte, ne, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Executor, type Transaction } from '../../db/database';
import { events } from '../../db/schema/events';
import { albums } from '../../db/schema/media';
import { recapSchedules, recapUpdateRequests, type RecapScheduleRow } from '../../db/schema/recaps';
import { UNLIMITED_RETRIES, type Queue } from '../../jobs/job-types';

const SWEEP_BATCH_SIZE = 500;

/** These retries cover crashes and outages; encoding failures are counted per recap. */
export const recapQueue: Queue<{ eventId: string }> = {
  name: 'build-recaps',
  retryLimit: UNLIMITED_RETRIES,
  retryDelaySeconds: 2,
};

/** Call this in a transaction that changes an event's details, sub-events, members or tags. */
export async function requestRecapUpdate(executor: Executor, eventId: string): Promise<void> {
  await executor.insert(recapUpdateRequests).values({ eventId });
}

export async function enqueueRecapBuild(
  context: Context,
  executor: Executor,
  eventId: string,
): Promise<void> {
  await context.jobQueue.enqueueJob(
    executor,
    recapQueue,
    { eventId },
    { deduplicationKey: eventId },
  );
}

/** Keeps an earlier run, if one is scheduled. */
export async function scheduleRecapBuild(
  executor: Executor,
  eventId: string,
  runAt: Date,
): Promise<void> {
  await executor
    .update(recapSchedules)
    .set({ nextRunAt: sql`least(${recapSchedules.nextRunAt}, ${runAt})` })
    .where(eq(recapSchedules.eventId, eventId));
}

/** Ends the debounce period, unless another change was recorded after `schedule` was read. */
export async function markChangesApplied(
  executor: Executor,
  { eventId, lastChangedAt }: RecapScheduleRow,
): Promise<void> {
  await executor
    .update(recapSchedules)
    .set({ firstChangedAt: null })
    .where(
      and(eq(recapSchedules.eventId, eventId), eq(recapSchedules.lastChangedAt, lastChangedAt)),
    );
}

function getChangeColumns(now: Date) {
  return {
    firstChangedAt: sql`coalesce(${recapSchedules.firstChangedAt}, ${now})`,
    lastChangedAt: now,
    nextRunAt: now,
  };
}

/** Compares two columns per event, and reads neither media nor tags. */
async function recordAlbumChanges(transaction: Transaction, now: Date) {
  const changedEvents = await transaction
    .select({ eventId: events.id, endAt: events.endAt, albumRevision: albums.revision })
    .from(events)
    .innerJoin(albums, eq(albums.eventId, events.id))
    .leftJoin(recapSchedules, eq(recapSchedules.eventId, events.id))
    .where(
      or(
        and(isNull(recapSchedules.eventId), lte(events.endAt, now)),
        ne(recapSchedules.albumRevision, albums.revision),
        ne(recapSchedules.endAt, events.endAt),
      ),
    )
    .limit(SWEEP_BATCH_SIZE)
    .for('key share', { of: events, skipLocked: true });
  if (changedEvents.length === 0) return;
  const times = { firstChangedAt: now, lastChangedAt: now, nextRunAt: now };
  await transaction
    .insert(recapSchedules)
    .values(changedEvents.map((event) => ({ ...event, ...times })))
    .onConflictDoUpdate({
      target: recapSchedules.eventId,
      set: {
        ...getChangeColumns(now),
        albumRevision: sql`excluded.album_revision`,
        endAt: sql`excluded.end_at`,
      },
    });
}

async function recordRequestedUpdates(transaction: Transaction, now: Date) {
  const requests = transaction
    .$with('requests')
    .as(
      transaction.delete(recapUpdateRequests).returning({ eventId: recapUpdateRequests.eventId }),
    );
  await transaction
    .with(requests)
    .update(recapSchedules)
    .set(getChangeColumns(now))
    .where(inArray(recapSchedules.eventId, transaction.select().from(requests)));
}

export async function enqueueDueRecapBuilds(context: Context): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtextextended('recap-sweep', 0))`,
    );
    const now = context.clock.getDate();
    await recordAlbumChanges(transaction, now);
    await recordRequestedUpdates(transaction, now);
    const dueSchedules = await transaction
      .update(recapSchedules)
      .set({ nextRunAt: null })
      .where(lte(recapSchedules.nextRunAt, now))
      .returning();
    for (const { eventId } of dueSchedules) await enqueueRecapBuild(context, transaction, eventId);
  });
}
