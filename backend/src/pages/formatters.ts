import { toTimestamp, type Instant, type TimeRange } from '@everyroll/contract/rules/time-range';

import { formatWindowDates } from '../services/events/time-ranges';

/** Formats values in the reader's `locale`, with times in the event's `timeZone`. */
export function createPageFormatters(locale: string, timeZone: string) {
  const dateTimeOptions = {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  } as const;
  const dateTimeFormat = new Intl.DateTimeFormat(locale, dateTimeOptions);

  function createRangeFormatter(options: Intl.DateTimeFormatOptions) {
    return ({ startAt, endAt }: TimeRange) =>
      new Intl.DateTimeFormat(locale, options).formatRange(
        toTimestamp(startAt),
        toTimestamp(endAt),
      );
  }

  return {
    formatDateTime: (instant: Instant) => dateTimeFormat.format(toTimestamp(instant)),
    formatDateRange: (window: TimeRange) => formatWindowDates(window, locale, timeZone),
    formatTimeRange: createRangeFormatter(dateTimeOptions),
    formatZonedTimeRange: createRangeFormatter({ ...dateTimeOptions, timeZoneName: 'short' }),
    formatCount: (count: number, noun: 'photo' | 'member') =>
      `${count.toLocaleString(locale)}\u00A0${noun}${count === 1 ? '' : 's'}`,
  };
}

export type PageFormatters = ReturnType<typeof createPageFormatters>;
