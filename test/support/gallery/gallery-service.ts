import type { LiveUpdate } from '@everyroll/contract/live';
import type { GalleryFilters } from '@everyroll/contract/gallery';
import { QueryClient } from '@tanstack/react-query';
import { asyncNoop } from 'es-toolkit';
import { onTestFinished } from 'vitest';

import { createEmitter } from '@/services/emitter';
import { startGalleryService } from '@/services/gallery/gallery-service';
import type { AccountScope } from '@/services/session/account-scope';

import { createMemoryStorage } from '../../../dev/stand-ins/storage';
import type { TestUser } from '../fixtures';

/** Runs the app's gallery service against the real API. The test delivers the live updates. */
export function startTestGallery(user: TestUser) {
  const liveUpdates = createEmitter<LiveUpdate>();
  const imageCache = { evictedKeys: [] as string[], clearCount: 0 };
  const network = { pageRequestCount: 0, beforeResponse: () => {} };
  const callEndpoint: TestUser['callEndpoint'] = async (endpoint, input) => {
    if (endpoint.path === '/events/:id/media') network.pageRequestCount += 1;
    const response = await user.callEndpoint(endpoint, input);
    network.beforeResponse();
    return response;
  };
  const scope = {
    api: { callEndpoint },
    queryClient: new QueryClient(),
    saveQueryCache: asyncNoop,
    storage: createMemoryStorage(),
    subscribeToLiveUpdates: liveUpdates.subscribe,
    device: {
      imageCache: {
        evictImages: async (keys: string[]) => void imageCache.evictedKeys.push(...keys),
        clearImages: async () => void (imageCache.clearCount += 1),
      },
    },
  };
  const service = startGalleryService(scope as unknown as AccountScope);
  onTestFinished(service.stop);

  async function openFeed(event: { id: string }, filters: GalleryFilters = {}) {
    const feed = service.createFeed(event.id, filters);
    const closeFeed = service.openFeed(feed);
    await feed.waitUntilIdle();
    const listIds = () => feed.store.getState().items.map((item) => item.id);
    async function scrollToItem(windowIndex: number) {
      const item = feed.store.getState().items.at(windowIndex);
      if (item) feed.setAnchor(item);
      await feed.waitUntilIdle();
    }
    return { ...feed, closeFeed, listIds, scrollToItem };
  }

  function announceAlbumChange(
    eventId: string,
    change: { addedIds?: string[]; removedIds?: string[] },
  ) {
    liveUpdates.emit({
      type: 'album.changed',
      eventId,
      mediaCount: 0,
      totalMediaCount: 0,
      addedIds: [],
      removedIds: [],
      ...change,
    });
  }

  return {
    service,
    storage: scope.storage,
    imageCache,
    network,
    openFeed,
    announceAlbumChange,
    emitUpdate: liveUpdates.emit,
  };
}
