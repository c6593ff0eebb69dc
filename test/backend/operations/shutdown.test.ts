import { once } from 'node:events';
import { connect } from 'node:net';

import { SOCKET_CLOSE_CODES } from '@everyroll/contract/live';
import { afterAll, expect, test } from 'vitest';

import { createEventWithGuest, createUser, uploadMedia } from '../../support/fixtures';
import { withholdResults } from '../../support/media/method-gates';
import { queryDatabase } from '../../support/operations/server-state';
import { createServerEnvironment } from '../../support/server-environment';
import { startTestServer } from '../../support/test-server';
import { openTestSocket } from '../../support/test-socket';

/** Longer than the timeout of a test, which therefore fails if the shutdown waits in vain. */
const LONG_GRACE_SECONDS = 3600;

const environment = await createServerEnvironment();
afterAll(() => environment.remove());

function startServer(graceSeconds: number, role = 'api') {
  const variables = { SHUTDOWN_GRACE_SECONDS: String(graceSeconds), PROCESS_ROLE: role };
  return startTestServer({ environment, variables });
}

async function startWithheldUpload(graceSeconds: number) {
  const server = await startServer(graceSeconds);
  const { guest, event } = await createEventWithGuest(server);
  const writes = withholdResults(server.context.storage, 'writeObject');
  const upload = uploadMedia(guest, event);
  await writes.waitForCalls();
  return { server, upload, resumeUpload: writes.releaseResults };
}

test('a request in progress is answered while new connections are refused', async () => {
  const { server, upload, resumeUpload } = await startWithheldUpload(LONG_GRACE_SECONDS);
  const shutdown = server.stop();
  const isHealthy = () =>
    fetch(`${server.url}/health`).then(
      (response) => response.ok,
      () => false,
    );
  await expect.poll(isHealthy).toBe(false);

  resumeUpload();
  expect(await upload).toMatchObject({ state: 'processing' });
  await shutdown;
});

test('a request that outlasts the grace period is cut without an acknowledgement', async () => {
  const { server, upload } = await startWithheldUpload(0);
  await Promise.all([expect(upload).rejects.toThrow('fetch failed'), server.stop()]);
});

test('a connection that never sent a request is closed at once', async () => {
  const server = await startServer(LONG_GRACE_SECONDS);
  const socket = connect(server.context.settings.PORT, '127.0.0.1').resume();
  await once(socket, 'connect');
  await fetch(`${server.url}/health`);
  await Promise.all([once(socket, 'close'), server.stop()]);
  expect(socket.bytesRead).toBe(0);
});

test('WebSockets close with the code that makes clients reconnect', async () => {
  const server = await startServer(LONG_GRACE_SECONDS);
  const socket = await openTestSocket(await createUser(server), '/me/live');
  await socket.waitForFrame('ready');
  await server.stop();
  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.serviceRestart);
});

test('a job that outlasts the grace period is released without using up an attempt', async () => {
  const server = await startServer(0, 'all');
  const { guest, event } = await createEventWithGuest(server);
  withholdResults(server.moderator, 'classifyImage');
  const item = await uploadMedia(guest, event);
  const listJobs = () =>
    queryDatabase(
      environment,
      `select state, retry_count, started_on from pgboss.job where data ->> 'mediaId' = '${item.id}'`,
    );
  await expect.poll(listJobs).toMatchObject([{ state: 'active' }]);

  await server.stop();
  expect(await listJobs()).toEqual([{ state: 'retry', retry_count: 0, started_on: null }]);
});
