import { expect, test } from 'vitest';

import { lockTable, waitUntilBlocked } from '../support/database-locks';
import { deleteEvent } from '../support/events/requests';
import { createEvent, createUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const user = await createUser(server);

function postJson(path: string, body: string) {
  return user.fetchPath(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('an unknown path is a 404 with a code and a message', async () => {
  const response = await user.fetchPath('/unknown');

  expect(response.status).toBe(404);
  expect(await response.json()).toEqual({ code: 'not_found', message: expect.any(String) });
});

test('a malformed id is a 404', async () => {
  expect((await user.fetchPath('/events/not-an-id')).status).toBe(404);
});

test('malformed JSON is a 422', async () => {
  expect((await postJson('/events', '{"title":')).status).toBe(422);
});

test('a value of the wrong type is a 422 that names the field', async () => {
  const response = await postJson('/invites/ABCDEFGH/join', '{"autoSend":"yes"}');

  expect(response.status).toBe(422);
  expect((await response.json()).message).toContain('"autoSend"');
});

test('an oversized JSON body is a 413', async () => {
  expect((await postJson('/events', JSON.stringify({ title: 'x'.repeat(300_000) }))).status).toBe(
    413,
  );
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request without a body may have the content type %s',
  async (contentType) => {
    const headers = { 'content-type': contentType };

    expect((await user.fetchPath('/me/faces', { method: 'DELETE', headers })).status).toBe(204);
  },
);

test('a body whose fields are all optional may be omitted', async () => {
  const { inviteCode } = await createEvent(user);

  const response = await user.fetchPath(`/invites/${inviteCode}/join`, { method: 'POST' });

  expect(response.status).toBe(200);
});

test('an empty query parameter counts as absent', async () => {
  const { id } = await createEvent(user);

  const response = await user.fetchPath(`/events/${id}/media?cursor=&limit=&person=&date=`);

  expect(response.status).toBe(200);
});

test.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-10:00'])(
  'the time %s, which PostgreSQL cannot parse, is a 422',
  async (instant) => {
    expect((await user.fetchPath(`/me/media-deletions?since=${instant}`)).status).toBe(422);
  },
);

test('a write whose event is deleted after the access gate is a 404', async () => {
  const event = await createEvent(user);
  const unlockTable = await lockTable(server, 'storage_deletions');
  const deletion = deleteEvent(user, event);
  await waitUntilBlocked(server, 'insert into "storage_deletions"%');
  const creation = postJson(`/events/${event.id}/folders`, '{"name":"Best of"}');
  await waitUntilBlocked(server, 'insert into "folders"%');

  await Promise.all([unlockTable(), deletion]);

  expect((await creation).status).toBe(404);
});
