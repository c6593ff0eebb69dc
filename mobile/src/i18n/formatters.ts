import { toTimestamp, type Instant, type TimeRange } from '@everyroll/contract/rules/time-range';
import { once } from 'es-toolkit';

import type { Locale } from '@/device/system';

/** A line must not break between a time and its AM or PM. */
const DAY_PERIOD_SPACE_PATTERN = / (?=[ap]m$)/i;
const NO_BREAK_SPACE = '\u00A0';

function getHourCycle({ uses24HourClock }: Locale): Intl.DateTimeFormatOptions['hourCycle'] {
  if (uses24HourClock === null) return undefined;
  return uses24HourClock ? 'h23' : 'h12';
}

/** Formats values in the reader's locale, with times shown in `timeZone`. */
export function createFormatters(locale: Locale, timeZone: string) {
  // Constructing an Intl formatter is slow on Hermes, so each one is built once, on first use.
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const getFormat = once(
      () => new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone }),
    );
    return (instant: Instant) =>
      getFormat().format(toTimestamp(instant)).replace(DAY_PERIOD_SPACE_PATTERN, NO_BREAK_SPACE);
  }

  const getNumberFormat = once(() => new Intl.NumberFormat(locale.languageTag));
  const timeOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(locale),
  } as const;
  const dayOptions = { weekday: 'short', month: 'short', day: 'numeric' } as const;
  const formatTime = createDateFormatter(timeOptions);
  const formatDate = createDateFormatter({ year: 'numeric', month: 'long', day: 'numeric' });
  const formatDateTime = createDateFormatter({ ...dayOptions, ...timeOptions });

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatDay: createDateFormatter(dayOptions),
    formatMonth: createDateFormatter({ year: 'numeric', month: 'long' }),
    formatNumber: (value: number) => getNumberFormat().format(value),
    formatRange: ({ startAt, endAt }: TimeRange) => {
      const formatEnd = formatDate(startAt) === formatDate(endAt) ? formatTime : formatDateTime;
      return `${formatDateTime(startAt)} – ${formatEnd(endAt)}`;
    },
  };
}

/** Formats a playback position or duration as `m:ss`. */
export function formatPlaybackTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
