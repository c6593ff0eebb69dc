import { galleryEndpoints } from '@everyroll/contract/gallery';
import { difference } from 'es-toolkit';

import { queryKeys } from '@/services/api/query-keys';
import { removeListedEvent } from '@/services/events/event-cache';
import type { AccountScope } from '@/services/session/account-scope';
import { createVersionedStorage } from '@/services/versioned-storage';

import type { GalleryCache } from './gallery-cache';

const CHECKPOINT_KEY = 'deletion-checkpoint';

const checkpointSchema = galleryEndpoints.listDeletions.response.pick({
  nextSince: true,
  eventIds: true,
});

/** Evicts the items that were deleted, and the events that were left, since the last call. */
export async function synchronizeDeletions(
  scope: AccountScope,
  cache: GalleryCache,
  signal: AbortSignal,
): Promise<void> {
  const { api, queryClient } = scope;
  const storage = createVersionedStorage(scope.storage, 'gallery:');
  const checkpoint = await storage.readValue(CHECKPOINT_KEY, checkpointSchema);
  const { mediaIds, isTruncated, ...nextCheckpoint } = await api.callEndpoint(
    galleryEndpoints.listDeletions,
    { query: { since: checkpoint?.nextSince }, signal },
  );
  await (isTruncated ? cache.evictUnknownItems() : cache.evictItems(mediaIds));
  for (const eventId of difference(checkpoint?.eventIds ?? [], nextCheckpoint.eventIds)) {
    removeListedEvent(queryClient, eventId);
    queryClient.removeQueries({ queryKey: queryKeys.getEventKey(eventId), type: 'inactive' });
    await cache.evictEvent(eventId);
  }
  // The evictions are stored first, because the next request will not list them again.
  await scope.saveQueryCache();
  if (!signal.aborted) await storage.writeValue(CHECKPOINT_KEY, nextCheckpoint);
}
