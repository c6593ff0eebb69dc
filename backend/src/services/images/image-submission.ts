import { HOUR_MS } from '@everyroll/contract/limits';
import { addHours } from 'date-fns';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { imageSubmissions } from '../../db/schema/images';
import { UndecodableMediaError } from '../../integrations/undecodable-media-error';
import type { Caller } from '../access';
import { NotFoundError, RequestError } from '../errors';
import { consumeRateLimit, type RateLimit } from '../rate-limits';
import { cancelStorageDeletion, scheduleStorageDeletion } from '../storage-deletions';
import { imageModerationQueue } from './image-moderation';
import { getImageObject, getImagePrefix } from './image-objects';
import type { ImageOwner } from './image-owners';
import { deleteSubmission } from './image-removal';

const SUBMISSION_LIMIT: RateLimit = { name: 'image-submissions', maxCount: 60, windowMs: HOUR_MS };
/** If the process dies before the commit, the files are purged after this time. */
const UNCOMMITTED_FILE_LIFETIME_HOURS = 1;

/** Resolves to a JPEG without metadata. The upload, which may hold a location, is not kept. */
async function renderUpload(
  { storage, imaging }: Context,
  owner: ImageOwner,
  imageId: string,
  content: Uint8Array,
): Promise<Uint8Array> {
  const uploadKey = `${getImagePrefix(owner, imageId)}/upload`;
  try {
    await storage.writeObject(uploadKey, content);
    const { jpeg } = await storage.withLocalFile(uploadKey, (filePath) =>
      imaging.renderImage(filePath, owner.targetSize),
    );
    return jpeg;
  } catch (error) {
    if (!(error instanceof UndecodableMediaError)) throw error;
    throw new RequestError(
      415,
      'unsupported_media',
      'This file is not a photo that Everyroll can read.',
    );
  } finally {
    await storage.deleteObjects(uploadKey);
  }
}

/** Stores a cover or avatar for moderation. The previous image stays until this one passes. */
export async function submitImage(
  context: Context,
  caller: Caller,
  owner: ImageOwner,
  content: Uint8Array,
) {
  await consumeRateLimit(context, SUBMISSION_LIMIT, caller.userId);
  const imageId = crypto.randomUUID();
  const prefix = getImagePrefix(owner, imageId);
  const purgeAt = addHours(context.clock.getDate(), UNCOMMITTED_FILE_LIFETIME_HOURS);
  await scheduleStorageDeletion(context.database, [prefix], purgeAt);
  const jpeg = await renderUpload(context, owner, imageId, content);
  await context.storage.writeObject(getImageObject(owner, imageId).key, jpeg);

  await runTransaction(context.database, async (transaction) => {
    if (!(await owner.lockRow(transaction))) throw new NotFoundError();
    await deleteSubmission(context, transaction, owner);
    await transaction.insert(imageSubmissions).values({ id: imageId, [owner.column]: owner.id });
    await cancelStorageDeletion(transaction, prefix);
    await context.jobQueue.enqueueJob(transaction, imageModerationQueue, { imageId });
    await owner.publishChange(transaction);
  });
  return { moderation: 'pending' } as const;
}
