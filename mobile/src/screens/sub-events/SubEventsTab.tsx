import { hasRole } from '@everyroll/contract/rules/roles';
import type { SubEvent } from '@everyroll/contract/sub-events';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { useSubEvents } from '@/hooks/use-events';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRootNavigation } from '@/navigation/root-stack';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import { replaceGalleryFilters } from '@/stores/gallery-filter-store';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { SubEventCard } from './SubEventCard';

interface SubEventsTabProps extends EventTabProps {
  onShowGallery: () => void;
}

export function SubEventsTab({ event, onScrollOffsetChange, onShowGallery }: SubEventsTabProps) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const query = useSubEvents(event.id);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const canEdit = hasRole(event.membership.role, 'cohost');

  function openForm(subEventId?: string) {
    navigation.navigate('SubEventForm', { eventId: event.id, subEventId });
  }

  function openSubEvent({ id, name }: SubEvent) {
    replaceGalleryFilters(event.id, 'subEvent', id, name);
    onShowGallery();
  }

  return (
    <ScrollView
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => onScrollOffsetChange(nativeEvent.contentOffset.y)}
      refreshControl={<RefreshControl {...pullToRefresh} />}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
    >
      <QueryView query={query}>
        {(subEvents) => (
          <>
            <OfflineBanner />
            {subEvents.length === 0 && (
              <EmptyState
                icon="timeline-clock-outline"
                title={t('subEvents.emptyTitle')}
                message={t(canEdit ? 'subEvents.emptyHostMessage' : 'subEvents.emptyGuestMessage')}
              />
            )}
            {subEvents.map((subEvent, index) => (
              <SubEventCard
                key={subEvent.id}
                subEvent={subEvent}
                ordinal={index + 1}
                timeZone={event.timeZone}
                onOpen={() => openSubEvent(subEvent)}
                onEdit={canEdit ? () => openForm(subEvent.id) : undefined}
              />
            ))}
            {canEdit && (
              <Button
                variant={subEvents.length === 0 ? 'inverse' : 'secondary'}
                icon="plus"
                label={t('subEvents.add')}
                onPress={() => openForm()}
              />
            )}
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingTop: 8, gap: 12 },
});
