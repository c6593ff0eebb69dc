import { execa } from 'execa';
import pg from 'pg';

import { PROJECT_DIRECTORY } from '../production-server';
import type { ServerEnvironment } from '../server-environment';

export async function queryDatabase<Row extends pg.QueryResultRow>(
  environment: ServerEnvironment,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client(environment.variables.DATABASE_URL);
  await client.connect();
  const { rows } = await client.query<Row>(statement).finally(() => client.end());
  return rows;
}

/** Runs the built `check-storage` command. Each problem is one line of its output. */
export async function runStorageCheck(environment: ServerEnvironment, options = ['--hashes']) {
  const { exitCode, stdout, stderr } = await execa(
    process.execPath,
    ['backend/dist/check-storage.js', ...options],
    { cwd: PROJECT_DIRECTORY, env: environment.variables, reject: false, lines: true },
  );
  return { exitCode, problems: stdout, summary: stderr.join('\n') };
}
