import { and, eq, gte } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { recaps } from '../../db/schema/recaps';
import { publishRecapChange } from './recap-deletion';
import { MAX_FAILURE_COUNT } from './recap-records';
import { enqueueRecapBuild } from './recap-schedule';

/** Restarts the event's failed recaps, or only the personal one of `userId`. */
export async function retryFailedRecaps(
  context: Context,
  eventId: string,
  userId?: string,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const retriedRecaps = await transaction
      .update(recaps)
      .set({ failureCount: 0 })
      .where(
        and(
          eq(recaps.eventId, eventId),
          gte(recaps.failureCount, MAX_FAILURE_COUNT),
          userId ? eq(recaps.userId, userId) : undefined,
        ),
      )
      .returning({ eventId: recaps.eventId, userId: recaps.userId });
    for (const recap of retriedRecaps) await publishRecapChange(transaction, recap);
    if (retriedRecaps.length > 0) await enqueueRecapBuild(context, transaction, eventId);
  });
}
