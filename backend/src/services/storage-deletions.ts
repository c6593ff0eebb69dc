import { addMinutes } from 'date-fns';
import { eq, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { runTransaction, type Executor } from '../db/database';
import { storageDeletions } from '../db/schema/system';

const PURGE_BATCH_SIZE = 200;
const PURGE_RETRY_DELAY_MINUTES = 1;

/**
 * Schedules the objects below each of `prefixes` for deletion at `dueAt`.
 *
 * To delete files, call this in the transaction that deletes their rows. To write files without
 * orphaning them on a crash, schedule their deletion first, then call `cancelStorageDeletion` in
 * the transaction that inserts their row.
 */
export async function scheduleStorageDeletion(
  executor: Executor,
  prefixes: string[],
  dueAt: Date,
): Promise<void> {
  if (prefixes.length === 0) return;
  await executor
    .insert(storageDeletions)
    .select(sql`select distinct unnest(${sql.param(prefixes)}::text[]), ${dueAt}::timestamptz`)
    .onConflictDoUpdate({ target: storageDeletions.prefix, set: { dueAt } });
}

/** Throws if the objects were already purged, so that the caller's transaction rolls back. */
export async function cancelStorageDeletion(executor: Executor, prefix: string): Promise<void> {
  const { rowCount } = await executor
    .delete(storageDeletions)
    .where(eq(storageDeletions.prefix, prefix));
  if (rowCount === 0) throw new Error(`Storage prefix "${prefix}" was purged before its commit`);
}

/** Frees the space at once. The deletion that is scheduled for `prefix` covers a failure here. */
export async function deleteObjectsEarly(context: Context, prefix: string): Promise<void> {
  await context.storage.deleteObjects(prefix).catch((error: unknown) => {
    context.logger.warn({ err: error, prefix }, 'Failed to delete objects ahead of their purge');
  });
}

/** A prefix that cannot be deleted is postponed, so that it blocks no other. */
async function purgePrefix(
  { storage, clock, logger }: Context,
  executor: Executor,
  prefix: string,
) {
  try {
    await storage.deleteObjects(prefix);
  } catch (error) {
    logger.error({ err: error, prefix }, 'Failed to purge objects');
    const retryAt = addMinutes(clock.getDate(), PURGE_RETRY_DELAY_MINUTES);
    return scheduleStorageDeletion(executor, [prefix], retryAt);
  }
  await executor.delete(storageDeletions).where(eq(storageDeletions.prefix, prefix));
}

async function purgeBatch(context: Context): Promise<number> {
  const { database, clock } = context;
  return runTransaction(database, async (transaction) => {
    const deletions = await transaction
      .select()
      .from(storageDeletions)
      .where(lte(storageDeletions.dueAt, clock.getDate()))
      .limit(PURGE_BATCH_SIZE)
      .for('update', { skipLocked: true });
    for (const { prefix } of deletions) await purgePrefix(context, transaction, prefix);
    return deletions.length;
  });
}

export async function purgeDueObjects(context: Context): Promise<void> {
  let purgedCount;
  do {
    purgedCount = await purgeBatch(context);
  } while (purgedCount === PURGE_BATCH_SIZE);
}
