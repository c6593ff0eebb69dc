import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { createS3Storage } from '@everyroll/backend/integrations/storage/s3-storage';
import { expect, onTestFinished, test } from 'vitest';

/** Starts a store that gives `answers` in order and then 200, and records each request's body. */
async function startScriptedStore(answers: (number | 'reset')[]) {
  const bodies: string[] = [];
  const server = createServer(async (request, response) => {
    const answer = answers[bodies.push(await text(request)) - 1] ?? 200;
    if (answer === 'reset') request.socket.destroy();
    else response.writeHead(answer).end('content');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const storage = createS3Storage({
    bucketUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/bucket`,
    region: 'us-east-1',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  });
  return { storage, bodies };
}

test('a read outlasts a throttled request and a reset connection', async () => {
  const { storage } = await startScriptedStore([503, 'reset']);

  expect(await text(await storage.readObject('key'))).toBe('content');
});

test('a streamed write sends its whole body again after a server error', async () => {
  const { storage, bodies } = await startScriptedStore([500]);

  await storage.writeObject('key', Readable.from([Buffer.from('photo')]));

  expect(bodies).toEqual(['photo', 'photo']);
});

test.each([403, 507])('a write that is refused with %i is not repeated', async (status) => {
  const { storage } = await startScriptedStore([status]);

  await expect(storage.writeObject('key', Buffer.of(1))).rejects.toThrow(`failed with ${status}`);
});
