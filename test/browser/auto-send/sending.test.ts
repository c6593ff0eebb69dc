import { readdir, readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { acceptAutoSend, getConsentSheet } from '../../support/auto-send/consent-sheet';
import { editWindow, listStoredMedia } from '../../support/auto-send/fixtures';
import {
  openPhoneAtConsent,
  openPhoneAtGallery,
  pressButton,
} from '../../support/auto-send/screens';
import { findAccessibilityViolations } from '../../support/browser/accessibility';
import { openPhone } from '../../support/browser/phone';
import { createEvent, createEventWithGuest, createUser, getTestTime } from '../../support/fixtures';
import {
  confirmDeletion,
  deleteItemInViewer,
  getTiles,
  openViewer,
} from '../../support/gallery/gallery-page';
import { hasSharedData, resolveSharedPath } from '../../support/shared-data';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

/** The guest's phone has auto-send on, and the host's shows the gallery. */
async function openTwoPhones(consent?: { isWifiOnly: boolean }) {
  const fixture = await createEventWithGuest(server);
  const [phone, hostPhone] = await Promise.all([
    openPhoneAtConsent(server, { user: fixture.guest }),
    openPhoneAtGallery(server, fixture.host),
  ]);
  await acceptAutoSend(phone.page, consent);
  const countHostTiles = () => getTiles(hostPhone.page).count();
  return { ...fixture, phone, page: phone.page, hostPage: hostPhone.page, countHostTiles };
}

test('acceptance check 4: after joining by link, only the photo taken in the window uploads', async () => {
  server.clock.setTime(getTestTime('13:00'));
  const [host, guest] = await Promise.all([createUser(server), createUser(server)]);
  const event = await createEvent(host);
  const [hostPhone, phone] = await Promise.all([
    openPhoneAtGallery(server, host),
    openPhone(server, {
      user: guest,
      launchUrl: event.inviteUrl,
      permissions: { library: 'undetermined' },
    }),
  ]);
  await pressButton(phone.page, 'Join');
  await getConsentSheet(phone.page).getByRole('button', { name: 'Continue' }).hover();
  await acceptAutoSend(phone.page);

  await phone.sendToBackground();
  await phone.setTime(getTestTime('19:01'));
  await phone.takePhoto({ capturedAt: getTestTime('15:00') });
  await phone.takePhoto({ capturedAt: getTestTime('19:00') });
  await phone.resume();

  await expect.poll(() => getTiles(hostPhone.page).count()).toBe(1);
  await phone.runBackgroundWindow();
  expect(await listStoredMedia(guest, event)).toMatchObject([{ capturedAt: getTestTime('15:00') }]);
});

test('acceptance check 5: nothing is queued while paused, and the photo uploads on resuming', async () => {
  const { phone, page, guest, event, countHostTiles } = await openTwoPhones();
  await pressButton(page, 'Auto-send on');
  await pressButton(page, 'Pause');
  await phone.takePhoto();
  await phone.runBackgroundWindow();
  await pressButton(page, 'Auto-send paused');
  await page.getByText('1 stayed on this phone', { exact: true }).waitFor();
  expect(await listStoredMedia(guest, event)).toEqual([]);

  await pressButton(page, 'Resume and send 1');
  await expect.poll(countHostTiles).toBe(1);
});

test('acceptance check 6: a photo waits for Wi-Fi, is announced as still to come, then uploads', async () => {
  const { phone, page, hostPage, countHostTiles } = await openTwoPhones({ isWifiOnly: true });
  await phone.setNetwork('cellular');
  await phone.takePhoto();
  await phone.runBackgroundWindow();
  await pressButton(page, 'Auto-send on');
  await pressButton(page, /See what was sent/);
  await page.getByRole('button', { name: /^Waiting for Wi-Fi/ }).waitFor();
  const pendingNote = hostPage.getByText('1 photo still on 1 phone');
  await pendingNote.waitFor();
  expect(await countHostTiles()).toBe(0);
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);

  await phone.setNetwork('wifi');
  await page.getByText('1 sent', { exact: true }).waitFor();
  await expect.poll(countHostTiles).toBe(1);
  await phone.sendToBackground();
  await pendingNote.waitFor({ state: 'hidden' });
});

test('acceptance check 7: a deleted photo disappears for everyone and is not sent again', async () => {
  const { phone, page, guest, event, countHostTiles } = await openTwoPhones();
  await phone.takePhoto();
  await expect.poll(countHostTiles).toBe(1);
  await openViewer(page);
  await deleteItemInViewer(page);
  await expect.poll(countHostTiles).toBe(0);

  await phone.restartApp();
  await phone.runBackgroundWindow();
  expect(await phone.listLibrary()).toHaveLength(1);
  expect(await listStoredMedia(guest, event)).toEqual([]);
});

test('a member who accepts added past time reviews its photos and leaves one out', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, { user: guest });
  const { page } = phone;
  await phone.takePhoto({ capturedAt: getTestTime('13:10') });
  await phone.takePhoto({ capturedAt: getTestTime('13:20') });
  await acceptAutoSend(page);
  await editWindow(host, event, '13:00', '18:00');
  await pressButton(page, 'Share the added time');
  await page.getByRole('checkbox', { name: /1:10/ }).click();
  await pressButton(page, 'Send 1 to the album');

  await expect.poll(() => getTiles(page).count()).toBe(1);
  await phone.runBackgroundWindow();
  expect(await listStoredMedia(guest, event)).toMatchObject([{ capturedAt: getTestTime('13:20') }]);
});

test('what a pause in Settings kept private stays until it is sent from the receipt', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, { user: guest });
  const { page } = phone;
  await acceptAutoSend(page);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Pause everywhere' }).click();
  await phone.takePhoto();
  await page.getByRole('switch', { name: 'Pause everywhere' }).click();
  await pressButton(page, 'Keep these private');
  await page.getByRole('tab', { name: 'Uploads' }).click();
  await phone.runBackgroundWindow();
  expect(await listStoredMedia(guest, event)).toEqual([]);

  await pressButton(page, /^Kept private/);
  await pressButton(page, 'Send anyway');
  await expect.poll(() => listStoredMedia(guest, event)).toHaveLength(1);
});

test('the receipt says why an item was held, and offers a review and deletion', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, { user: guest });
  const { page } = phone;
  await acceptAutoSend(page);
  server.moderator.verdict = 'blocked';
  await phone.takePhoto();
  await pressButton(page, 'Auto-send on');
  await pressButton(page, /See what was sent/);
  await pressButton(page, /^Held back from the album/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /review/i })
    .waitFor();
  await pressButton(page, 'Delete from album');
  await confirmDeletion(page);

  await page.getByRole('button', { name: /^Deleted from the album/ }).waitFor();
  expect(await listStoredMedia(guest, event)).toEqual([]);
});

test.skipIf(!hasSharedData)(
  "real photos go from the camera roll to another member's gallery",
  async () => {
    const { phone, hostPage } = await openTwoPhones();
    const fileNames = await readdir(resolveSharedPath('media/scenes'));
    for (const fileName of fileNames) {
      await phone.takePhoto({
        content: await readFile(resolveSharedPath('media/scenes', fileName)),
      });
    }
    await hostPage.getByText(`${fileNames.length} photos`, { exact: true }).last().waitFor();
    await openViewer(hostPage);
    await expect.poll(() => hostPage.getByText(`/ ${fileNames.length}`).count()).toBe(1);
  },
);
