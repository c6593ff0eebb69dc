import type { PgDatabase } from 'drizzle-orm/pg-core';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { retry } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings/settings';
import { StartupError } from '../startup-error';
import { DatabaseConnectionError, isDeadlock } from './database-errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** The pool or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT> & { $client: Pick<pg.Pool, 'query'> };

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
const CONNECTION_TIMEOUT_MS = 30_000;
const MAX_DEADLOCK_RETRY_COUNT = 3;

export async function connectDatabase(settings: Settings, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process, and a database restart emits one on the
  // pool for each idle client and on each client that is checked out.
  const logConnectionError = (error: Error) =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  try {
    await pool.query('select 1');
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}): start it or correct DATABASE_URL.`,
    );
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** A Drizzle instance caches its column names, so each connection keeps the same one. */
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();

/**
 * Runs `operation` in one transaction, and again if PostgreSQL aborts it to resolve a deadlock.
 * Unlike Drizzle's own, the transaction exposes its connection, which lets pg-boss commit a job
 * together with the rows that it belongs to.
 */
export async function runTransaction<T>(
  database: Database,
  operation: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect().catch((error: unknown) => {
    throw new DatabaseConnectionError(error);
  });
  const transaction = transactionsByClient.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
  transactionsByClient.set(client, transaction);
  try {
    return await retry(() => transaction.transaction(() => operation(transaction)), {
      retries: MAX_DEADLOCK_RETRY_COUNT,
      shouldRetry: isDeadlock,
    });
  } finally {
    client.release();
  }
}

/** For statements that every request runs: Drizzle builds them once, and PostgreSQL plans them once. */
export function definePreparedQuery<Query>(prepareQuery: (executor: Executor) => Query) {
  const queriesByExecutor = new WeakMap<Executor, Query>();
  return (executor: Executor): Query => {
    const query = queriesByExecutor.get(executor) ?? prepareQuery(executor);
    queriesByExecutor.set(executor, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return one row, received 0');
  return row;
}
