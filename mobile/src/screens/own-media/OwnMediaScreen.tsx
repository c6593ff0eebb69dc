import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader } from '@/components/ui/BackHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useMediaActions } from '@/hooks/use-media-actions';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { createOwnMediaQuery } from '@/services/gallery/gallery-queries';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { OwnItemRow } from './OwnItemRow';

export function OwnMediaScreen({ route }: ScreenProps<'OwnMedia'>) {
  const { t } = useTranslation('gallery');
  const insets = useSafeAreaInsets();
  const query = useInfiniteQuery(createOwnMediaQuery(useServices().api, route.params?.eventId));
  const pullToRefresh = usePullToRefresh(query.refetch);
  const { deleteItems } = useMediaActions();
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderStatus() {
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    if (query.isPending || query.hasNextPage) return <ListSkeleton />;
    if (items.length > 0) return null;
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={t('ownItems.emptyTitle')}
        message={t('ownItems.emptyMessage')}
      />
    );
  }

  return (
    <Screen header={<BackHeader />} isScrollable={false}>
      <View style={styles.column}>
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => (
            <OwnItemRow item={item} onDelete={() => void deleteItems([item])} />
          )}
          ListHeaderComponent={
            <PageTitle title={t('ownItems.title')} subtitle={t('ownItems.subtitle')} />
          }
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={renderStatus()}
          ListFooterComponentStyle={styles.footer}
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: SIZES.margin,
            paddingBottom: insets.bottom + 24,
          }}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
          }}
          {...pullToRefresh}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, flex: 1 },
  header: { paddingVertical: 12 },
  footer: { flexGrow: 1 },
});
