import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FolderNameSheet } from '@/components/gallery/FolderNameSheet';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';
import { RADII, SIZES } from '@/styles/metrics';

import { FolderCard } from './FolderCard';

const CARD_PADDING = 7;

export function FoldersScreen({ route }: ScreenProps<'Folders'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('gallery');
  const query = useQuery(createFoldersQuery(useServices().api, eventId));
  const pullToRefresh = usePullToRefresh(query.refetch);
  const [isCreating, setIsCreating] = useState(false);
  const maxColumnCount = useWindowDimensions().width >= SIZES.readableWidth ? 3 : 2;
  const columnCount = useIsTextLarge() ? maxColumnCount - 1 : maxColumnCount;
  const createProps = { label: t('folders.create'), onPress: () => setIsCreating(true) };

  return (
    <Screen
      pullToRefresh={pullToRefresh}
      header={
        <BackHeader>
          {!!query.data?.length && <IconButton variant="primary" icon="plus" {...createProps} />}
        </BackHeader>
      }
    >
      <PageTitle title={t('folders.title')} subtitle={t('folders.subtitle')} />
      {query.data && <OfflineBanner />}
      <QueryView
        query={query}
        skeleton={
          <Skeleton
            blockCount={columnCount}
            style={styles.skeleton}
            blockStyle={styles.skeletonCard}
          />
        }
      >
        {(folders) =>
          folders.length > 0 ? (
            <View style={styles.grid}>
              {folders.map((folder) => (
                <View
                  key={folder.id}
                  style={[styles.card, { width: `${Math.floor(100 / columnCount)}%` }]}
                >
                  <FolderCard folder={folder} />
                </View>
              ))}
            </View>
          ) : (
            <EmptyState
              icon="folder-multiple-outline"
              title={t('folders.emptyTitle')}
              message={t('folders.emptyMessage')}
            >
              <Button {...createProps} />
            </EmptyState>
          )
        }
      </QueryView>
      <FolderNameSheet
        eventId={eventId}
        isVisible={isCreating}
        onDismiss={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CARD_PADDING, flexDirection: 'row', flexWrap: 'wrap', rowGap: 24 },
  card: { paddingHorizontal: CARD_PADDING },
  skeleton: { flexDirection: 'row' },
  skeletonCard: { flex: 1, height: 160, borderRadius: RADII.card },
});
