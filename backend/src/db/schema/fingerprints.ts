import { sql } from 'drizzle-orm';
import {
  bit,
  boolean,
  doublePrecision,
  index,
  pgTable,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

import { defineInstantColumn } from '../columns';
import { defineMediaReference } from './media';

/** What is needed to rank a scored item among its near-duplicates. */
export const mediaFingerprints = pgTable(
  'media_fingerprints',
  {
    mediaId: defineMediaReference().primaryKey(),
    eventId: uuid().notNull(),
    capturedAt: defineInstantColumn().notNull(),
    perceptualHash: bit({ dimensions: 64 }).notNull(),
    /** The item's quality score before any markdown. */
    baseScore: doublePrecision().notNull(),
    isMarkedDown: boolean().notNull().default(false),
    /** The near-duplicate that justifies the markdown. Once it is gone, the item is ranked again. */
    betterId: uuid().references((): AnyPgColumn => mediaFingerprints.mediaId, {
      onDelete: 'set null',
    }),
  },
  (table) => [
    index().on(table.eventId, table.capturedAt),
    index().on(table.betterId),
    index('media_fingerprints_outdated_rank_index')
      .on(table.mediaId)
      .where(sql`${table.isMarkedDown} and ${table.betterId} is null`),
  ],
);
