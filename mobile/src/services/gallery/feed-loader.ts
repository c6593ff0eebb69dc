import { galleryEndpoints, type GalleryQueryInput } from '@everyroll/contract/gallery';
import { encodeCursor } from '@everyroll/contract/rules/gallery-order';
import { difference, sumBy } from 'es-toolkit';

import type { ApiClient } from '@/services/api/api-client';

import { getAnchorIndex, receiveItems, removeItems, type FeedStore } from './feed-store';
import { extendWindow, sliceWindow, type Direction, type GalleryPage } from './feed-window';

const PAGE_SIZE = 120;
/** A reload or a jump also loads this many items before the anchor. */
const LEADING_ITEM_COUNT = 60;
/** Once the window exceeds MAX_ITEM_COUNT, it is cut to this distance from the anchor. */
const RETAINED_DISTANCE = 200;
const MAX_ITEM_COUNT = 600;

export interface FeedSource {
  api: ApiClient;
  eventId: string;
  /** Items that have left the album. A response that was already under way may still list them. */
  removedIds: ReadonlySet<string>;
}

/** The requests that fill a feed's store. Except for `loadTimeline`, they must not overlap. */
export function createFeedLoader({ api, eventId, removedIds }: FeedSource, store: FeedStore) {
  const params = { id: eventId };
  const { filters } = store.getState();

  async function fetchPage(query: GalleryQueryInput): Promise<GalleryPage> {
    const page = await api.callEndpoint(galleryEndpoints.listMedia, {
      params,
      query: { ...filters, limit: PAGE_SIZE, ...query },
    });
    return { ...page, items: page.items.filter(({ id }) => !removedIds.has(id)) };
  }

  function createWindow({ items, nextCursor }: GalleryPage, startIndex: number) {
    const hasPrevious = startIndex > 0;
    const deferredIds = hasPrevious ? store.getState().deferredIds : [];
    return { items, startIndex, hasPrevious, hasNext: !!nextCursor, deferredIds, isLoaded: true };
  }

  async function loadAtIndex(index: number): Promise<void> {
    const offset = Math.max(0, index - LEADING_ITEM_COUNT);
    const page = await fetchPage({ offset, limit: index - offset + PAGE_SIZE });
    if (page.items.length === 0 && offset > 0) return loadAtIndex(0);
    const anchorItem = index > 0 ? (page.items[index - offset] ?? page.items.at(-1)) : null;
    store.setState(({ jumpCount }) => ({
      ...createWindow(page, offset),
      anchorItem: anchorItem ?? null,
      jumpCount: jumpCount + 1,
    }));
  }

  /** Replaces the window with one page around the anchor, however far the user has scrolled. */
  async function reloadWindow(): Promise<void> {
    const state = store.getState();
    const anchorIndex = getAnchorIndex(state);
    const droppedCount = Math.max(state.hasPrevious ? 1 : 0, anchorIndex - LEADING_ITEM_COUNT);
    const cursorItem = state.items[droppedCount - 1];
    if (state.hasPrevious && !cursorItem) return loadAtIndex(state.startIndex);
    const page = await fetchPage({
      cursor: cursorItem && encodeCursor(cursorItem),
      limit: anchorIndex - droppedCount + PAGE_SIZE,
    });
    if (page.items.length === 0 && cursorItem) return loadAtIndex(0);
    store.setState(createWindow(page, state.startIndex + droppedCount));
  }

  async function loadAdjacentPage(direction: Direction): Promise<void> {
    const state = store.getState();
    // Trimmed before the request, because FlashList keeps its scroll position only through updates
    // that change the number of rows.
    if (state.items.length > MAX_ITEM_COUNT) {
      const index = getAnchorIndex(state);
      store.setState(sliceWindow(state, index - RETAINED_DISTANCE, index + RETAINED_DISTANCE));
    }
    const edgeItem = store.getState().items.at(direction === 'forward' ? -1 : 0);
    if (!edgeItem) return reloadWindow();
    const page = await fetchPage({ cursor: encodeCursor(edgeItem), direction });
    store.setState((currentState) => extendWindow(currentState, page, direction));
  }

  /** Asks which of `mediaIds` match the filters now, and adds, updates or removes each. */
  async function loadChanges(mediaIds: string[]): Promise<void> {
    const { items } = await fetchPage({ ids: mediaIds.join(',') });
    const matchingIds = items.map(({ id }) => id);
    store.setState((state) => removeItems(state, new Set(difference(mediaIds, matchingIds))));
    store.setState((state) => receiveItems(state, items));
  }

  async function loadTimeline(): Promise<void> {
    const { items, hasPrevious, hasNext } = store.getState();
    const [cursorItem] = items;
    if (!cursorItem || !(hasPrevious || hasNext)) return;
    const { days, cursorIndex } = await api.callEndpoint(galleryEndpoints.getTimeline, {
      params,
      query: { ...filters, cursor: encodeCursor(cursorItem) },
    });
    const state = store.getState();
    const windowIndex = state.items.findIndex(({ id }) => id === cursorItem.id);
    store.setState({
      days,
      serverCount: sumBy(days, (day) => day.count) - state.deferredIds.length,
      ...(state.hasPrevious && windowIndex >= 0 && { startIndex: cursorIndex - windowIndex }),
    });
  }

  return { loadAtIndex, reloadWindow, loadAdjacentPage, loadChanges, loadTimeline };
}
