import { onTestFinished } from 'vitest';

import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** Suspends every transaction that reaches the table, until the returned function is called. */
export async function lockTable({ context }: TestServer, tableName: string) {
  const client = await context.database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName}`);
  return () => client.query('rollback');
}

/** Waits until a statement that matches the SQL LIKE pattern `queryPattern` waits for a lock. */
export async function waitUntilBlocked({ context }: TestServer, queryPattern: string) {
  await waitUntil(`a query like ${queryPattern} waits for a lock`, async () => {
    const { rowCount } = await context.database.$client.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock' and query like $1`,
      [queryPattern],
    );
    return rowCount;
  });
}
