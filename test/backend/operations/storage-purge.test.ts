import {
  purgeDueObjects,
  scheduleStorageDeletion,
} from '@everyroll/backend/services/storage-deletions';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { expect, test } from 'vitest';

import { replaceMethod } from '../../support/media/method-gates';
import { listStoredKeys } from '../../support/media/requests';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer({ variables: { PROCESS_ROLE: 'api', LOG_LEVEL: 'silent' } });

test('a prefix that cannot be purged blocks no other, and is purged later', async () => {
  const { database, storage, clock } = server.context;
  const prefixes = ['media/locked', 'media/other'];
  for (const prefix of prefixes) await storage.writeObject(`${prefix}/original`, Buffer.of(1));
  await scheduleStorageDeletion(database, prefixes, clock.getDate());
  const { deleteObjects } = storage;
  const restoreMethod = replaceMethod(storage, 'deleteObjects', (prefix) =>
    prefix === 'media/locked' ? Promise.reject(new Error('EPERM')) : deleteObjects(prefix),
  );

  await purgeDueObjects(server.context);
  expect(await listStoredKeys(server)).toEqual(['media/locked/original']);

  restoreMethod();
  server.clock.advanceTime(MINUTE_MS);
  await purgeDueObjects(server.context);
  expect(await listStoredKeys(server)).toEqual([]);
});
