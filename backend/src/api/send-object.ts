import { hash } from 'node:crypto';
import { Readable } from 'node:stream';

import { create as formatContentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { ByteRange, Storage } from '../integrations/storage/storage';
import { NotFoundError, RequestError } from '../services/errors';

export interface StoredObject {
  /** The content at a key must never change, because the ETag is derived from the key. */
  key: string;
  contentType: string;
  /** Makes the response a download with this file name. */
  fileName?: string;
}

function getRequestedRange(reply: FastifyReply, size: number, etag: string): ByteRange | undefined {
  const { range, 'if-range': ifRange = etag } = reply.request.headers;
  if (!range || ifRange !== etag) return undefined;
  const ranges = parseRange(size, range, { combine: true });
  if (ranges === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw new RequestError(416, 'range_not_satisfiable', 'That part of the file does not exist.');
  }
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

/** Streams a stored object, with support for conditional and range requests. */
export async function sendObject(
  storage: Storage,
  reply: FastifyReply,
  object: StoredObject,
): Promise<void> {
  const size = await storage.getObjectSize(object.key);
  if (size === null) throw new NotFoundError();

  const etag = `"${hash('sha1', `${object.key}:${size}`, 'base64url')}"`;
  // `no-cache` makes every reuse pass the access gate, so deletion and removal apply at once.
  reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' });
  if (reply.request.headers['if-none-match'] === etag) {
    await reply.code(304).send();
    return;
  }

  const range = getRequestedRange(reply, size, etag);
  // Fastify would answer HEAD by reading the whole object.
  const body =
    reply.request.method === 'HEAD'
      ? Readable.from([])
      : await storage.readObject(object.key, range);
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  if (object.fileName)
    reply.header('content-disposition', formatContentDisposition(object.fileName));
  await reply
    .type(object.contentType)
    .header('content-length', range ? range.end - range.start + 1 : size)
    .send(body);
}
