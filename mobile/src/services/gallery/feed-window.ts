import type { GalleryFilters, GalleryItem } from '@everyroll/contract/gallery';
import { compareItems } from '@everyroll/contract/rules/gallery-order';
import { uniqBy } from 'es-toolkit';

type Sort = GalleryFilters['sort'];
export type Direction = 'forward' | 'backward';

export interface GalleryPage {
  items: GalleryItem[];
  nextCursor: string | null;
}

/** The consecutive part of an album that is in memory. */
export interface FeedWindow {
  items: GalleryItem[];
  /** The index of the first of `items` in the whole list. */
  startIndex: number;
  hasPrevious: boolean;
  hasNext: boolean;
}

export const EMPTY_WINDOW: FeedWindow = {
  items: [],
  startIndex: 0,
  hasPrevious: false,
  hasNext: false,
};

/** The index of `item`, or else of the first item that follows it; `items.length` if none does. */
export function findItemIndex(items: GalleryItem[], item: GalleryItem, sort: Sort): number {
  const exactIndex = items.findIndex(({ id }) => id === item.id);
  if (exactIndex >= 0) return exactIndex;
  const nextIndex = items.findIndex((candidate) => compareItems(candidate, item, sort) > 0);
  return nextIndex >= 0 ? nextIndex : items.length;
}

/** An item can be in two pages if its heart count changed between them, so ids are deduplicated. */
export function extendWindow(window: FeedWindow, page: GalleryPage, direction: Direction) {
  const hasMore = page.nextCursor !== null;
  if (direction === 'forward') {
    return { items: uniqBy([...window.items, ...page.items], ({ id }) => id), hasNext: hasMore };
  }
  return {
    items: uniqBy([...[...page.items].reverse(), ...window.items], ({ id }) => id),
    hasPrevious: hasMore,
    startIndex: hasMore ? Math.max(0, window.startIndex - page.items.length) : 0,
  };
}

/** Keeps the items from `fromIndex` up to, but not including, `toIndex`. */
export function sliceWindow(window: FeedWindow, fromIndex: number, toIndex: number): FeedWindow {
  const droppedCount = Math.max(0, fromIndex);
  return {
    items: window.items.slice(droppedCount, toIndex),
    startIndex: window.startIndex + droppedCount,
    hasPrevious: window.hasPrevious || droppedCount > 0,
    hasNext: window.hasNext || toIndex < window.items.length,
  };
}

function isBeforeWindow(window: FeedWindow, item: GalleryItem, sort: Sort): boolean {
  const [firstItem] = window.items;
  return window.hasPrevious && !!firstItem && compareItems(item, firstItem, sort) < 0;
}

function isAfterWindow(window: FeedWindow, item: GalleryItem, sort: Sort): boolean {
  const lastItem = window.items.at(-1);
  return window.hasNext && !!lastItem && compareItems(item, lastItem, sort) > 0;
}

/** Inserts or replaces `newItems`. Those that belong outside the window are left to paging. */
export function mergeItems(window: FeedWindow, newItems: GalleryItem[], sort: Sort): GalleryItem[] {
  return uniqBy([...newItems, ...window.items], ({ id }) => id)
    .filter((item) => !isBeforeWindow(window, item, sort) && !isAfterWindow(window, item, sort))
    .sort((first, second) => compareItems(first, second, sort));
}
