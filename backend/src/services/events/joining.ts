import type { ParsedRequest } from '@everyroll/contract/endpoint';
import { MINUTE_MS } from '@everyroll/contract/limits';
import {
  EMAIL_REQUIRED_CODE,
  type Membership,
  type membershipEndpoints,
} from '@everyroll/contract/memberships';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import { events, memberships, removedMembers, type EventRow } from '../../db/schema/events';
import { authorizeMember, type Caller } from '../access';
import { getUser } from '../accounts/users';
import { ForbiddenError, RequestError } from '../errors';
import { publishResourceChange, publishToUser } from '../live-updates';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { isMembershipOf } from './conditions';
import { getInvitedEvent, InvalidInviteError } from './invites';
import { serializeMembership } from './memberships';
import { toConsentColumns } from './time-ranges';

type JoinOptions = ParsedRequest<typeof membershipEndpoints.joinEvent>['body'];

const LIMIT_WINDOW_MS = 5 * MINUTE_MS;
const ACCOUNT_LIMIT: RateLimit = {
  name: 'joins-by-account',
  maxCount: 60,
  windowMs: LIMIT_WINDOW_MS,
};
const INVITE_LIMIT: RateLimit = {
  name: 'joins-by-invite',
  maxCount: 2000,
  windowMs: LIMIT_WINDOW_MS,
};

async function assertCanJoin(transaction: Transaction, event: EventRow, userId: string) {
  const removalCount = await transaction.$count(
    removedMembers,
    and(eq(removedMembers.eventId, event.id), eq(removedMembers.userId, userId)),
  );
  if (removalCount > 0) {
    throw new ForbiddenError('A host removed you from this event, so you cannot join it again.');
  }
  if (event.allowsNameOnlyGuests) return;
  const { email } = await getUser(transaction, userId);
  if (email === null) {
    throw new RequestError(
      403,
      EMAIL_REQUIRED_CODE,
      'Add an e-mail address to your account to join this event.',
    );
  }
}

async function addGuest(
  context: Context,
  transaction: Transaction,
  event: EventRow,
  { userId, consentedRange, ...preferences }: JoinOptions & { userId: string },
) {
  const eventId = event.id;
  await assertCanJoin(transaction, event, userId);
  await transaction
    .insert(memberships)
    .values({
      ...preferences,
      ...toConsentColumns(consentedRange ?? event),
      eventId,
      userId,
      role: 'guest',
      joinedAt: context.clock.getDate(),
    })
    .onConflictDoNothing();
  await publishToUser(transaction, userId, { type: 'membership.started', eventId });
  await publishResourceChange(transaction, eventId, 'members');
}

/** Joining again returns the membership unchanged, so an old link cannot widen consent. */
export async function joinEvent(
  context: Context,
  caller: Caller,
  {
    inviteText,
    clientAddress,
    ...options
  }: JoinOptions & { inviteText: string; clientAddress: string },
): Promise<Membership> {
  const { userId } = caller;
  await consumeRateLimit(context, ACCOUNT_LIMIT, userId);
  const { inviteCode } = await getInvitedEvent(context, inviteText, clientAddress);
  await consumeRateLimit(context, INVITE_LIMIT, inviteCode);
  return runTransaction(context.database, async (transaction) => {
    // FOR SHARE waits for a renewal or removal that is under way, but not for other joins.
    const [event] = await transaction
      .select()
      .from(events)
      .where(eq(events.inviteCode, inviteCode))
      .for('share');
    if (!event) throw new InvalidInviteError();
    const membershipCount = await transaction.$count(memberships, isMembershipOf(event.id, userId));
    if (membershipCount === 0) await addGuest(context, transaction, event, { ...options, userId });
    const { membership } = await authorizeMember(transaction, caller, event.id);
    return serializeMembership(membership);
  });
}
