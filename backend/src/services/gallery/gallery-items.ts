import type { GalleryItem, GalleryQuery, OwnItem } from '@everyroll/contract/gallery';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { compact, keyBy, uniq } from 'es-toolkit';

import type { Context } from '../../context';
import { isAnyOf } from '../../db/conditions';
import { users } from '../../db/schema/accounts';
import { events, subEvents } from '../../db/schema/events';
import { hearts } from '../../db/schema/gallery';
import { media, type MediaRow } from '../../db/schema/media';
import type { Caller, MediaCaller, MemberCaller } from '../access';
import { getUser } from '../accounts/users';
import { NotFoundError } from '../errors';
import { serializeMedia } from '../media/media-serializer';
import { getLocalDate } from './event-days';
import { resolveFilters } from './gallery-filters';
import { listMediaPage } from './media-pages';

/** Leaves out an item whose uploader's account was deleted since `items` were read. */
async function serializeGalleryItems(
  context: Context,
  caller: Caller,
  items: MediaRow[],
  timeZone: string,
): Promise<GalleryItem[]> {
  if (items.length === 0) return [];
  const { database } = context;
  const mediaIds = items.map((item) => item.id);
  const [names, ownHearts] = await Promise.all([
    database
      .select({ id: users.id, name: users.displayName })
      .from(users)
      .where(isAnyOf(users.id, uniq(items.map((item) => item.uploaderId))))
      .unionAll(
        database
          .select({ id: subEvents.id, name: subEvents.name })
          .from(subEvents)
          .where(isAnyOf(subEvents.id, uniq(compact(items.map((item) => item.subEventId))))),
      ),
    database
      .select({ mediaId: hearts.mediaId })
      .from(hearts)
      .where(and(eq(hearts.userId, caller.userId), isAnyOf(hearts.mediaId, mediaIds))),
  ]);
  const namesById = new Map<string | null, string>(names.map(({ id, name }) => [id, name]));
  const heartedIds = new Set(ownHearts.map((heart) => heart.mediaId));
  return items.flatMap((item) => {
    const uploaderName = namesById.get(item.uploaderId);
    if (uploaderName === undefined) return [];
    return {
      ...serializeMedia(context, caller, item, uploaderName),
      date: getLocalDate(item.capturedAt, timeZone),
      subEventName: namesById.get(item.subEventId) ?? null,
      isHearted: heartedIds.has(item.id),
    };
  });
}

export async function listGalleryItems(
  context: Context,
  caller: MemberCaller,
  query: GalleryQuery,
) {
  const selection = await resolveFilters(context, caller, query);
  const condition = and(selection.condition, query.ids && inArray(media.id, query.ids));
  const page = await listMediaPage(context.database, { ...selection, condition }, query);
  const items = await serializeGalleryItems(context, caller, page.items, caller.event.timeZone);
  return { items, nextCursor: page.nextCursor };
}

export async function getGalleryItem(context: Context, caller: MediaCaller): Promise<GalleryItem> {
  const [row] = await context.database
    .select({ item: media, timeZone: events.timeZone })
    .from(media)
    .innerJoin(events, eq(events.id, media.eventId))
    .where(and(eq(media.id, caller.item.id), isNull(media.deletedAt)));
  const [item] = row ? await serializeGalleryItems(context, caller, [row.item], row.timeZone) : [];
  if (!item) throw new NotFoundError();
  return item;
}

/** Needs no membership: people who left or were removed can still find and delete their items. */
export async function listOwnItems(
  context: Context,
  caller: Caller,
  { eventId, ...pageRequest }: { eventId?: string; cursor?: string; limit: number },
) {
  const { database } = context;
  const condition = and(
    eq(media.uploaderId, caller.userId),
    isNull(media.deletedAt),
    eventId ? eq(media.eventId, eventId) : undefined,
  );
  const page = await listMediaPage(database, { condition }, pageRequest);
  const { displayName } = await getUser(database, caller.userId);
  const eventRows = await database
    .select()
    .from(events)
    .where(inArray(events.id, uniq(page.items.map((item) => item.eventId))));
  const eventsById = keyBy(eventRows, (event) => event.id);
  const items = page.items.flatMap((item): OwnItem[] => {
    const event = eventsById[item.eventId];
    if (!event) return [];
    const record = serializeMedia(context, caller, item, displayName);
    return [{ ...record, eventTitle: event.title, timeZone: event.timeZone }];
  });
  return { items, nextCursor: page.nextCursor };
}
