import { expect, test } from 'vitest';

import { acceptAutoSend, getConsentSheet } from '../../support/auto-send/consent-sheet';
import { listStoredMedia } from '../../support/auto-send/fixtures';
import { openPhoneAtConsent, pressButton } from '../../support/auto-send/screens';
import { fillTimeRange } from '../../support/events/forms';
import { selectEventMenuItem } from '../../support/events/navigation';
import { createEvent, createEventWithGuest, getTestTime, joinEvent } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

test('a guest of two overlapping events sends a photo only to the one that they pick', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const picnic = await createEvent(host, { title: 'Picnic' });
  await joinEvent(guest, picnic);
  const phone = await openPhoneAtConsent(server, { user: guest });
  const { page } = phone;
  await acceptAutoSend(page);
  await pressButton(page, 'Back');
  await pressButton(page, /Picnic/);
  await getConsentSheet(page).getByRole('checkbox', { name: 'Only Picnic' }).click();
  await acceptAutoSend(page);

  await phone.takePhoto();

  await expect.poll(() => listStoredMedia(guest, picnic)).toHaveLength(1);
  await phone.runBackgroundWindow();
  expect(await listStoredMedia(guest, event)).toEqual([]);
});

test("a host's own edit of the window is their consent to the added time", async () => {
  const { host, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, { user: host });
  const { page } = phone;
  await acceptAutoSend(page);
  await selectEventMenuItem(page, 'Edit event');
  await fillTimeRange(page, '14:00', '19:00');
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Title' }).waitFor({ state: 'hidden' });

  await phone.setTime(getTestTime('18:30'));
  await phone.takePhoto();

  await expect.poll(() => listStoredMedia(host, event)).toHaveLength(1);
});

test('Retry in the upload queue sends an item without waiting for its backoff', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const phone = await openPhoneAtConsent(server, { user: guest });
  const { page } = phone;
  await acceptAutoSend(page);
  const outage = { status: 503, headers: { 'access-control-allow-origin': '*' } };
  await page.route(`**/events/${event.id}/media`, (route) => route.fulfill(outage), { times: 1 });
  await phone.takePhoto();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Uploads' }).click();
  await pressButton(page, /^Trying again soon/);

  await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => listStoredMedia(guest, event)).toHaveLength(1);
});
