import { getRecapDueDate } from '@everyroll/contract/rules/recaps';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { isEqual, uniq } from 'es-toolkit';

import type { Context } from '../../context';
import { getSingleRow, runTransaction, type Executor, type Transaction } from '../../db/database';
import { events, type EventRow } from '../../db/schema/events';
import { recaps, type RecapRow } from '../../db/schema/recaps';
import { lockEvent } from '../events/event-lock';
import { publishResourceChange } from '../live-updates';
import { publishRecapChange, releaseFilms } from './recap-deletion';
import type { RecapPlan } from './recap-plans';
import { deleteUnusedSegments } from './segment-cache';

export const MAX_FAILURE_COUNT = 3;

export interface RecapBuild {
  recap: RecapRow;
  plan: RecapPlan;
}

export function hasFailed(recap: RecapRow): boolean {
  return recap.failureCount >= MAX_FAILURE_COUNT;
}

function getRecapStatus(recap: RecapRow | undefined): EventRow['recapStatus'] {
  if (!recap) return 'none';
  if (recap.film) return 'ready';
  return hasFailed(recap) ? 'failed' : 'pending';
}

export async function updateEventStatus(
  transaction: Transaction,
  eventId: string,
  groupRecap: RecapRow | undefined,
) {
  const recapStatus = getRecapStatus(groupRecap);
  const { rowCount } = await transaction
    .update(events)
    .set({ recapStatus })
    .where(and(eq(events.id, eventId), ne(events.recapStatus, recapStatus)));
  if (rowCount === 0) return;
  await publishResourceChange(transaction, eventId, 'details');
  await publishResourceChange(transaction, eventId, 'recaps');
}

async function savePlan(
  context: Context,
  transaction: Transaction,
  event: EventRow,
  { recap, plan }: { recap: RecapRow | undefined; plan: RecapPlan },
): Promise<RecapRow> {
  const plannedSegmentHashes = plan.film.segmentHashes;
  if (!recap) {
    const values = { eventId: event.id, userId: plan.userId, plannedSegmentHashes };
    await publishRecapChange(transaction, values);
    return transaction.insert(recaps).values(values).returning().then(getSingleRow);
  }

  const changes: Partial<RecapRow> = {};
  if (!isEqual(recap.plannedSegmentHashes, plannedSegmentHashes)) {
    Object.assign(changes, { plannedSegmentHashes, failureCount: 0 });
  }
  const isDue = context.clock.getDate() >= getRecapDueDate(event);
  for (const column of ['film', 'previousFilm'] as const) {
    const film = recap[column];
    if (!film || (isDue && film.mediaIds.every((id) => plan.eligibleIds.has(id)))) continue;
    await releaseFilms(context, transaction, recap, [film]);
    changes[column] = null;
  }
  if (!isEqual(changes, {}))
    await transaction.update(recaps).set(changes).where(eq(recaps.id, recap.id));
  return { ...recap, ...changes };
}

/**
 * Gives the event one recap for each of `plans`, withdraws the films that may no longer be shown,
 * and purges every segment that neither a plan nor a remaining film uses.
 */
export function reconcileRecaps(
  context: Context,
  event: EventRow,
  plans: RecapPlan[],
): Promise<RecapBuild[]> {
  return runTransaction(context.database, async (transaction) => {
    if (!(await lockEvent(transaction, event.id))) return [];
    const rows = await transaction.select().from(recaps).where(eq(recaps.eventId, event.id));
    const unplannedRecaps = new Map(rows.map((recap) => [recap.userId, recap]));
    const builds: RecapBuild[] = [];
    for (const plan of plans) {
      const recap = unplannedRecaps.get(plan.userId);
      builds.push({ plan, recap: await savePlan(context, transaction, event, { recap, plan }) });
      unplannedRecaps.delete(plan.userId);
    }
    for (const recap of unplannedRecaps.values()) {
      await transaction.delete(recaps).where(eq(recaps.id, recap.id));
      await releaseFilms(context, transaction, recap);
    }
    const usedHashes = builds.flatMap(({ recap }) => [
      ...recap.plannedSegmentHashes,
      ...(recap.film?.segmentHashes ?? []),
      ...(recap.previousFilm?.segmentHashes ?? []),
    ]);
    await deleteUnusedSegments(context, transaction, event.id, uniq(usedHashes));
    await updateEventStatus(transaction, event.id, builds.find(({ plan }) => !plan.userId)?.recap);
    return builds;
  });
}

export async function recordFailures(executor: Executor, builds: RecapBuild[]): Promise<void> {
  const recapIds = builds.map(({ recap }) => recap.id);
  await executor
    .update(recaps)
    .set({ failureCount: sql`${recaps.failureCount} + 1` })
    .where(inArray(recaps.id, recapIds));
}
