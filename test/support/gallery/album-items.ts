import { randomUUID } from 'node:crypto';

import { runTransaction } from '@everyroll/backend/db/database';
import { media } from '@everyroll/backend/db/schema/media';
import { personTags } from '@everyroll/backend/db/schema/person-tags';
import { indexHashtags } from '@everyroll/backend/services/gallery/hashtag-index';
import { galleryEndpoints, type GalleryQueryInput } from '@everyroll/contract/gallery';

import { getTestTime, type TestUser } from '../fixtures';
import type { TestServer } from '../test-server';

export interface ItemFields extends Partial<Omit<typeof media.$inferInsert, 'capturedAt'>> {
  capturedAt?: string;
  taggedUserIds?: string[];
}

/** Inserts a processed item without files, which is much faster than an upload. Resolves to its id. */
export function insertItem(
  server: TestServer,
  event: { id: string; hostId: string },
  {
    taggedUserIds = [],
    capturedAt: captureTime = getTestTime('14:30'),
    ...fields
  }: ItemFields = {},
): Promise<string> {
  const id = randomUUID();
  const capturedAt = new Date(captureTime);
  const sharedFields = { eventId: event.id, capturedAt, createdAt: capturedAt };
  return runTransaction(server.context.database, async (transaction) => {
    await transaction.insert(media).values({
      ...sharedFields,
      id,
      uploaderId: event.hostId,
      deviceAssetId: id,
      contentHash: id,
      kind: 'photo',
      source: 'auto',
      mimeType: 'image/jpeg',
      bytes: 0,
      width: 640,
      height: 480,
      qualityScore: 0.5,
      moderation: 'ok',
      ...fields,
    });
    await indexHashtags(transaction, id);
    for (const userId of taggedUserIds) {
      await transaction
        .insert(personTags)
        .values({ ...sharedFields, mediaId: id, userId, confidence: 1 });
    }
    return id;
  });
}

/** Follows `nextCursor` to the end, and resolves to the ids of all pages. */
export async function listAllIds(
  user: TestUser,
  event: { id: string },
  query: GalleryQueryInput = {},
): Promise<string[]> {
  const request = { params: { id: event.id }, query };
  const { items, nextCursor: cursor } = await user.callEndpoint(
    galleryEndpoints.listMedia,
    request,
  );
  const laterIds = cursor ? await listAllIds(user, event, { ...query, offset: 0, cursor }) : [];
  return [...items.map((item) => item.id), ...laterIds];
}
