import type { GalleryFilters, GalleryItem } from '@everyroll/contract/gallery';

import { createEmitter } from '@/services/emitter';
import { removeEventThumbnails } from '@/services/events/event-cache';
import type { AccountScope } from '@/services/session/account-scope';
import { hasFilters } from '@/stores/gallery-filter-store';

import { createFeedStore, removeItems } from './feed-store';
import { EMPTY_WINDOW } from './feed-window';
import { createGalleryFeed, type GalleryFeed } from './gallery-feed';
import { createGalleryItemQuery, GALLERY_ITEMS_KEY, removeFolderCovers } from './gallery-queries';
import { createOfflineWindows } from './offline-windows';

/** Every place where this device keeps gallery items: open feeds, queries and cached images. */
export function createGalleryCache(scope: AccountScope) {
  const { api, device, queryClient } = scope;
  const openFeeds = new Set<GalleryFeed>();
  const removedIds = new Set<string>();
  const evictions = createEmitter<string[]>();
  const offlineWindows = createOfflineWindows(scope);

  const listFeeds = (eventId: string) => [...openFeeds].filter((feed) => feed.eventId === eventId);

  /** Has no side effects; the feed loads and follows changes only while `openFeed` holds it. */
  function createFeed(eventId: string, filters: GalleryFilters): GalleryFeed {
    const cachedWindow = hasFilters(filters) ? undefined : offlineWindows.readWindow(eventId);
    return createGalleryFeed({ api, eventId, removedIds }, createFeedStore(filters, cachedWindow));
  }

  /** Returns the function that closes the feed. */
  function openFeed(feed: GalleryFeed): () => void {
    const unsubscribe = feed.store.subscribe((state, previousState) => {
      const isAlbumStart = state.isLoaded && !state.hasPrevious && !hasFilters(state.filters);
      if (isAlbumStart && state.items !== previousState.items) {
        offlineWindows.writeWindow(feed.eventId, state);
      }
    });
    openFeeds.add(feed);
    feed.open();
    return () => {
      unsubscribe();
      feed.close();
      openFeeds.delete(feed);
    };
  }

  function updateItem(mediaId: string, changes: Partial<GalleryItem>) {
    const applyChanges = (item: GalleryItem) =>
      item.id === mediaId ? { ...item, ...changes } : item;
    for (const { store } of openFeeds) {
      store.setState(({ items }) => ({ items: items.map(applyChanges) }));
    }
    const { queryKey } = createGalleryItemQuery(api, mediaId);
    queryClient.setQueryData(queryKey, (item) => item && applyChanges(item));
  }

  /** The lists change synchronously; the promise resolves once the images are evicted too. */
  async function evictItems(mediaIds: string[]): Promise<void> {
    if (mediaIds.length === 0) return;
    const evictedIds = new Set(mediaIds);
    for (const id of mediaIds) removedIds.add(id);
    for (const { store } of openFeeds) store.setState((state) => removeItems(state, evictedIds));
    offlineWindows.removeItems(evictedIds);
    removeFolderCovers(queryClient, evictedIds);
    removeEventThumbnails(queryClient, evictedIds);
    evictions.emit(mediaIds);
    void queryClient.resetQueries({
      queryKey: GALLERY_ITEMS_KEY,
      predicate: ({ queryKey }) => evictedIds.has(String(queryKey.at(-1))),
    });
    await device.imageCache?.evictImages(
      mediaIds.flatMap((id) => [`/media/${id}/thumb`, `/media/${id}/preview`]),
    );
  }

  /** For removals that cannot be listed one by one. */
  async function evictUnknownItems(): Promise<void> {
    offlineWindows.deleteAllWindows();
    await device.imageCache?.clearImages();
  }

  /** An open feed reloads its own window. */
  async function evictHiddenItems(signal: AbortSignal): Promise<void> {
    for (const eventId of offlineWindows.listEventIds()) {
      if (listFeeds(eventId).length === 0) await offlineWindows.removeHiddenItems(eventId, signal);
    }
  }

  async function evictEvent(eventId: string): Promise<void> {
    for (const feed of listFeeds(eventId))
      feed.store.setState({ ...EMPTY_WINDOW, isLoaded: false });
    offlineWindows.deleteWindow(eventId);
    await device.imageCache?.clearImages();
  }

  return {
    openFeeds,
    removedIds,
    offlineWindows,
    listFeeds,
    createFeed,
    openFeed,
    updateItem,
    evictItems,
    evictUnknownItems,
    evictHiddenItems,
    evictEvent,
    subscribeToEvictions: evictions.subscribe,
  };
}

export type GalleryCache = ReturnType<typeof createGalleryCache>;
