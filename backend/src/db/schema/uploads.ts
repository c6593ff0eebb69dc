import type { UploadFields } from '@everyroll/contract/uploads';
import { bigint, index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';

export const resumableUploads = pgTable(
  'resumable_uploads',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    userId: defineUserReference(),
    fields: jsonb().$type<UploadFields>().notNull(),
    totalBytes: bigint({ mode: 'number' }).notNull(),
    /** The upload's parts cover every byte before this offset. */
    receivedBytes: bigint({ mode: 'number' }).notNull().default(0),
    /** Set when the item is committed. The row then stays for clients that missed the response. */
    mediaId: uuid(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.userId, table.mediaId),
    index().on(table.eventId, table.mediaId),
    index().on(table.expiresAt),
  ],
);
export type ResumableUploadRow = typeof resumableUploads.$inferSelect;

/** Parts may overlap, when a client resumes before the server has noticed the cut connection. */
export const uploadParts = pgTable(
  'upload_parts',
  {
    id: defineIdColumn(),
    uploadId: uuid()
      .notNull()
      .references(() => resumableUploads.id, { onDelete: 'cascade' }),
    startOffset: bigint({ mode: 'number' }).notNull(),
    /** Exclusive. */
    endOffset: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [index().on(table.uploadId)],
);
export type UploadPartRow = typeof uploadParts.$inferSelect;
