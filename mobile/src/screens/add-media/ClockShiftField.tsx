import type { Event } from '@everyroll/contract/events';
import { HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { toTimestamp } from '@everyroll/contract/rules/time-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { BatchTimeline } from './BatchTimeline';
import type { Batch } from './use-batch';

/** Moves all capture times of a batch by one amount, with a preview of where they land. */
export function ClockShiftField({ event, batch }: { event: Event; batch: Batch }) {
  const { t } = useTranslation('uploads');
  const { clockShiftMs } = batch.timing;
  const [isOpen, setIsOpen] = useState(clockShiftMs !== 0);
  const firstCapturedAt = batch.selection.files.reduce(
    (earliest, { capturedAt }) => Math.min(earliest, capturedAt ?? Infinity),
    Infinity,
  );
  if (firstCapturedAt === Infinity) return null;

  // The picker has a resolution of one minute; the files keep their seconds.
  const firstMinute = Math.floor(firstCapturedAt / MINUTE_MS) * MINUTE_MS;
  const setShift = (shiftMs: number) => batch.setTiming({ ...batch.timing, clockShiftMs: shiftMs });

  function toggleShift(nextIsOpen: boolean) {
    setIsOpen(nextIsOpen);
    setShift(0);
  }

  return (
    <>
      <SwitchRow
        icon="clock-edit-outline"
        title={t('clock.title')}
        description={t('clock.description')}
        value={isOpen}
        onChange={toggleShift}
      />
      {isOpen && (
        <>
          <DateTimeField
            label={t('clock.label')}
            timeZone={event.timeZone}
            value={new Date(firstMinute + clockShiftMs).toISOString()}
            onChange={(value) => setShift(toTimestamp(value) - firstMinute)}
          />
          <View style={styles.steps}>
            <Button
              isCompact
              variant="secondary"
              label={t('clock.earlier')}
              onPress={() => setShift(clockShiftMs - HOUR_MS)}
              style={styles.step}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('clock.later')}
              onPress={() => setShift(clockShiftMs + HOUR_MS)}
              style={styles.step}
            />
          </View>
          <BatchTimeline event={event} files={batch.plan.datedFiles} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ steps: { flexDirection: 'row', gap: 8 }, step: { flex: 1 } });
