import { toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/DateTimeField';

interface TimeRangeFieldsProps {
  timeZone: string;
  hint: string;
  /** For a new range, the end follows the start until the user has chosen an end. */
  isNew: boolean;
}

/** The `startAt` and `endAt` fields of the enclosing FormProvider. */
export function TimeRangeFields({ timeZone, hint, isNew }: TimeRangeFieldsProps) {
  const { t } = useTranslation('events');
  const { control, setValue } = useFormContext<TimeRange<string>>();
  const start = useController({ control, name: 'startAt', rules: { deps: 'endAt' } });
  const end = useController({ control, name: 'endAt' });

  function changeStart(startAt: string) {
    if (isNew && !end.fieldState.isTouched) {
      const durationMs = toTimestamp(end.field.value) - toTimestamp(start.field.value);
      setValue('endAt', new Date(toTimestamp(startAt) + durationMs).toISOString());
    }
    start.field.onChange(startAt);
  }

  function changeEnd(endAt: string) {
    setValue('endAt', endAt, { shouldDirty: true, shouldTouch: true, shouldValidate: true });
  }

  return (
    <>
      <DateTimeField
        label={t('form.start')}
        timeZone={timeZone}
        value={start.field.value}
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('form.end')}
        hint={hint}
        timeZone={timeZone}
        value={end.field.value}
        error={end.fieldState.error?.message}
        onChange={changeEnd}
      />
    </>
  );
}
