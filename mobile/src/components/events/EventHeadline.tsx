import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsWindowShort } from '@/hooks/use-is-window-short';
import { getTimeZoneCity } from '@/services/events/time-zones';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { EventStatusBadge } from './EventStatusBadge';

/** About as many characters as fit on a phone's line in the large type. */
const LARGE_TITLE_LINE_LENGTH = 16;

interface EventHeadlineProps {
  event: Pick<Event, 'title' | 'startAt' | 'endAt' | 'timeZone'>;
  maxTitleLineCount?: number;
  /** A short text beside the status. */
  summary?: string;
}

/** Status, title and times, for use over a cover. */
export function EventHeadline({ event, maxTitleLineCount = 4, summary }: EventHeadlineProps) {
  const { t } = useTranslation('events');
  const range = useFormatters(event.timeZone).formatRange(event);
  const isDeviceTime = useFormatters().formatRange(event) === range;
  const maxLargeTitleLength = LARGE_TITLE_LINE_LENGTH * (useIsWindowShort() ? 1 : 2);
  return (
    <View style={styles.headline}>
      <View style={styles.status}>
        <EventStatusBadge window={event} />
        {!!summary && (
          <AppText variant="label" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {summary}
          </AppText>
        )}
      </View>
      <AppText
        role="heading"
        variant={event.title.length > maxLargeTitleLength ? 'title' : 'pageTitle'}
        color="onMedia"
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        numberOfLines={maxTitleLineCount}
      >
        {event.title}
      </AppText>
      <AppText variant="bodySmall" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {isDeviceTime
          ? range
          : t('timeZone.range', { range, city: getTimeZoneCity(event.timeZone) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 6 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    rowGap: 4,
  },
});
