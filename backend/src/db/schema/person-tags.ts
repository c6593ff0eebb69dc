import { index, pgTable, primaryKey, real, uuid } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';
import { media } from './media';

/** A user can only tag themselves, so `userId` is also the tag's creator. */
export const personTags = pgTable(
  'person_tags',
  {
    mediaId: uuid()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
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
