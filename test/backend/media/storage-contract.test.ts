import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PassThrough, Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import type { Storage } from '@everyroll/backend/integrations/storage/storage';
import { MEDIA_ID_HEADER } from '@everyroll/contract/uploads';
import { chunk, range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { createEventWithGuest, waitUntilProcessed } from '../../support/fixtures';
import { downloadFile, listStoredKeys, sendChunk, startUpload } from '../../support/media/requests';
import { hasS3Store, s3Variables } from '../../support/media/s3-variables';
import { createVideo } from '../../support/media/video-files';
import { startTestServer, type TestServer } from '../../support/test-server';

const S3_PAGE_SIZE = 1000;
const CONTENT = Buffer.from('0123456789');

function defineContractTests(variables: Record<string, string>, listedKeyCount: number) {
  const prefix = `contract/${randomUUID()}`;
  const key = `${prefix}/object`;
  let server: TestServer;
  let storage: Storage;
  beforeAll(async () => {
    server = await startTestServer({ variables });
    storage = server.context.storage;
  });
  afterEach(() => storage.deleteObjects(prefix));
  afterAll(() => server.stop());

  test('a streamed object is read back whole', async () => {
    const chunks = [randomBytes(300_000), randomBytes(1)];

    await storage.writeObject(key, Readable.from(chunks));

    expect((await buffer(await storage.readObject(key))).equals(Buffer.concat(chunks))).toBe(true);
  });

  test.each([0, 100_000])('the size of an object of %i equal bytes is reported', async (size) => {
    await storage.writeObject(key, Buffer.alloc(size, 'a'));

    expect(await storage.getObjectSize(key)).toBe(size);
  });

  test('a range includes both of its ends', async () => {
    await storage.writeObject(key, CONTENT);

    expect(await text(await storage.readObject(key, { start: 2, end: 4 }))).toBe('234');
  });

  test('a second write replaces the object', async () => {
    await storage.writeObject(key, CONTENT);
    await storage.writeObject(key, Buffer.from('new'));

    expect(await text(await storage.readObject(key))).toBe('new');
  });

  test('a missing object has no size and cannot be read', async () => {
    expect(await storage.getObjectSize(key)).toBeNull();
    await expect(storage.readObject(key)).rejects.toThrow();
  });

  test('a write whose body fails leaves no object', async () => {
    async function* readFailingBody() {
      yield CONTENT;
      throw new Error('Connection lost');
    }

    await expect(storage.writeObject(key, readFailingBody())).rejects.toThrow('Connection lost');

    expect(await listStoredKeys(server, prefix)).toEqual([]);
  });

  test('a write that finishes leaves nothing of an earlier one that has stalled', async () => {
    const stalledBody = new PassThrough();
    const stalledWrite = storage.writeObject(key, stalledBody);
    stalledBody.write(CONTENT);
    await expect.poll(() => stalledBody.readableLength).toBe(0);

    await storage.writeObject(key, CONTENT);

    expect(await listStoredKeys(server, prefix)).toEqual([key]);
    stalledBody.end();
    await expect(stalledWrite).resolves.toBeUndefined();
  });

  test('an object can be read as a local file', async () => {
    await storage.writeObject(key, CONTENT);

    expect(await storage.withLocalFile(key, (filePath) => readFile(filePath))).toEqual(CONTENT);
  });

  test('a prefix matches whole segments only', async () => {
    for (const name of ['a/1', 'a/b/2', 'ab/3'])
      await storage.writeObject(`${prefix}/${name}`, CONTENT);

    await storage.deleteObjects(`${prefix}/a`);

    expect(await listStoredKeys(server, prefix)).toEqual([`${prefix}/ab/3`]);
  });

  test('an object is deleted by its own key, any number of times', async () => {
    await storage.writeObject(key, CONTENT);

    await storage.deleteObjects(key);
    await storage.deleteObjects(key);

    expect(await storage.getObjectSize(key)).toBeNull();
  });

  test('a listing of the whole store is complete', async () => {
    const keys = range(listedKeyCount).map((index) => `${prefix}/${index}`);
    for (const batch of chunk(keys, 50))
      await Promise.all(batch.map((name) => storage.writeObject(name, Buffer.of())));

    const listedKeys = await listStoredKeys(server);

    expect(listedKeys.filter((name) => name.startsWith(prefix))).toEqual(keys.sort());
  });

  test('a video that arrives in two chunks is processed and shared', async () => {
    const { host, guest, event } = await createEventWithGuest(server);
    const content = await createVideo();
    const uploadPath = await startUpload(guest, event, content.length, { kind: 'video' });
    await sendChunk(guest, uploadPath, 0, content.subarray(0, 1000));

    const headers = await sendChunk(guest, uploadPath, 1000, content.subarray(1000));

    const item = await waitUntilProcessed(guest, headers.get(MEDIA_ID_HEADER) ?? '');
    expect(await downloadFile(guest, item.storagePath)).toEqual(content);
    expect(await downloadFile(host, item.storagePath)).toHaveLength(content.length);
  });
}

describe('disk storage', () => defineContractTests({}, 3));
describe.skipIf(!hasS3Store)('S3 storage', () =>
  defineContractTests(s3Variables, S3_PAGE_SIZE + 1),
);
