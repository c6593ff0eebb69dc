import { accountEndpoints } from '@everyroll/contract/accounts';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { beforeAll, expect, test } from 'vitest';

import { listMessageTexts, postMessage } from '../../support/chat/chat-client';
import { lockTable, waitUntilBlocked } from '../../support/database-locks';
import { uploadImage } from '../../support/events/image-uploads';
import { fetchEvent } from '../../support/events/requests';
import { listRetainedKeys } from '../../support/events/server-state';
import {
  createEvent,
  createEventWithGuest,
  createJpeg,
  createUser,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { tagItems } from '../../support/recaps/recap-fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const { host, guest, event } = await createEventWithGuest(server, {
  endAt: '2030-06-25T00:00:00Z',
});
const guestContent = await createJpeg();
const guestItem = await uploadProcessedMedia(guest, event, { content: guestContent });
const hostItem = await uploadProcessedMedia(host, event);

let retainedKeys: string[];

beforeAll(async () => {
  await uploadImage(host, '/me/avatar');
  await tagItems(host, [guestItem]);
  await tagItems(guest, [hostItem]);
  await host.callEndpoint(galleryEndpoints.addHeart, { params: { id: guestItem.id } });
  await postMessage(host, event, 'Words of the host');
  await postMessage(guest, event, 'Words of the guest');

  await host.callEndpoint(accountEndpoints.deleteAccount);
  retainedKeys = await listRetainedKeys(server, '');
});

async function listTablesContaining(text: string) {
  const pool = server.context.database.$client;
  const { rows: tables } = await pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const { rowCount } = await pool.query(
      `select from "${tablename}" entry where strpos(entry::text, $1) > 0`,
      [text],
    );
    if (rowCount) tableNames.push(tablename);
  }
  return tableNames;
}

test('the session no longer works', async () => {
  expect((await host.fetchPath('/me')).status).toBe(401);
});

test.each([
  ['id', host.id],
  ['name', host.displayName],
  ['address', host.email],
  ['message', 'Words of the host'],
  ['asset id', hostItem.deviceAssetId],
])("no table holds the person's %s", async (_description, text) => {
  expect(await listTablesContaining(text)).toEqual([]);
});

test("storage keeps only the other member's files", () => {
  expect(retainedKeys.filter((key) => !key.includes(guestItem.id))).toEqual([]);
});

test("the other member's album is whole", async () => {
  const { items } = await guest.callEndpoint(galleryEndpoints.listMedia, {
    params: { id: event.id },
    query: {},
  });
  const original = await guest.fetchPath(guestItem.storagePath);

  expect(items).toMatchObject([{ id: guestItem.id, heartCount: 0 }]);
  expect(Buffer.from(await original.arrayBuffer())).toEqual(guestContent);
  expect(await listMessageTexts(guest, event)).toEqual(['Words of the guest']);
});

test('the event passes to the remaining member', async () => {
  expect(await fetchEvent(guest, event)).toMatchObject({ hostId: guest.id, mediaCount: 1 });
});

test('an event whose creation is under way is deleted with the account', async () => {
  const user = await createUser(server);
  const unlockTable = await lockTable(server, 'albums');
  const creation = createEvent(user, { title: 'Late event' });
  await waitUntilBlocked(server, 'insert into "albums"%');
  const deletion = user.callEndpoint(accountEndpoints.deleteAccount);
  await waitUntilBlocked(server, '%from "users"%for update');

  await Promise.allSettled([unlockTable(), creation, deletion]);

  expect(await listTablesContaining('Late event')).toEqual([]);
});

test('every foreign key has an index, so that no deletion scans a whole table', async () => {
  const { rows: unindexedKeys } = await server.context.database.$client.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null
    )`);

  expect(unindexedKeys).toEqual([]);
});
