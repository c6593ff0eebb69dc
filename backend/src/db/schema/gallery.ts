import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';
import { defineMediaReference } from './media';

export const hearts = pgTable(
  'hearts',
  { mediaId: defineMediaReference(), userId: defineUserReference() },
  (table) => [primaryKey({ columns: [table.mediaId, table.userId] }), index().on(table.userId)],
);

/** Indexes `media.hashtags` in page order, which a GIN index on the array cannot do. */
export const mediaHashtags = pgTable(
  'media_hashtags',
  {
    mediaId: defineMediaReference(),
    /** The hashtag as `createSearchKey` normalizes it. */
    searchKey: text().notNull(),
    hashtag: text().notNull(),
    eventId: uuid().notNull(),
    capturedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.searchKey] }),
    index().on(table.eventId, table.searchKey, table.capturedAt, table.mediaId),
  ],
);

export const folders = pgTable(
  'folders',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    ownerId: defineUserReference(),
    name: text().notNull(),
  },
  (table) => [
    uniqueIndex('folders_name_index').on(table.eventId, table.ownerId, sql`lower(${table.name})`),
    index().on(table.ownerId),
  ],
);

export const folderItems = pgTable(
  'folder_items',
  {
    folderId: uuid()
      .notNull()
      .references(() => folders.id, { onDelete: 'cascade' }),
    mediaId: defineMediaReference(),
    /** Copied from the item, so that one index serves the folder filter. */
    capturedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.mediaId, table.folderId] }),
    index().on(table.folderId, table.capturedAt, table.mediaId),
  ],
);

/** Unlike a tombstone in `media`, a row here outlives the uploader's account. */
export const mediaDeletions = pgTable(
  'media_deletions',
  {
    mediaId: uuid().primaryKey(),
    eventId: defineEventReference(),
    deletedAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.eventId, table.deletedAt)],
);
