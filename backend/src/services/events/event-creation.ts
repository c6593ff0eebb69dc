import type { Event, EventFields } from '@everyroll/contract/events';
import { HOUR_MS } from '@everyroll/contract/limits';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { events, memberships } from '../../db/schema/events';
import { albums } from '../../db/schema/media';
import type { Caller } from '../access';
import { publishToUser } from '../live-updates';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { generateInviteCode, generatePublicSlug } from './access-codes';
import { getEvent } from './event-queries';
import { toConsentColumns, toDateRange } from './time-ranges';

const CREATION_LIMIT: RateLimit = { name: 'event-creation', maxCount: 200, windowMs: HOUR_MS };

export async function createEvent(
  context: Context,
  caller: Caller,
  { isPublic, ...fields }: EventFields,
): Promise<Event> {
  await consumeRateLimit(context, CREATION_LIMIT, caller.userId);
  const eventId = crypto.randomUUID();
  const now = context.clock.getDate();
  await runTransaction(context.database, async (transaction) => {
    await transaction.insert(events).values({
      ...fields,
      ...toDateRange(fields),
      id: eventId,
      hostId: caller.userId,
      publicSlug: isPublic ? generatePublicSlug() : null,
      inviteCode: generateInviteCode(),
      createdAt: now,
    });
    await transaction.insert(albums).values({ eventId });
    await transaction.insert(memberships).values({
      ...toConsentColumns(fields),
      eventId,
      userId: caller.userId,
      role: 'host',
      joinedAt: now,
    });
    await publishToUser(transaction, caller.userId, { type: 'membership.started', eventId });
  });
  return getEvent(context, caller, eventId);
}
