import { stat } from 'node:fs/promises';
import { Readable } from 'node:stream';

import { AwsV4Signer } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { withTemporaryFile } from '../temporary-directories';
import { readFileChunks, type ByteRange, type Storage } from './storage';

export interface S3Options {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Uint8Array | AsyncIterable<Uint8Array>;
}

// Keys contain no character that XML escapes.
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

async function createResponseError({ method, key }: S3Request, response: Response): Promise<Error> {
  const description = await response.text();
  const error = new Error(`S3 ${method} "${key}" failed with ${response.status}: ${description}`);
  const isFull = response.status === 507 || description.includes('QuotaExceeded');
  return isFull ? Object.assign(error, { code: 'ENOSPC' }) : error;
}

export function createS3Storage({ bucketUrl, ...credentials }: S3Options): Storage {
  async function sendRequest(request: S3Request): Promise<Response> {
    const { method, key, query, body } = request;
    const encodedKey = key.split('/').map(encodeURIComponent).join('/');
    const url = `${bucketUrl.replace(/\/$/, '')}/${encodedKey}?${new URLSearchParams(query).toString()}`;
    const signer = new AwsV4Signer({
      ...credentials,
      service: 's3',
      method,
      url,
      headers: request.headers,
    });
    const { headers } = await signer.sign();
    // While redirects are allowed, fetch keeps a copy of the whole body in memory to resend it.
    const options = { method, headers, body, duplex: 'half', redirect: 'error', window: null };
    const response = await fetch(url, options as RequestInit);
    const isAbsent = response.status === 404 && (method === 'HEAD' || method === 'DELETE');
    if (!response.ok && !isAbsent) throw await createResponseError(request, response);
    if (method !== 'GET') await response.arrayBuffer();
    return response;
  }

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
      yield* page.Contents.map(({ Key }) => Key).filter((key) => !key.endsWith('/'));
      query['continuation-token'] = page.NextContinuationToken ?? '';
    } while (query['continuation-token']);
  }

  return {
    async writeObject(key, body) {
      if (body instanceof Uint8Array) {
        await sendRequest({ method: 'PUT', key, body });
        return;
      }
      // A PUT needs its length first. Unlike a multipart upload, it leaves nothing after a crash.
      await withTemporaryFile(body, async (filePath) => {
        const headers = { 'content-length': String((await stat(filePath)).size) };
        await sendRequest({ method: 'PUT', key, headers, body: readFileChunks(filePath) });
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
