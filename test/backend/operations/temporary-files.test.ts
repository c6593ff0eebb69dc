import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { withTemporaryDirectory } from '@everyroll/backend/integrations/temporary-directories';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createServerEnvironment } from '../../support/server-environment';
import { startTestServer } from '../../support/test-server';

const UNUSED_PROCESS_ID = 2 ** 31 - 1;

test('an API without a worker removes the files of a killed process, and no others', async () => {
  const environment = await createServerEnvironment();
  onTestFinished(environment.remove);
  onTestFinished(() => void vi.unstubAllEnvs());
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
