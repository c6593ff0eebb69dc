import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AlertsButton } from '@/components/alerts/AlertsButton';
import { SendingBanner } from '@/components/auto-send/SendingBanner';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useEventList } from '@/hooks/use-events';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII } from '@/styles/metrics';

import { EmptyEventList } from './EmptyEventList';
import { EventList } from './EventList';

export function EventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useRootNavigation();
  const query = useEventList();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const eventCount = query.data?.length ?? 0;
  const openEventForm = () => navigation.navigate('EventForm', {});
  const openScanner = () => navigation.navigate('Join', {});

  return (
    <Screen pullToRefresh={pullToRefresh}>
      <PageTitle
        title={t('list.title')}
        subtitle={eventCount > 0 ? t('list.summary', { count: eventCount }) : undefined}
      >
        <AlertsButton />
        {eventCount > 0 && (
          <>
            <IconButton icon="qrcode-scan" label={t('list.scan')} onPress={openScanner} />
            <IconButton
              variant="primary"
              icon="plus"
              label={t('list.create')}
              onPress={openEventForm}
            />
          </>
        )}
      </PageTitle>
      {query.data && <OfflineBanner />}
      <SendingBanner />
      <QueryView query={query} skeleton={<Skeleton blockCount={1} blockStyle={styles.skeleton} />}>
        {(events) =>
          events.length > 0 ? (
            <EventList events={events} />
          ) : (
            <EmptyEventList onCreate={openEventForm} onScan={openScanner} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 400, borderRadius: RADII.hero } });
