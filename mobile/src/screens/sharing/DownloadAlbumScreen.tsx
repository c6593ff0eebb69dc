import type { Event } from '@everyroll/contract/events';
import type { ExportScope } from '@everyroll/contract/exports';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EventCover } from '@/components/events/EventCover';
import { EventLoader } from '@/components/events/EventLoader';
import { AppText } from '@/components/ui/AppText';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { useEventRefresh } from '@/hooks/use-events';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useZipDownload } from '@/hooks/use-zip-download';
import { useRootNavigation, type ScreenProps } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';

import { DownloadOptions } from './DownloadOptions';

const WHOLE_ALBUM: ExportScope = {};

function EmptyAlbum() {
  const { t } = useTranslation('sharing');
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="tray-arrow-down"
      title={t('download.emptyTitle')}
      message={t('download.emptyMessage')}
    >
      <Button
        variant="inverse"
        label={t('download.emptyAction')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}

function Downloads({ event }: { event: Event }) {
  const { t } = useTranslation(['sharing', 'events']);
  const isTextLarge = useIsTextLarge();
  const download = useZipDownload(event.id);
  const pendingScope = download.isPending ? download.variables : null;
  return (
    <>
      <Card style={styles.card}>
        <View style={styles.summary}>
          {!isTextLarge && (
            <View style={styles.cover}>
              <EventCover event={event} isThumbnail />
            </View>
          )}
          <View style={styles.text}>
            <AppText variant="cardTitle" numberOfLines={3}>
              {event.title}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary">
              {t('events:itemCount', { count: event.mediaCount })}
            </AppText>
          </View>
        </View>
        <Button
          label={t('download.everything')}
          isDisabled={download.isPending}
          isLoading={pendingScope === WHOLE_ALBUM}
          onPress={() => download.mutate(WHOLE_ALBUM)}
        />
        <AppText variant="caption" color="textCaption" isCentered>
          {t('download.privacy')}
        </AppText>
      </Card>
      <DownloadOptions event={event} pendingScope={pendingScope} onDownload={download.mutate} />
    </>
  );
}

export function DownloadAlbumScreen({ route }: ScreenProps<'DownloadAlbum'>) {
  const { t } = useTranslation('sharing');
  const pullToRefresh = useEventRefresh(route.params.eventId);
  return (
    <EventLoader eventId={route.params.eventId}>
      {(event) => (
        <Screen header={<BackHeader />} pullToRefresh={pullToRefresh}>
          <PageTitle title={t('download.title')} subtitle={t('download.subtitle')} />
          <OfflineBanner />
          {event.mediaCount === 0 ? <EmptyAlbum /> : <Downloads event={event} />}
        </Screen>
      )}
    </EventLoader>
  );
}

const styles = StyleSheet.create({
  card: { padding: SIZES.margin },
  summary: { marginBottom: 4, flexDirection: 'row', alignItems: 'center', gap: 16 },
  cover: { width: 72, height: 72, borderRadius: RADII.banner, overflow: 'hidden' },
  text: { flex: 1, gap: 2 },
});
