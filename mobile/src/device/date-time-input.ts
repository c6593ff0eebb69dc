import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  /** The control's accessible name. */
  label: string;
  /** Epoch milliseconds. */
  value: number;
  /** The IANA zone in which the value is shown and picked. */
  timeZone: string;
  onChange: (value: number) => void;
}

/** The platform's date and time picker, with a resolution of one minute. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
