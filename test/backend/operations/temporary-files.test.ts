import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  removeAbandonedDirectories,
  withTemporaryDirectory,
} from '@everyroll/backend/integrations/temporary-directories';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { createServerEnvironment } from '../../support/server-environment';
import { startTestServer } from '../../support/test-server';

const UNUSED_PROCESS_ID = 2 ** 31 - 1;

afterEach(() => void vi.unstubAllEnvs());

test('an API without a worker removes the files of a killed process, and no others', async () => {
  const environment = await createServerEnvironment();
  onTestFinished(environment.remove);

  const ownName = `everyroll-work-${process.pid}-a`;

  await withTemporaryDirectory(async (directory) => {
    for (const name of [ownName, `everyroll-work-${UNUSED_PROCESS_ID}-a`]) {
      await mkdir(path.join(directory, name));
    }
    vi.stubEnv('TMPDIR', directory);
    const server = await startTestServer({ environment, variables: { PROCESS_ROLE: 'api' } });
    onTestFinished(server.stop);

    await expect.poll(() => readdir(directory)).toEqual([ownName]);
  });
});

test('an old directory of a running process stays only while its file is being written', async () => {
  const [activeName, idleName] = [
    `everyroll-work-${process.pid}-a`,
    `everyroll-work-${process.pid}-b`,
  ];

  await withTemporaryDirectory(async (directory) => {
    for (const name of [activeName, idleName]) {
      await mkdir(path.join(directory, name));
      await writeFile(path.join(directory, name, 'rendition.mp4'), '');
      await utimes(path.join(directory, name), 0, 0);
    }
    await utimes(path.join(directory, idleName, 'rendition.mp4'), 0, 0);
    vi.stubEnv('TMPDIR', directory);

    await removeAbandonedDirectories();

    expect(await readdir(directory)).toEqual([activeName]);
  });
});
