import { inboxEndpoints } from '@everyroll/contract/inbox';
import { beforeEach, expect, test } from 'vitest';

import { acceptAutoSend } from '../support/auto-send/consent-sheet';
import { openPhone } from '../support/browser/phone';
import { postMessage } from '../support/chat/chat-client';
import { getButton } from '../support/events/forms';
import { openEvent, selectEventMenuItem } from '../support/events/navigation';
import { fetchMedia } from '../support/events/requests';
import { createEventWithGuest, uploadProcessedMedia } from '../support/fixtures';
import { confirmDeletion, getTiles, openViewer } from '../support/gallery/gallery-page';
import { startSuiteServer } from '../support/suite-server';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();
let host, guest, event;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
});

function waitForNotification(phone) {
  return waitUntil('a notification shows', async () => (await phone.listNotifications())[0]);
}

async function openHostInbox() {
  const { page } = await openPhone(server, { user: host });
  await openEvent(page);
  await selectEventMenuItem(page, 'Inbox');
  return page;
}

test('acceptance check 12: a blocked upload is hidden and the host is alerted', async () => {
  server.moderator.verdict = 'blocked';
  const hostPhone = await openPhone(server, { user: host });
  await openEvent(hostPhone.page);
  const guestPhone = await openPhone(server, { user: guest });
  await guestPhone.page.getByRole('button', { name: 'Beach day' }).click();
  await acceptAutoSend(guestPhone.page);

  await guestPhone.takePhoto();

  const notification = await waitForNotification(hostPhone);
  expect(notification).toMatchObject({
    title: 'Beach day',
    body: 'The safety check held something back',
  });
  expect(await getTiles(hostPhone.page).count()).toBe(0);
  await hostPhone.tapNotification(notification.id);
  await hostPhone.page.getByText('1 upload was held back').waitFor();
});

test('an alert from a background window opens its event when tapped', async () => {
  const phone = await openPhone(server, { user: host });
  await phone.sendToBackground();
  await uploadProcessedMedia(guest, event);
  await server.runSweeps();

  await phone.runBackgroundWindow();
  await phone.tapNotification((await waitForNotification(phone)).id);

  await expect.poll(() => getTiles(phone.page).count()).toBe(1);
});

test('without the notification permission, alerts still appear in the app', async () => {
  const phone = await openPhone(server, { user: host, permissions: { notifications: 'denied' } });

  await uploadProcessedMedia(guest, event);
  await getButton(phone.page, 'Alerts, 1 new').click();

  await phone.page.getByText('1 new photo or video').waitFor();
  expect(await phone.listNotifications()).toEqual([]);
});

test('an uploader asks for a review, and the host allows the item', async () => {
  server.moderator.verdict = 'blocked';
  const item = await uploadProcessedMedia(guest, event);
  const { page: guestPage } = await openPhone(server, { user: guest });
  await openEvent(guestPage);
  await selectEventMenuItem(guestPage, 'My photos');
  await getButton(guestPage, 'Ask the hosts to review it').click();
  await getButton(guestPage, 'Ask for a review').click();

  await getButton(await openHostInbox(), 'Allow').click();

  await expect.poll(() => fetchMedia(guest, item)).toMatchObject({ state: 'visible' });
});

test('a guest asks for a photo of them to be removed, and the host deletes it', async () => {
  await uploadProcessedMedia(host, event);
  const { page: guestPage } = await openPhone(server, { user: guest });
  await openEvent(guestPage);
  await openViewer(guestPage);
  await getButton(guestPage, 'Report or ask for removal').click();
  await getButton(guestPage, 'Send to the hosts').click();

  const hostPage = await openHostInbox();
  await hostPage.getByText('Gil Guest is in this and asks you to remove it').waitFor();
  await getButton(hostPage, 'Delete').click();
  await confirmDeletion(hostPage);

  await expect.poll(() => hostPage.getByText('Nothing to decide').count()).toBe(1);
});

test('a guest reports a message', async () => {
  await postMessage(host, event, 'Rude');
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page, 'Beach day', 'Chat');

  await page.getByRole('button', { name: 'Hana Host: Rude' }).click();
  await getButton(page, 'Report to the hosts').click();
  await getButton(page, 'Send to the hosts').click();

  await expect
    .poll(() => host.callEndpoint(inboxEndpoints.getInbox, { params: { id: event.id } }))
    .toMatchObject({ messageReports: [{ message: { text: 'Rude' } }] });
});
