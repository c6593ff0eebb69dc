import { index, integer, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';
import { defineEventReference } from './events';

/** A sender holds this row's lock until commit, so messages commit in sequence order. */
export const chatSequences = pgTable('chat_sequences', {
  eventId: defineEventReference().primaryKey(),
  lastSequence: integer().notNull(),
});

export const chatMessages = pgTable(
  'chat_messages',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    senderId: defineUserReference(),
    clientId: text().notNull(),
    sequence: integer().notNull(),
    /** Empty once deleted. The row stays, so that a resend cannot bring the message back. */
    text: text().notNull(),
    sentAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.eventId, table.sequence),
    uniqueIndex().on(table.senderId, table.eventId, table.clientId),
  ],
);

export const chatReadPositions = pgTable(
  'chat_read_positions',
  { eventId: defineEventReference(), userId: defineUserReference(), sequence: integer().notNull() },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
