import { sql } from 'drizzle-orm';
import { index, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

type IndexedColumns = Record<'id' | 'eventId' | 'capturedAt', ExtraConfigColumn>;

/** The indexes on `media` that serve gallery pages and filters. */
export function defineGalleryIndexes(table: IndexedColumns) {
  return [
    index('media_gallery_index')
      .on(table.eventId, table.capturedAt, table.id)
      .where(sql`state = 'visible'`),
  ];
}
