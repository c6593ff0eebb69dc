import { useQuery } from '@tanstack/react-query';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FolderNameSheet } from '@/components/gallery/FolderNameSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';
import { SIZES } from '@/styles/metrics';

import { FolderCard } from './FolderCard';

const CARD_PADDING = 7;

export function FoldersScreen({ route }: ScreenProps<'Folders'>) {
  const { eventId } = route.params;
  const { t } = useTranslation('gallery');
  const query = useQuery(createFoldersQuery(useServices().api, eventId));
  const [isCreating, setIsCreating] = useState(false);
  const maxColumnCount = useWindowDimensions().width >= SIZES.readableWidth ? 3 : 2;
  const columnCount = useIsTextLarge() ? maxColumnCount - 1 : maxColumnCount;
  const createProps = { label: t('folders.create'), onPress: () => setIsCreating(true) };

  return (
    <>
      <QueryScreen
        title={t('folders.title')}
        subtitle={t('folders.subtitle')}
        actions={
          !!query.data?.length && <IconButton variant="primary" icon="plus" {...createProps} />
        }
        query={query}
        skeleton={
          <Skeleton style={styles.skeleton}>
            {range(columnCount).map((index) => (
              <SkeletonBlock key={index} style={styles.skeletonCard} />
            ))}
          </Skeleton>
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
      </QueryScreen>
      <FolderNameSheet
        eventId={eventId}
        isVisible={isCreating}
        onDismiss={() => setIsCreating(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CARD_PADDING, flexDirection: 'row', flexWrap: 'wrap', rowGap: 24 },
  card: { paddingHorizontal: CARD_PADDING },
  skeleton: { flexDirection: 'row' },
  skeletonCard: { flex: 1, aspectRatio: 1 },
});
