import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { defineUserReference } from './accounts';

/** Hides the messages and media of `blockedId` from `blockerId`, in every event. */
export const userBlocks = pgTable(
  'user_blocks',
  { blockerId: defineUserReference(), blockedId: defineUserReference() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
