import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { checkExpectedObjects } from '@everyroll/backend/services/storage-check/expected-objects';
import { checkStoredObjects } from '@everyroll/backend/services/storage-check/stored-objects';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { deleteEvent } from '../support/events/requests';
import { createEvent, createEventWithGuest, uploadProcessedMedia } from '../support/fixtures';
import { seedAlbum } from '../support/gallery/album-seeder';
import { deleteMedia, listStoredKeys } from '../support/media/requests';
import { runStorageCheck } from '../support/operations/server-state';
import { listProblems } from '../support/operations/storage-problems';
import { storeEveryKindOfFile } from '../support/operations/stored-album';
import { RECAP_SERVER_OPTIONS } from '../support/recaps/recap-server';
import { startTestServer } from '../support/test-server';

/** Late enough that no recap is built during the tests. */
const LATE_END = { endAt: '2030-06-17T00:00:00Z' };

const server = await startTestServer(RECAP_SERVER_OPTIONS);
afterAll(() => server.stop());
const { database, storage } = server.context;
const { host } = await storeEveryKindOfFile(server);
const storedKeys = await listStoredKeys(server);

function getStoredKey(pattern: RegExp): string {
  const key = storedKeys.find((storedKey) => pattern.test(storedKey));
  if (!key) throw new Error(`No stored key matches ${pattern}`);
  return key;
}

/** Resolves to the path of the file, whose content is restored when the test ends. */
async function prepareFileChange(key: string): Promise<string> {
  const filePath = path.join(server.environment.variables.MEDIA_DIR, key);
  const content = await readFile(filePath);
  onTestFinished(() => writeFile(filePath, content));
  return filePath;
}

async function addObject(key: string) {
  await storage.writeObject(key, Buffer.from('content'));
  onTestFinished(() => storage.deleteObjects(key));
}

test('the command exits with 0 beside a running server whose storage is intact', async () => {
  expect(await runStorageCheck(server.environment)).toEqual({
    exitCode: 0,
    problems: [],
    summary: expect.stringContaining(`0 of ${storedKeys.length} stored files`),
  });
});

test('the command lists an original with a changed byte, and exits with 2', async () => {
  const key = getStoredKey(/\/original$/);
  await writeFile(await prepareFileChange(key), 'x', { flag: 'r+' });
  expect(await runStorageCheck(server.environment)).toMatchObject({
    exitCode: 2,
    problems: [`wrong-hash\t${key}`],
  });
});

test.each([/original$/, /thumbnail$/, /^uploads/, /covers/, /avatars/, /recap-segments/])(
  'a missing file that matches %s is reported',
  async (pattern) => {
    const key = getStoredKey(pattern);
    await rm(await prepareFileChange(key));
    expect(await listProblems(checkExpectedObjects(server.context, false))).toEqual([
      { kind: 'missing', key },
    ]);
  },
);

test('a truncated original is reported without hashing', async () => {
  const key = getStoredKey(/\/original$/);
  await writeFile(await prepareFileChange(key), 'x');
  expect(await listProblems(checkExpectedObjects(server.context, false))).toEqual([
    { kind: 'wrong-size', key },
  ]);
});

test('files that no row owns and no purge covers are orphans', async () => {
  const orphanKeys = [
    getStoredKey(/recap-films/).replace(/recap-films\/[^/]+/, `recap-films/${crypto.randomUUID()}`),
    `${getStoredKey(/preview$/)}.partial`,
    `media/${crypto.randomUUID()}/original`,
    'notes.txt',
  ];
  for (const key of orphanKeys) await addObject(key);
  expect(new Set(await listProblems(checkStoredObjects(server.context)))).toEqual(
    new Set(orphanKeys.map((key) => ({ kind: 'orphan', key }))),
  );
});

test('the files of a deleted item are no orphans while they wait for their purge', async () => {
  const { guest, event } = await createEventWithGuest(server, LATE_END);
  await deleteMedia(guest, await uploadProcessedMedia(guest, event));
  expect(await listProblems(checkStoredObjects(server.context))).toEqual([]);
});

test('an item that is deleted and purged during the check is not missing', async () => {
  const { guest, event } = await createEventWithGuest(server, LATE_END);
  const item = await uploadProcessedMedia(guest, event);
  async function getObjectSize(key: string) {
    if (key === `media/${item.id}/original`) {
      await deleteMedia(guest, item);
      await storage.deleteObjects(`media/${item.id}`);
    }
    return storage.getObjectSize(key);
  }
  const context = { database, storage: { ...storage, getObjectSize } };
  expect(await listProblems(checkExpectedObjects(context, true))).toEqual([]);
});

test('every item of an album that is larger than one batch is checked', async () => {
  const itemCount = 501;
  const event = await createEvent(host, LATE_END);
  await seedAlbum(server.environment.variables.DATABASE_URL, event, { itemCount });
  onTestFinished(() => deleteEvent(host, event));
  const problems = await listProblems(checkExpectedObjects(server.context, false));
  expect(problems.filter(({ key }) => key.endsWith('/original'))).toHaveLength(itemCount);
});
