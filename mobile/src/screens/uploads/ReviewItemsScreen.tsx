import type { Event } from '@everyroll/contract/events';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionFooter } from '@/components/ui/ActionFooter';
import { EventLoader } from '@/components/events/EventLoader';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { useQueueEntries } from '@/hooks/use-auto-send';
import { useServices } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { ReviewTile } from './ReviewTile';

const COLUMN_COUNT = 3;

function ReviewGrid({ event, onClose }: { event: Event; onClose: () => void }) {
  const { t } = useTranslation(['autoSend', 'common']);
  const { autoSend, device } = useServices();
  const currentEntries = useQueueEntries(event.id);
  // An item that surfaces while the member is looking must not be approved unseen.
  const [entries] = useState(() =>
    currentEntries.filter(({ group }) => group === 'review').reverse(),
  );
  const [deselectedKeys, setDeselectedKeys] = useState(new Set<string>());
  const keys = entries.map(({ key }) => key);
  const [excludedKeys, approvedKeys] = partition(keys, (key) => deselectedKeys.has(key));
  const submission = useMutation({
    mutationFn: (decision: { approvedKeys: string[]; excludedKeys: string[] }) =>
      autoSend.submitReview(event.id, decision),
    onSuccess: onClose,
  });

  function toggleEntry(key: string) {
    device.haptics?.playFeedback('selection');
    const nextKeys = new Set(deselectedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    setDeselectedKeys(nextKeys);
  }

  if (entries.length === 0) {
    return (
      <Screen header={<BackHeader />}>
        <EmptyState icon="check" title={t('review.emptyTitle')} message={t('review.emptyMessage')}>
          <Button variant="secondary" label={t('common:actions.done')} onPress={onClose} />
        </EmptyState>
      </Screen>
    );
  }

  const areAllSelected = excludedKeys.length === 0;
  const header = (
    <BackHeader>
      <Button
        isCompact
        variant="secondary"
        label={t(areAllSelected ? 'review.deselectAll' : 'review.selectAll')}
        onPress={() => setDeselectedKeys(new Set(areAllSelected ? keys : []))}
      />
    </BackHeader>
  );
  return (
    <Screen isScrollable={false} header={header}>
      <View style={styles.grid}>
        <FlashList
          data={entries}
          numColumns={COLUMN_COUNT}
          keyExtractor={({ key }) => key}
          renderItem={({ item: { key, item } }) => (
            <ReviewTile
              item={item}
              timeZone={event.timeZone}
              isSelected={!deselectedKeys.has(key)}
              onToggle={() => toggleEntry(key)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.title}>
              <PageTitle
                title={t('review.title')}
                subtitle={t('review.subtitle', { title: event.title })}
              />
            </View>
          }
        />
      </View>
      <ActionFooter>
        <Button
          label={t('review.send', { count: approvedKeys.length })}
          isDisabled={approvedKeys.length === 0}
          isLoading={submission.isPending}
          onPress={() => submission.mutate({ approvedKeys, excludedKeys })}
        />
        <Button
          isCompact
          variant="mutedText"
          label={t('review.keepAll')}
          isDisabled={submission.isPending}
          onPress={() => submission.mutate({ approvedKeys: [], excludedKeys: keys })}
        />
      </ActionFooter>
    </Screen>
  );
}

/** Shows what was taken before consent covered it, so that the member can leave items out. */
export function ReviewItemsScreen({ route, navigation }: ScreenProps<'ReviewItems'>) {
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => <ReviewGrid event={event} onClose={() => navigation.goBack()} />}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  grid: { ...READABLE_COLUMN, flex: 1 },
  title: { paddingHorizontal: SIZES.margin, paddingTop: 12, paddingBottom: 20 },
});
