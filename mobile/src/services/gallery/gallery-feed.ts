import { MAX_LOOKUP_ID_COUNT, type GalleryItem } from '@everyroll/contract/gallery';
import { noop, throttle, union } from 'es-toolkit';

import { isClientError } from '@/services/api/api-error';

import { createFeedLoader, type FeedSource } from './feed-loader';
import { getAnchorIndex, type FeedStore } from './feed-store';

const PREFETCH_COUNT_BEFORE = 45;
const PREFETCH_COUNT_AFTER = 100;
const CHANGE_INTERVAL_MS = 750;
const REFRESH_INTERVAL_MS = 2000;
const RETRY_DELAY_MS = 10_000;

/**
 * A live, bounded window onto an album. It is not an infinite query, because such a query refetches
 * every page after a change and overwrites the live updates that arrive during a fetch.
 */
export function createGalleryFeed(source: FeedSource, store: FeedStore) {
  const loader = createFeedLoader(source, store);
  let isOpen = false;
  let isStale = true;
  let jumpIndex: number | null = null;
  let announcedIds: string[] = [];
  let changedIds: string[] = [];
  let activeRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** The counts only label the scrubber and the viewer, so a failure keeps the previous ones. */
  function refreshCounts() {
    loader.loadTimeline().catch(noop);
  }

  /** Starts the most urgent request, or returns null when the window is current and large enough. */
  function startNextRequest(): Promise<void> | null {
    if (!isOpen) return null;
    if (jumpIndex !== null) {
      const request = loader.loadAtIndex(jumpIndex);
      jumpIndex = null;
      return request;
    }
    const state = store.getState();
    const canShowDeferredItems = state.anchorItem === null && !state.isPaused;
    if (isStale || (canShowDeferredItems && state.deferredIds.length > 0)) {
      isStale = false;
      return loader.reloadWindow().then(refreshCounts);
    }
    if (changedIds.length > 0) return loader.loadChanges(changedIds.splice(0, MAX_LOOKUP_ID_COUNT));
    const anchorIndex = getAnchorIndex(state);
    if (state.hasNext && state.items.length - anchorIndex < PREFETCH_COUNT_AFTER) {
      return loader.loadAdjacentPage('forward');
    }
    const isNearWindowStart = state.hasPrevious && anchorIndex < PREFETCH_COUNT_BEFORE;
    return isNearWindowStart ? loader.loadAdjacentPage('backward') : null;
  }

  async function runRequests(firstRequest: Promise<void>) {
    clearTimeout(retryTimer);
    try {
      let request: Promise<void> | null = firstRequest;
      while (request) {
        await request;
        store.setState({ error: null });
        request = startNextRequest();
      }
    } catch (error) {
      isStale = true;
      store.setState({ error });
      if (isOpen && !isClientError(error)) {
        retryTimer = setTimeout(() => void synchronize(), RETRY_DELAY_MS);
      }
    } finally {
      activeRun = null;
    }
  }

  /** Runs the outstanding requests one at a time. Never rejects: a failure goes into the store. */
  async function synchronize(): Promise<void> {
    const request = activeRun ? null : startNextRequest();
    if (request) activeRun = runRequests(request);
    await activeRun;
  }

  const loadAnnouncedItems = throttle(() => {
    changedIds = union(changedIds, announcedIds);
    announcedIds = [];
    void synchronize();
  }, CHANGE_INTERVAL_MS);

  function refresh(): Promise<void> {
    isStale = true;
    return synchronize();
  }

  return {
    eventId: source.eventId,
    store,
    refresh,
    scheduleRefresh: throttle(() => void refresh(), REFRESH_INTERVAL_MS),
    refreshCounts,
    isLoading: () => activeRun !== null,
    waitUntilIdle: () => activeRun ?? Promise.resolve(),
    open() {
      isOpen = true;
      void refresh();
    },
    close() {
      isOpen = false;
      loadAnnouncedItems.cancel();
      clearTimeout(retryTimer);
    },
    announceChanges(mediaIds: string[]) {
      if (mediaIds.length === 0) return;
      announcedIds.push(...mediaIds);
      loadAnnouncedItems();
    },
    setAnchor(item: GalleryItem) {
      const state = store.getState();
      const isAtStart = !state.hasPrevious && item.id === state.items[0]?.id;
      const anchorItem = isAtStart ? null : item;
      if (anchorItem?.id === state.anchorItem?.id) return;
      store.setState({ anchorItem });
      if (!state.error) void synchronize();
    },
    setPaused(isPaused: boolean) {
      store.setState({ isPaused });
      void synchronize();
    },
    /** Moves to `index` in the whole list, without loading the items in between. */
    jumpToIndex(index: number) {
      jumpIndex = index;
      void synchronize();
    },
  };
}

export type GalleryFeed = ReturnType<typeof createGalleryFeed>;
