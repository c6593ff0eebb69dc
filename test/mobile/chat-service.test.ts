import { expect, test } from 'vitest';

import type { SocketFactory } from '@/device/network';

import { createGuestPhone } from '../support/auto-send/fixtures';
import { listMessageTexts } from '../support/chat/chat-client';
import { removeMember } from '../support/events/requests';
import type { HeadlessPhone } from '../support/phone/headless-phone';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function listPendingMessages(phone: HeadlessPhone) {
  return phone.getServices().chat.outboxStore.getState().messages;
}

test('a message whose acknowledgement was lost is resent and stored once', async () => {
  const { phone, host, event } = await createGuestPhone(server);
  const { openSocket } = phone.device;
  const openSocketWithoutAcks: SocketFactory = (url, token, listeners) =>
    openSocket(url, token, {
      ...listeners,
      onText(text) {
        if (JSON.parse(text).type !== 'ack') listeners.onText(text);
      },
    });
  phone.device.openSocket = openSocketWithoutAcks;
  await phone.restartApp();
  await phone.getServices().chat.sendMessage(event.id, 'Hello');
  await expect.poll(() => listMessageTexts(host, event)).toEqual(['Hello']);
  expect(listPendingMessages(phone)).toHaveLength(1);

  phone.device.openSocket = openSocket;
  await phone.restartApp();

  await expect.poll(() => listPendingMessages(phone)).toEqual([]);
  expect(await listMessageTexts(host, event)).toEqual(['Hello']);
});

test("a refused message keeps the server's reason, and does not hold up the next", async () => {
  const { phone, host, event } = await createGuestPhone(server);

  for (const text of [' ', 'Hello']) await phone.getServices().chat.sendMessage(event.id, text);

  await expect
    .poll(() => listPendingMessages(phone))
    .toMatchObject([{ text: ' ', failureMessage: 'Write a message first.' }]);
  expect(await listMessageTexts(host, event)).toEqual(['Hello']);
});

test('a pending message is discarded once its sender has been removed from the event', async () => {
  const { phone, host, guest, event } = await createGuestPhone(server);
  phone.setNetwork('airplane');
  await phone.getServices().chat.sendMessage(event.id, 'Hello');
  await removeMember(host, event, guest);

  phone.setNetwork('wifi');

  await expect.poll(() => listPendingMessages(phone)).toEqual([]);
  expect(await listMessageTexts(host, event)).toEqual([]);
});
