import type { ImageModeration } from '@everyroll/contract/images';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { imageSubmissions } from '../../db/schema/images';
import { UNLIMITED_RETRIES, type Queue } from '../../jobs/job-types';
import { scheduleStorageDeletion } from '../storage-deletions';
import { getImageObject, getImagePrefix } from './image-objects';
import { createAvatarOwner, createCoverOwner, type ImageOwner } from './image-owners';
import { replaceApprovedImage } from './image-removal';

export const imageModerationQueue: Queue<{ imageId: string }> = {
  name: 'moderate-image',
  retryLimit: UNLIMITED_RETRIES,
  retryDelaySeconds: 2,
};

function getOwner({ id, eventId, userId }: typeof imageSubmissions.$inferSelect): ImageOwner {
  if (eventId) return createCoverOwner(eventId);
  if (userId) return createAvatarOwner(userId);
  throw new Error(`Image submission ${id} has neither an eventId nor a userId`);
}

/** Rejects while the moderator is unavailable, which leaves the image pending for a retry. */
export async function moderateImage(
  context: Context,
  { imageId }: { imageId: string },
): Promise<void> {
  const { database, storage, imaging, moderator } = context;
  const isPending = and(
    eq(imageSubmissions.id, imageId),
    eq(imageSubmissions.moderation, 'pending'),
  );
  const [submission] = await database.select().from(imageSubmissions).where(isPending);
  if (!submission) return;

  const owner = getOwner(submission);
  const { moderationPixels } = await storage.withLocalFile(
    getImageObject(owner, imageId).key,
    (filePath) => imaging.renderImage(filePath, owner.targetSize),
  );
  const verdict = await moderator.classifyImage(moderationPixels);

  await runTransaction(database, async (transaction) => {
    await owner.lockRow(transaction);
    // The image may have been replaced or removed while it was classified.
    if ((await transaction.$count(imageSubmissions, isPending)) === 0) return;
    if (verdict === 'ok') {
      await transaction.delete(imageSubmissions).where(isPending);
      await replaceApprovedImage(context, transaction, owner, imageId);
    } else {
      await transaction.update(imageSubmissions).set({ moderation: 'blocked' }).where(isPending);
      const prefix = getImagePrefix(owner, imageId);
      await scheduleStorageDeletion(transaction, [prefix], context.clock.getDate());
    }
    await owner.publishChange(transaction);
  });
}

export async function getAvatarModeration(
  context: Context,
  userId: string,
): Promise<ImageModeration> {
  const [submission] = await context.database
    .select()
    .from(imageSubmissions)
    .where(eq(imageSubmissions.userId, userId));
  return submission?.moderation ?? null;
}
