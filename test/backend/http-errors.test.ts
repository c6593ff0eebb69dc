import { expect, test } from 'vitest';

import { createUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();
const user = await createUser(server);

function postJson(path, body) {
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
