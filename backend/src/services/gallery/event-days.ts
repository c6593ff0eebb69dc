import { tz, tzOffset } from '@date-fns/tz';
import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { addDays, addMinutes, eachDayOfInterval, startOfDay, subMilliseconds } from 'date-fns';

import type { EventRow } from '../../db/schema/events';

export interface EventDay extends TimeRange<Date> {
  /** YYYY-MM-DD. */
  date: string;
}

/** The calendar date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return addMinutes(instant.getTime(), tzOffset(timeZone, instant)).toISOString().slice(0, 10);
}

/** The calendar days that the window touches, oldest first. Every visible item is in one. */
export function listEventDays(event: Pick<EventRow, 'startAt' | 'endAt' | 'timeZone'>): EventDay[] {
  const interval = { start: event.startAt, end: subMilliseconds(event.endAt, 1) };
  return eachDayOfInterval(interval, { in: tz(event.timeZone) }).map((day) => ({
    date: getLocalDate(day, event.timeZone),
    startAt: new Date(day.getTime()),
    endAt: new Date(startOfDay(addDays(day, 1)).getTime()),
  }));
}
