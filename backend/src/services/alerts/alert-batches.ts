import { subMinutes } from 'date-fns';
import { and, count, eq, isNull, lte, ne, or, sum } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { alertBatches, mediaArrivals } from '../../db/schema/alerts';
import { memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import { isNotBlocked } from '../blocks/conditions';
import { lockEvent } from '../events/event-lock';
import { isVisible } from '../media/media-state';
import { createAlerts } from './alert-creation';

const BATCH_INTERVAL_MINUTES = 15;

/** Removes the event's arrivals, and counts for each member those that others uploaded. */
function consumeArrivals(transaction: Transaction, eventId: string) {
  const arrivals = transaction
    .$with('arrivals')
    .as(transaction.delete(mediaArrivals).where(eq(mediaArrivals.eventId, eventId)).returning());
  const uploads = transaction.$with('uploads').as(
    transaction
      .select({ uploaderId: media.uploaderId, itemCount: count().as('item_count') })
      .from(arrivals)
      .innerJoin(media, and(eq(media.id, arrivals.mediaId), isVisible))
      .groupBy(media.uploaderId),
  );
  return transaction
    .with(arrivals, uploads)
    .select({ userId: memberships.userId, itemCount: sum(uploads.itemCount).mapWith(Number) })
    .from(memberships)
    .innerJoin(uploads, ne(uploads.uploaderId, memberships.userId))
    .where(
      and(
        eq(memberships.eventId, eventId),
        eq(memberships.muted, false),
        isNotBlocked(memberships.userId, uploads.uploaderId),
      ),
    )
    .groupBy(memberships.userId);
}

function isBatchDue(now: Date) {
  return lte(alertBatches.sentAt, subMinutes(now, BATCH_INTERVAL_MINUTES));
}

async function sendBatch(context: Context, eventId: string) {
  const now = context.clock.getDate();
  await runTransaction(context.database, async (transaction) => {
    if (!(await lockEvent(transaction, eventId, 'share'))) return;
    // Only one of several concurrent workers gets to write this row.
    const claim = await transaction
      .insert(alertBatches)
      .values({ eventId, sentAt: now })
      .onConflictDoUpdate({
        target: alertBatches.eventId,
        set: { sentAt: now },
        setWhere: isBatchDue(now),
      });
    if (claim.rowCount === 0) return;

    const recipients = await consumeArrivals(transaction, eventId);
    await createAlerts(context, transaction, { kind: 'new-media', eventId }, recipients);
    // A batch that alerted nobody does not delay the next one.
    if (recipients.length === 0)
      await transaction.delete(alertBatches).where(eq(alertBatches.eventId, eventId));
  });
}

export async function sendDueBatches(context: Context): Promise<void> {
  const dueEvents = await context.database
    .selectDistinct({ eventId: mediaArrivals.eventId })
    .from(mediaArrivals)
    .leftJoin(alertBatches, eq(alertBatches.eventId, mediaArrivals.eventId))
    .where(or(isNull(alertBatches.sentAt), isBatchDue(context.clock.getDate())));
  for (const { eventId } of dueEvents) await sendBatch(context, eventId);
}
