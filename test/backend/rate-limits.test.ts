import { rateLimitCounters } from '@everyroll/backend/db/schema/rate-limits';
import { NotFoundError } from '@everyroll/backend/services/errors';
import { limitFailures } from '@everyroll/backend/services/rate-limits';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { inboxEndpoints } from '@everyroll/contract/inbox';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { like } from 'drizzle-orm';
import { noop } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { openChat } from '../support/chat/chat-client';
import { uploadImage } from '../support/events/image-uploads';
import { fetchInvitePreview } from '../support/events/requests';
import {
  createEvent,
  createEventWithGuest,
  createUser,
  joinEvent,
  uploadProcessedMedia,
} from '../support/fixtures';
import { createExport } from '../support/sharing/requests';
import { startSuiteServer } from '../support/suite-server';

const ONE_FAILURE_LIMIT = { name: 'test', maxCount: 1, windowMs: MINUTE_MS };

const server = await startSuiteServer({ variables: { TRUSTED_PROXIES: '127.0.0.1' } });
const { database } = server.context;
const { host, guest, event } = await createEventWithGuest(server);
const item = await uploadProcessedMedia(host, event);

beforeEach(async () => {
  await database.delete(rateLimitCounters);
});

/** Takes the place of the thousands of requests that some limits allow. */
async function setUseCount(limitName: string, count: number) {
  await database
    .update(rateLimitCounters)
    .set({ count })
    .where(like(rateLimitCounters.key, `${limitName}:%`));
}

function isRateLimited(request: Promise<unknown>) {
  return request.then(
    () => false,
    (error) => error.status === 429,
  );
}

function sendWrongPassword() {
  const body = { email: guest.email, password: 'incorrect' };
  return guest.callEndpoint(accountEndpoints.logIn, { body });
}

function sendWrongCode() {
  const body = { email: guest.email, code: '000000' };
  return guest.callEndpoint(accountEndpoints.logInWithCode, { body });
}

function reportItem() {
  return guest.callEndpoint(inboxEndpoints.reportMedia, { params: { id: item.id }, body: {} });
}

function requestWrongInvite(address: string) {
  const headers = { 'x-forwarded-for': address };
  return fetch(`${server.url}/invites/wrong`, { method: 'HEAD', headers });
}

function runLimited<T>(operation: () => Promise<T>) {
  return limitFailures(server.context, ONE_FAILURE_LIMIT, 'subject', operation);
}

test.each([
  ['sign-in-failure', 2500, sendWrongPassword],
  ['code-failure', 30, sendWrongCode],
  ['invite-failures-by-address', 1000, () => fetchInvitePreview(server, 'wrong')],
  ['joins-by-account', 60, () => joinEvent(guest, event)],
  ['joins-by-invite', 2000, () => joinEvent(guest, event)],
  ['event-creation', 200, () => createEvent(host)],
  ['image-submissions', 60, () => uploadImage(guest, '/me/avatar')],
  ['exports-by-user', 60, () => createExport(guest, event)],
  ['report', 100, reportItem],
])('the limit %s allows %i uses', async (limitName, maxCount, sendRequest) => {
  await sendRequest().catch(noop);
  await setUseCount(limitName, maxCount - 1);

  expect(await isRateLimited(sendRequest())).toBe(false);
  expect(await isRateLimited(sendRequest())).toBe(true);
});

test('a successful sign-up does not count against its address', async () => {
  await sendWrongPassword().catch(noop);
  await setUseCount('sign-in-failure', 2499);
  await createUser(server);

  expect(await isRateLimited(createUser(server))).toBe(false);
});

test('the 301st chat message of a minute is refused', async () => {
  const chat = await openChat(guest, event);
  await chat.sendMessage('First');
  await setUseCount('chat-message', 299);

  expect(await chat.sendMessage('Last')).toMatchObject({ type: 'ack' });
  expect(await chat.sendMessage('Refused')).toMatchObject({ type: 'error', code: 'rate_limited' });
});

test('a limited address is told when to retry', async () => {
  await requestWrongInvite('192.0.2.1');
  await setUseCount('invite-failures-by-address', 1000);

  const { headers } = await requestWrongInvite('192.0.2.1');

  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test('each address behind a trusted proxy has its own limit', async () => {
  await requestWrongInvite('192.0.2.1');
  await setUseCount('invite-failures-by-address', 1000);

  expect((await requestWrongInvite('192.0.2.2')).status).toBe(404);
});

test('a success is refused if concurrent failures reached the limit while it ran', async () => {
  const failConcurrently = () => runLimited(() => Promise.reject(new NotFoundError())).catch(noop);

  await expect(runLimited(failConcurrently)).rejects.toMatchObject({ status: 429 });
});

test("a server error does not count as the caller's failure", async () => {
  await runLimited(() => Promise.reject(new Error('Database is unavailable'))).catch(noop);

  expect(await runLimited(async () => 'result')).toBe('result');
});
