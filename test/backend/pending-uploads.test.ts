import { randomUUID } from 'node:crypto';

import { accountEndpoints } from '@everyroll/contract/accounts';
import type { Event } from '@everyroll/contract/events';
import { DAY_MS } from '@everyroll/contract/limits';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { pendingUploadEndpoints } from '@everyroll/contract/pending-uploads';
import { expect, test } from 'vitest';

import { createTestClient } from '../support/api-client';
import { createEventWithGuest, type TestUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const NOTHING_PENDING = { itemCount: 0, deviceCount: 0 };

const server = await startSuiteServer();

function reportCount(
  user: Pick<TestUser, 'callEndpoint'>,
  event: Event,
  itemCount: number,
  installationId = randomUUID(),
) {
  return user.callEndpoint(pendingUploadEndpoints.reportPendingUploads, {
    params: { id: event.id },
    body: { installationId, itemCount },
  });
}

function fetchCounts(user: TestUser, event: Event) {
  return user.callEndpoint(pendingUploadEndpoints.getPendingUploads, { params: { id: event.id } });
}

test("the total is the sum of each installation's latest report", async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  const installationId = randomUUID();
  await reportCount(guest, event, 90, installationId);
  await reportCount(guest, event, 60, installationId);
  await reportCount(host, event, 1);
  expect(await fetchCounts(host, event)).toEqual({ itemCount: 61, deviceCount: 2 });
});

test('an installation that signs in again is counted once', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const installationId = randomUUID();
  await reportCount(guest, event, 5, installationId);
  const body = { email: guest.email, password: guest.password };
  const { token } = await guest.callEndpoint(accountEndpoints.logIn, { body });
  await reportCount(createTestClient(server.url, token), event, 3, installationId);
  expect(await fetchCounts(guest, event)).toEqual({ itemCount: 3, deviceCount: 1 });
});

test('a report that is not renewed for two days drops out', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await reportCount(guest, event, 5);
  server.clock.advanceTime(2 * DAY_MS);
  expect(await fetchCounts(host, event)).toEqual(NOTHING_PENDING);
});

test("a former member's report drops out", async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await reportCount(guest, event, 5);
  await guest.callEndpoint(membershipEndpoints.leaveEvent, { params: { id: event.id } });
  expect(await fetchCounts(host, event)).toEqual(NOTHING_PENDING);
});

test('signing out withdraws the report', async () => {
  const { host, guest, event } = await createEventWithGuest(server);
  await reportCount(guest, event, 5);
  await guest.callEndpoint(accountEndpoints.logOut);
  expect(await fetchCounts(host, event)).toEqual(NOTHING_PENDING);
});

test('a negative count is refused', async () => {
  const { guest, event } = await createEventWithGuest(server);
  await expect(reportCount(guest, event, -1)).rejects.toMatchObject({ status: 422 });
});
