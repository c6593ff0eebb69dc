import { RECAP_STATUSES } from '@everyroll/contract/events';
import { ROLES } from '@everyroll/contract/rules/roles';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { defineIdColumn, defineInstantColumn } from '../columns';
import { defineUserReference, users } from './accounts';

export const events = pgTable(
  'events',
  {
    id: defineIdColumn(),
    title: text().notNull(),
    startAt: defineInstantColumn().notNull(),
    endAt: defineInstantColumn().notNull(),
    timeZone: text().notNull(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    /** Null while the album is private. */
    publicSlug: text().unique('events_public_slug_unique'),
    inviteCode: text().notNull().unique('events_invite_code_unique'),
    allowsNameOnlyGuests: boolean().notNull().default(true),
    /** The image that passed moderation; see services/images. */
    coverImageId: uuid(),
    /** The state of the group recap. */
    recapStatus: text({ enum: RECAP_STATUSES }).notNull().default('none'),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.hostId)],
);
export type EventRow = typeof events.$inferSelect;

/** A required reference whose row is deleted with the event. */
export function defineEventReference() {
  return uuid()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });
}

/** Current members only: leaving or removal deletes the row. */
export const memberships = pgTable(
  'memberships',
  {
    eventId: defineEventReference(),
    userId: defineUserReference(),
    role: text({ enum: ROLES }).notNull(),
    autoSend: boolean().notNull().default(false),
    wifiOnly: boolean().notNull().default(false),
    paused: boolean().notNull().default(false),
    muted: boolean().notNull().default(false),
    excludedFromPublic: boolean().notNull().default(false),
    consentStartAt: defineInstantColumn().notNull(),
    consentEndAt: defineInstantColumn().notNull(),
    joinedAt: defineInstantColumn().notNull(),
    lastScanAt: defineInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);
export type MembershipRow = typeof memberships.$inferSelect;

/** What must outlast a membership. Joining again deletes the row. */
export const formerMembers = pgTable(
  'former_members',
  {
    eventId: defineEventReference(),
    userId: defineUserReference(),
    /** An account that a host removed cannot join again. */
    isRemoved: boolean().notNull(),
    excludedFromPublic: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

export const subEvents = pgTable(
  'sub_events',
  {
    id: defineIdColumn(),
    eventId: defineEventReference(),
    name: text().notNull(),
    startAt: defineInstantColumn().notNull(),
    endAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.eventId, table.startAt)],
);
export type SubEventRow = typeof subEvents.$inferSelect;
