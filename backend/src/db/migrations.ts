import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { resolveBackendPath } from '../paths';
import type { Database } from './database';

const MIGRATION_LOCK_ID = 1;

/** Serializes schema changes among processes that start at the same time. */
export async function withMigrationLock<T>(
  database: Database,
  operation: () => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    return await operation();
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}

export async function runMigrations(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: resolveBackendPath('migrations') });
}
