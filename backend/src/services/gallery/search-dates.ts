import { tzOffset } from '@date-fns/tz';
import { en as englishChrono, type ParsedComponents } from 'chrono-node';

import type { EventDay } from './event-days';

const DATE_COMPONENTS = ['year', 'month', 'day', 'weekday'] as const;
type DatePattern = Partial<Record<(typeof DATE_COMPONENTS)[number], number | null>>;

/** Keeps what the text states, and drops what the parser only inferred from the current date. */
function createDatePattern(components: ParsedComponents): DatePattern {
  const statedNames = DATE_COMPONENTS.filter((name) => components.isCertain(name));
  return Object.fromEntries(statedNames.map((name) => [name, components.get(name)]));
}

function parseDatePatterns(phrase: string, now: Date, timeZone: string): DatePattern[] {
  const [, dayOfMonth] = /^(\d{1,2})(?:st|nd|rd|th)?$/.exec(phrase) ?? [];
  if (dayOfMonth) return [{ day: Number(dayOfMonth) }];
  // Chrono reads "15.6" as a decimal and "15-6" as a range.
  const text = phrase.replace(/[.-]/g, '/');
  const reference = { instant: now, timezone: tzOffset(timeZone, now) };
  return [englishChrono.casual, englishChrono.GB]
    .flatMap((parser) => parser.parse(text, reference))
    .filter((result) => result.text === text && !result.end)
    .map((result) => createDatePattern(result.start))
    .filter((pattern) => Object.keys(pattern).length > 0);
}

function matchesPattern(day: EventDay, pattern: DatePattern): boolean {
  const date = new Date(day.date);
  const values = {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    weekday: date.getUTCDay(),
  };
  return DATE_COMPONENTS.every((name) => (pattern[name] ?? values[name]) === values[name]);
}

/**
 * Returns those of `days` that the whole of `phrase` can name. "6/7" is read both day first and
 * month first: an event is too short to contain both dates.
 */
export function findNamedDays(phrase: string, days: EventDay[], now: Date, timeZone: string) {
  const patterns = parseDatePatterns(phrase, now, timeZone);
  return days.filter((day) => patterns.some((pattern) => matchesPattern(day, pattern)));
}
