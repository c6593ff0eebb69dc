import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView, type QueryViewProps } from '@/components/ui/QueryView';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import type { EventTabProps } from './event-tab-props';

/** A tab of Event home that shows one query, with pull to refresh and all of the query's states. */
export function QueryTab<Data>({
  onScrollOffsetChange,
  ...viewProps
}: QueryViewProps<Data> & Pick<EventTabProps, 'onScrollOffsetChange'>) {
  const insets = useSafeAreaInsets();
  const { data, refetch } = viewProps.query;
  const pullToRefresh = usePullToRefresh(refetch);
  return (
    <ScrollView
      // A keyboard must be able to scroll the content even while it has no buttons.
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScrollOffsetChange(nativeEvent.contentOffset.y)}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
    >
      {data !== undefined && <OfflineBanner />}
      <QueryView {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingTop: 8, gap: 12 },
});
