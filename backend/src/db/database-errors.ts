import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';
/**
 * Connection exceptions, rollbacks, exhausted resources, shutdowns and restarts, lock timeouts, and
 * a server that a failover has left read-only.
 */
const TRANSIENT_SQL_STATE_PATTERN = /^(08|40|53|57|55P03|25006)/;

export class DatabaseConnectionError extends Error {
  override name = 'DatabaseConnectionError';

  constructor(cause: unknown) {
    super('Failed to acquire a database connection', { cause });
  }
}

function findSqlState(error: unknown): string | undefined {
  const driverError = error instanceof DrizzleQueryError ? error.cause : error;
  return driverError instanceof pg.DatabaseError ? driverError.code : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findSqlState(error) === FOREIGN_KEY_VIOLATION;
}

export function isUniqueViolation(error: unknown): boolean {
  return findSqlState(error) === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return findSqlState(error) === DEADLOCK_DETECTED;
}

/** Whether the same statements can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  const sqlState = findSqlState(error);
  if (sqlState) return TRANSIENT_SQL_STATE_PATTERN.test(sqlState);
  // A query that failed without a SQLSTATE received no reply from the server.
  return error instanceof DrizzleQueryError || error instanceof DatabaseConnectionError;
}
