import { DAY_MS, HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useCurrentTime } from '@/hooks/use-current-time';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

const TICK_INTERVAL_MS = 1000;

function formatCountdown(t: TFunction<'events'>, remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS;
  if (roundedMs >= DAY_MS) return t('countdown.days', { count: Math.round(roundedMs / DAY_MS) });
  const hours = Math.floor(roundedMs / HOUR_MS);
  const minutes = (roundedMs % HOUR_MS) / MINUTE_MS;
  if (hours === 0) return t('countdown.minutes', { minutes });
  return t(minutes === 0 ? 'countdown.wholeHours' : 'countdown.hours', { hours, minutes });
}

/** The event's status and countdown by the device's clock, for use over a cover. */
export function EventStatusBadge({ window }: { window: TimeRange }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const currentTime = useCurrentTime(TICK_INTERVAL_MS);
  const status = getEventStatus(window, currentTime);
  return (
    <View style={styles.badge}>
      {status === 'live' && <View style={styles.liveDot} />}
      <AppText variant="kicker" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {t(`status.${status}`)}
      </AppText>
      {status === 'upcoming' && (
        <AppText variant="caption" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
          {formatCountdown(t, toTimestamp(window.startAt) - currentTime)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.glass,
  },
  liveDot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.success },
}));
