import { sql } from 'drizzle-orm';
import { index, type ExtraConfigColumn } from 'drizzle-orm/pg-core';

type IndexedColumns = Record<
  'id' | 'eventId' | 'uploaderId' | 'subEventId' | 'kind' | 'heartCount' | 'capturedAt',
  ExtraConfigColumn
>;

/** The indexes on `media` that serve gallery pages and filters. Each ends in the page order. */
export function defineGalleryIndexes(table: IndexedColumns) {
  const { eventId, capturedAt, id } = table;
  return [
    index('media_gallery_index')
      .on(eventId, capturedAt, id)
      .where(sql`state = 'visible'`),
    index('media_uploader_index')
      .on(eventId, table.uploaderId, capturedAt, id)
      .where(sql`state = 'visible'`),
    index('media_sub_event_index')
      .on(eventId, table.subEventId, capturedAt, id)
      .where(sql`state = 'visible' and sub_event_id is not null`),
    index('media_kind_index')
      .on(eventId, table.kind, capturedAt, id)
      .where(sql`state = 'visible'`),
    index('media_loved_index')
      .on(eventId, table.heartCount, capturedAt, id)
      .where(sql`state = 'visible' and heart_count > 0`),
    index('media_own_index')
      .on(table.uploaderId, capturedAt, id)
      .where(sql`deleted_at is null`),
  ];
}
