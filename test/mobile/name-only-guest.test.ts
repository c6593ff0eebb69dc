import { randomUUID } from 'node:crypto';

import { accountEndpoints, type Session } from '@everyroll/contract/accounts';
import { eventEndpoints } from '@everyroll/contract/events';
import { folderEndpoints } from '@everyroll/contract/folders';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { describe, expect, test } from 'vitest';

import { createChatHistoryQuery } from '@/services/chat/chat-queries';
import { createEventListQuery } from '@/services/events/event-queries';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';

import { waitForMailedCode } from '../support/accounts/mailed-codes';
import { createTestClient } from '../support/api-client';
import { drainAndListStatuses, startTestPhone } from '../support/auto-send/fixtures';
import { postMessage } from '../support/chat/chat-client';
import {
  createEvent,
  createJpeg,
  createUser,
  uploadProcessedMedia,
  type TestUser,
} from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const publicClient = createTestClient(server.url);

function toTestUser(session: Session, email: string): TestUser {
  const { token, user } = session;
  return {
    ...createTestClient(server.url, token),
    ...user,
    email,
    password: randomUUID(),
    token,
    session,
  };
}

async function addEmail({ callEndpoint, email }: TestUser) {
  await callEndpoint(accountEndpoints.requestEmailConfirmation, { body: { email } });
  const code = await waitForMailedCode(server, email, 'confirm your e-mail address');
  await callEndpoint(accountEndpoints.confirmEmail, { body: { email, code } });
}

async function signInWithCode(email: string): Promise<TestUser> {
  const body = { email, purpose: 'sign-in' } as const;
  await publicClient.callEndpoint(accountEndpoints.requestCode, { body });
  const code = await waitForMailedCode(server, email, 'sign in');
  const session = await publicClient.callEndpoint(accountEndpoints.logInWithCode, {
    body: { email, code },
  });
  return toTestUser(session, email);
}

/** A name-only guest who sent a photo and a message, hearted the photo and made a folder. */
async function createBrowserGuest() {
  const event = await createEvent(await createUser(server));
  const session = await publicClient.callEndpoint(accountEndpoints.signUpAsGuest, {
    body: { displayName: 'Aunt May', inviteCode: event.inviteCode },
  });
  const guest = toTestUser(session, `${randomUUID()}@example.com`);
  const params = { id: event.id };
  const content = await createJpeg();
  const item = await uploadProcessedMedia(guest, event, { content, source: 'manual' });
  await guest.callEndpoint(galleryEndpoints.addHeart, { params: { id: item.id } });
  await guest.callEndpoint(folderEndpoints.createFolder, { params, body: { name: 'Prints' } });
  await postMessage(guest, event, 'Hello');
  const { membership } = await guest.callEndpoint(eventEndpoints.getEvent, { params });
  return { guest, event, membership, item, content };
}

describe('a name-only browser guest who adds an e-mail address and signs in on a phone', async () => {
  const { guest, event, membership, item, content } = await createBrowserGuest();
  await addEmail(guest);
  const phoneUser = await signInWithCode(guest.email);

  test('keeps their membership, photo, heart, folder and message', async () => {
    const { api, queryClient, userId } = (await startTestPhone(server, phoneUser)).getServices();

    const [events, album, folders, chat] = await Promise.all([
      queryClient.fetchQuery(createEventListQuery(api)),
      api.callEndpoint(galleryEndpoints.listMedia, { params: { id: event.id }, query: {} }),
      queryClient.fetchQuery(createFoldersQuery(api, event.id)),
      queryClient.fetchInfiniteQuery(createChatHistoryQuery(api, event.id)),
    ]);

    expect(events).toMatchObject([{ id: event.id, membership }]);
    expect(album.items).toMatchObject([{ id: item.id, uploaderId: userId, isHearted: true }]);
    expect(folders).toMatchObject([{ name: 'Prints', ownerId: userId }]);
    expect(chat.pages[0]?.items).toMatchObject([{ text: 'Hello', senderId: userId }]);
  });

  test('gets no second copy of the photo that the browser sent', async () => {
    const phone = await startTestPhone(server, phoneUser);
    await phone.takePhoto({ content, capturedAt: item.capturedAt });
    await phone.giveConsent(event);

    const approvedKeys = phone.listEntries().map(({ key }) => key);
    await phone.autoSend.submitReview(event.id, { approvedKeys, excludedKeys: [] });

    expect(await drainAndListStatuses(phone)).toEqual(['duplicate']);
  });
});
