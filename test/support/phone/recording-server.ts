import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type Server,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';
import { WebSocketServer, type WebSocket } from 'ws';

/** Listens until the test ends, and resolves to the origin. */
async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Records requests until the test ends. With a null `status`, it never answers. */
export async function startRecordingServer(status: number | null = 200) {
  const requests: { method?: string; headers: IncomingHttpHeaders; body: Buffer }[] = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await readBuffer(request) });
    if (status === null) return;
    response.statusCode = status;
    response.setHeader('Upload-Offset', '7').end('response body');
  });
  return { url: await listenOnFreePort(server), requests };
}

/** Accepts WebSockets until the test ends. `connection` resolves to the first one. */
export async function startSocketServer() {
  const server = createServer();
  const socketServer = new WebSocketServer({ server });
  onTestFinished(() => socketServer.clients.forEach((client) => client.terminate()));
  const connection = once(socketServer, 'connection') as Promise<[WebSocket, IncomingMessage]>;
  const serverUrl = await listenOnFreePort(server);
  return { serverUrl, socketUrl: serverUrl.replace('http', 'ws'), connection };
}
