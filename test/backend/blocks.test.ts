import { blockEndpoints } from '@everyroll/contract/blocks';
import type { Event } from '@everyroll/contract/events';
import { beforeEach, expect, test } from 'vitest';

import { listMessageTexts, openChat, postMessage } from '../support/chat/chat-client';
import { fetchEvent } from '../support/events/requests';
import {
  createEventWithGuest,
  createUser,
  uploadProcessedMedia,
  type TestUser,
} from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';
import { openLiveSocket } from '../support/test-socket';

const server = await startSuiteServer();
let host: TestUser, guest: TestUser, event: Event;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
  await guest.callEndpoint(blockEndpoints.blockUser, { params: { id: host.id } });
});

test("a block hides the person's media", async () => {
  const item = await uploadProcessedMedia(host, event);

  expect((await guest.fetchPath(item.thumbPath)).status).toBe(404);
});

test("the event's item count leaves out the person's media for the blocker only", async () => {
  await Promise.all([host, guest].map((user) => uploadProcessedMedia(user, event)));

  const events = await Promise.all([host, guest].map((user) => fetchEvent(user, event)));

  expect(events.map(({ mediaCount }) => mediaCount)).toEqual([2, 1]);
});

test("the event's total item count includes the person's media", async () => {
  const socket = await openLiveSocket(guest);
  await uploadProcessedMedia(host, event);

  const expectedCounts = { mediaCount: 0, totalMediaCount: 1 };
  expect(await socket.waitForFrame('album.changed')).toMatchObject(expectedCounts);
  expect(await fetchEvent(guest, event)).toMatchObject(expectedCounts);
});

test("live updates neither add nor count the person's media from the block on", async () => {
  const socket = await openLiveSocket(host);
  const listAlbumUpdates = () => socket.frames.filter(({ type }) => type === 'album.changed');
  const earlierItem = await uploadProcessedMedia(guest, event);
  await socket.waitForFrame('album.changed');

  await host.callEndpoint(blockEndpoints.blockUser, { params: { id: guest.id } });
  await uploadProcessedMedia(guest, event);

  await expect.poll(listAlbumUpdates).toMatchObject([
    { addedIds: [earlierItem.id], mediaCount: 1 },
    { addedIds: [], mediaCount: 0 },
  ]);
});

test("a block hides the person's messages in the history", async () => {
  await postMessage(host, event, 'Hidden');

  expect(await listMessageTexts(guest, event)).toEqual([]);
});

test("a block hides the person's messages on the socket", async () => {
  const chat = await openChat(guest, event);

  await postMessage(host, event, 'Hidden');
  await chat.sendMessage('Own');

  expect(await chat.waitForText('Own')).toEqual(['Own']);
});

test('a block works in one direction only', async () => {
  await postMessage(guest, event, 'Shown');

  expect(await listMessageTexts(host, event)).toEqual(['Shown']);
});

test('unblocking shows the messages again', async () => {
  await postMessage(host, event, 'Shown');

  await guest.callEndpoint(blockEndpoints.unblockUser, { params: { id: host.id } });

  expect(await listMessageTexts(guest, event)).toEqual(['Shown']);
});

test('a stranger cannot be blocked, which would reveal their name', async () => {
  const { id } = await createUser(server);

  await expect(
    guest.callEndpoint(blockEndpoints.blockUser, { params: { id } }),
  ).rejects.toMatchObject({ status: 404 });
});

test('nobody can block themselves, whatever the case of their id', async () => {
  await expect(
    guest.callEndpoint(blockEndpoints.blockUser, { params: { id: guest.id.toUpperCase() } }),
  ).rejects.toMatchObject({ status: 422 });
});
