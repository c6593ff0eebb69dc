import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { and, eq, gte, lt, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { folderItems, mediaHashtags } from '../../db/schema/gallery';
import { media } from '../../db/schema/media';
import { personTags } from '../../db/schema/person-tags';
import { isVisibleTo } from '../events/conditions';

/** A set of items that one index lists in capture order. */
export interface MediaSource {
  /** The table that `condition` refers to, if it is not `media`. */
  linkTable?: typeof personTags | typeof mediaHashtags | typeof folderItems;
  condition: SQL | undefined;
}

/** The union of its sources. An empty clause matches nothing. */
export type MediaClause = MediaSource[];

/** The items that satisfy `condition` and every clause, and were captured in every range. */
export interface MediaSelection {
  condition: SQL | undefined;
  clauses?: MediaClause[];
  ranges?: TimeRange<Date>[];
}

export function createPersonSource(eventId: string, userId: string): MediaSource {
  const condition = and(eq(personTags.eventId, eventId), eq(personTags.userId, userId));
  return { linkTable: personTags, condition };
}

export function createHashtagSource(eventId: string, searchKey: string): MediaSource {
  const condition = and(eq(mediaHashtags.eventId, eventId), eq(mediaHashtags.searchKey, searchKey));
  return { linkTable: mediaHashtags, condition };
}

export function createFolderSource(folderId: string): MediaSource {
  return { linkTable: folderItems, condition: eq(folderItems.folderId, folderId) };
}

export function isInRange(column: PgColumn, range: TimeRange<Date>): SQL | undefined {
  return and(gte(column, range.startAt), lt(column, range.endAt));
}

/** The items that a member sees: the visible ones, except those of people they have blocked. */
export function isInMemberAlbum(caller: { userId: string; event: { id: string } }) {
  return and(eq(media.eventId, caller.event.id), isVisibleTo(caller.userId));
}

function isInSource({ linkTable, condition }: MediaSource): SQL | undefined {
  if (!linkTable) return condition;
  return sql`exists (select from ${linkTable}
    where ${linkTable.mediaId} = ${media.id} and ${condition})`;
}

/** Expresses `selection` as one condition on `media`. */
export function isInSelection({ condition, clauses = [], ranges = [] }: MediaSelection) {
  return and(
    condition,
    ...clauses.map((clause) => or(...clause.map(isInSource)) ?? sql`false`),
    ...ranges.map((range) => isInRange(media.capturedAt, range)),
  );
}
