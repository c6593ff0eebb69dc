import type { Event } from '@everyroll/contract/events';
import type { GalleryFilters } from '@everyroll/contract/gallery';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { clearGalleryFilters, hasFilters } from '@/stores/gallery-filter-store';
import { SIZES } from '@/styles/metrics';

import { getGridMetrics, TILE_GAP } from './grid-metrics';

const SKELETON_ROW_COUNT = 4;

function EmptyGallery({ event, filters }: { event: Event; filters: GalleryFilters }) {
  const { t } = useTranslation('gallery');
  if (!hasFilters(filters)) {
    const message = t(`empty.${event.status}`);
    return <EmptyState icon="image-multiple-outline" title={t('empty.title')} message={message} />;
  }
  return (
    <EmptyState
      icon="image-search-outline"
      title={t('empty.filteredTitle')}
      message={t(filters.q ? 'empty.searched' : 'empty.filtered')}
    >
      <Button
        variant="secondary"
        label={t('empty.clearFilters')}
        onPress={() => clearGalleryFilters(event.id)}
      />
    </EmptyState>
  );
}

interface FeedStatusProps {
  event: Event;
  feed: GalleryFeed;
  width: number;
}

/** Below the tiles: the loading, empty or error state. */
export function FeedStatus({ event, feed, width }: FeedStatusProps) {
  const isWindowShort = useIsWindowShort();
  const { isIncomplete, isEmpty, error, filters } = useStore(
    feed.store,
    useShallow((state) => ({
      isIncomplete: !state.isLoaded || state.hasNext,
      isEmpty: state.items.length === 0,
      error: state.error,
      filters: state.filters,
    })),
  );
  if (!isIncomplete) return isEmpty && <EmptyGallery event={event} filters={filters} />;
  if (error) {
    return (
      <View style={styles.error}>
        <ErrorState
          isInline={isWindowShort || !isEmpty}
          error={error}
          onRetry={() => void feed.refresh()}
        />
      </View>
    );
  }
  const { columnCount, tileSize } = getGridMetrics(width);
  return (
    <Skeleton style={styles.skeleton}>
      {range(columnCount * (isEmpty ? SKELETON_ROW_COUNT : 1)).map((index) => (
        <SkeletonBlock
          key={index}
          style={[styles.block, { width: Math.floor(tileSize), height: tileSize }]}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SIZES.margin },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  block: { flexGrow: 1, borderRadius: 0 },
});
