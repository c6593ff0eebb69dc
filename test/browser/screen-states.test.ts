import { noop } from 'es-toolkit';
import { expect, test } from 'vitest';

import { VIEWPORTS } from '../support/browser/page';
import { openPhone } from '../support/browser/phone';
import { getButton } from '../support/events/forms';
import { openEvent } from '../support/events/navigation';
import { createEvent, createEventWithGuest, createUser, joinEvent } from '../support/fixtures';
import { dragBy, openSmallAlbum } from '../support/gallery/album-phone';
import { getTiles, openViewer, selectFilter } from '../support/gallery/gallery-page';
import { SMALL_FILM_VARIABLES, tagItems } from '../support/recaps/recap-fixtures';
import { advanceClock, createMarkedEvent } from '../support/recaps/recap-server';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer({ variables: SMALL_FILM_VARIABLES });

async function openPublicAlbum(viewport: { width: number; height: number }) {
  const { guest } = await createEventWithGuest(server, { isPublic: true });
  const { page } = await openPhone(server, { user: guest, isBrowser: true, viewport });
  await openEvent(page);
  return page;
}

test('a film that is still loading closes with Escape, without an uncaught error', async () => {
  const { guest } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  const { page } = await openPhone(server, { user: guest, isBrowser: true });
  await page.route('**/recaps/films/*', noop);
  await openEvent(page);
  await getButton(page, 'Watch the recap').click();
  await getButton(page, 'Pause').waitFor();

  await page.keyboard.press('Escape');

  await expect.poll(() => page.locator('video').count()).toBe(0);
});

test('a guest is told that the album is public in a window that is too short for the cover', async () => {
  const page = await openPublicAlbum({ width: 844, height: 390 });

  await expect.poll(() => page.getByText('This album is public').count()).toBe(1);
});

test('dragging a notice upwards collapses the cover', async () => {
  const page = await openPublicAlbum(VIEWPORTS.smallPhone);

  await dragBy(page, page.getByText('This album is public'), { y: -120 });

  await expect.poll(() => getButton(page, 'Show event details').count()).toBe(1);
});

test('the consent sheet of a public album says who can see the photos', async () => {
  const { guest, event } = await createEventWithGuest(server, { isPublic: true });
  const { page } = await openPhone(server, { user: guest });

  await page.getByRole('button', { name: event.title }).click();

  expect(await page.getByRole('dialog').innerText()).toContain('Anyone with its link can see them');
});

test('a host who made an album public while alone is not told about it when guests join', async () => {
  const host = await createUser(server);
  const event = await createEvent(host, { isPublic: true });
  const phone = await openPhone(server, { user: host, isBrowser: true });
  await openEvent(phone.page);
  await expect
    .poll(async () => Object.values(await phone.readAppStorage()))
    .toContain(event.publicSlug);

  await joinEvent(await createUser(server), event);

  await getButton(phone.page, '2 members').waitFor();
  expect(await phone.page.getByText('This album is public').count()).toBe(0);
});

test('a sheet closes when a link opens another screen', async () => {
  const { host, guest } = await createEventWithGuest(server);
  const { inviteUrl } = await createEvent(host, { title: 'Picnic' });
  const phone = await openPhone(server, { user: guest, isBrowser: true });
  await openEvent(phone.page);
  await getButton(phone.page, 'More').click();
  await phone.page.getByRole('dialog').waitFor();

  await phone.openLink(inviteUrl);

  await expect.poll(() => phone.page.getByRole('dialog').count()).toBe(0);
});

test('the consent sheet starts with auto-send off when Settings has it off for new events', async () => {
  const { guest } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Auto-send for new events' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();

  await page.getByRole('button', { name: 'Beach day' }).click();

  const autoSendSwitch = page.getByRole('dialog').getByRole('switch', { name: 'Auto-send' });
  expect(await autoSendSwitch.isChecked()).toBe(false);
});

test('the viewer names the member by whose tag a photo was found', async () => {
  const { page, host, middleItem } = await openSmallAlbum(server, { isBrowser: true });
  await tagItems(host, [middleItem]);

  await selectFilter(page, 'Person', host.displayName);
  await expect.poll(() => getTiles(page).count()).toBe(1);
  await openViewer(page);

  const taggedName = page.getByText(host.displayName).filter({ visible: true });
  await expect.poll(() => taggedName.count()).toBe(1);
});

test('on a small phone, the cover folds when a long press that started a selection ends', async () => {
  const { page } = await openSmallAlbum(server, {
    isBrowser: true,
    viewport: VIEWPORTS.smallPhone,
  });
  // The action bar appears over this point.
  await getTiles(page)
    .first()
    .hover({ position: { x: 20, y: 95 } });
  await page.mouse.down();
  await page.getByText('1 selected').waitFor();
  expect(await getButton(page, 'Show event details').count()).toBe(0);

  await page.mouse.up();

  await expect.poll(() => getButton(page, 'Show event details').count()).toBe(1);
});
