import { buildPath } from '@everyroll/contract/endpoint';
import type { Event } from '@everyroll/contract/events';
import { imageEndpoints } from '@everyroll/contract/images';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { hasRole } from '@everyroll/contract/rules/roles';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { events, memberships, type EventRow } from '../../db/schema/events';
import { imageSubmissions } from '../../db/schema/images';
import { albums, media } from '../../db/schema/media';
import { walls } from '../../db/schema/sharing';
import type { Caller } from '../access';
import { selectViewerItemCount } from '../blocks/album-counts';
import { NotFoundError } from '../errors';
import { signPath } from '../signed-links';
import { getInviteUrl } from './access-codes';
import { selectFeaturedItems, serializeFeaturedItem } from './featured-items';
import { serializeMembership } from './memberships';

function getCoverUrl(context: Context, caller: Caller, event: EventRow): string | null {
  if (!event.coverImageId) return null;
  const params = { id: event.id, imageId: event.coverImageId };
  return signPath(context, caller, buildPath(imageEndpoints.getCover.path, params));
}

export async function listEvents(
  context: Context,
  caller: Caller,
  condition?: SQL,
): Promise<Event[]> {
  const featured = selectFeaturedItems(
    context.database,
    caller,
    and(eq(media.eventId, events.id), eq(media.kind, 'photo'), isNull(events.coverImageId)),
    1,
  );
  const rows = await context.database
    .select({
      event: events,
      membership: memberships,
      coverModeration: imageSubmissions.moderation,
      photo: { id: featured.id, thumbhash: featured.thumbhash },
      hasWall: sql<boolean>`exists (select from ${walls} where ${walls.eventId} = ${events.id})`,
      mediaCount: selectViewerItemCount(context.database, caller.userId),
      totalMediaCount: albums.visibleCount,
      memberCount: sql<number>`(select count(*)::int from ${memberships} member where member.event_id = ${events.id})`,
    })
    .from(memberships)
    .innerJoin(events, eq(events.id, memberships.eventId))
    .innerJoin(albums, eq(albums.eventId, events.id))
    .leftJoin(imageSubmissions, eq(imageSubmissions.eventId, events.id))
    .leftJoinLateral(featured, sql`true`)
    .where(and(eq(memberships.userId, caller.userId), condition))
    .orderBy(desc(events.startAt), events.id);
  return rows.map(({ event, membership, coverModeration, photo, ...summary }) => ({
    ...event,
    ...summary,
    startAt: event.startAt.toISOString(),
    endAt: event.endAt.toISOString(),
    isPublic: event.publicSlug !== null,
    inviteUrl: getInviteUrl(context, event),
    coverUrl: getCoverUrl(context, caller, event),
    coverModeration: hasRole(membership.role, 'cohost') ? coverModeration : null,
    featuredPhoto: photo?.id ? serializeFeaturedItem(context, caller, photo) : null,
    status: getEventStatus(event, context.clock.getDate()),
    membership: serializeMembership(membership),
  }));
}

export async function getEvent(context: Context, caller: Caller, eventId: string): Promise<Event> {
  const [event] = await listEvents(context, caller, eq(events.id, eventId));
  if (!event) throw new NotFoundError();
  return event;
}
