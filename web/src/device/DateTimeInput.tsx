import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import type { DateTimeInputProps } from '@/device/date-time-input';
import { RADII, SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';

const INPUT_FORMAT = "yyyy-MM-dd'T'HH:mm";

export function DateTimeInput({ label, value, timeZone, onChange }: DateTimeInputProps) {
  const colors = useColors();
  // Holds the text while it is not a valid time, as when only part of the year is typed.
  const [incompleteText, setIncompleteText] = useState<string | null>(null);

  function handleChange(input: HTMLInputElement) {
    const date = parse(input.value, INPUT_FORMAT, 0, { in: tz(timeZone) });
    const isComplete = input.validity.valid && isValid(date);
    setIncompleteText(isComplete ? null : input.value);
    if (isComplete) onChange(date.getTime());
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      required
      min="1970-01-01T00:00"
      max="9999-12-31T00:00"
      value={incompleteText ?? format(value, INPUT_FORMAT, { in: tz(timeZone) })}
      onChange={(event) => handleChange(event.target)}
      onBlur={() => setIncompleteText(null)}
      style={{
        appearance: 'none',
        boxSizing: 'border-box',
        width: '100%',
        minHeight: SIZES.button,
        padding: '0 16px',
        border: 0,
        borderRadius: RADII.field,
        outlineColor: colors.accent,
        backgroundColor: colors.block,
        color: colors.text,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 16,
      }}
    />
  );
}
