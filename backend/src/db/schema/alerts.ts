import { ALERT_KINDS } from '@everyroll/contract/alerts';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';
import { defineMediaReference } from './media';

export const alerts = pgTable(
  'alerts',
  {
    id: defineIdColumn(),
    userId: defineUserReference(),
    eventId: defineEventReference(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    itemCount: integer().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.eventId)],
);

/** Items that became visible and that no new-media alert has counted yet. */
export const mediaArrivals = pgTable(
  'media_arrivals',
  {
    mediaId: defineMediaReference().primaryKey(),
    eventId: uuid().notNull(),
  },
  (table) => [index().on(table.eventId)],
);

/** When each event last sent its new-media alerts. */
export const alertBatches = pgTable('alert_batches', {
  eventId: defineEventReference().primaryKey(),
  sentAt: defineInstantColumn().notNull(),
});
