import type { Event } from '@everyroll/contract/events';
import type { EventStatus } from '@everyroll/contract/rules/event-window';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventCover } from '@/components/events/EventCover';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useEventSummary } from '@/hooks/use-event-summary';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

const THUMBNAIL_SIZE = 110;
const STATUS_COLORS = {
  upcoming: 'accentText',
  live: 'successText',
  ended: 'textCaption',
} as const;

interface EventRowProps {
  event: Event;
  status: EventStatus;
  onPress: () => void;
}

export function EventRow({ event, status, onPress }: EventRowProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const summary = useEventSummary(event);
  const isTextLarge = useIsTextLarge();
  const { formatDateTime } = useFormatters(event.timeZone);
  return (
    <Touchable onPress={onPress} style={[styles.entry, !isTextLarge && styles.row]}>
      <View style={styles.thumbnail}>
        <EventCover event={event} isThumbnail />
      </View>
      <View style={[styles.text, !isTextLarge && styles.textInRow]}>
        <AppText variant="kicker" color={STATUS_COLORS[status]}>
          {t(`status.${status}`)}
        </AppText>
        <AppText variant="cardTitle" numberOfLines={2}>
          {event.title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary">
          {formatDateTime(event.startAt)}
        </AppText>
        <AppText variant="caption" color="textCaption">
          {summary}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  entry: { gap: 16, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.banner,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  text: { gap: 3 },
  textInRow: { flex: 1 },
}));
