import type { Event } from '@everyroll/contract/events';
import { containsInstant, toTimestamp } from '@everyroll/contract/rules/time-range';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { Batch } from './use-batch';

/** Files without a capture time are sent only after the member says when they were taken. */
export function UndatedFilesField({ event, batch }: { event: Event; batch: Batch }) {
  const { t } = useTranslation('uploads');
  const count = batch.selection.files.filter(({ capturedAt }) => capturedAt === null).length;
  const { undatedCapturedAt } = batch.timing;
  if (count === 0) return null;

  function setCapturedAt(capturedAt: string | null) {
    batch.setTiming({
      ...batch.timing,
      undatedCapturedAt: capturedAt === null ? null : toTimestamp(capturedAt),
    });
  }

  return (
    <>
      <SwitchRow
        icon="calendar-question-outline"
        title={t('undated.title', { count })}
        description={t('undated.description')}
        value={undatedCapturedAt !== null}
        onChange={(isIncluded) => setCapturedAt(isIncluded ? event.startAt : null)}
      />
      {undatedCapturedAt !== null && (
        <DateTimeField
          label={t('undated.label')}
          timeZone={event.timeZone}
          value={new Date(undatedCapturedAt).toISOString()}
          error={containsInstant(event, undatedCapturedAt) ? undefined : t('undated.outsideWindow')}
          onChange={setCapturedAt}
        />
      )}
    </>
  );
}
