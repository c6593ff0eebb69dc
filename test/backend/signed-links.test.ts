import { accountEndpoints } from '@everyroll/contract/accounts';
import type { Event } from '@everyroll/contract/events';
import { beforeEach, expect, test } from 'vitest';

import { fetchMedia, removeMember } from '../support/events/requests';
import { createEventWithGuest, uploadProcessedMedia, type TestUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
let host: TestUser, guest: TestUser, event: Event, thumbUrl: string;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
  ({ thumbUrl } = await fetchMedia(guest, await uploadProcessedMedia(host, event)));
});

async function getStatus(path: string) {
  return (await fetch(server.url + path)).status;
}

test('a signed link works without a bearer header', async () => {
  expect(await getStatus(thumbUrl)).toBe(200);
});

test('a signature is valid for its own path only', async () => {
  expect(await getStatus(thumbUrl.replace('/thumb', '/original'))).toBe(401);
});

test('a signed link ends with its session', async () => {
  await guest.callEndpoint(accountEndpoints.logOut);

  expect(await getStatus(thumbUrl)).toBe(401);
});

test('a signed link ends with the membership', async () => {
  await removeMember(host, event, guest);

  expect(await getStatus(thumbUrl)).toBe(404);
});
