import type { GalleryItem } from '@everyroll/contract/gallery';
import type { Media } from '@everyroll/contract/media';
import type { FlashListRef } from '@shopify/flash-list';
import { clamp, differenceBy, range, unionBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useDevice } from '@/hooks/use-runtime';
import type { GridRow } from '@/services/gallery/grid-rows';

import { LONG_PRESS_DURATION_MS, TILE_GAP } from './grid-metrics';
import type { Selection } from './use-selection';

const FRAME_INTERVAL_MS = 16;
const MAX_SCROLL_STEP = 18;
const TOP_EDGE_HEIGHT = 56;
/** The action bar covers most of the bottom edge. */
const BOTTOM_EDGE_HEIGHT = 180;
const MIN_DRAG_DISTANCE = 24;

interface Point {
  x: number;
  y: number;
}

function findItemAtPoint(list: FlashListRef<GridRow>, { x, y }: Point, tileSize: number) {
  const contentY = y + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const rowIndex = range(endIndex, startIndex, -1).find(
    (index) => (list.getLayout(index)?.y ?? Infinity) <= contentY,
  );
  const row = list.props.data?.[rowIndex ?? startIndex];
  if (row?.type !== 'tiles') return undefined;
  return row.items[clamp(Math.floor(x / (tileSize + TILE_GAP)), 0, row.items.length - 1)];
}

/** Scrolls faster the deeper `y` is inside the top or bottom edge. */
function scrollNearEdge(list: FlashListRef<GridRow>, y: number) {
  const topDepth = clamp(1 - y / TOP_EDGE_HEIGHT, 0, 1);
  const bottomDepth = clamp(1 - (list.getWindowSize().height - y) / BOTTOM_EDGE_HEIGHT, 0, 1);
  const step = (bottomDepth - topDepth) * MAX_SCROLL_STEP;
  if (step === 0) return;
  const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
  list.scrollToOffset({ offset, animated: false });
}

function listItemsBetween(rows: readonly GridRow[], ...ends: GalleryItem[]): GalleryItem[] {
  const items = rows.flatMap((row) => (row.type === 'tiles' ? row.items : []));
  // The first end is missing if a long drag has scrolled it out of the loaded window.
  const indexes = ends.map((end) => items.findIndex(({ id }) => id === end.id));
  return indexes.includes(-1) ? [] : items.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

/** Long-press and drag selects a run of tiles, or deselects it if the first one was selected. */
export function useDragSelection(
  listRef: RefObject<FlashListRef<GridRow> | null>,
  selection: Selection,
  tileSize: number,
) {
  const { haptics } = useDevice();
  const [startPoint, setStartPoint] = useState<Point | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const getSelection = useEffectEvent(() => selection);

  useEffect(() => {
    const list = listRef.current;
    const firstItem = list && startPoint && findItemAtPoint(list, startPoint, tileSize);
    if (!firstItem) return;
    const { items, ids, setItems, setIsDragging } = getSelection();
    const combineItems = ids.has(firstItem.id)
      ? differenceBy<Media, Media>
      : unionBy<Media, string>;
    let lastItemId: string | undefined;

    const extendSelection = (item: GalleryItem | undefined) => {
      if (!item || item.id === lastItemId) return;
      const draggedItems = listItemsBetween(list.props.data ?? [], firstItem, item);
      if (draggedItems.length === 0) return;
      haptics?.playFeedback(lastItemId ? 'selection' : 'impact');
      lastItemId = item.id;
      setItems(combineItems(items, draggedItems, ({ id }) => id));
    };

    setIsDragging(true);
    extendSelection(firstItem);
    const timer = setInterval(() => {
      const point = pointer.get();
      if (Math.abs(point.y - startPoint.y) > MIN_DRAG_DISTANCE) scrollNearEdge(list, point.y);
      extendSelection(findItemAtPoint(list, point, tileSize));
    }, FRAME_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setIsDragging(false);
    };
  }, [haptics, listRef, pointer, startPoint, tileSize]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .onStart(({ x, y }) => {
          pointer.set({ x, y });
          setStartPoint({ x, y });
        })
        .onUpdate(({ x, y }) => pointer.set({ x, y }))
        .onFinalize(() => setStartPoint(null)),
    [pointer],
  );
}
