import { randomUUID } from 'node:crypto';

import type { UploadFields } from '@everyroll/contract/uploads';
import { addHours } from 'date-fns';

import type { Context } from '../../context';
import { runTransaction, type Transaction } from '../../db/database';
import type { MediaRow } from '../../db/schema/media';
import { inspectVideo } from '../../integrations/video/video-probe';
import type { MemberCaller } from '../access';
import { getMediaKey, getMediaPrefix } from '../media/storage-keys';
import {
  cancelStorageDeletion,
  deleteObjectsEarly,
  scheduleStorageDeletion,
} from '../storage-deletions';
import { insertMedia, type FileColumns } from './media-insertion';
import { storeOriginal } from './original-storage';

/** If the process dies during an upload, its file is purged after this time. */
const UNCOMMITTED_FILE_LIFETIME_HOURS = 23;

interface IngestRequest {
  caller: MemberCaller;
  fields: UploadFields;
  body: AsyncIterable<Uint8Array>;
  /** Runs in the transaction that inserts the item. */
  onInsert?: (transaction: Transaction, item: MediaRow) => Promise<void>;
}

async function receiveFile(
  context: Context,
  id: string,
  body: AsyncIterable<Uint8Array>,
): Promise<FileColumns> {
  const key = getMediaKey(id, 'original');
  const { format, contentHash, bytes } = await storeOriginal(context.storage, key, body);
  const { kind, mimeType } = format;
  const measurements = await context.storage.withLocalFile(key, async (filePath) =>
    kind === 'video'
      ? inspectVideo({ filePath, mimeType })
      : { ...(await context.imaging.inspectPhoto(filePath)), durationSec: null },
  );
  return { id, kind, mimeType, contentHash, bytes, ...measurements };
}

/** Resolves once the file is durable, and its row and processing job are committed. */
export async function ingestMedia(context: Context, request: IngestRequest): Promise<MediaRow> {
  const id = randomUUID();
  const prefix = getMediaPrefix(id);
  const purgeAt = addHours(context.clock.getDate(), UNCOMMITTED_FILE_LIFETIME_HOURS);
  await scheduleStorageDeletion(context.database, [prefix], purgeAt);
  let isCommitSent = false;
  try {
    const file = await receiveFile(context, id, request.body);
    return await runTransaction(context.database, async (transaction) => {
      await cancelStorageDeletion(transaction, prefix);
      const item = await insertMedia(context, transaction, { ...request, file });
      await request.onInsert?.(transaction, item);
      isCommitSent = true;
      return item;
    });
  } catch (error) {
    // A COMMIT whose reply was lost may have succeeded, and then the file must stay.
    if (!isCommitSent) await deleteObjectsEarly(context, prefix);
    throw error;
  }
}
