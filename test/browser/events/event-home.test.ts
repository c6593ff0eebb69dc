import { expect, test } from 'vitest';

import { findAccessibilityViolations } from '../../support/browser/accessibility';
import { openPhone } from '../../support/browser/phone';
import { fillTimeRange, getButton } from '../../support/events/forms';
import { openEvent, selectEventMenuItem } from '../../support/events/navigation';
import {
  createSubEvent,
  fetchEvent,
  fetchMedia,
  getTestRange,
  removeMember,
  updateEvent,
  updateMemberRole,
} from '../../support/events/requests';
import { createEventWithGuest, getTestTime, uploadProcessedMedia } from '../../support/fixtures';
import { confirmDeletion, getTiles } from '../../support/gallery/gallery-page';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

test('acceptance check 8: a photo captured at 14:30 appears under Ceremony', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: host });
  await openEvent(page, 'Beach day', 'Sub-events');
  await getButton(page, 'Add sub-event').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ceremony');
  await fillTimeRange(page, '14:00', '15:00');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Ceremony').waitFor();

  for (const time of ['14:30', '15:00']) {
    await uploadProcessedMedia(guest, event, { capturedAt: getTestTime(time) });
  }
  const card = page.getByRole('button', { name: /Ceremony.* 1 photo/ });
  await card.waitFor();
  await card.click();
  await page.getByRole('button', { name: /Photo by Gil Guest, 2:30/ }).waitFor();
  expect(await getTiles(page).count()).toBe(1);
});

test("an overlapping sub-event shows the server's message", async () => {
  const { host, event } = await createEventWithGuest(server);
  await createSubEvent(host, event);
  await createSubEvent(host, event, 'Dinner', getTestRange('16:00', '17:00'));
  const { page } = await openPhone(server, { user: host });
  await openEvent(page, 'Beach day', 'Sub-events');
  await getButton(page, 'Edit Ceremony').click();
  await fillTimeRange(page, '14:00', '16:30');
  await getButton(page, 'Save').click();
  expect(await page.getByRole('alert').textContent()).toContain('overlap with “Dinner”');
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('deleting a sub-event keeps its photos in the album', async () => {
  const { host, event } = await createEventWithGuest(server);
  await createSubEvent(host, event);
  const item = await uploadProcessedMedia(host, event);
  const { page } = await openPhone(server, { user: host });
  await openEvent(page, 'Beach day', 'Sub-events');
  await getButton(page, 'Edit Ceremony').click();
  await getButton(page, 'Delete sub-event').click();
  await confirmDeletion(page);

  await page.getByRole('heading', { name: 'No sub-events yet' }).waitFor();
  expect(await fetchMedia(host, item)).toMatchObject({ state: 'visible', subEventId: null });
});

test('a member mutes and unmutes an event', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest });
  const isMuted = async () => (await fetchEvent(guest, event)).membership.muted;
  await openEvent(page);

  await selectEventMenuItem(page, 'Mute alerts');
  await expect.poll(isMuted).toBe(true);
  await selectEventMenuItem(page, 'Unmute alerts');
  await expect.poll(isMuted).toBe(false);
});

test('a host promotes a member, then removes them and renews the invite', async () => {
  const { host, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: host });
  await openEvent(page);
  await getButton(page, '2 members').click();
  await getButton(page, 'Gil Guest Guest').waitFor();
  await getButton(page, 'Gil Guest Guest').click();
  await page.getByRole('button', { name: 'Make co-host' }).click();
  await getButton(page, 'Gil Guest Co-host').click();
  await getButton(page, 'Remove from event').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Renew').click();

  await page.getByText('1 person in Beach day').waitFor();
  await expect
    .poll(async () => (await fetchEvent(host, event)).inviteCode)
    .not.toBe(event.inviteCode);
});

test("a co-host's menu can edit the event, but not delete it", async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await updateMemberRole(host, event, guest, 'cohost');
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page);

  await getButton(page, 'More').click();

  await getButton(page, 'Edit event').waitFor();
  expect(await getButton(page, 'Delete event').count()).toBe(0);
});

test('a guest blocks and unblocks another member', async () => {
  const { guest } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page);
  await selectEventMenuItem(page, 'Members');
  const memberRow = page.getByRole('button', { name: 'Hana Host' });
  await memberRow.click();
  await page.getByRole('button', { name: 'Hides their photos' }).click();
  await getButton(page, 'Block').click();
  await expect.poll(() => memberRow.textContent()).toContain('Blocked');
  await memberRow.click();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect.poll(() => memberRow.textContent()).not.toContain('Blocked');
});

test('an open event becomes unavailable when its member is removed', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page);
  await removeMember(host, event, guest);
  await getButton(page, 'Back to events').click();
  await page.getByRole('heading', { name: 'Everyone’s photos' }).waitFor();
  expect(await page.getByText('Beach day').count()).toBe(0);
});

test.each([
  ['guest', 'Leave event', 'Leave'],
  ['host', 'Delete event', 'Delete for everyone'],
] as const)(
  'a %s confirms "%s" and returns to an empty list',
  async (role, menuItem, confirmLabel) => {
    const { event, ...users } = await createEventWithGuest(server);
    const { page } = await openPhone(server, { user: users[role] });
    await openEvent(page);
    await selectEventMenuItem(page, menuItem);
    await getButton(page, confirmLabel).click();
    await page.getByRole('heading', { name: 'Everyone’s photos' }).waitFor();
    await expect(fetchEvent(users[role], event)).rejects.toMatchObject({ status: 404 });
  },
);

test('a member is told when the album goes public, and keeps their items out', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest });
  await openEvent(page);
  await updateEvent(host, event, { isPublic: true });
  await page.getByRole('button', { name: 'This album is public' }).click();
  await page.getByRole('switch', { name: 'Keep my photos out' }).click();
  await expect
    .poll(async () => (await fetchEvent(guest, event)).membership.excludedFromPublic)
    .toBe(true);
});

test("an event's times follow the phone's locale", async () => {
  const { guest } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest, locale: 'de-DE' });
  const listEntry = page.getByRole('button', { name: 'Beach day' });
  expect(await listEntry.textContent()).toContain('15. Juni, 14:00 – 18:00');
});

test('the status follows the clock without a connection', async () => {
  const { guest } = await createEventWithGuest(server);
  const { page, setNetwork, setTime } = await openPhone(server, { user: guest });
  const listEntry = page.getByRole('button', { name: 'Beach day' });
  expect(await listEntry.textContent()).toContain('Live');
  await setNetwork('airplane');
  await setTime(getTestTime('18:00'));
  await expect.poll(() => listEntry.textContent()).toContain('Ended');
  expect(await findAccessibilityViolations(page)).toEqual([]);
});
