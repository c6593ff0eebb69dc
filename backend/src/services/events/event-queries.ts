import type { Event } from '@everyroll/contract/events';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { events, memberships } from '../../db/schema/events';
import { albums } from '../../db/schema/media';
import type { Caller } from '../access';
import { NotFoundError } from '../errors';
import { serializeMembership } from './memberships';

export async function listEvents(
  context: Context,
  caller: Caller,
  condition?: SQL,
): Promise<Event[]> {
  const rows = await context.database
    .select({
      event: events,
      membership: memberships,
      mediaCount: albums.visibleCount,
      memberCount: sql<number>`(select count(*)::int from ${memberships} member where member.event_id = ${events.id})`,
    })
    .from(memberships)
    .innerJoin(events, eq(events.id, memberships.eventId))
    .innerJoin(albums, eq(albums.eventId, events.id))
    .where(and(eq(memberships.userId, caller.userId), condition))
    .orderBy(desc(events.startAt));
  return rows.map(({ event, membership, mediaCount, memberCount }) => ({
    ...event,
    startAt: event.startAt.toISOString(),
    endAt: event.endAt.toISOString(),
    isPublic: event.publicSlug !== null,
    inviteUrl: `${context.settings.PUBLIC_URL}/j/${event.inviteCode}`,
    coverUrl: null,
    status: getEventStatus(event, context.clock.getDate()),
    mediaCount,
    memberCount,
    membership: serializeMembership(membership),
  }));
}

export async function getEvent(context: Context, caller: Caller, eventId: string): Promise<Event> {
  const [event] = await listEvents(context, caller, eq(events.id, eventId));
  if (!event) throw new NotFoundError();
  return event;
}
