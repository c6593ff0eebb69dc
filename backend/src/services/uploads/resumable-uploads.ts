import { buffer } from 'node:stream/consumers';

import { OFFSET_MISMATCH_CODE, type UploadFields } from '@everyroll/contract/uploads';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { getSingleRow, runTransaction } from '../../db/database';
import { resumableUploads, type ResumableUploadRow } from '../../db/schema/uploads';
import { FORMAT_SAMPLE_BYTES } from '../../integrations/formats/format-detection';
import type { MemberCaller } from '../access';
import { RequestError } from '../errors';
import { deleteObjectsEarly, scheduleStorageDeletion } from '../storage-deletions';
import { ingestMedia } from './ingest';
import { getSupportedFormat } from './original-storage';
import { assertReservable } from './quotas';
import { assertUploadAllowed, assertWithinSizeLimit } from './upload-checks';
import { EmptyFileError, throwUploadError } from './upload-errors';
import {
  getUploadExpiry,
  getUploadPrefix,
  isUnfinishedUpload,
  readParts,
  UploadNotFoundError,
  writeParts,
} from './upload-parts';

interface Chunk {
  uploadId: string;
  offset: number;
  body: AsyncIterable<Uint8Array>;
}

/**
 * A tus client takes an offset equal to the length as its acknowledgement. Until the item is
 * committed, the last byte therefore counts as missing, and sending it again retries the commit.
 */
export function getResumeOffset(upload: ResumableUploadRow): number {
  return upload.mediaId ? upload.totalBytes : Math.min(upload.receivedBytes, upload.totalBytes - 1);
}

function isUploadOf({ event, userId }: MemberCaller) {
  return and(eq(resumableUploads.userId, userId), eq(resumableUploads.eventId, event.id));
}

async function discardUploads(context: Context, condition: SQL | undefined): Promise<void> {
  const uploads = await context.database.delete(resumableUploads).where(condition).returning();
  for (const { id } of uploads) await deleteObjectsEarly(context, getUploadPrefix(id));
}

/** Replaces the caller's unfinished upload of the same asset, if there is one. */
export async function createUpload(
  context: Context,
  caller: MemberCaller,
  fields: UploadFields,
  totalBytes: number,
): Promise<ResumableUploadRow> {
  await assertUploadAllowed(context, caller, fields, totalBytes);
  if (totalBytes === 0) throw new EmptyFileError();
  const isSameAsset = sql`${resumableUploads.fields} ->> 'deviceAssetId' = ${fields.deviceAssetId}`;
  await discardUploads(
    context,
    and(isUploadOf(caller), isNull(resumableUploads.mediaId), isSameAsset),
  );
  await assertReservable(context, caller.membership, totalBytes);

  return runTransaction(context.database, async (transaction) => {
    const owner = { eventId: caller.event.id, userId: caller.userId };
    const upload = await transaction
      .insert(resumableUploads)
      .values({ ...owner, fields, totalBytes, expiresAt: getUploadExpiry(context) })
      .returning()
      .then(getSingleRow);
    await scheduleStorageDeletion(transaction, [getUploadPrefix(upload.id)], upload.expiresAt);
    return upload;
  });
}

async function findUpload(context: Context, caller: MemberCaller, uploadId: string) {
  const isUnexpired = gt(resumableUploads.expiresAt, context.clock.getDate());
  const [upload] = await context.database
    .select()
    .from(resumableUploads)
    .where(and(eq(resumableUploads.id, uploadId), isUploadOf(caller), isUnexpired));
  return upload;
}

export async function getUpload(
  context: Context,
  caller: MemberCaller,
  uploadId: string,
): Promise<ResumableUploadRow> {
  const upload = await findUpload(context, caller, uploadId);
  if (!upload) throw new UploadNotFoundError();
  return upload;
}

async function finishUpload(
  context: Context,
  caller: MemberCaller,
  upload: ResumableUploadRow,
): Promise<ResumableUploadRow> {
  const item = await ingestMedia(context, {
    caller,
    fields: upload.fields,
    body: readParts(context, upload.id, upload.totalBytes),
    async onInsert(transaction, { id: mediaId }) {
      const { rowCount } = await transaction
        .update(resumableUploads)
        .set({ mediaId })
        .where(isUnfinishedUpload(upload.id));
      if (rowCount === 0) throw new UploadNotFoundError();
    },
  });
  await deleteObjectsEarly(context, getUploadPrefix(upload.id));
  return { ...upload, mediaId: item.id };
}

async function receiveChunk(
  context: Context,
  caller: MemberCaller,
  upload: ResumableUploadRow,
  chunk: Chunk,
) {
  const updatedUpload = await writeParts(context, upload, chunk.offset, chunk.body);
  const { receivedBytes, totalBytes } = updatedUpload;
  if (receivedBytes === totalBytes) return finishUpload(context, caller, updatedUpload);
  if (chunk.offset < FORMAT_SAMPLE_BYTES && receivedBytes >= FORMAT_SAMPLE_BYTES) {
    const sample = await buffer(readParts(context, upload.id, FORMAT_SAMPLE_BYTES));
    assertWithinSizeLimit((await getSupportedFormat(sample)).kind, totalBytes);
  }
  return updatedUpload;
}

/** Stores a chunk, and ingests the file once it is complete. A refusal discards the upload. */
export async function appendToUpload(
  context: Context,
  caller: MemberCaller,
  chunk: Chunk,
): Promise<ResumableUploadRow> {
  const upload = await getUpload(context, caller, chunk.uploadId);
  if (upload.mediaId) return upload;
  if (chunk.offset !== getResumeOffset(upload)) {
    throw new RequestError(409, OFFSET_MISMATCH_CODE, 'The upload continues at another offset.');
  }
  try {
    return await receiveChunk(context, caller, upload, chunk).catch(throwUploadError);
  } catch (error) {
    const isRefusal = error instanceof RequestError && error.status < 500;
    if (isRefusal) {
      await context.database.delete(resumableUploads).where(isUnfinishedUpload(upload.id));
      await deleteObjectsEarly(context, getUploadPrefix(upload.id));
    }
    // A client that timed out may have finished the upload with another request meanwhile.
    const currentUpload = await findUpload(context, caller, upload.id);
    if (currentUpload?.mediaId) return currentUpload;
    throw error;
  }
}

export async function cancelUpload(
  context: Context,
  caller: MemberCaller,
  uploadId: string,
): Promise<void> {
  const { id } = await getUpload(context, caller, uploadId);
  await discardUploads(context, eq(resumableUploads.id, id));
}

/** Their parts are purged by the deletion that is scheduled for the same time. */
export async function deleteExpiredUploads({ database, clock }: Context): Promise<void> {
  await database.delete(resumableUploads).where(lte(resumableUploads.expiresAt, clock.getDate()));
}
