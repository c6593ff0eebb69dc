import { runTransaction } from '@everyroll/backend/db/database';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { expect, onTestFinished, test } from 'vitest';

import { createUser } from '../../support/fixtures';
import {
  findClusterSkipReason,
  startPostgresCluster,
} from '../../support/operations/postgres-cluster';
import { startTestServer } from '../../support/test-server';
import { waitUntil } from '../../support/wait-until';

test('requests get a retryable 503 until a crashed database is back', async ({ skip }) => {
  const skipReason = findClusterSkipReason();
  if (skipReason) skip(skipReason);
  const { environment, crashServer, startServer } = await startPostgresCluster();
  onTestFinished(() => environment.remove());
  const server = await startTestServer({ environment, variables: { PROCESS_ROLE: 'api' } });
  onTestFinished(() => server.stop());
  const user = await createUser(server);

  await crashServer();
  const response = await user.fetchPath('/me');
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '5']);
  await expect(createUser(server)).rejects.toMatchObject({ status: 503, code: 'unavailable' });

  await startServer();
  expect(await user.callEndpoint(accountEndpoints.getAccount)).toMatchObject({ id: user.id });
});

test('both transactions of a deadlock commit, one on its second attempt', async () => {
  const server = await startTestServer({ variables: { PROCESS_ROLE: 'api' } });
  onTestFinished(() => server.stop());
  let attemptCount = 0;
  const acquireLocks = (firstId: number, secondId: number) =>
    runTransaction(server.context.database, async (transaction) => {
      await transaction.execute(`select pg_advisory_xact_lock(${firstId})`);
      attemptCount += 1;
      await waitUntil('both transactions hold their first lock', () => attemptCount >= 2);
      await transaction.execute(`select pg_advisory_xact_lock(${secondId})`);
    });

  await Promise.all([acquireLocks(101, 102), acquireLocks(102, 101)]);
  expect(attemptCount).toBe(3);
});
