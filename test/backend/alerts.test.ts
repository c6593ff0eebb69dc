import { sendDueBatches } from '@everyroll/backend/services/alerts/alert-batches';
import { alertEndpoints } from '@everyroll/contract/alerts';
import { blockEndpoints } from '@everyroll/contract/blocks';
import type { Event } from '@everyroll/contract/events';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { beforeEach, expect, test } from 'vitest';

import { listAlerts } from '../support/alerts/alert-feed';
import { removeMember, updateEvent } from '../support/events/requests';
import {
  createEventWithGuest,
  getTestTime,
  uploadProcessedMedia,
  type TestUser,
} from '../support/fixtures';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let host: TestUser, guest: TestUser, event: Event;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
});

async function uploadAndSweep(user: TestUser) {
  const item = await uploadProcessedMedia(user, event);
  await sendDueBatches(server.context);
  return item;
}

/** Runs several sweeps at once, as several workers do. */
async function sweepAt(timeOfDay: string) {
  server.clock.setTime(getTestTime(timeOfDay));
  await Promise.all([1, 2, 3].map(() => sendDueBatches(server.context)));
}

async function listBatchSizes(user: TestUser) {
  return (await listAlerts(user, 'new-media')).map((alert) => alert.itemCount);
}

function muteEvent(user: TestUser) {
  return user.callEndpoint(membershipEndpoints.updateMembership, {
    params: { id: event.id },
    body: { muted: true },
  });
}

test('the first arrival alerts the other members', async () => {
  await uploadAndSweep(guest);

  expect(await listAlerts(host, 'new-media')).toMatchObject([
    { eventTitle: 'Beach day', itemCount: 1 },
  ]);
});

test('nobody is alerted of their own upload', async () => {
  await uploadAndSweep(guest);

  expect(await listBatchSizes(guest)).toEqual([]);
});

test('no second alert is sent within 15 minutes', async () => {
  await uploadAndSweep(guest);
  await uploadAndSweep(guest);

  await sweepAt('15:14');

  expect(await listBatchSizes(host)).toEqual([1]);
});

test('one later alert counts what arrived in between', async () => {
  for (let index = 0; index < 3; index++) await uploadAndSweep(guest);

  await sweepAt('15:20');

  expect(await listBatchSizes(host)).toEqual([1, 2]);
});

test('an item deleted before its batch is not counted', async () => {
  await uploadAndSweep(guest);
  const { id } = await uploadAndSweep(guest);
  await deleteMedia(guest, { id });

  await sweepAt('15:20');

  expect(await listBatchSizes(host)).toEqual([1]);
});

test('a muted event sends no new-media alert', async () => {
  await muteEvent(host);

  await uploadAndSweep(guest);

  expect(await listBatchSizes(host)).toEqual([]);
});

test("a blocked person's uploads send no alert", async () => {
  await host.callEndpoint(blockEndpoints.blockUser, { params: { id: guest.id } });

  await uploadAndSweep(guest);

  expect(await listBatchSizes(host)).toEqual([]);
});

test('a moderation alert reaches hosts despite batching and muting', async () => {
  await uploadAndSweep(guest);
  await muteEvent(host);
  server.moderator.verdict = 'blocked';

  await uploadProcessedMedia(guest, event);

  expect(await listAlerts(host, 'media-blocked')).toHaveLength(1);
});

test('a moderation alert names neither the item nor its uploader', async () => {
  server.moderator.verdict = 'blocked';
  await uploadProcessedMedia(guest, event);

  const alerts = await listAlerts(host, 'media-blocked');

  expect(alerts.map((alert) => Object.keys(alert).sort())).toEqual([
    ['createdAt', 'eventId', 'eventTitle', 'id', 'isRead', 'itemCount', 'kind'],
  ]);
});

test('members are told when the album goes public', async () => {
  await updateEvent(host, event, { isPublic: true });

  expect(await listAlerts(guest, 'album-public')).toHaveLength(1);
});

test('a removed member no longer sees the alerts of that event', async () => {
  await uploadAndSweep(host);

  await removeMember(host, event, guest);

  expect(await listBatchSizes(guest)).toEqual([]);
});

test('an alert can be marked as read', async () => {
  await uploadAndSweep(guest);
  const ids = (await listAlerts(host, 'new-media')).map(({ id }) => id);

  await host.callEndpoint(alertEndpoints.markAlertsRead, { body: { ids } });

  expect(await listAlerts(host, 'new-media')).toMatchObject([{ isRead: true }]);
});
