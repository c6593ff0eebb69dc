import { useTranslation } from 'react-i18next';

import { AlertsButton } from '@/components/alerts/AlertsButton';
import { SendingBanner } from '@/components/auto-send/SendingBanner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { CardSkeleton } from '@/components/ui/Skeleton';
import { useEventList } from '@/hooks/use-events';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useDevice } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';

import { EmptyEventList } from './EmptyEventList';
import { EventList } from './EventList';

export function EventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const { camera } = useDevice();
  const query = useEventList();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const eventCount = query.data?.length ?? 0;
  const createProps = {
    icon: 'plus',
    label: t('list.create'),
    onPress: () => navigation.navigate('EventForm', {}),
  } as const;
  const joinProps = {
    icon: camera ? 'qrcode-scan' : 'ticket-confirmation-outline',
    label: t(camera ? 'list.scan' : 'list.enterCode'),
    onPress: () => navigation.navigate('Join', {}),
  } as const;

  return (
    <Screen pullToRefresh={pullToRefresh}>
      <PageTitle
        title={t('list.title')}
        subtitle={eventCount > 0 ? t('list.summary', { count: eventCount }) : undefined}
      >
        <AlertsButton />
        {eventCount > 0 && (
          <>
            <IconButton {...joinProps} />
            <IconButton variant="primary" {...createProps} />
          </>
        )}
      </PageTitle>
      {query.data && <OfflineBanner />}
      <SendingBanner />
      <QueryView query={query} skeleton={<CardSkeleton height={400} />}>
        {(events) =>
          events.length > 0 ? (
            <EventList events={events} />
          ) : (
            <EmptyEventList>
              <Button variant="inverse" {...createProps} />
              <Button variant="secondary" {...joinProps} />
            </EmptyEventList>
          )
        }
      </QueryView>
    </Screen>
  );
}
