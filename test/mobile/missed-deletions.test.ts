import { accountEndpoints } from '@everyroll/contract/accounts';
import { chatEndpoints } from '@everyroll/contract/chat';
import { folderEndpoints } from '@everyroll/contract/folders';
import { mediaEndpoints } from '@everyroll/contract/media';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { subEventEndpoints } from '@everyroll/contract/sub-events';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { createChatHistoryQuery } from '@/services/chat/chat-queries';
import {
  createEventListQuery,
  createEventQuery,
  createMembersQuery,
  createSubEventsQuery,
} from '@/services/events/event-queries';
import { createFacetQuery, createFoldersQuery } from '@/services/gallery/gallery-queries';

import {
  createGuestPhone,
  createSendingGuest,
  getEntry,
  listStatuses,
  startTestPhone,
} from '../support/auto-send/fixtures';
import { postMessage } from '../support/chat/chat-client';
import { createSubEvent } from '../support/events/requests';
import { createEvent, createUser, getTestTime } from '../support/fixtures';
import type { HeadlessPhone } from '../support/phone/headless-phone';
import { startSuiteServer } from '../support/suite-server';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

/** Stores the phone's cache, runs `deleteData` while the app is not running, and starts it again. */
async function deleteWhileAppIsClosed(phone: HeadlessPhone, deleteData: () => Promise<unknown>) {
  await phone.getServices().saveQueryCache();
  await phone.killApp();
  await deleteData();
  await phone.restartApp();
}

describe('a photo that was deleted while the app was in the background', () => {
  async function deletePhotoInBackground() {
    const { phone, host, event } = await createSendingGuest(server);
    const { api, queryClient } = phone.getServices();
    const assetId = await phone.takePhoto();
    await waitUntil('the photo is visible', () => phone.listEntries()[0]?.status === 'visible');
    const eventQuery = createEventQuery(api, event.id);
    expect((await queryClient.fetchQuery(eventQuery)).featuredPhoto).not.toBeNull();
    phone.store.setState({ isForeground: false });
    const id = String(getEntry(phone, assetId).item.mediaId);
    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });
    const getCachedCover = () =>
      phone.getServices().queryClient.getQueryData(eventQuery.queryKey)?.featuredPhoto;
    return { phone, getCachedCover };
  }

  test('is listed as deleted in the receipt once the app resumes', async () => {
    const { phone } = await deletePhotoInBackground();
    phone.store.setState({ isForeground: true });
    await expect.poll(() => listStatuses(phone)).toEqual(['deleted']);
  });

  test("leaves the event's cached cover in the next background window", async () => {
    const { phone, getCachedCover } = await deletePhotoInBackground();
    await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
    expect(getCachedCover()).toBeNull();
  });

  test('stays out of the stored cache if the app is killed right after that window', async () => {
    const { phone, getCachedCover } = await deletePhotoInBackground();
    await phone.getServices().saveQueryCache();

    await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
    await phone.restartApp();

    expect(getCachedCover()).toBeNull();
  });
});

describe('the cached chat', () => {
  async function cacheChatHistory() {
    const fixture = await createGuestPhone(server);
    const { api, queryClient } = fixture.phone.getServices();
    const messageId = await postMessage(fixture.host, fixture.event, 'Hello');
    const query = createChatHistoryQuery(api, fixture.event.id);
    await queryClient.fetchInfiniteQuery(query);
    const listMessages = () =>
      fixture.phone.getServices().queryClient.getQueryData(query.queryKey)?.pages[0]?.items;
    return { ...fixture, messageId, listMessages };
  }

  test('drops a message that is deleted while the chat is closed', async () => {
    const { host, event, messageId, listMessages } = await cacheChatHistory();
    const params = { id: event.id, messageId };
    await host.callEndpoint(chatEndpoints.deleteMessage, { params });
    await expect.poll(listMessages).toEqual([]);
  });

  test('is dropped if its member was removed while the app was in the background', async () => {
    const { phone, host, guest, event, listMessages } = await cacheChatHistory();
    phone.store.setState({ isForeground: false });
    await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
    const params = { id: event.id, userId: guest.id };
    await host.callEndpoint(membershipEndpoints.removeMember, { params });
    phone.store.setState({ isForeground: true });

    await expect.poll(listMessages).toBeUndefined();
  });

  test('drops a message that was deleted while the app was closed', async () => {
    const { phone, host, event, messageId, listMessages } = await cacheChatHistory();
    const params = { id: event.id, messageId };

    await deleteWhileAppIsClosed(phone, () =>
      host.callEndpoint(chatEndpoints.deleteMessage, { params }),
    );

    await expect.poll(listMessages).toEqual([]);
  });
});

