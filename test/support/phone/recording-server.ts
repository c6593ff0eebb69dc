import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/** Records requests until the test ends. With a null `status`, it never answers. */
export async function startRecordingServer(status: number | null = 200) {
  const requests: { method?: string; headers: IncomingHttpHeaders; body: Buffer }[] = [];
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    requests.push({ method, headers, body: await readBuffer(request) });
    if (status !== null) response.writeHead(status, { 'Upload-Offset': '7' }).end('response body');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`, requests };
}
