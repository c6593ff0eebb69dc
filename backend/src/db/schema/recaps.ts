import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { users } from './accounts';
import { defineEventReference } from './events';

/** One immutable version of a recap. Its file is joined from the listed segments on demand. */
export interface Film {
  id: string;
  mediaIds: string[];
  posterMediaId: string;
  /** The soundtrack, then the scenes in order. */
  segmentHashes: string[];
  durationSec: number;
  createdAt: string;
}

export const recaps = pgTable(
  'recaps',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    /** Null for the group recap. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    film: jsonb().$type<Film>(),
    /** Stays available so that a rebuild does not interrupt someone who is watching it. */
    previousFilm: jsonb().$type<Film>(),
    /** The segments of the film that the recap should have, to which `failureCount` applies. */
    plannedSegmentHashes: text().array().notNull(),
    failureCount: integer().notNull().default(0),
    isAnnounced: boolean().notNull().default(false),
  },
  (table) => [
    unique('recaps_owner_unique').on(table.eventId, table.userId).nullsNotDistinct(),
    index().on(table.userId),
  ],
);
export type RecapRow = typeof recaps.$inferSelect;

/** An encoded scene or soundtrack, shared by all recaps of its event. */
export const recapSegments = pgTable(
  'recap_segments',
  { id: defineIdColumn(), eventId: defineEventReference(), hash: text().notNull() },
  (table) => [uniqueIndex().on(table.eventId, table.hash)],
);

/** One row for each event that has ended. */
export const recapSchedules = pgTable(
  'recap_schedules',
  {
    eventId: defineEventReference().primaryKey(),
    // The values that the sweep last saw.
    albumRevision: integer().notNull(),
    endAt: defineInstantColumn().notNull(),
    /** The oldest change that the films do not reflect yet. */
    firstChangedAt: defineInstantColumn(),
    lastChangedAt: defineInstantColumn().notNull(),
    nextRunAt: defineInstantColumn(),
  },
  (table) => [index().on(table.nextRunAt)],
);
export type RecapScheduleRow = typeof recapSchedules.$inferSelect;

/** Append-only, so that concurrent writers never wait for each other. The sweep empties it. */
export const recapUpdateRequests = pgTable(
  'recap_update_requests',
  { id: defineIdColumn(), eventId: defineEventReference() },
  (table) => [index().on(table.eventId)],
);
