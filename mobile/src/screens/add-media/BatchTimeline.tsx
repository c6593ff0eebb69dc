import type { Event } from '@everyroll/contract/events';
import { containsInstant, toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useSubEvents } from '@/hooks/use-events';
import { useFormatters } from '@/hooks/use-formatters';
import type { DatedFile } from '@/services/auto-send/sources/batch-plan';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

const MIN_BAR_PERCENTAGE = 3;

function getBarPosition(range: TimeRange, axis: TimeRange<number>): ViewStyle {
  const toPercentage = (durationMs: number) => (100 * durationMs) / (axis.endAt - axis.startAt);
  const startAt = toTimestamp(range.startAt);
  const width = Math.max(toPercentage(toTimestamp(range.endAt) - startAt), MIN_BAR_PERCENTAGE);
  const left = Math.min(toPercentage(startAt - axis.startAt), 100 - width);
  return { left: `${left}%`, width: `${width}%` };
}

/** Draws the event and the batch on one time axis. `files` are sorted by capture time. */
export function BatchTimeline({ event, files }: { event: Event; files: DatedFile[] }) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { formatRange } = useFormatters(event.timeZone);
  const { data: subEvents = [] } = useSubEvents(event.id);
  const batchRange = { startAt: files[0]?.capturedAt ?? 0, endAt: files.at(-1)?.capturedAt ?? 0 };
  const axis = {
    startAt: Math.min(toTimestamp(event.startAt), batchRange.startAt),
    endAt: Math.max(toTimestamp(event.endAt), batchRange.endAt),
  };
  const lanes = [
    { name: 'event', range: event, style: styles.eventBar },
    { name: 'batch', range: batchRange, style: styles.batchBar },
  ] as const;
  const placements = [{ ...event, name: t('clock.inEvent') }, ...subEvents]
    .map((range) => ({
      ...range,
      count: files.filter((file) => containsInstant(range, file.capturedAt)).length,
    }))
    .filter(({ id, count }) => count > 0 || id === event.id);

  return (
    <Card>
      {lanes.map(({ name, range, style }) => (
        <View key={name} style={styles.lane}>
          <AppText variant="label">{t(`clock.${name}`, { range: formatRange(range) })}</AppText>
          <View style={styles.track}>
            <View style={[styles.bar, style, getBarPosition(range, axis)]} />
          </View>
        </View>
      ))}
      <View style={styles.placements}>
        {placements.map(({ id, name, count }) => (
          <Chip
            key={id}
            tone={count > 0 ? 'accent' : 'warning'}
            label={t('clock.placement', { name, count })}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  lane: { gap: 6 },
  track: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.canvas },
  bar: { position: 'absolute', height: '100%', borderRadius: RADII.pill },
  eventBar: { backgroundColor: colors.inverse },
  batchBar: { backgroundColor: colors.accent },
  placements: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
