// Outside clients rely on these paths, fields and statuses. The file imports nothing from the
// contract, so that a renaming there fails here.
import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createJpeg } from '../support/fixtures';
import { startProductionServer } from '../support/production-server';
import { getRelativeTime } from '../support/recaps/recap-fixtures';
import { startSmtpInbox } from '../support/smtp-inbox';
import { openTestSocket } from '../support/test-socket';
import { waitUntil } from '../support/wait-until';

const PASSWORD = 'correct horse';

const stoppedInbox = await startSmtpInbox();
await stoppedInbox.stop();
const server = await startProductionServer({ variables: { SMTP_URL: stoppedInbox.url } });
afterAll(() => server.stop());

/** Sets the JSON content type on every request but an upload, as many HTTP clients do. */
function sendRequest(session, route, body = undefined, headers = {}) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  return fetch(server.url + path, {
    method,
    headers: {
      ...(session && { authorization: `Bearer ${session.token}` }),
      ...(!isForm && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: isForm ? body : JSON.stringify(body),
  });
}

async function fetchJson(session, route, body = undefined) {
  const response = await sendRequest(session, route, body);
  if (!response.ok) throw new Error(`${route}: ${response.status} ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

function signUp(displayName) {
  const email = `${randomUUID()}@example.com`;
  return fetchJson(null, 'POST /auth/signup', { email, password: PASSWORD, displayName });
}

function createForm(content, overrides = {}) {
  const form = new FormData();
  const fields = { deviceAssetId: randomUUID(), capturedAt, kind: 'photo', width: 1, height: 1 };
  for (const [name, value] of Object.entries({ ...fields, ...overrides })) form.append(name, value);
  form.append('file', new Blob([content]), 'photo.jpg');
  return form;
}

/** The guest has joined a public event and uploaded one photo, which is visible. */
async function createAlbum() {
  const event = await fetchJson(host, 'POST /events', eventFields);
  const preferences = { autoSend: true, wifiOnly: false };
  const membership = await fetchJson(guest, `POST /invites/${event.inviteCode}/join`, preferences);
  const form = createForm(photo, { deviceAssetId: 'phone:1' });
  const item = await fetchJson(guest, `POST /events/${event.id}/media`, form);
  await waitUntil('the photo is visible', async () => (await listIds(event)).length > 0);
  return { event, membership, item };
}

async function listIds({ id }, queryString = '') {
  const { items } = await fetchJson(host, `GET /events/${id}/media?${queryString}`);
  return items.map((entry) => entry.id);
}

const capturedAt = getRelativeTime(0);
const timeRange = { startAt: getRelativeTime(-1), endAt: getRelativeTime(4) };
const eventFields = { ...timeRange, title: 'Beach day', timeZone: 'UTC', isPublic: true };
const photo = await createJpeg();
const [host, guest, stranger] = await Promise.all(['Hana', 'Gil', 'Sam'].map(signUp));
const { event, membership, item } = await createAlbum();
const uploadRoute = `POST /events/${event.id}/media`;

test('a login gives a token and the user while the mail server is down', async () => {
  const credentials = { email: host.user.email, password: PASSWORD };

  expect(await fetchJson(null, 'POST /auth/login', credentials)).toMatchObject({
    token: expect.any(String),
    user: { id: host.user.id, displayName: 'Hana', avatarUrl: null, pushToken: null },
  });
});

test('an event has the fields of the data model', async () => {
  expect(await fetchJson(guest, `GET /events/${event.id}`)).toMatchObject({
    ...eventFields,
    hostId: host.user.id,
    publicSlug: expect.any(String),
    inviteCode: expect.stringMatching(/^\w{8}$/),
    coverUrl: null,
    status: 'live',
    recapStatus: 'none',
  });
});

test('a join gives the membership', () => {
  expect(membership).toMatchObject({
    eventId: event.id,
    userId: guest.user.id,
    role: 'guest',
    autoSend: true,
    wifiOnly: false,
    paused: false,
    lastScanAt: null,
  });
});

test('an upload gives a processing item with its measured size', () => {
  expect(item).toMatchObject({
    eventId: event.id,
    uploaderId: guest.user.id,
    deviceAssetId: 'phone:1',
    capturedAt,
    width: 640,
    height: 480,
    bytes: photo.length,
    state: 'processing',
    moderation: 'pending',
  });
});

test.each(['limit=200', `date=${capturedAt.slice(0, 10)}`, 'q=gil'])(
  'the gallery lists the item for the query %#',
  async (queryString) => {
    expect(await listIds(event, queryString)).toEqual([item.id]);
  },
);

test.each(['thumb', 'preview', 'original'])('the %s answers a range request', async (variant) => {
  const headers = { range: 'bytes=0-1' };

  const response = await sendRequest(host, `GET /media/${item.id}/${variant}`, undefined, headers);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(photo.subarray(0, 2));
});

test("HEAD gives an original's length", async () => {
  const { headers } = await sendRequest(guest, `HEAD /media/${item.id}/original`);

  expect(headers.get('content-length')).toBe(String(photo.length));
});

test('a new sub-event filters the gallery', async () => {
  const fields = { ...timeRange, name: 'Ceremony' };

  const subEvent = await fetchJson(host, `POST /events/${event.id}/sub-events`, fields);

  expect(await listIds(event, `subEvent=${subEvent.id}`)).toEqual([item.id]);
});

test('a tag filters the gallery until face data is erased', async () => {
  await fetchJson(host, 'PUT /me/faces', { enabled: true });
  await fetchJson(host, `PUT /media/${item.id}/tags/me`, { confidence: 0.9 });
  expect(await listIds(event, `person=${host.user.id}`)).toEqual([item.id]);

  await fetchJson(host, 'DELETE /me/faces');

  expect(await listIds(event, `person=${host.user.id}`)).toEqual([]);
});

test('a chat message is acknowledged and delivered', async () => {
  const socket = await openTestSocket(
    { ...guest, serverUrl: server.url },
    `/events/${event.id}/chat`,
  );

  socket.sendFrame({ type: 'send', clientId: '1', text: 'Hi' });

  expect(await socket.waitForFrame('ack')).toMatchObject({ clientId: '1' });
  expect(await socket.waitForFrame('message')).toMatchObject({
    senderId: guest.user.id,
    text: 'Hi',
  });
});

test('both recaps have a status', async () => {
  expect(await fetchJson(guest, `GET /events/${event.id}/recaps`)).toMatchObject({
    group: { status: 'none' },
    personal: { status: 'none' },
  });
});

test.each([
  ['the OpenAPI document', '/openapi.json', '/events/{id}/media'],
  ['the public list', `/public/${event.publicSlug}/media`, item.id],
  ['the public page', `/p/${event.publicSlug}`, 'Beach day'],
  ['the invite page', `/j/${event.inviteCode}`, 'Beach day'],
])('%s needs no session', async (_description, path, expectedText) => {
  expect(await (await sendRequest(null, `GET ${path}`)).text()).toContain(expectedText);
});

test('its uploader cannot read a deleted item', async () => {
  const { id } = (await createAlbum()).item;

  await fetchJson(guest, `DELETE /media/${id}`);

  expect((await sendRequest(guest, `GET /media/${id}`)).status).toBe(404);
});

test.each([
  ['no session', 401, null, `GET /events/${event.id}`],
  ['too few rights', 403, guest, `PATCH /events/${event.id}`, { title: 'Mine' }],
  ["a stranger's read", 404, stranger, `GET /media/${item.id}`],
  ['a path with a broken escape', 404, null, 'GET /invites/50%off'],
  ['a repeated asset', 409, guest, uploadRoute, createForm(photo, { deviceAssetId: 'phone:1' })],
  ['a text file', 415, guest, uploadRoute, createForm('Not a photo')],
  [
    'an early photo',
    422,
    guest,
    uploadRoute,
    createForm(photo, { capturedAt: getRelativeTime(-2) }),
  ],
  ['an upload as JSON', 422, guest, uploadRoute, { kind: 'photo' }],
  ['a page of 201 items', 422, guest, `GET /events/${event.id}/media?limit=201`],
])('%s is a %i with a code and a message', async (_description, status, session, route, body) => {
  const response = await sendRequest(session, route, body);

  expect({ status: response.status, ...(await response.json()) }).toEqual({
    status,
    code: expect.any(String),
    message: expect.any(String),
  });
});
