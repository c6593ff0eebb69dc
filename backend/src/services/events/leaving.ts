import { and, desc, eq, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Transaction } from '../../db/database';
import { events, formerMembers, memberships, type EventRow } from '../../db/schema/events';
import type { MemberCaller } from '../access';
import { listJoinedEventIds } from '../accounts/users';
import { ValidationError } from '../errors';
import { publishMembershipEnd, publishResourceChange } from '../live-updates';
import { requestRecapUpdate } from '../recaps/recap-schedule';
import { isMembershipOf } from './conditions';
import { deleteLockedEvent } from './event-deletion';
import { lockEvent, withEventLock } from './event-lock';

/** `transaction` must hold the event's lock. The member's items stay in the album. */
export async function deleteMembership(
  transaction: Transaction,
  eventId: string,
  userId: string,
  { isRemoved = false } = {},
): Promise<void> {
  const [membership] = await transaction
    .delete(memberships)
    .where(isMembershipOf(eventId, userId))
    .returning();
  if (!membership) return;
  const { excludedFromPublic } = membership;
  await transaction
    .insert(formerMembers)
    .values({ eventId, userId, isRemoved, excludedFromPublic });
  await requestRecapUpdate(transaction, eventId);
  await publishMembershipEnd(transaction, userId, eventId);
  await publishResourceChange(transaction, eventId, 'members');
  await publishResourceChange(transaction, eventId, 'pendingUploads');
}

/** Promotes the earliest co-host, else the earliest member. Resolves to false if there is none. */
async function transferHostRole(transaction: Transaction, event: EventRow): Promise<boolean> {
  const [successor] = await transaction
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.eventId, event.id), ne(memberships.userId, event.hostId)))
    .orderBy(desc(eq(memberships.role, 'cohost')), memberships.joinedAt, memberships.userId)
    .limit(1);
  if (!successor) return false;
  await transaction.update(events).set({ hostId: successor.userId }).where(eq(events.id, event.id));
  await transaction
    .update(memberships)
    .set({ role: 'host' })
    .where(isMembershipOf(event.id, successor.userId));
  await publishResourceChange(transaction, event.id, 'details');
  return true;
}

export function leaveEvent(context: Context, caller: MemberCaller): Promise<void> {
  return withEventLock(context, caller, 'guest', async (transaction, { event, userId }) => {
    const hasOtherHost = event.hostId !== userId || (await transferHostRole(transaction, event));
    if (!hasOtherHost) {
      throw new ValidationError(
        'You are the only member. Delete the event instead.',
        'only_member',
      );
    }
    await deleteMembership(transaction, event.id, userId);
  });
}

/** Ends all of a user's memberships, and deletes the events that have no other member. */
export async function removeUserFromEvents(
  context: Context,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  for (const eventId of await listJoinedEventIds(transaction, userId)) {
    const event = await lockEvent(transaction, eventId);
    if (!event) continue;
    const hasOtherHost = event.hostId !== userId || (await transferHostRole(transaction, event));
    if (hasOtherHost) await deleteMembership(transaction, eventId, userId);
    else await deleteLockedEvent(context, transaction, eventId);
  }
}
