import { authorizeMember } from '@everyroll/backend/services/access';
import { authenticateToken } from '@everyroll/backend/services/accounts/sessions';
import { sendMessage } from '@everyroll/backend/services/chat/message-sending';
import { removeMember as saveMemberRemoval } from '@everyroll/backend/services/events/members';
import { chatEndpoints, type ChatMessage } from '@everyroll/contract/chat';
import type { Event } from '@everyroll/contract/events';
import { SOCKET_CLOSE_CODES } from '@everyroll/contract/live';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { listMessageTexts, openChat, postMessage } from '../support/chat/chat-client';
import { lockTable } from '../support/database-locks';
import { removeMember } from '../support/events/requests';
import { createEventWithGuest, type TestUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';
import { startTestServer } from '../support/test-server';

const server = await startSuiteServer();
let host: TestUser, guest: TestUser, event: Event, params: { id: string };

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
  params = { id: event.id };
});

function deleteMessage(user: TestUser, messageId: string) {
  return user.callEndpoint(chatEndpoints.deleteMessage, { params: { ...params, messageId } });
}

/** Resolves to the sequence of the guest's new message. */
async function postSequencedMessage(text: string): Promise<number> {
  const { message } = await (await openChat(guest, event)).sendMessage(text);
  return (message as ChatMessage).sequence;
}

test('a message reaches another member with its sender and time', async () => {
  const hostChat = await openChat(host, event);

  const id = await postMessage(guest, event, 'Hello');

  expect(await hostChat.waitForFrame('message')).toMatchObject({
    id,
    senderId: guest.id,
    text: 'Hello',
    sentAt: expect.stringContaining('2030-06-15T15:'),
  });
});

test('a resend with the same clientId is acknowledged and stored once', async () => {
  const chat = await openChat(guest, event);
  const firstAck = await chat.sendMessage('Hello', 'client-1');

  const secondAck = await chat.sendMessage('Hello', 'client-1');

  expect(secondAck).toEqual(firstAck);
  expect(await listMessageTexts(host, event)).toEqual(['Hello']);
});

test('two senders may use the same clientId', async () => {
  await (await openChat(guest, event)).sendMessage('From the guest', '1');
  await (await openChat(host, event)).sendMessage('From the host', '1');

  expect(await listMessageTexts(host, event)).toHaveLength(2);
});

test('members on two servers see concurrent messages in the order of the history', async () => {
  const secondServer = await startTestServer({ environment: server.environment });
  onTestFinished(secondServer.stop);
  const chats = [
    await openChat(host, event),
    await openChat({ ...guest, serverUrl: secondServer.url }, event),
  ];

  await Promise.all(
    range(10).flatMap((index) =>
      chats.map((chat, chatIndex) => chat.sendMessage(`Message ${chatIndex}.${index}`)),
    ),
  );

  const expectedTexts = await listMessageTexts(host, event);
  expect(expectedTexts).toHaveLength(20);
  for (const chat of chats)
    expect(await chat.waitForText(expectedTexts.at(-1) ?? '')).toEqual(expectedTexts);
});

test('a socket replays the messages after a sequence', async () => {
  const sequence = await postSequencedMessage('Seen');
  await postMessage(guest, event, 'Missed');

  const chat = await openChat(host, event, `?after=${sequence}`);

  expect(await chat.waitForText('Missed')).toEqual(['Missed']);
});

test('the history pages backwards without gaps', async () => {
  const chat = await openChat(guest, event);
  for (const text of ['1', '2', '3']) await chat.sendMessage(text);

  const firstPage = await host.callEndpoint(chatEndpoints.listMessages, {
    params,
    query: { limit: 2 },
  });
  const secondPage = await host.callEndpoint(chatEndpoints.listMessages, {
    params,
    query: { limit: 2, before: firstPage.nextBefore ?? undefined },
  });

  expect([...firstPage.items, ...secondPage.items].map(({ text }) => text)).toEqual([
    '3',
    '2',
    '1',
  ]);
  expect(secondPage.nextBefore).toBeNull();
});

test('text keeps its markup and line breaks, and loses control characters', async () => {
  await postMessage(guest, event, " <b>Hi</b>\r\n'; --\0 ");

  expect(await listMessageTexts(host, event)).toEqual(["<b>Hi</b>\n'; --"]);
});

test.each([
  ['2,000 emoji', '🎉'.repeat(2000), 'ack'],
  ['2,001 letters', 'x'.repeat(2001), 'error'],
  ['only spaces', '  ', 'error'],
])('a message of %s is answered by clientId', async (_description, text, expectedType) => {
  const answer = await (await openChat(guest, event)).sendMessage(text);

  expect(answer.type).toBe(expectedType);
});

test('a malformed frame gets an error and leaves the socket usable', async () => {
  const chat = await openChat(guest, event);

  chat.sendFrame(['not', 'a', 'frame']);

  await chat.waitForFrame('error');
  expect(await chat.sendMessage('Still here')).toMatchObject({ type: 'ack' });
});

test("the unread count covers others' messages after the read position", async () => {
  const sequence = await postSequencedMessage('Read');
  await postMessage(guest, event, 'Unread');
  await postMessage(host, event, 'Own');

  await host.callEndpoint(chatEndpoints.markMessagesRead, {
    params,
    body: { sequence },
  });

  expect(await host.callEndpoint(chatEndpoints.getUnreadCount, { params })).toEqual({
    unreadCount: 1,
  });
});

test('a resend does not bring a deleted message back', async () => {
  const chat = await openChat(guest, event);
  const { id } = await chat.sendMessage('Oops', 'client-1');
  await deleteMessage(host, String(id));

  await chat.sendMessage('Oops', 'client-1');

  expect(await listMessageTexts(guest, event)).toEqual([]);
});

test("a removed member's open socket closes", async () => {
  const chat = await openChat(guest, event);

  await removeMember(host, event, guest);

  expect(await chat.closeCode).toBe(SOCKET_CLOSE_CODES.accessRevoked);
});

test("a removed member's socket gets no message while its access check is delayed", async () => {
  const { context } = server;
  const guestChat = await openChat(guest, event);
  const hostChat = await openChat(host, event);
  const session = await authenticateToken(context.database, host.token);
  const caller = await authorizeMember(context.database, session, event.id);
  const unlockTable = await lockTable(server, 'sessions');

  await saveMemberRemoval(context, caller, guest.id);
  await sendMessage(context, caller, { type: 'send', clientId: 'client-1', text: 'Private' });
  await hostChat.waitForText('Private');
  await unlockTable();
  await guestChat.closeCode;

  expect(guestChat.frames).toEqual([{ type: 'ready' }]);
});
