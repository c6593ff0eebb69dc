import { galleryEndpoints, type DeletionList } from '@everyroll/contract/gallery';

import type { AccountScope } from '@/services/session/account-scope';

import type { GalleryCache } from './gallery-cache';

const STORAGE_KEY = 'gallery-deletion-checkpoint';

type Checkpoint = Pick<DeletionList, 'nextSince' | 'eventIds'>;

/** Evicts the items that were deleted, and the events that were left, since the last call. */
export async function synchronizeDeletions(
  { api, storage }: AccountScope,
  cache: GalleryCache,
  signal: AbortSignal,
): Promise<void> {
  const checkpoint = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? 'null',
  ) as Checkpoint | null;
  const { mediaIds, isTruncated, ...nextCheckpoint } = await api.callEndpoint(
    galleryEndpoints.listDeletions,
    { query: { since: checkpoint?.nextSince }, signal },
  );
  await (isTruncated ? cache.evictUnknownItems() : cache.evictItems(mediaIds));
  for (const eventId of checkpoint?.eventIds ?? []) {
    if (!nextCheckpoint.eventIds.includes(eventId)) await cache.evictEvent(eventId);
  }
  if (!signal.aborted) await storage.setItem(STORAGE_KEY, JSON.stringify(nextCheckpoint));
}
