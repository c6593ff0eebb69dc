import type { GalleryItem } from '@everyroll/contract/gallery';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRootNavigation } from '@/navigation/root-stack';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import { getAnchorIndex } from '@/services/gallery/feed-store';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { findFirstItem, findRowIndex, type GridRow } from '@/services/gallery/grid-rows';

import { FeedStatus } from './FeedStatus';
import { GalleryNotices } from './GalleryNotices';
import { GalleryTile } from './GalleryTile';
import { getGridMetrics, TILE_GAP } from './grid-metrics';
import { SectionHeader } from './SectionHeader';
import { useDragSelection } from './use-drag-selection';
import { useGridRows } from './use-grid-rows';
import type { Selection } from './use-selection';

/** Lets the last row scroll clear of the floating buttons and the action bar. */
const BOTTOM_PADDING = 156;

interface GalleryGridProps extends EventTabProps {
  feed: GalleryFeed;
  selection: Selection;
  width: number;
}

const getRowKey = (row: GridRow) => row.key;
const getRowType = (row: GridRow) => row.type;

/** Undefined at the start of the list. */
function findAnchorRowIndex(feed: GalleryFeed, rows: GridRow[]): number | undefined {
  const state = feed.store.getState();
  const rowIndex = findRowIndex(rows, state.items[getAnchorIndex(state)]?.id);
  return state.anchorItem && rowIndex >= 0 ? rowIndex : undefined;
}

export function GalleryGrid({
  event,
  feed,
  selection,
  width,
  onScrollOffsetChange,
}: GalleryGridProps) {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const { columnCount, tileSize } = getGridMetrics(width);
  const rows = useGridRows(feed, columnCount);
  const [initialRowIndex] = useState(() => findAnchorRowIndex(feed, rows));
  const dragGesture = useDragSelection(listRef, selection, tileSize);
  const pullToRefresh = usePullToRefresh(feed.refresh);

  // While the viewer covers the grid, the viewer sets the anchor.
  function updateAnchor() {
    const list = listRef.current;
    if (!list || !navigation.isFocused()) return;
    const rowIndex = list.getFirstVisibleIndex();
    // No row is visible when a fling has outrun the loaded rows and only the footer is on screen.
    const isPastRows = rowIndex < 0 && list.getAbsoluteLastScrollOffset() > 0;
    const firstItem = findFirstItem(rows, isPastRows ? rows.length - 1 : rowIndex);
    if (firstItem) feed.setAnchor(firstItem);
  }

  function handleScroll(offsetY: number) {
    updateAnchor();
    const unloadedHeight = (feed.store.getState().startIndex / columnCount) * tileSize;
    // Folding the cover would move the tiles under a finger that is selecting them.
    if (!selection.isDragging) onScrollOffsetChange(unloadedHeight + offsetY);
  }

  const revealAnchor = useEffectEvent(() => {
    const index = findAnchorRowIndex(feed, rows);
    if (!listRef.current || index === undefined) return updateAnchor();
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index >= startIndex && index <= endIndex) return updateAnchor();
    void listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => navigation.addListener('focus', () => revealAnchor()), [navigation]);

  const openViewer = useCallback(
    ({ eventId, id }: GalleryItem) => navigation.navigate('MediaViewer', { eventId, mediaId: id }),
    [navigation],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) => {
      if (row.type === 'notices') return <GalleryNotices event={event} feed={feed} />;
      if (row.type === 'header')
        return <SectionHeader date={row.date} feed={feed} selection={selection} />;
      return (
        <View style={styles.tileRow}>
          {row.items.map((item, columnIndex) => (
            // Keyed by column, so that a recycled row reuses its tiles.
            <GalleryTile
              key={columnIndex}
              item={item}
              size={tileSize}
              timeZone={event.timeZone}
              isSelected={selection.isActive ? selection.ids.has(item.id) : undefined}
              onPress={selection.isActive ? selection.toggleItem : openViewer}
            />
          ))}
        </View>
      );
    },
    [event, feed, openViewer, selection, tileSize],
  );

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          drawDistance={2 * tileSize}
          initialScrollIndex={initialRowIndex}
          ListFooterComponent={<FeedStatus event={event} feed={feed} width={width} />}
          contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
          showsVerticalScrollIndicator={false}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          onLoad={updateAnchor}
          onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
          {...pullToRefresh}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  tileRow: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
});
