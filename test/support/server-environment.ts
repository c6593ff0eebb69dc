import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, ensureDatabase } from '../../dev/server/local-database';

/** Creates an empty database and media directory, for one or several servers to share. */
export async function createServerEnvironment(templateName?: string) {
  const databaseName = `everyroll_test_${randomBytes(6).toString('hex')}`;
  const variables = {
    DATABASE_URL: await ensureDatabase(databaseName, templateName),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'everyroll-media-')),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
  };
  return {
    variables,
    async remove() {
      await dropDatabase(databaseName);
      await rm(variables.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}

export type ServerEnvironment = Awaited<ReturnType<typeof createServerEnvironment>>;
