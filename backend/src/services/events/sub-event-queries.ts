import { SUB_EVENT_THUMBNAIL_COUNT, type SubEvent } from '@everyroll/contract/sub-events';
import { and, count, eq, sql } from 'drizzle-orm';
import { groupBy, keyBy } from 'es-toolkit';

import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { subEvents, type SubEventRow } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { NotFoundError } from '../errors';
import { isVisibleTo } from './conditions';
import { selectFeaturedItems, serializeFeaturedItem } from './featured-items';

export class SubEventNotFoundError extends NotFoundError {
  constructor() {
    super('This sub-event no longer exists.');
  }
}

/** In order of time. */
export function listSubEventRows(executor: Executor, eventId: string): Promise<SubEventRow[]> {
  return executor
    .select()
    .from(subEvents)
    .where(eq(subEvents.eventId, eventId))
    .orderBy(subEvents.startAt);
}

export async function listSubEvents(context: Context, caller: MemberCaller): Promise<SubEvent[]> {
  const { database } = context;
  const isInAlbum = eq(media.eventId, caller.event.id);
  const featured = selectFeaturedItems(
    database,
    caller,
    and(isInAlbum, eq(media.subEventId, subEvents.id)),
    SUB_EVENT_THUMBNAIL_COUNT,
  );
  const [rows, counts, thumbnails] = await Promise.all([
    listSubEventRows(database, caller.event.id),
    database
      .select({ subEventId: media.subEventId, mediaCount: count() })
      .from(media)
      .where(and(isInAlbum, isVisibleTo(caller.userId)))
      .groupBy(media.subEventId),
    database
      .select({ subEventId: subEvents.id, id: featured.id, thumbhash: featured.thumbhash })
      .from(subEvents)
      .innerJoinLateral(featured, sql`true`)
      .where(eq(subEvents.eventId, caller.event.id)),
  ]);
  const countsById = keyBy(counts, ({ subEventId }) => subEventId ?? '');
  const thumbnailsById = groupBy(thumbnails, ({ subEventId }) => subEventId);
  return rows.map((row) => ({
    ...row,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    mediaCount: countsById[row.id]?.mediaCount ?? 0,
    thumbnails: (thumbnailsById[row.id] ?? []).map((item) =>
      serializeFeaturedItem(context, caller, item),
    ),
  }));
}

export async function getSubEvent(
  context: Context,
  caller: MemberCaller,
  subEventId: string,
): Promise<SubEvent> {
  const subEvent = (await listSubEvents(context, caller)).find(({ id }) => id === subEventId);
  if (!subEvent) throw new SubEventNotFoundError();
  return subEvent;
}
