import { MINUTE_MS } from '@everyroll/contract/limits';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useKnownEvents } from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { ItemThumbnail } from './ItemThumbnail';

/** Finds the oldest transfer under way. Between two transfers it gives a queued item instead. */
function useCurrentTransfer(entries: QueueEntry[]) {
  const transfers = useStore(useServices().autoSend.transferStore);
  const readyItems = useMemo(
    () =>
      new Map(
        entries.filter(({ status }) => status === 'ready').map(({ key, item }) => [key, item]),
      ),
    [entries],
  );
  const [firstReadyKey = ''] = readyItems.keys();
  const key =
    Object.keys(transfers).find((candidate) => readyItems.has(candidate)) ?? firstReadyKey;
  return { item: readyItems.get(key), progress: transfers[key], readyCount: readyItems.size };
}

/** Renders nothing unless one of `entries` is being sent. */
export function TransferCard({ entries }: { entries: QueueEntry[] }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { item, progress, readyCount } = useCurrentTransfer(entries);
  const event = useKnownEvents()[item?.eventId ?? ''];
  const { formatTime } = useFormatters(event?.timeZone);
  if (!item) return null;

  function formatRemainingTime(remainingMs: number): string {
    return remainingMs < MINUTE_MS
      ? t('transfer.secondsLeft', { count: Math.max(1, Math.round(remainingMs / 1000)) })
      : t('transfer.minutesLeft', { count: Math.round(remainingMs / MINUTE_MS) });
  }

  const { fraction = 0, remainingMs = null } = progress ?? {};
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="kicker" color="accentText" style={styles.badge}>
            {t('transfer.badge')}
          </AppText>
          <AppText variant="title" numberOfLines={2}>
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
        <AppText variant="label">{t('transfer.remainingItems', { count: readyCount })}</AppText>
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
