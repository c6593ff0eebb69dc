import { findWindowError } from '@everyroll/contract/rules/event-window';
import { toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';
import { sql, type SQL } from 'drizzle-orm';

import { media } from '../../db/schema/media';
import { ValidationError } from '../errors';
import { isInRange } from '../gallery/media-sources';

export function toDateRange(range: TimeRange): TimeRange<Date> {
  return { startAt: new Date(range.startAt), endAt: new Date(range.endAt) };
}

export function toConsentColumns(range: TimeRange) {
  return { consentStartAt: new Date(range.startAt), consentEndAt: new Date(range.endAt) };
}

/** A window excludes its end, so one that ends at midnight does not span the next date. */
export function formatWindowDates(window: TimeRange, locale: string, timeZone: string): string {
  const dateFormat = new Intl.DateTimeFormat(locale, { timeZone, dateStyle: 'long' });
  return dateFormat.formatRange(toTimestamp(window.startAt), toTimestamp(window.endAt) - 1);
}

/** Applies a partial edit to `range`. Throws ValidationError if the result is not a valid range. */
export function mergeRangeChanges(range: TimeRange, changes: Partial<TimeRange>): TimeRange<Date> {
  const { startAt = range.startAt, endAt = range.endAt } = changes;
  const errorMessage = findWindowError({ startAt, endAt });
  if (errorMessage) throw new ValidationError(errorMessage);
  return toDateRange({ startAt, endAt });
}

/** The SQL form of `containsInstant` for an item's capture time. */
export function isCapturedIn(range: TimeRange<Date>): SQL {
  return sql`(${isInRange(media.capturedAt, range)})`;
}
