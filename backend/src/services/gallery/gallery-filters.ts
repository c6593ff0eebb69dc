import type { GalleryFilters } from '@everyroll/contract/gallery';
import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { and, eq, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import type { Context } from '../../context';
import { memberships, subEvents } from '../../db/schema/events';
import { media } from '../../db/schema/media';
import type { MemberCaller } from '../access';
import { isMembershipOf } from '../events/conditions';
import { listEventDays } from './event-days';
import {
  createFolderSource,
  createHashtagSource,
  createPersonSource,
  isInMemberAlbum,
  type MediaSelection,
} from './media-sources';
import { resolveSearch } from './search';
import { createSearchKey } from './search-text';

const EMPTY_RANGE = { startAt: new Date(0), endAt: new Date(0) };

/** Every index ends in the capture time, so a time range narrows whichever one serves the page. */
async function listFilterRanges(
  { database }: Context,
  { event }: MemberCaller,
  filters: GalleryFilters,
): Promise<TimeRange<Date>[]> {
  const ranges: TimeRange<Date>[] = [];
  if (filters.date) {
    ranges.push(listEventDays(event).find((day) => day.date === filters.date) ?? EMPTY_RANGE);
  }
  if (filters.subEvent) {
    const [subEvent] = await database
      .select()
      .from(subEvents)
      .where(and(eq(subEvents.id, filters.subEvent), eq(subEvents.eventId, event.id)));
    ranges.push(subEvent ?? EMPTY_RANGE);
  }
  return ranges;
}

/** Resolves to the items of the caller's album that match all of `filters`. */
export async function resolveFilters(
  context: Context,
  caller: MemberCaller,
  filters: GalleryFilters,
): Promise<MediaSelection> {
  const eventId = caller.event.id;
  const conditions = compact([
    filters.uploader && eq(media.uploaderId, filters.uploader),
    filters.kind && eq(media.kind, filters.kind),
    // A former member's tags are shown to nobody.
    filters.person &&
      sql`exists (select from ${memberships} where ${isMembershipOf(eventId, filters.person)})`,
    filters.sort === 'loved' && sql`${media.heartCount} > 0`,
  ]);
  // The first clause drives the query, so the filters that usually match least come first.
  const sources = compact([
    filters.folder && createFolderSource(filters.folder),
    filters.person && createPersonSource(eventId, filters.person),
    filters.hashtag && createHashtagSource(eventId, createSearchKey(filters.hashtag)),
  ]);
  const search = await resolveSearch(context, caller.event, filters.q ?? '');
  return {
    condition: and(isInMemberAlbum(caller), ...conditions),
    clauses: [...sources.map((source) => [source]), ...search.clauses],
    ranges: [...search.ranges, ...(await listFilterRanges(context, caller, filters))],
  };
}
