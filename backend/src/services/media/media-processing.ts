import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { runTransaction } from '../../db/database';
import { media } from '../../db/schema/media';
import { publishToUser } from '../live-updates';
import { taggingQueue } from '../tagging/tagging-queue';
import { updateMediaState } from './media-state';
import type { MediaJobPayload } from './processing-queues';
import { getMediaKey } from './storage-keys';

export async function processMedia(context: Context, { mediaId }: MediaJobPayload): Promise<void> {
  const { storage } = context;
  const photo = await storage.withLocalFile(
    getMediaKey(mediaId, 'original'),
    context.imaging.renderPhoto,
  );
  const moderation = await context.moderator.classifyImage(photo.moderationPixels);
  await storage.writeObject(getMediaKey(mediaId, 'preview'), photo.preview);
  await storage.writeObject(getMediaKey(mediaId, 'thumbnail'), photo.thumbnail);
  await runTransaction(context.database, async (transaction) => {
    const changes = { moderation, thumbhash: photo.thumbhash };
    const [item] = await updateMediaState(transaction, eq(media.id, mediaId), changes);
    if (!item) return;
    if (moderation === 'ok')
      await context.jobQueue.enqueueJob(transaction, taggingQueue, { mediaId });
    const { eventId, uploaderId } = item;
    await publishToUser(transaction, uploaderId, { type: 'media.changed', eventId, mediaId });
  });
}
