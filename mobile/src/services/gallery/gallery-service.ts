import type { EventResource, LiveUpdate } from '@everyroll/contract/live';
import type { QueryKey } from '@tanstack/react-query';
import { pick, throttle } from 'es-toolkit';

import { NetworkError } from '@/services/api/api-error';
import { deleteMedia } from '@/services/api/media-deletion';
import { queryKeys } from '@/services/api/query-keys';
import type { AccountScope } from '@/services/session/account-scope';
import { galleryFilterStore, hasFilters } from '@/stores/gallery-filter-store';

import { synchronizeDeletions } from './deletion-sync';
import type { FeedState } from './feed-store';
import { createGalleryCache } from './gallery-cache';
import { GALLERY_ITEMS_KEY, OWN_MEDIA_KEY, removeOwnItems } from './gallery-queries';

const OWN_MEDIA_REFETCH_INTERVAL_MS = 3000;

function dependsOnResource({ filters }: FeedState, resource: EventResource): boolean {
  if (resource === 'folders') return filters.folder !== undefined;
  if (resource === 'filters') return filters.person !== undefined || filters.q !== undefined;
  return resource === 'subEvents';
}

/** A change can add an item to a filtered feed, but only alters the items of an unfiltered one. */
function dependsOnItem({ filters, items }: FeedState, mediaId: string): boolean {
  return hasFilters(filters) || items.some(({ id }) => id === mediaId);
}

/** A failed eviction is repeated at the next connection, because its checkpoint was not saved. */
function logEvictionFailure(error: unknown) {
  if (!(error instanceof NetworkError)) console.warn('Evicting deleted media failed', error);
}

/** Keeps the gallery's caches in step with live updates, whether or not a gallery is on screen. */
export function startGalleryService(scope: AccountScope) {
  const { api, queryClient } = scope;
  const cache = createGalleryCache(scope);
  const stopController = new AbortController();
  const invalidateKey = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });
  const refetchOwnMedia = throttle(
    () => invalidateKey(OWN_MEDIA_KEY),
    OWN_MEDIA_REFETCH_INTERVAL_MS,
  );

  async function applyUpdate(update: LiveUpdate): Promise<void> {
    const feeds = 'eventId' in update ? cache.listFeeds(update.eventId) : [...cache.openFeeds];
    switch (update.type) {
      case 'ready':
      case 'membership.started':
      case 'album.reset':
        // Hidden items may have returned without being announced.
        cache.removedIds.clear();
        if (update.type === 'album.reset') cache.offlineWindows.deleteWindow(update.eventId);
        for (const feed of feeds) void feed.refresh();
        invalidateKey(GALLERY_ITEMS_KEY);
        await synchronizeDeletions(scope, cache, stopController.signal);
        return cache.evictHiddenItems(stopController.signal);
      case 'album.changed':
        for (const id of update.addedIds) cache.removedIds.delete(id);
        for (const feed of feeds) feed.announceChanges(update.addedIds);
        refetchOwnMedia();
        if (update.removedIds.length === 0) return;
        invalidateKey(queryKeys.getResourceKey(update.eventId, 'folders'));
        return cache.evictItems(update.removedIds);
      case 'media.changed':
        for (const feed of feeds) {
          if (feed.isLoading() || dependsOnItem(feed.store.getState(), update.mediaId)) {
            feed.announceChanges([update.mediaId]);
          }
        }
        refetchOwnMedia();
        return invalidateKey([...GALLERY_ITEMS_KEY, update.mediaId]);
      case 'resource.changed':
        for (const feed of feeds) {
          if (dependsOnResource(feed.store.getState(), update.resource)) feed.scheduleRefresh();
        }
        return;
      case 'membership.ended':
        invalidateKey(GALLERY_ITEMS_KEY);
        return cache.evictEvent(update.eventId);
    }
  }

  const unsubscribe = scope.subscribeToLiveUpdates((update) => {
    applyUpdate(update).catch(logEvictionFailure);
  });

  async function deleteItem(mediaId: string): Promise<void> {
    await deleteMedia(api, mediaId);
    removeOwnItems(queryClient, new Set([mediaId]));
    cache.evictItems([mediaId]).catch(logEvictionFailure);
  }

  function stop(): Promise<void> {
    unsubscribe();
    stopController.abort();
    refetchOwnMedia.cancel();
    for (const feed of cache.openFeeds) feed.close();
    galleryFilterStore.setState({}, true);
    return Promise.resolve();
  }

  return {
    ...pick(cache, ['createFeed', 'openFeed', 'listFeeds', 'updateItem', 'subscribeToEvictions']),
    deleteItem,
    runBackgroundWork: () =>
      synchronizeDeletions(scope, cache, stopController.signal).catch(logEvictionFailure),
    stop,
  };
}
