import { toTimestamp } from '@everyroll/contract/rules/time-range';

import { useDevice } from '@/hooks/use-runtime';

import { Field, type FieldProps } from './Field';

interface DateTimeFieldProps extends FieldProps {
  /** ISO 8601. */
  value: string;
  timeZone: string;
  onChange: (value: string) => void;
}

export function DateTimeField({ value, timeZone, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimeInput } = useDevice();
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        label={fieldProps.label}
        value={toTimestamp(value)}
        timeZone={timeZone}
        onChange={(timestamp) => onChange(new Date(timestamp).toISOString())}
      />
    </Field>
  );
}
