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
import { formerMembers, memberships, type EventRow } from '../../db/schema/events';
import { authorizeMember, type Caller } from '../access';
import { getUser } from '../accounts/users';
import { ForbiddenError, RequestError } from '../errors';
import { publishResourceChange, publishToUser } from '../live-updates';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { isMembershipOf } from './conditions';
import { lockEvent } from './event-lock';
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

async function assertHasRequiredEmail(transaction: Transaction, event: EventRow, userId: string) {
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
  const [formerMember] = await transaction
    .delete(formerMembers)
    .where(and(eq(formerMembers.eventId, eventId), eq(formerMembers.userId, userId)))
    .returning();
  if (formerMember?.isRemoved) {
    // The error rolls the deletion back.
    throw new ForbiddenError('A host removed you from this event, so you cannot join it again.');
  }
  await assertHasRequiredEmail(transaction, event, userId);
  await transaction
    .insert(memberships)
    .values({
      ...preferences,
      ...toConsentColumns(consentedRange ?? event),
      eventId,
      userId,
      role: 'guest',
      excludedFromPublic: formerMember?.excludedFromPublic,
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
  const { id: eventId, inviteCode } = await getInvitedEvent(context, inviteText, clientAddress);
  await consumeRateLimit(context, INVITE_LIMIT, inviteCode);
  return runTransaction(context.database, async (transaction) => {
    // The lock waits for a renewal or removal that is under way.
    const event = await lockEvent(transaction, eventId, 'share');
    if (event?.inviteCode !== inviteCode) throw new InvalidInviteError();
    const membershipCount = await transaction.$count(memberships, isMembershipOf(event.id, userId));
    if (membershipCount === 0) await addGuest(context, transaction, event, { ...options, userId });
    const { membership } = await authorizeMember(transaction, caller, event.id);
    return serializeMembership(membership);
  });
}
