import { once, type EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { waitWithinGracePeriod } from '../grace-period';
import type { Settings } from '../settings/settings';
import { StartupError } from '../startup-error';

interface ListenerAddress {
  host: string;
  port: number;
  /** What precedes HOST and PORT in the names of this listener's settings. */
  settingPrefix: string;
}

function createListenError(error: NodeJS.ErrnoException, address: ListenerAddress): Error {
  const { host, port, settingPrefix } = address;
  if (!error.syscall) return error;
  return new StartupError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} on ${host} is already in use: stop the other process or change ${settingPrefix}PORT.`
      : `Cannot listen on ${host}:${port} (${error.code}): correct ${settingPrefix}HOST or ${settingPrefix}PORT.`,
  );
}

function addUntilClosed<T extends EventEmitter>(openItems: Set<T>, item: T): void {
  openItems.add(item);
  item.once('close', () => openItems.delete(item));
}

/** Resolves to a function that stops accepting, waits for open responses, and cuts what remains. */
export async function startListener(
  app: FastifyInstance,
  settings: Settings,
  address: ListenerAddress,
): Promise<() => Promise<void>> {
  const sockets = new Set<Socket>();
  const responses = new Set<ServerResponse>();
  app.server.on('connection', (socket) => addUntilClosed(sockets, socket));
  app.server.on('request', (_request, response) => addUntilClosed(responses, response));
  await app.listen({ host: address.host, port: address.port }).catch((error: Error) => {
    throw createListenError(error, address);
  });

  // Fastify alone waits for every connection, even one that never sends a request.
  async function closeConnections() {
    app.server.on('connection', (socket) => socket.destroy());
    await waitWithinGracePeriod(
      settings,
      [...responses].map((response) => once(response, 'close')),
    );
    for (const socket of sockets) socket.destroy();
  }

  return async () => {
    await Promise.all([app.close(), closeConnections()]);
  };
}
