import type { Event } from '@everyroll/contract/events';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AutoSendNotices } from '@/components/auto-send/AutoSendNotices';
import { LocalItemsStrip } from '@/components/auto-send/LocalItemsStrip';
import { PhotosOfYouBanner } from '@/components/faces/PhotosOfYouBanner';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useAccount } from '@/hooks/use-account';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { GalleryFeed } from '@/services/gallery/gallery-feed';
import { replaceGalleryFilters } from '@/stores/gallery-filter-store';
import { SIZES } from '@/styles/metrics';

export function GalleryNotices({ event, feed }: { event: Event; feed: GalleryFeed }) {
  const { id: userId, displayName } = useAccount();
  const isOffline = useIsOffline();
  const isLoaded = useStore(feed.store, (state) => state.isLoaded);
  const hasPhotos = useStore(feed.store, (state) => state.items.length > 0);
  return (
    <View style={styles.notices}>
      {isOffline && isLoaded && (
        <View style={styles.margin}>
          <OfflineBanner />
        </View>
      )}
      <AutoSendNotices event={event} />
      <PhotosOfYouBanner
        eventId={event.id}
        hasPhotos={hasPhotos}
        onShowPhotos={() => replaceGalleryFilters(event.id, 'person', userId, displayName)}
      />
      <LocalItemsStrip event={event} />
    </View>
  );
}

const styles = StyleSheet.create({
  // With a height, this row anchors the list at its top while new rows are inserted below it.
  notices: { minHeight: 1, gap: 8 },
  margin: { paddingHorizontal: SIZES.margin },
});
