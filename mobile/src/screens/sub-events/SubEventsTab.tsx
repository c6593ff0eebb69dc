import { hasRole } from '@everyroll/contract/rules/roles';
import type { SubEvent } from '@everyroll/contract/sub-events';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { useSubEvents } from '@/hooks/use-events';
import { useRootNavigation } from '@/navigation/root-stack';
import type { EventTabProps } from '@/screens/event-home/event-tab-props';
import { QueryTab } from '@/screens/event-home/QueryTab';
import { replaceGalleryFilters } from '@/stores/gallery-filter-store';

import { SubEventCard } from './SubEventCard';

interface SubEventsTabProps extends EventTabProps {
  onShowGallery: () => void;
}

export function SubEventsTab({ event, onScrollOffsetChange, onShowGallery }: SubEventsTabProps) {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const query = useSubEvents(event.id);
  const canEdit = hasRole(event.membership.role, 'cohost');

  function openForm(subEventId?: string) {
    navigation.navigate('SubEventForm', { eventId: event.id, subEventId });
  }

  function openSubEvent({ id, name }: SubEvent) {
    replaceGalleryFilters(event.id, 'subEvent', id, name);
    onShowGallery();
  }

  const addProps = { icon: 'plus', label: t('subEvents.add'), onPress: () => openForm() } as const;

  return (
    <QueryTab
      query={query}
      skeleton={<CardSkeleton height={180} cardCount={2} />}
      onScrollOffsetChange={onScrollOffsetChange}
    >
      {(subEvents) =>
        subEvents.length === 0 ? (
          <EmptyState
            icon="timeline-clock-outline"
            title={t('subEvents.emptyTitle')}
            message={t(canEdit ? 'subEvents.emptyHostMessage' : 'subEvents.emptyGuestMessage')}
          >
            {canEdit && <Button variant="inverse" {...addProps} />}
          </EmptyState>
        ) : (
          <>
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
            {canEdit && <Button variant="secondary" {...addProps} />}
          </>
        )
      }
    </QueryTab>
  );
}
