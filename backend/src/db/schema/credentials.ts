import { IDENTITY_PROVIDERS } from '@everyroll/contract/platform-sign-in';
import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';
import { defineUserReference } from './accounts';

/** Only the latest code of each purpose is valid. */
export const emailCodes = pgTable(
  'email_codes',
  {
    userId: defineUserReference(),
    purpose: text({ enum: ['sign-in', 'reset-password', 'confirm-email'] }).notNull(),
    email: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

export const platformIdentities = pgTable(
  'platform_identities',
  {
    provider: text({ enum: IDENTITY_PROVIDERS }).notNull(),
    subject: text().notNull(),
    userId: defineUserReference(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);
