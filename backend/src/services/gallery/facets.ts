import type { Facet, FacetOption } from '@everyroll/contract/gallery';
import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import { memberships, subEvents } from '../../db/schema/events';
import { mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { personTags } from '../../db/schema/person-tags';
import type { MemberCaller } from '../access';
import { isInMemberAlbum } from './media-sources';
import { getTimeline } from './timeline';

/** Rarer hashtags are still found by search. */
const MAX_HASHTAG_OPTION_COUNT = 100;

type FacetQuery = (context: Context, caller: MemberCaller) => Promise<FacetOption[]>;

const userOption = { value: users.id, label: users.displayName, count: count() };

const FACET_QUERIES: Record<Facet, FacetQuery> = {
  person: ({ database }, caller) =>
    database
      .select(userOption)
      .from(personTags)
      .innerJoin(media, eq(media.id, personTags.mediaId))
      .innerJoin(users, eq(users.id, personTags.userId))
      .innerJoin(
        memberships,
        and(eq(memberships.eventId, personTags.eventId), eq(memberships.userId, users.id)),
      )
      .where(and(eq(personTags.eventId, caller.event.id), isInMemberAlbum(caller)))
      .groupBy(users.id)
      .orderBy(sql`lower(${users.displayName})`),
  uploader: ({ database }, caller) =>
    database
      .select(userOption)
      .from(media)
      .innerJoin(users, eq(users.id, media.uploaderId))
      .where(isInMemberAlbum(caller))
      .groupBy(users.id)
      .orderBy(sql`lower(${users.displayName})`),
  subEvent: ({ database }, caller) =>
    database
      .select({ value: subEvents.id, label: subEvents.name, count: count() })
      .from(media)
      .innerJoin(subEvents, eq(subEvents.id, media.subEventId))
      .where(isInMemberAlbum(caller))
      .groupBy(subEvents.id)
      .orderBy(subEvents.startAt),
  hashtag: ({ database }, caller) =>
    database
      .select({
        value: mediaHashtags.searchKey,
        label: sql<string>`'#' || min(${mediaHashtags.hashtag})`,
        count: count(),
      })
      .from(mediaHashtags)
      .innerJoin(media, eq(media.id, mediaHashtags.mediaId))
      .where(and(eq(mediaHashtags.eventId, caller.event.id), isInMemberAlbum(caller)))
      .groupBy(mediaHashtags.searchKey)
      .orderBy(desc(count()), mediaHashtags.searchKey)
      .limit(MAX_HASHTAG_OPTION_COUNT),
  async date(context, caller) {
    const { days } = await getTimeline(context, caller, {});
    return days.toReversed().map((day) => ({ value: day.date, label: day.date, count: day.count }));
  },
};

/** Lists the values of `facet` that match at least one item in the caller's album. */
export function listFacetOptions(context: Context, caller: MemberCaller, facet: Facet) {
  return FACET_QUERIES[facet](context, caller);
}
