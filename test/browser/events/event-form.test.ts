import { eventEndpoints } from '@everyroll/contract/events';
import { expect, test } from 'vitest';

import { declineAutoSendIfAsked, getConsentSheet } from '../../support/auto-send/consent-sheet';
import { findAccessibilityViolations } from '../../support/browser/accessibility';
import { VIEWPORTS } from '../../support/browser/page';
import { openPhone } from '../../support/browser/phone';
import { fillTimeRange, getButton } from '../../support/events/forms';
import { openEvent, selectEventMenuItem } from '../../support/events/navigation';
import { fetchEvent, getTestRange, updateEvent } from '../../support/events/requests';
import {
  createEvent,
  createJpeg,
  createUser,
  getTestTime,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

test('acceptance check 1: a new account sees Create and Scan QR', async () => {
  const { page } = await openPhone(server, { user: await createUser(server) });
  await page.getByRole('heading', { name: 'Everyone’s photos' }).waitFor();
  expect(await getButton(page, 'Create event').isVisible()).toBe(true);
  expect(await getButton(page, 'Scan QR').isVisible()).toBe(true);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('acceptance check 2: a new event is listed as upcoming, with a QR code and a link', async () => {
  server.clock.setTime(getTestTime('09:00'));
  const { page } = await openPhone(server, { user: await createUser(server) });
  await getButton(page, 'Create event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Beach day');
  await fillTimeRange(page, '14:00', '18:00');
  await getButton(page, 'Save').click();
  await getConsentSheet(page).waitFor();
  await declineAutoSendIfAsked(page);

  await getButton(page, 'Back').click();
  const listEntry = page.getByRole('button', { name: 'Beach day' });
  expect(await listEntry.textContent()).toMatch(/Upcoming.*2:00\sPM – 6:00\sPM/);

  await openEvent(page);
  await getButton(page, 'Invite').click();
  await page.getByRole('img', { name: 'Invite QR code' }).waitFor();
  expect(await page.getByRole('dialog').textContent()).toContain(`${server.url}/j/`);
});

test('acceptance check 3: an end before the start disables Save, with an error', async () => {
  const { page } = await openPhone(server, { user: await createUser(server) });
  await getButton(page, 'Create event').click();
  await fillTimeRange(page, '14:00', '13:00');
  expect(await page.getByRole('alert').textContent()).toBe('The end must be after the start.');
  expect(await getButton(page, 'Save').isDisabled()).toBe(true);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await fillTimeRange(page, '12:00', '13:00');
  await expect.poll(() => getButton(page, 'Save').isEnabled()).toBe(true);
});

test('a host on a laptop sets the cover, time zone and access', async () => {
  const user = await createUser(server);
  const { page, pickFiles } = await openPhone(server, {
    user,
    isBrowser: true,
    viewport: VIEWPORTS.desktop,
    timeZone: 'Europe/Paris',
  });
  await getButton(page, 'Create event').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Festa</b>');
  await fillTimeRange(page, '14:00', '18:00');
  await getButton(page, 'Time zone: Paris').click();
  await page.getByRole('textbox', { name: 'Search by city' }).fill('são paulo');
  await page.getByRole('button', { name: 'Sao Paulo' }).click();
  await page.getByRole('switch', { name: 'Join with just a name' }).click();
  await page.getByRole('switch', { name: 'Public album' }).click();
  const cover = { name: 'cover.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await pickFiles([cover], () => page.getByRole('button', { name: 'Add a cover' }).click());
  await getButton(page, 'Change cover').waitFor();
  await getButton(page, 'Save').click();

  await page.getByRole('heading', { name: '<b>Festa</b>' }).waitFor();
  await expect
    .poll(async () => (await user.callEndpoint(eventEndpoints.listEvents)).items)
    .toMatchObject([
      {
        ...getTestRange('17:00', '21:00'),
        timeZone: 'America/Sao_Paulo',
        allowsNameOnlyGuests: false,
        isPublic: true,
        coverUrl: expect.stringContaining('/covers/'),
      },
    ]);
});

test('typed text survives a failed save and an accidental Cancel', async () => {
  const { page, setNetwork } = await openPhone(server, { user: await createUser(server) });
  await getButton(page, 'Create event').click();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('Beach day');
  await setNetwork('airplane');
  await getButton(page, 'Save').click();
  await page.getByRole('alert').getByText('cannot be reached').waitFor();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  expect(await titleField.inputValue()).toBe('Beach day');
});

test('narrowing the window warns, and saves only what was changed', async () => {
  const user = await createUser(server);
  const event = await createEvent(user, { isPublic: true });
  await uploadProcessedMedia(user, event);
  const { page } = await openPhone(server, { user });
  await openEvent(page);
  await selectEventMenuItem(page, 'Edit event');
  await fillTimeRange(page, '15:00', '18:00');
  await updateEvent(user, event, { isPublic: false });
  await getButton(page, 'Save').click();
  await page.getByRole('dialog', { name: 'Hide 1 photo?' }).waitFor();
  await getButton(page, 'Save and hide').click();

  await getButton(page, 'Invite').waitFor();
  expect(await fetchEvent(user, event)).toMatchObject({ mediaCount: 0, isPublic: false });
});
