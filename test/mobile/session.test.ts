import { expect, test, vi } from 'vitest';

import { createEventListQuery } from '@/services/events/event-queries';

import { createSendingGuest } from '../support/auto-send/fixtures';
import type { HeadlessPhone } from '../support/phone/headless-phone';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function corruptStoredValues({ device: { storage } }: HeadlessPhone, keyPrefix: string) {
  for (const key of await storage.listKeys(keyPrefix)) await storage.setItem(key, '{"trunc');
}

test('the app starts although every stored value of the account is damaged', async () => {
  const { phone, event } = await createSendingGuest(server);
  await phone.takePhoto();
  await phone.getServices().chat.sendMessage(event.id, 'Hello');
  await phone.drainQueue();
  await phone.killApp();
  await corruptStoredValues(phone, 'account:');
  await phone.restartApp();
  expect(phone.getRuntime().sessionStore.getState().status).toBe('signed-in');
});

test('a damaged session leads to sign-in', async () => {
  const { phone } = await createSendingGuest(server);
  await corruptStoredValues(phone, 'session-user');
  await phone.restartApp();
  expect(phone.getRuntime().sessionStore.getState().status).toBe('signed-out');
});

test('a start that is retried after a storage error runs only one queue', async () => {
  const { phone, event } = await createSendingGuest(server);
  const { storage } = phone.device;
  const { getItem } = storage;
  let isOutboxReadable = false;
  vi.spyOn(storage, 'getItem').mockImplementation(async (key) => {
    if (key.includes('outbox') && !isOutboxReadable) throw new Error('Disk I/O error');
    return getItem(key);
  });
  await expect(phone.restartApp()).rejects.toThrow('Disk I/O error');
  isOutboxReadable = true;
  await phone.getRuntime().restoreSession();

  await phone.autoSend.pauseSending(event.id);
  await phone.takePhoto();
  await phone.drainQueue();
  expect(phone.transfers).toEqual([]);
});

test('another account inherits no cached event and no pending message', async () => {
  const { phone, host, event } = await createSendingGuest(server);
  const { api, chat, queryClient } = phone.getServices();
  const eventListQuery = createEventListQuery(api);
  await queryClient.fetchQuery(eventListQuery);
  phone.setNetwork('airplane');
  await chat.sendMessage(event.id, 'Hello');

  await phone.getRuntime().startSession(host.session);
  expect(phone.getServices().queryClient.getQueryData(eventListQuery.queryKey)).toBeUndefined();
  expect(phone.getServices().chat.outboxStore.getState().messages).toEqual([]);
});