describe('once the app connects again, the cache of a closed screen', () => {
  test('drops a deleted folder', async () => {
    const { phone, host, event } = await createGuestPhone(server);
    const folder = await host.callEndpoint(folderEndpoints.createFolder, {
      params: { id: event.id },
      body: { name: 'Prints' },
    });
    const query = createFoldersQuery(phone.getServices().api, event.id);
    await phone.getServices().queryClient.fetchQuery(query);
    const params = { id: event.id, folderId: folder.id };

    await deleteWhileAppIsClosed(phone, () =>
      host.callEndpoint(folderEndpoints.deleteFolder, { params }),
    );

    await expect
      .poll(() => phone.getServices().queryClient.getQueryData(query.queryKey))
      .toEqual([]);
  });

  test('drops a deleted sub-event', async () => {
    const { phone, host, event } = await createGuestPhone(server);
    const subEvent = await createSubEvent(host, event);
    const query = createSubEventsQuery(phone.getServices().api, event.id);
    await phone.getServices().queryClient.fetchQuery(query);
    const params = { id: event.id, subEventId: subEvent.id };

    await deleteWhileAppIsClosed(phone, () =>
      host.callEndpoint(subEventEndpoints.deleteSubEvent, { params }),
    );

    await expect
      .poll(() => phone.getServices().queryClient.getQueryData(query.queryKey))
      .toEqual([]);
  });

  test('drops a member who deleted their account', async () => {
    const { phone, host, guest, event } = await createGuestPhone(server);
    const query = createMembersQuery(phone.getServices().api, event.id);
    await phone.getServices().queryClient.fetchQuery(query);

    await deleteWhileAppIsClosed(phone, () => host.callEndpoint(accountEndpoints.deleteAccount));

    await expect
      .poll(() => phone.getServices().queryClient.getQueryData(query.queryKey))
      .toMatchObject([{ id: guest.id }]);
  });

  test('is dropped if it is held in memory only', async () => {
    const { phone, event } = await createGuestPhone(server, { state: { isForeground: false } });
    const { queryClient } = phone.getServices();
    const query = createFacetQuery(phone.getServices().api, event.id, 'person');
    await queryClient.fetchQuery(query);

    phone.store.setState({ isForeground: true });

    await expect.poll(() => queryClient.getQueryData(query.queryKey)).toBeUndefined();
  });

  test('is kept for the six latest events only', async () => {
    const host = await createUser(server);
    const events = await Promise.all(
      range(7).map((index) => createEvent(host, { startAt: getTestTime(`14:0${index}`) })),
    );
    const phone = await startTestPhone(server, host, { state: { isForeground: false } });
    const { api, queryClient } = phone.getServices();
    const queries = events.map(({ id }) => createMembersQuery(api, id));
    await queryClient.fetchQuery(createEventListQuery(api));
    await Promise.all(queries.map((query) => queryClient.fetchQuery(query)));

    phone.store.setState({ isForeground: true });

    await expect
      .poll(() => queries.filter(({ queryKey }) => queryClient.getQueryData(queryKey)))
      .toEqual(queries.slice(1));
  });
});
