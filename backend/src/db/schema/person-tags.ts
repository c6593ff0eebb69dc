import { index, integer, pgTable, primaryKey, real } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';
import { defineMediaReference } from './media';

/** A user can only tag themselves, so `userId` is also the tag's creator. */
export const personTags = pgTable(
  'person_tags',
  {
    mediaId: defineMediaReference(),
    userId: defineUserReference(),
    confidence: real().notNull(),
    createdAt: defineInstantColumn().notNull(),
    // Copied from the item, where they never change, so that one index serves the person filter.
    eventId: defineEventReference(),
    capturedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.userId] }),
    index().on(table.eventId, table.userId, table.capturedAt, table.mediaId),
    index().on(table.userId),
  ],
);

/** "Not me": matching may never tag this user on this item, also after a new enrolment. */
export const tagRejections = pgTable(
  'tag_rejections',
  { mediaId: defineMediaReference(), userId: defineUserReference() },
  (table) => [primaryKey({ columns: [table.mediaId, table.userId] }), index().on(table.userId)],
);

/** A user without a row has never erased their face data. */
export const faceErasures = pgTable('face_erasures', {
  userId: defineUserReference().primaryKey(),
  erasureCount: integer().notNull(),
});
