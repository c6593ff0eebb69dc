import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';

export const serverSecrets = pgTable('server_secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

export const storageDeletions = pgTable(
  'storage_deletions',
  { prefix: text().primaryKey(), dueAt: defineInstantColumn().notNull() },
  (table) => [index().on(table.dueAt)],
);
