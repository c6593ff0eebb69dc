import type { GalleryFilters, GalleryItem, Timeline } from '@everyroll/contract/gallery';
import { partition, union } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { EMPTY_WINDOW, findItemIndex, mergeItems, type FeedWindow } from './feed-window';

/** More tiles than the largest screen shows. */
const MAX_VISIBLE_ITEM_COUNT = 80;

export interface FeedState extends FeedWindow {
  filters: GalleryFilters;
  /** False until items have come from the server or the offline cache. */
  isLoaded: boolean;
  error: unknown;
  /** The first item on screen, around which the window is kept; null at the start of the list. */
  anchorItem: GalleryItem | null;
  /** Increases whenever the list must scroll to `anchorItem`. */
  jumpCount: number;
  /** New items that are not shown yet, because inserting them would move the tiles on screen. */
  deferredIds: string[];
  /** Defers new items at the start of the list too. */
  isPaused: boolean;
  /** The last count from the server, adjusted for the changes seen since. */
  serverCount: number;
  days: Timeline['days'];
}

export function createFeedStore(filters: GalleryFilters, cachedWindow?: FeedWindow) {
  return createStore<FeedState>(() => ({
    ...(cachedWindow ?? EMPTY_WINDOW),
    filters,
    isLoaded: cachedWindow !== undefined,
    error: null,
    anchorItem: null,
    jumpCount: 0,
    deferredIds: [],
    isPaused: false,
    serverCount: 0,
    days: [],
  }));
}

export type FeedStore = ReturnType<typeof createFeedStore>;

/** The anchor's index within `state.items`. */
export function getAnchorIndex({ items, anchorItem, filters }: FeedState): number {
  return anchorItem ? findItemIndex(items, anchorItem, filters.sort) : 0;
}

export function getTotalCount({ startIndex, items, hasNext, serverCount }: FeedState): number {
  const knownCount = startIndex + items.length;
  return hasNext ? Math.max(serverCount, knownCount) : knownCount;
}

function replaceItems(state: FeedState, items: GalleryItem[]) {
  return { items, serverCount: state.serverCount + items.length - state.items.length };
}

export function removeItems(state: FeedState, mediaIds: Set<string>): Partial<FeedState> {
  const items = state.items.filter(({ id }) => !mediaIds.has(id));
  return {
    ...(items.length < state.items.length && replaceItems(state, items)),
    ...(items.length === 0 && !state.hasPrevious && { anchorItem: null }),
    deferredIds: state.deferredIds.filter((id) => !mediaIds.has(id)),
  };
}

/** Applies new and changed items, and defers the new ones that would move the tiles on screen. */
export function receiveItems(state: FeedState, receivedItems: GalleryItem[]): Partial<FeedState> {
  const { items, filters } = state;
  const isPositionFixed = state.isPaused || state.anchorItem !== null;
  const lastVisibleIndex = getAnchorIndex(state) + MAX_VISIBLE_ITEM_COUNT;
  const [deferredItems, mergedItems] = partition(receivedItems, (item) => {
    const index = findItemIndex(items, item, filters.sort);
    return isPositionFixed && items[index]?.id !== item.id && index <= lastVisibleIndex;
  });
  return {
    ...(mergedItems.length > 0 &&
      replaceItems(state, mergeItems(state, mergedItems, filters.sort))),
    deferredIds: union(
      state.deferredIds,
      deferredItems.map(({ id }) => id),
    ),
  };
}
