import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/use-formatters';
import { getTimeZoneCity } from '@/services/events/time-zones';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { EventStatusBadge } from './EventStatusBadge';

const MAX_LARGE_TITLE_LENGTH = 32;

interface EventHeadlineProps {
  event: Pick<Event, 'title' | 'startAt' | 'endAt' | 'timeZone'>;
  maxTitleLineCount?: number;
}

/** Status, title and times, for use over a cover. */
export function EventHeadline({ event, maxTitleLineCount = 4 }: EventHeadlineProps) {
  const { t } = useTranslation('events');
  const range = useFormatters(event.timeZone).formatRange(event);
  const isDeviceTime = useFormatters().formatRange(event) === range;
  return (
    <View style={styles.headline}>
      <EventStatusBadge window={event} />
      <AppText
        role="heading"
        variant={event.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'pageTitle'}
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

const styles = StyleSheet.create({ headline: { gap: 6 } });
