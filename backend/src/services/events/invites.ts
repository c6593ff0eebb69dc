import { buildPath } from '@everyroll/contract/endpoint';
import type { Event } from '@everyroll/contract/events';
import { inviteEndpoints, type InvitePreview } from '@everyroll/contract/invites';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { parseInviteCode } from '@everyroll/contract/rules/invite-code';
import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { events, memberships, type EventRow } from '../../db/schema/events';
import { walls } from '../../db/schema/sharing';
import type { MemberCaller } from '../access';
import { getUser } from '../accounts/users';
import { NotFoundError } from '../errors';
import { publishResourceChange } from '../live-updates';
import { limitFailures, type RateLimit } from '../rate-limits';
import { generateInviteCode } from './access-codes';
import { withEventLock } from './event-lock';
import { getEvent } from './event-queries';

/** Generous, because a whole venue shares one address. */
const LOOKUP_FAILURE_LIMIT: RateLimit = {
  name: 'invite-failures-by-address',
  maxCount: 1000,
  windowMs: 5 * MINUTE_MS,
};

export class InvalidInviteError extends NotFoundError {
  constructor() {
    super('This invite is not valid. Check the code, or ask the host for a new one.');
  }
}

async function selectInvitedEvent(executor: Executor, inviteText: string): Promise<EventRow> {
  const inviteCode = parseInviteCode(inviteText);
  if (!inviteCode) throw new InvalidInviteError();
  const [event] = await executor.select().from(events).where(eq(events.inviteCode, inviteCode));
  if (!event) throw new InvalidInviteError();
  return event;
}

/** `inviteText` is a code, link or message. Failed lookups count against `clientAddress`. */
export function getInvitedEvent(
  context: Context,
  inviteText: string,
  clientAddress: string,
): Promise<EventRow> {
  return limitFailures(context, LOOKUP_FAILURE_LIMIT, clientAddress, () =>
    selectInvitedEvent(context.database, inviteText),
  );
}

export async function getInvitePreview(
  context: Context,
  inviteText: string,
  clientAddress: string,
): Promise<InvitePreview> {
  const { database, clock } = context;
  const event = await getInvitedEvent(context, inviteText, clientAddress);
  const host = await getUser(database, event.hostId);
  const { inviteCode: code, coverImageId: imageId } = event;
  return {
    ...pick(event, ['title', 'timeZone', 'inviteCode', 'allowsNameOnlyGuests']),
    startAt: event.startAt.toISOString(),
    endAt: event.endAt.toISOString(),
    status: getEventStatus(event, clock.getDate()),
    coverUrl: imageId && buildPath(inviteEndpoints.getInviteCover.path, { code, imageId }),
    isPublic: event.publicSlug !== null,
    hasWall: (await database.$count(walls, eq(walls.eventId, event.id))) > 0,
    hostName: host.displayName,
    memberCount: await database.$count(memberships, eq(memberships.eventId, event.id)),
  };
}

export async function renewInvite(context: Context, caller: MemberCaller): Promise<Event> {
  await withEventLock(context, caller, 'cohost', async (transaction, { event }) => {
    await transaction
      .update(events)
      .set({ inviteCode: generateInviteCode() })
      .where(eq(events.id, event.id));
    await publishResourceChange(transaction, event.id, 'details');
  });
  return getEvent(context, caller, caller.event.id);
}
