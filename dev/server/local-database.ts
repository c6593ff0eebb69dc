import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { StartupError } from '@everyroll/backend/startup-error';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const INSUFFICIENT_PRIVILEGE = '42501';

/** DATABASE_URL, or else the local server with the operating-system user as the role. */
function getServerUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost';
  return `postgres://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`;
}

async function runAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getServerUrl() });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}): start it, and set DATABASE_URL to a role that may create databases, such as postgres://user:password@localhost/postgres.`,
    );
  }
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new StartupError(
        `The PostgreSQL role may not create databases: run ALTER ROLE "${client.user}" CREATEDB as a superuser.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const { rowCount } = await runAdminQuery('select from pg_database where datname = $1', [name]);
  return rowCount === 1;
}

/** Creates the database `name` unless it exists, and returns its address. */
export async function ensureDatabase(name: string, templateName = 'template0'): Promise<string> {
  if (!(await hasDatabase(name))) {
    await runAdminQuery(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
    );
  }
  const databaseUrl = new URL(getServerUrl());
  databaseUrl.pathname = name;
  return databaseUrl.href;
}

export async function dropDatabase(name: string): Promise<void> {
  // DROP DATABASE … WITH (FORCE) is refused to a non-superuser while autovacuum is connected.
  await runAdminQuery(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await runAdminQuery(`drop database if exists ${pg.escapeIdentifier(name)}`);
}
