import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { unescape } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { withTemporaryFile } from '../temporary-directories';
import { sendS3Request, type S3Options, type S3Request } from './s3-requests';
import { readFileChunks, type ByteRange, type Storage } from './storage';

// The quotes in the ETags of a full page exceed the parser's limit on entities.
const xmlParser = new XMLParser({
  processEntities: false,
  parseTagValue: false,
  isArray: (name) => name === 'Contents',
});

const listingSchema = z.object({
  ListBucketResult: z.object({
    Contents: z.array(z.object({ Key: z.string() })).default([]),
    NextContinuationToken: z.string().optional(),
  }),
});

export function createS3Storage(options: S3Options): Storage {
  const sendRequest = (request: S3Request) => sendS3Request(options, request);

  async function readObject(key: string, range?: ByteRange): Promise<Readable> {
    const headers = range && { range: `bytes=${range.start}-${range.end}` };
    const { body } = await sendRequest({ method: 'GET', key, headers });
    return Readable.from(body ?? [], { objectMode: false });
  }

  async function* listKeys(prefix: string): AsyncGenerator<string> {
    const query: Record<string, string> = { 'list-type': '2', prefix: prefix && `${prefix}/` };
    do {
      const response = await sendRequest({ method: 'GET', key: '', query });
      const page = listingSchema.parse(xmlParser.parse(await response.text())).ListBucketResult;
      // Stores that keep real directories list the empty ones, with a trailing slash.
      yield* page.Contents.map(({ Key }) => unescape(Key)).filter((key) => !key.endsWith('/'));
      query['continuation-token'] = page.NextContinuationToken ?? '';
    } while (query['continuation-token']);
  }

  return {
    async writeObject(key, body) {
      if (body instanceof Uint8Array) {
        await sendRequest({ method: 'PUT', key, createBody: () => body });
        return;
      }
      // A PUT needs its length first. Unlike a multipart upload, it leaves nothing after a crash.
      await withTemporaryFile(body, async (filePath) => {
        const headers = { 'content-length': String((await stat(filePath)).size) };
        await sendRequest({
          method: 'PUT',
          key,
          headers,
          createBody: () => readFileChunks(filePath),
        });
      });
    },
    readObject,
    async getObjectSize(key) {
      const response = await sendRequest({
        method: 'HEAD',
        key,
        headers: { 'accept-encoding': 'identity' },
      });
      return response.ok ? Number(response.headers.get('content-length')) : null;
    },
    withLocalFile: async (key, operation) => withTemporaryFile(await readObject(key), operation),
    async deleteObjects(prefix) {
      if (prefix === '') throw new Error('deleteObjects requires a non-empty prefix');
      for await (const key of listKeys(prefix)) await sendRequest({ method: 'DELETE', key });
      await sendRequest({ method: 'DELETE', key: prefix });
    },
    listKeys,
  };
}
