import { MINUTE_MS } from '@everyroll/contract/limits';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useKnownEvents, useQueueEntries } from '@/hooks/use-auto-send';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { getRunProgress, type QueueRun } from '@/services/auto-send/queue/run-progress';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { ItemThumbnail } from './ItemThumbnail';

const REFRESH_INTERVAL_MS = 1000;

/** The item of the oldest transfer. It follows the entries, which change slowly enough to see. */
function useCurrentItem() {
  const { transferStore } = useServices().autoSend;
  const entries = useQueueEntries();
  return useMemo(() => {
    const [oldestKey] = Object.keys(transferStore.getState());
    const readyEntries = entries.filter(({ status }) => status === 'ready');
    return (readyEntries.find(({ key }) => key === oldestKey) ?? readyEntries[0])?.item;
  }, [entries, transferStore]);
}

export function TransferCard({ run }: { run: QueueRun }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const transfers = useStore(useServices().autoSend.transferStore);
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const item = useCurrentItem();
  const event = useKnownEvents()[item?.eventId ?? ''];
  const { formatTime } = useFormatters(event?.timeZone);
  if (!item) return null;

  function formatRemainingTime(remainingMs: number): string {
    return remainingMs < MINUTE_MS
      ? t('transfer.secondsLeft', { count: Math.max(1, Math.round(remainingMs / 1000)) })
      : t('transfer.minutesLeft', { count: Math.round(remainingMs / MINUTE_MS) });
  }

  const { fraction, remainingMs } = getRunProgress(run, Object.values(transfers), now);
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="kicker" color="accentText" style={styles.badge}>
            {t('transfer.badge')}
          </AppText>
          <AppText variant="cardTitle" numberOfLines={2}>
            {event?.title}
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {t(`transfer.${item.kind}`, { time: formatTime(item.capturedAt) })}
          </AppText>
        </View>
        <ItemThumbnail item={item} style={styles.thumbnail} />
      </View>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={t('transfer.progress')} />
      </View>
      <View style={styles.row}>
        <AppText variant="label">{t('transfer.remainingItems', { count: run.readyCount })}</AppText>
        <AppText variant="label" color="accentText">
          {t('transfer.percentage', { percentage: Math.floor(fraction * 100) })}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {remainingMs === null ? t('transfer.estimating') : formatRemainingTime(remainingMs)}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  heading: { flex: 1, alignItems: 'flex-start', gap: 4 },
  badge: {
    marginBottom: 8,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
  thumbnail: { width: 84, height: 84, borderRadius: RADII.banner },
  progress: { marginTop: 8 },
}));
