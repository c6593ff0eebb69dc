import { expect, test } from 'vitest';

import { acceptAutoSend } from '../../support/auto-send/consent-sheet';
import { listStoredMedia } from '../../support/auto-send/fixtures';
import {
  createPickableJpeg,
  openPhoneAtConsent,
  openPhoneAtGallery,
  pressButton,
} from '../../support/auto-send/screens';
import { findAccessibilityViolations } from '../../support/browser/accessibility';
import { VIEWPORTS } from '../../support/browser/page';
import { openEvent } from '../../support/events/navigation';
import { createEventWithGuest, getTestTime } from '../../support/fixtures';
import { getTiles } from '../../support/gallery/gallery-page';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

test('camera shots show in the album at once, and stay on the phone after the event', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtGallery(server, guest);
  const { page } = phone;
  await phone.setNetwork('airplane');
  await pressButton(page, 'Open camera');
  await page.getByText('Goes to Beach day').waitFor();
  await page.getByRole('radio', { name: 'Video' }).click();
  await pressButton(page, 'Start recording');
  await page.getByText(/^0:(?!00)\d\d$/).waitFor();
  await pressButton(page, 'Stop recording');
  await page.getByRole('radio', { name: 'Photo' }).click();
  await pressButton(page, 'Take photo');
  await phone.setTime(getTestTime('18:30'));
  await page.getByText('The event has ended. Shots stay on this phone.').waitFor();
  await pressButton(page, 'Take photo');
  await expect.poll(phone.listLibrary).toHaveLength(3);
  await pressButton(page, 'Close camera');
  await page.getByText('2 of yours are on their way').waitFor();

  await phone.setNetwork('wifi');
  await expect.poll(() => getTiles(page).count()).toBe(2);
  expect(await listStoredMedia(guest, event)).toMatchObject([{ kind: 'photo' }, { kind: 'video' }]);
});

test('denied library access offers manual upload, which sends only what lies in the window', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, {
    user: guest,
    permissions: { library: 'denied' },
  });
  const { page } = phone;
  await acceptAutoSend(page);
  const explanation = page.getByRole('dialog', { name: 'No access to your photos' });
  await explanation.getByRole('button', { name: 'Add photos by hand' }).click();

  const files = await Promise.all(['14:30', '09:00', null].map((time) => createPickableJpeg(time)));
  await phone.pickFiles(files, () => pressButton(page, 'Choose photos and videos'));
  await page.getByText('1 was taken outside the event and stays on this device.').waitFor();
  await page.getByRole('switch', { name: 'Include 1 without a capture time' }).click();
  await page.getByLabel('When were they taken?').fill(getTestTime('14:45').slice(0, 16));
  await pressButton(page, 'Send 2 to the album');

  await page.getByText('2 sent', { exact: true }).waitFor();
  expect(await listStoredMedia(guest, event)).toMatchObject([
    { capturedAt: getTestTime('14:45') },
    { capturedAt: getTestTime('14:30') },
  ]);
});

test('limited library access says so, also after its sheet is closed', async () => {
  const { guest } = await createEventWithGuest(server);
  const { page } = await openPhoneAtConsent(server, {
    user: guest,
    permissions: { library: 'limited' },
  });
  await acceptAutoSend(page);
  const explanation = page.getByRole('dialog', { name: 'Access to selected photos only' });
  await explanation.getByRole('button', { name: 'Done' }).click();
  await explanation.waitFor({ state: 'hidden' });

  expect(await page.getByText('Auto-send sees only the photos you selected').count()).toBe(1);
});

test("a photographer shifts a dropped batch's clock, and it continues after a reload", async () => {
  const { guest, event } = await createEventWithGuest(server);
  const options = { isBrowser: true, viewport: VIEWPORTS.desktop };
  const laptop = await openPhoneAtGallery(server, guest, options);
  const { page } = laptop;
  const files = await Promise.all(['13:10', '13:20'].map((time) => createPickableJpeg(time)));
  await laptop.setNetwork('airplane');
  await page.getByRole('button', { name: 'Add photos' }).drop({ files });

  await page.getByRole('switch', { name: 'Camera clock was wrong' }).click();
  await page.getByText('During the event: 0').waitFor();
  await pressButton(page, '1 hour later');
  await page.getByText('During the event: 2').waitFor();
  await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Send 2 to the album');
  await page.getByRole('button', { name: 'Choose photos and videos' }).waitFor();

  await laptop.restartApp();
  await laptop.setNetwork('unknown');
  await openEvent(page);
  await expect.poll(() => getTiles(page).count()).toBe(2);
  expect(await listStoredMedia(guest, event)).toMatchObject([
    { capturedAt: getTestTime('14:20') },
    { capturedAt: getTestTime('14:10') },
  ]);
});
