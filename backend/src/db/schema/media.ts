import {
  MEDIA_KINDS,
  MEDIA_STATES,
  MODERATION_STATES,
  REVIEW_STATES,
} from '@everyroll/contract/media';
import { MEDIA_SOURCES } from '@everyroll/contract/rules/eligibility';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineGalleryIndexes } from '../gallery-indexes';
import { defineUserReference } from './accounts';
import { defineEventReference, subEvents } from './events';

/** A deleted item keeps its row as a tombstone for its `deviceAssetId` and `contentHash`. */
export const media = pgTable(
  'media',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    uploaderId: defineUserReference(),
    subEventId: uuid().references(() => subEvents.id, { onDelete: 'set null' }),
    deviceAssetId: text().notNull(),
    /** SHA-256 of the original, in hexadecimal. */
    contentHash: text().notNull(),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    source: text({ enum: MEDIA_SOURCES }).notNull(),
    mimeType: text().notNull(),
    bytes: bigint({ mode: 'number' }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: real(),
    thumbhash: text(),
    hashtags: text().array().notNull().default([]),
    /** Once true, suggestions no longer overwrite `hashtags`. */
    hasEditedHashtags: boolean().notNull().default(false),
    qualityScore: real(),
    heartCount: integer().notNull().default(0),
    moderation: text({ enum: MODERATION_STATES }).notNull().default('pending'),
    /** Other members receive a motion photo's clip only if the verdict covers it. */
    hasModeratedClip: boolean().notNull().default(false),
    review: text({ enum: REVIEW_STATES }),
    isOutsideWindow: boolean().notNull().default(false),
    failureMessage: text(),
    /** Processing attempts that were ended by a time limit or by the death of the decoder. */
    interruptedAttemptCount: integer().notNull().default(0),
    capturedAt: defineInstantColumn().notNull(),
    createdAt: defineInstantColumn().notNull(),
    deletedAt: defineInstantColumn(),
    /** Derived from the columns above, which must only be changed through `updateMediaState`. */
    state: text({ enum: MEDIA_STATES })
      .notNull()
      .generatedAlwaysAs(
        sql`case
          when deleted_at is not null then 'deleted'
          when moderation = 'blocked' or is_outside_window or failure_message is not null then 'hidden'
          when moderation = 'pending' then 'processing'
          else 'visible' end`,
      ),
  },
  (table) => [
    uniqueIndex().on(table.uploaderId, table.eventId, table.deviceAssetId),
    uniqueIndex().on(table.eventId, table.contentHash),
    index().on(table.subEventId),
    index('media_processing_index')
      .on(table.kind, table.uploaderId)
      .where(sql`state = 'processing'`),
    // The items whose score has yet to be computed or erased.
    index('media_outdated_score_index')
      .on(table.state)
      .where(sql`(state = 'visible') = (quality_score is null)`),
    index('media_blocked_index')
      .on(table.eventId)
      .where(sql`moderation = 'blocked'`),
    index('media_arrival_index')
      .on(table.eventId, table.createdAt)
      .where(sql`state = 'visible'`),
    ...defineGalleryIndexes(table),
  ],
);
export type MediaRow = typeof media.$inferSelect;

/** A required reference whose row is deleted with the item's. A tombstone does not cascade. */
export function defineMediaReference() {
  return uuid()
    .notNull()
    .references(() => media.id, { onDelete: 'cascade' });
}

/** One row per event. It is apart from `events` so that ingest never locks the event's row. */
export const albums = pgTable('albums', {
  eventId: defineEventReference().primaryKey(),
  visibleCount: integer().notNull().default(0),
  /** Increases whenever the set of visible items changes. */
  revision: integer().notNull().default(0),
});

/** The total size of the originals that a user has in an event. Quotas are sums of these rows. */
export const storageUsage = pgTable(
  'storage_usage',
  {
    eventId: defineEventReference(),
    userId: defineUserReference(),
    bytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
