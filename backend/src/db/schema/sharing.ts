import type { ExportScope } from '@everyroll/contract/exports';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';

/** Revoking a live wall deletes its row. */
export const walls = pgTable('walls', {
  eventId: defineEventReference().primaryKey(),
  slug: text().notNull().unique(),
  showsInvite: boolean().notNull(),
});

/** What a ZIP link stands for. A selection is too long for a URL; the archive is never stored. */
export const albumExports = pgTable(
  'album_exports',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    userId: defineUserReference(),
    scope: jsonb().$type<ExportScope>().notNull(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.expiresAt), index().on(table.eventId), index().on(table.userId)],
);
