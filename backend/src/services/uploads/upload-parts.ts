import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import {
  resumableUploads,
  uploadParts,
  type ResumableUploadRow,
  type UploadPartRow,
} from '../../db/schema/uploads';
import { NotFoundError, RequestError } from '../errors';
import { scheduleStorageDeletion } from '../storage-deletions';

/** A long request is committed in parts of this size, which bounds what a server crash loses. */
const PART_BYTES = 16 * 1024 ** 2;
const IDLE_LIFETIME_HOURS = 23;

export class UploadNotFoundError extends NotFoundError {
  constructor() {
    super('This upload has expired. Please send the file again.');
  }
}

export function getUploadPrefix(uploadId: string): string {
  return `uploads/${uploadId}`;
}

export function getPartKey(part: Pick<UploadPartRow, 'id' | 'uploadId'>): string {
  return `${getUploadPrefix(part.uploadId)}/${part.id}`;
}

export function getUploadExpiry(context: Context): Date {
  return addHours(context.clock.getDate(), IDLE_LIFETIME_HOURS);
}

export function isUnfinishedUpload(uploadId: string) {
  return and(eq(resumableUploads.id, uploadId), isNull(resumableUploads.mediaId));
}

function commitPart(context: Context, part: UploadPartRow): Promise<ResumableUploadRow> {
  return runTransaction(context.database, async (transaction) => {
    const [upload] = await transaction
      .update(resumableUploads)
      .set({
        receivedBytes: sql`greatest(${resumableUploads.receivedBytes}, ${part.endOffset})`,
        expiresAt: getUploadExpiry(context),
      })
      .where(isUnfinishedUpload(part.uploadId))
      .returning();
    if (!upload) throw new UploadNotFoundError();
    await transaction.insert(uploadParts).values(part);
    await scheduleStorageDeletion(transaction, [getUploadPrefix(upload.id)], upload.expiresAt);
    return upload;
  });
}

/** Stores `body` from `startOffset` on, and resolves to the updated upload. */
export async function writeParts(
  context: Context,
  upload: ResumableUploadRow,
  startOffset: number,
  body: AsyncIterable<Uint8Array>,
): Promise<ResumableUploadRow> {
  const chunks = body[Symbol.asyncIterator]();
  let nextChunk = await chunks.next();
  let offset = startOffset;

  async function* readUntil(endOffset: number) {
    while (!nextChunk.done && offset < endOffset) {
      offset += nextChunk.value.length;
      if (offset > upload.totalBytes) {
        throw new RequestError(413, 'too_large', 'The file is longer than its announced size.');
      }
      yield nextChunk.value;
      nextChunk = await chunks.next();
    }
  }

  let updatedUpload = upload;
  try {
    while (!nextChunk.done) {
      const part = { id: randomUUID(), uploadId: upload.id, startOffset: offset };
      await context.storage.writeObject(getPartKey(part), readUntil(offset + PART_BYTES));
      updatedUpload = await commitPart(context, { ...part, endOffset: offset });
    }
    return updatedUpload;
  } finally {
    await chunks.return?.();
  }
}

/** Yields the upload's first `byteCount` bytes, each once. */
export async function* readParts(
  { database, storage }: Context,
  uploadId: string,
  byteCount: number,
): AsyncGenerator<Uint8Array> {
  const parts = await database
    .select()
    .from(uploadParts)
    .where(eq(uploadParts.uploadId, uploadId))
    .orderBy(uploadParts.startOffset);
  let offset = 0;
  for (const part of parts) {
    const endOffset = Math.min(part.endOffset, byteCount);
    if (endOffset <= offset) continue;
    const storedBytes = await storage.getObjectSize(getPartKey(part));
    if (storedBytes !== part.endOffset - part.startOffset) break;
    const range = { start: offset - part.startOffset, end: endOffset - part.startOffset - 1 };
    yield* await storage.readObject(getPartKey(part), range);
    offset = endOffset;
  }
  if (offset < byteCount) throw new UploadNotFoundError();
}
