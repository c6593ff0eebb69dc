import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';

export const users = pgTable('users', {
  id: defineIdColumn(),
  displayName: text().notNull(),
  /** Null for a name-only guest. */
  email: text().unique(),
  emailConfirmedAt: defineInstantColumn(),
  passwordHash: text(),
  /** The image that passed moderation; see services/images. */
  avatarImageId: uuid(),
  pushToken: text(),
  facesEnabled: boolean().notNull().default(false),
  createdAt: defineInstantColumn().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** A required reference whose row is deleted with the account. */
export function defineUserReference() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: defineUserReference(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
