import { accountEndpoints } from '@everyroll/contract/accounts';
import { SOCKET_CLOSE_CODES } from '@everyroll/contract/live';
import { expect, test } from 'vitest';

import { createEvent, createUser, joinEvent } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';
import { openLiveSocket, openTestSocket } from '../support/test-socket';

const server = await startSuiteServer();

test('refuses the handshake without a session', async () => {
  await expect(openTestSocket({ serverUrl: server.url }, '/me/live')).rejects.toThrow('401');
});

test('delivers updates of an event that was created after the socket opened', async () => {
  const host = await createUser(server);
  const socket = await openLiveSocket(host);
  const event = await createEvent(host);

  await joinEvent(await createUser(server), event);

  expect(await socket.waitForFrame('resource.changed')).toMatchObject({ eventId: event.id });
});

test("delivers nothing about another user's event", async () => {
  const stranger = await createUser(server);
  const socket = await openLiveSocket(stranger);
  const otherEvent = await createEvent(await createUser(server));
  await joinEvent(await createUser(server), otherEvent);

  // Updates are ordered, so this one proves that the earlier ones have been dispatched.
  await createEvent(stranger);
  await socket.waitForFrame('membership.started');

  expect(JSON.stringify(socket.frames)).not.toContain(otherEvent.id);
});

test('closes when its session ends', async () => {
  const user = await createUser(server);
  const socket = await openLiveSocket(user);

  await user.callEndpoint(accountEndpoints.logOut);

  expect(await socket.closeCode).toBe(SOCKET_CLOSE_CODES.sessionEnded);
});

test('answers a ping frame', async () => {
  const socket = await openLiveSocket(await createUser(server));

  socket.sendFrame({ type: 'ping' });

  expect(await socket.waitForFrame('pong')).toEqual({ type: 'pong' });
});
