import { timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** Millisecond precision matches JavaScript's Date, so values survive a round trip in cursors. */
export function defineInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
