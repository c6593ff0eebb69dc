import { chatEndpoints } from '@everyroll/contract/chat';
import { mediaEndpoints } from '@everyroll/contract/media';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { describe, expect, test } from 'vitest';

import { createChatHistoryQuery } from '@/services/chat/chat-queries';
import { createEventQuery } from '@/services/events/event-queries';

import {
  createGuestPhone,
  createSendingGuest,
  getEntry,
  listStatuses,
} from '../support/auto-send/fixtures';
import { postMessage } from '../support/chat/chat-client';
import { startSuiteServer } from '../support/suite-server';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();

describe('a photo that was deleted while the app was in the background', () => {
  async function deletePhotoInBackground() {
    const { phone, host, event } = await createSendingGuest(server);
    const { api, queryClient } = phone.getServices();
    const assetId = await phone.takePhoto();
    await waitUntil('the photo is visible', () => phone.listEntries()[0]?.status === 'visible');
    const eventQuery = createEventQuery(api, event.id);
    await queryClient.fetchQuery(eventQuery);
    phone.store.setState({ isForeground: false });
    const id = String(getEntry(phone, assetId).item.mediaId);
    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });
    const getCachedCover = () => queryClient.getQueryData(eventQuery.queryKey)?.featuredPhoto;
    return { phone, getCachedCover };
  }

  test('is listed as deleted in the receipt once the app resumes', async () => {
    const { phone } = await deletePhotoInBackground();
    phone.store.setState({ isForeground: true });
    await expect.poll(() => listStatuses(phone)).toEqual(['deleted']);
  });

  test("leaves the event's cached cover in the next background window", async () => {
    const { phone, getCachedCover } = await deletePhotoInBackground();
    expect(getCachedCover()).toBeTruthy();
    await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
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
    const listMessages = () => queryClient.getQueryData(query.queryKey)?.pages[0]?.items ?? [];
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
    await expect.poll(listMessages).toEqual([]);
  });
});
