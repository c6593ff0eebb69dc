import { randomBytes, randomInt } from 'node:crypto';

import type { ParsedRequest } from '@everyroll/contract/endpoint';
import type { Event, eventEndpoints } from '@everyroll/contract/events';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@everyroll/contract/rules/invite-code';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { events, memberships } from '../../db/schema/events';
import { albums } from '../../db/schema/media';
import type { Caller } from '../access';
import { publishToUser } from '../live-updates';
import { getEvent } from './event-queries';

type NewEvent = ParsedRequest<typeof eventEndpoints.createEvent>['body'];

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

export async function createEvent(
  context: Context,
  caller: Caller,
  input: NewEvent,
): Promise<Event> {
  const eventId = crypto.randomUUID();
  const now = context.clock.getDate();
  const startAt = new Date(input.startAt);
  const endAt = new Date(input.endAt);
  await runTransaction(context.database, async (transaction) => {
    await transaction.insert(events).values({
      id: eventId,
      title: input.title,
      timeZone: input.timeZone,
      startAt,
      endAt,
      hostId: caller.userId,
      publicSlug: input.isPublic ? randomBytes(16).toString('base64url') : null,
      inviteCode: generateInviteCode(),
      createdAt: now,
    });
    await transaction.insert(albums).values({ eventId });
    await transaction.insert(memberships).values({
      eventId,
      userId: caller.userId,
      role: 'host',
      consentStartAt: startAt,
      consentEndAt: endAt,
      joinedAt: now,
    });
    await publishToUser(transaction, caller.userId, { type: 'membership.started', eventId });
  });
  return getEvent(context, caller, eventId);
}
