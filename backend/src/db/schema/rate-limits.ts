import { integer, pgTable, text } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: defineInstantColumn().notNull(),
});
