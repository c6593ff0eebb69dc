import { once } from 'node:events';

import { WebSocket } from 'ws';

import { waitUntil } from './wait-until';

type Frame = { type: string } & Record<string, unknown>;

/** Opens a WebSocket with the bearer header and records its frames. Rejects if it is refused. */
export async function openTestSocket(user: { serverUrl: string; token?: string }, path: string) {
  const socket = new WebSocket(new URL(path, user.serverUrl), {
    headers: user.token ? { authorization: `Bearer ${user.token}` } : {},
  });
  const frames: Frame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  return {
    frames,
    closeCode,
    sendFrame: (frame: object) => socket.send(JSON.stringify(frame)),
    waitForFrame: (type: string) =>
      waitUntil(`a "${type}" frame arrives`, () => frames.find((frame) => frame.type === type)),
    close: () => socket.close(),
  };
}

/** Resolves once every later live update will be delivered. */
export async function openLiveSocket(user: { serverUrl: string; token: string }) {
  const socket = await openTestSocket(user, '/me/live');
  await socket.waitForFrame('ready');
  return socket;
}
