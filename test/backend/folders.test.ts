import { folders } from '@everyroll/backend/db/schema/gallery';
import { folderEndpoints } from '@everyroll/contract/folders';
import { eventEndpoints } from '@everyroll/contract/events';
import { countBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createEvent, createUser, getTestTime, joinEvent } from '../support/fixtures';
import { insertItem, listAllIds } from '../support/gallery/album-items';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';

const { listFolders, createFolder, renameFolder, deleteFolder, addFolderItems, removeFolderItems } =
  folderEndpoints;

const server = await startSuiteServer();
const [host, owner, otherGuest] = await Promise.all([
  createUser(server),
  createUser(server, 'Olu Owner'),
  createUser(server),
]);

async function createFilledFolder() {
  const event = await createEvent(host);
  await Promise.all([joinEvent(owner, event), joinEvent(otherGuest, event)]);
  const newerId = await insertItem(server, event, { capturedAt: getTestTime('14:50') });
  const olderId = await insertItem(server, event, { capturedAt: getTestTime('14:10') });
  const folder = await owner.callEndpoint(createFolder, {
    params: { id: event.id },
    body: { name: ' Best  of ' },
  });
  const params = { id: event.id, folderId: folder.id };
  await owner.callEndpoint(addFolderItems, {
    params,
    body: { mediaIds: [olderId, newerId, olderId] },
  });
  const listFolderIds = () => listAllIds(otherGuest, event, { folder: folder.id });
  return { event, params, newerId, olderId, listFolderIds };
}

test('every member sees a folder with its count and its newest item as the cover', async () => {
  const { params, newerId } = await createFilledFolder();

  expect((await otherGuest.callEndpoint(listFolders, { params })).items).toMatchObject([
    {
      name: 'Best of',
      ownerName: 'Olu Owner',
      itemCount: 2,
      canEdit: false,
      cover: { thumbUrl: expect.stringContaining(newerId) },
    },
  ]);
});

test("a guest cannot change another guest's folder", async () => {
  const { params, olderId } = await createFilledFolder();
  const request = { params, body: { name: 'Mine', mediaIds: [olderId] } };

  for (const endpoint of [renameFolder, addFolderItems, removeFolderItems, deleteFolder]) {
    await expect(otherGuest.callEndpoint(endpoint, request)).rejects.toMatchObject({
      status: 403,
    });
  }
});

test("a host can rename a guest's folder", async () => {
  const { params } = await createFilledFolder();

  expect(await host.callEndpoint(renameFolder, { params, body: { name: 'Prints' } })).toMatchObject(
    { name: 'Prints' },
  );
});

test('a folder cannot be reached through another event', async () => {
  const { params } = await createFilledFolder();
  const ownEvent = await createEvent(otherGuest);

  await expect(
    otherGuest.callEndpoint(deleteFolder, { params: { ...params, id: ownEvent.id } }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await listAllIds(otherGuest, ownEvent, { folder: params.folderId })).toEqual([]);
});

test.for([
  { name: '   ', message: 'Give the folder a name.' },
  { name: 'BEST OF', message: 'There is already a folder with this name.' },
  { name: 'x'.repeat(61), message: 'Use 60 characters or fewer.' },
])('a folder name is refused with: $message', async ({ name, message }) => {
  const { params } = await createFilledFolder();

  await expect(owner.callEndpoint(createFolder, { params, body: { name } })).rejects.toMatchObject({
    status: 422,
    message,
  });
});

test('hidden items and items of other events are reported instead of added', async () => {
  const { event, params } = await createFilledFolder();
  const mediaIds = [
    await insertItem(server, event, { moderation: 'blocked' }),
    await insertItem(server, await createEvent(owner)),
  ];

  expect(await owner.callEndpoint(addFolderItems, { params, body: { mediaIds } })).toEqual({
    unavailableIds: mediaIds,
  });
});

test('an item that is removed from a folder stays in the album', async () => {
  const { event, params, newerId, olderId, listFolderIds } = await createFilledFolder();

  await owner.callEndpoint(removeFolderItems, { params, body: { mediaIds: [newerId] } });

  expect(await listFolderIds()).toEqual([olderId]);
  expect(await listAllIds(owner, event)).toEqual([newerId, olderId]);
});

test('deleting a folder keeps its items in the album', async () => {
  const { event, params } = await createFilledFolder();

  await owner.callEndpoint(deleteFolder, { params });

  expect(await owner.callEndpoint(listFolders, { params })).toEqual({ items: [] });
  expect(await listAllIds(owner, event)).toHaveLength(2);
});

test('deleted and hidden items leave a folder, its count and its cover at once', async () => {
  const { params, newerId, listFolderIds } = await createFilledFolder();

  await deleteMedia(host, { id: newerId });
  await host.callEndpoint(eventEndpoints.updateEvent, {
    params,
    body: { startAt: getTestTime('14:30') },
  });

  expect(await listFolderIds()).toEqual([]);
  expect((await owner.callEndpoint(listFolders, { params })).items).toMatchObject([
    { itemCount: 0, cover: null },
  ]);
});

test('concurrent requests stop at 100 folders for a member', async () => {
  const params = { id: (await createEvent(host)).id };
  const rows = range(99).map((index) => ({
    eventId: params.id,
    ownerId: host.id,
    name: `${index}`,
  }));
  await server.context.database.insert(folders).values(rows);

  const outcomes = await Promise.all(
    ['A', 'B', 'C', 'D'].map((name) =>
      host.callEndpoint(createFolder, { params, body: { name } }).then(
        () => 'created',
        (error: Error) => error.message,
      ),
    ),
  );

  expect(countBy(outcomes, String)).toEqual({
    created: 1,
    'You can make up to 100 folders per event.': 3,
  });
});
