import { addMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { events, memberships } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { publishMembershipEnd } from '../live-updates';
import { deleteMatchingMedia } from '../media/media-deletion';
import { scheduleStorageDeletion } from '../storage-deletions';
import { withEventLock } from './event-lock';

/** Lets a recap that is being rendered finish, so that its file is purged too. */
const PURGE_DELAY_MINUTES = 60;

/** `transaction` must hold the event's lock. */
export async function deleteLockedEvent(
  context: Context,
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  await deleteMatchingMedia(context, transaction, eq(media.eventId, eventId));
  const members = await transaction
    .delete(memberships)
    .where(eq(memberships.eventId, eventId))
    .returning({ userId: memberships.userId });
  await transaction.delete(events).where(eq(events.id, eventId));
  const dueAt = addMinutes(context.clock.getDate(), PURGE_DELAY_MINUTES);
  await scheduleStorageDeletion(transaction, [`events/${eventId}`], dueAt);
  for (const { userId } of members) await publishMembershipEnd(transaction, userId, eventId);
}

export function deleteEvent(context: Context, caller: MemberCaller): Promise<void> {
  return withEventLock(context, caller, 'host', (transaction) =>
    deleteLockedEvent(context, transaction, caller.event.id),
  );
}
