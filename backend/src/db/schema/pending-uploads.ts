import { foreignKey, index, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';
import { sessions } from './accounts';
import { memberships } from './events';

/** A report is deleted with its membership and with its session, after which nothing is sent. */
export const pendingUploadReports = pgTable(
  'pending_upload_reports',
  {
    eventId: uuid().notNull(),
    userId: uuid().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    installationId: uuid().notNull(),
    itemCount: integer().notNull(),
    reportedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.sessionId] }),
    foreignKey({
      name: 'pending_upload_reports_membership_fk',
      columns: [table.eventId, table.userId],
      foreignColumns: [memberships.eventId, memberships.userId],
    }).onDelete('cascade'),
    index().on(table.sessionId),
  ],
);
