import { beforeEach, expect, test } from 'vitest';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { openPhone } from '../support/browser/phone';
import { listMessageTexts, postMessage } from '../support/chat/chat-client';
import { getButton } from '../support/events/forms';
import { openEvent, openEventTab } from '../support/events/navigation';
import { createEventWithGuest } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let host, guest, event;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
});

async function openGuestChat() {
  const phone = await openPhone(server, { user: guest });
  await openEvent(phone.page, 'Beach day', 'Chat');
  return phone;
}

async function sendMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

test('acceptance check 10: an offline message is pending, then delivered', async () => {
  const { page, setNetwork } = await openGuestChat();
  await setNetwork('airplane');

  await sendMessage(page, 'On my way');
  await getButton(page, 'You: On my way. Pending').waitFor();
  expect(await listMessageTexts(host, event)).toEqual([]);
  await setNetwork('wifi');

  await page.getByRole('button', { name: /^You: On my way\. 3:/ }).waitFor();
  expect(await listMessageTexts(host, event)).toEqual(['On my way']);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('pending messages survive an app kill and arrive once, in order', async () => {
  const { page, setNetwork, restartApp, readAppStorage } = await openGuestChat();
  await setNetwork('airplane');
  for (const text of ['First', 'Second', 'Third']) await sendMessage(page, text);
  await expect.poll(async () => JSON.stringify(await readAppStorage())).toContain('Third');

  await restartApp();
  await setNetwork('wifi');

  await expect.poll(() => listMessageTexts(host, event)).toEqual(['First', 'Second', 'Third']);
});

test('reconnecting backfills what was said meanwhile, under its day', async () => {
  const { page, setNetwork } = await openGuestChat();
  await setNetwork('airplane');
  await postMessage(host, event, 'Cake at five');

  await setNetwork('wifi');

  await page.getByText('Cake at five').waitFor();
  expect(await page.getByRole('heading', { name: 'Today' }).count()).toBe(1);
});

test('the Chat tab counts unread messages until it is opened', async () => {
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page);
  const readTabText = () => page.getByRole('tab', { name: 'Chat' }).innerText();

  await postMessage(host, event, 'Hello');
  await expect.poll(readTabText).toContain('1');

  await openEventTab(page, 'Chat');
  await expect.poll(readTabText).toBe('Chat');
});

test("blocking from a message hides that person's messages", async () => {
  await postMessage(host, event, 'Annoying');
  const { page } = await openGuestChat();

  await page.getByRole('button', { name: 'Hana Host: Annoying' }).click();
  await getButton(page, 'Block Hana Host').click();
  await getButton(page, 'Block').click();

  await expect.poll(() => page.getByText('Annoying').count()).toBe(0);
});
