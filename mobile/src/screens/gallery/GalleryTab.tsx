import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AddMediaButtons } from '@/components/auto-send/AddMediaButtons';
import { Button } from '@/components/ui/Button';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { useServices } from '@/hooks/use-runtime';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import {
  galleryFilterStore,
  hasFilters,
  NO_FILTERS,
  type ActiveFilters,
} from '@/stores/gallery-filter-store';
import { SIZES, SOFT_SHADOW } from '@/styles/metrics';

import { FilterBar } from './FilterBar';
import { GalleryGrid } from './GalleryGrid';
import { Scrubber } from './Scrubber';
import { SelectionBar } from './SelectionBar';
import { useFolderFilterSync } from './use-folder-filter-sync';
import { useSelection, type Selection } from './use-selection';

interface GalleryTabProps extends EventTabProps {
  onCollapseCover: () => void;
}

interface FeedViewProps extends EventTabProps {
  filters: ActiveFilters;
  selection: Selection;
  width: number;
}

function FeedView({ filters, ...gridProps }: FeedViewProps) {
  const { t } = useTranslation('gallery');
  const { gallery } = useServices();
  const { event, selection, width } = gridProps;
  const [feed] = useState(() => gallery.createFeed(event.id, filters.values));
  const jumpCount = useStore(feed.store, (state) => state.jumpCount);
  const deferredCount = useStore(feed.store, (state) => state.deferredIds.length);

  useEffect(() => gallery.openFeed(feed), [feed, gallery]);
  useEffect(() => feed.setPaused(selection.isActive), [feed, selection.isActive]);

  if (width === 0) return null;
  return (
    <>
      {/* A new list starts at the feed's anchor, without rendering the rows before it. */}
      <GalleryGrid key={jumpCount} {...gridProps} feed={feed} />
      {!selection.isActive && <Scrubber feed={feed} timeZone={event.timeZone} />}
      {!selection.isActive && deferredCount > 0 && (
        <Button
          isCompact
          icon="arrow-up"
          label={t('newItems', { count: deferredCount })}
          onPress={() => feed.jumpToIndex(0)}
          style={styles.newItemsButton}
        />
      )}
    </>
  );
}

export function GalleryTab({ onCollapseCover, ...props }: GalleryTabProps) {
  const { event } = props;
  const insets = useSafeAreaInsets();
  const filters = useStore(galleryFilterStore, (state) => state[event.id] ?? NO_FILTERS);
  const selection = useSelection();
  useFolderFilterSync(event.id, filters.values.folder);
  const [width, setWidth] = useState(0);
  // The server dates items in the event's zone, so a new zone needs a new feed too.
  const feedKey = JSON.stringify([filters.values, event.timeZone]);

  // In a short window, the cover and the action bar together leave no room for the tiles.
  const needsMoreHeight = useIsWindowShort() && selection.isActive && !selection.isDragging;
  useEffect(() => {
    if (needsMoreHeight) onCollapseCover();
  }, [needsMoreHeight, onCollapseCover]);

  return (
    <View style={styles.fill}>
      {(event.mediaCount > 0 || hasFilters(filters.values)) && (
        <FilterBar eventId={event.id} filters={filters} />
      )}
      <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <FeedView key={feedKey} {...props} filters={filters} selection={selection} width={width} />
      </View>
      <View style={[styles.bottomOverlay, selection.isDragging && styles.inert]}>
        {selection.isActive ? (
          <SelectionBar event={event} selection={selection} folderId={filters.values.folder} />
        ) : (
          <View
            style={[
              styles.addButtons,
              { marginBottom: Math.max(insets.bottom + 4, SIZES.margin) },
              hasFilters(filters.values) && styles.hidden,
            ]}
          >
            <AddMediaButtons event={event} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  newItemsButton: { position: 'absolute', top: 8, alignSelf: 'center', boxShadow: SOFT_SHADOW },
  bottomOverlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  // In a browser, a bar that appears under the pointer would take the rest of the drag.
  inert: { pointerEvents: 'none' },
  // The buttons stay mounted, because they also receive dropped files.
  hidden: { display: 'none' },
  addButtons: { alignSelf: 'flex-end', marginRight: SIZES.margin },
});
