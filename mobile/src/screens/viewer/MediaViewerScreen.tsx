import type { GalleryItem } from '@everyroll/contract/gallery';
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { StageScreen } from '@/components/ui/StageScreen';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { hasErrorStatus } from '@/services/api/api-error';
import { getTotalCount } from '@/services/gallery/feed-store';
import { findItemIndex } from '@/services/gallery/feed-window';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { createGalleryItemQuery } from '@/services/gallery/gallery-queries';

import { Viewer } from './Viewer';

interface FeedViewerProps {
  feed: GalleryFeed;
  initialItem: GalleryItem;
  onClose: () => void;
}

/** Pages through the gallery's list. When the item leaves the list, the next one takes its place. */
function FeedViewer({ feed, initialItem, onClose }: FeedViewerProps) {
  const state = useStore(feed.store);
  const { items } = state;
  const [current, setCurrent] = useState({ item: initialItem, slideIndex: 0 });
  const index = Math.min(findItemIndex(items, current.item, state.filters.sort), items.length - 1);
  const item = items[index];
  const isEmpty = item === undefined;
  if (item && item.id !== current.item.id) setCurrent({ ...current, item });

  useEffect(() => feed.refreshCounts(), [feed]);
  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  function moveBy(step: number) {
    const targetItem = items[index + step] ?? current.item;
    setCurrent({ item: targetItem, slideIndex: current.slideIndex + step });
    feed.setAnchor(targetItem);
  }

  if (!item) return null;
  return (
    <Viewer
      item={item}
      previousItem={items[index - 1]}
      nextItem={items[index + 1]}
      slideIndex={current.slideIndex}
      counter={{ position: state.startIndex + index + 1, total: getTotalCount(state) }}
      onMove={moveBy}
      onClose={onClose}
    />
  );
}

function SingleItemViewer({ mediaId, onClose }: { mediaId: string; onClose: () => void }) {
  const { t } = useTranslation('gallery');
  const query = useQuery(createGalleryItemQuery(useServices().api, mediaId));
  const isUnavailable = hasErrorStatus(query.error, 404);
  if (query.data && !isUnavailable) {
    return <Viewer item={query.data} slideIndex={0} onMove={noop} onClose={onClose} />;
  }
  if (!query.error)
    return (
      <StageScreen>
        <Spinner color="onMedia" />
      </StageScreen>
    );
  return (
    <Screen header={<BackHeader />}>
      {isUnavailable ? (
        <EmptyState
          icon="image-off-outline"
          title={t('viewer.unavailableTitle')}
          message={t('viewer.unavailableMessage')}
        />
      ) : (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      )}
    </Screen>
  );
}

function findInFeeds(feeds: GalleryFeed[], mediaId: string) {
  for (const feed of feeds) {
    const initialItem = feed.store.getState().items.find(({ id }) => id === mediaId);
    if (initialItem) return { feed, initialItem };
  }
  return null;
}

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>) {
  const { eventId, mediaId } = route.params;
  const { gallery } = useServices();
  const [feedProps] = useState(() => findInFeeds(gallery.listFeeds(eventId), mediaId));
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);
  if (feedProps) return <FeedViewer {...feedProps} onClose={closeViewer} />;
  return <SingleItemViewer mediaId={mediaId} onClose={closeViewer} />;
}
