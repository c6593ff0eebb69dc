import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { countInboxEntries, useInbox } from '@/hooks/use-inbox';
import { useMediaRemovals } from '@/hooks/use-media-removals';
import type { ScreenProps } from '@/navigation/root-stack';

import { InboxEntries } from './InboxEntries';

export function InboxScreen({ route }: ScreenProps<'Inbox'>) {
  const { t } = useTranslation('inbox');
  const { eventId } = route.params;
  const query = useInbox(eventId);
  // Deleting an item closes its reports.
  useMediaRemovals(() => void query.refetch());
  return (
    <EventLoader eventId={eventId}>
      {(event) => (
        <QueryScreen
          title={t('title')}
          subtitle={t('subtitle')}
          query={query}
          skeleton={<CardSkeleton height={320} />}
        >
          {(inbox) => (
            <>
              {inbox.heldCount > 0 && (
                <Banner
                  icon="shield-check-outline"
                  title={t('heldTitle', { count: inbox.heldCount })}
                  message={t('heldMessage')}
                />
              )}
              {countInboxEntries(inbox) === 0 && (
                <EmptyState
                  icon="inbox-outline"
                  title={t('emptyTitle')}
                  message={t('emptyMessage')}
                />
              )}
              <InboxEntries event={event} inbox={inbox} />
            </>
          )}
        </QueryScreen>
      )}
    </EventLoader>
  );
}
