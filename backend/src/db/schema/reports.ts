import { REPORT_REASONS } from '@everyroll/contract/inbox';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { chatMessages } from './chat';
import { defineEventReference } from './events';
import { media } from './media';

/** A report names either an item or a message. Dismissing it deletes the row. */
export const reports = pgTable(
  'reports',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    reporterId: defineUserReference(),
    mediaId: uuid().references(() => media.id, { onDelete: 'cascade' }),
    messageId: uuid().references(() => chatMessages.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    index().on(table.eventId),
    index().on(table.reporterId),
    uniqueIndex().on(table.mediaId, table.reporterId),
    uniqueIndex().on(table.messageId, table.reporterId),
  ],
);
