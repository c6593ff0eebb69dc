import { DAY_MS, LATE_UPLOAD_DAYS, MAX_WINDOW_DAYS } from '../limits';
import { containsInstant, toTimestamp, type Instant, type TimeRange } from './time-range';

export const EVENT_STATUSES = ['upcoming', 'live', 'ended'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export function getEventStatus(window: TimeRange, now: Instant): EventStatus {
  if (toTimestamp(now) < toTimestamp(window.startAt)) return 'upcoming';
  return containsInstant(window, now) ? 'live' : 'ended';
}

/** Returns the user-facing reason why `window` is invalid, or null if it is valid. */
export function findWindowError(window: TimeRange): string | null {
  const durationMs = toTimestamp(window.endAt) - toTimestamp(window.startAt);
  if (durationMs <= 0) return 'The end must be after the start.';
  if (durationMs > MAX_WINDOW_DAYS * DAY_MS) {
    return `An event can last ${MAX_WINDOW_DAYS} days at most.`;
  }
  return null;
}

/** The first timestamp at which the event no longer accepts uploads. */
export function getUploadDeadline(window: TimeRange): number {
  return toTimestamp(window.endAt) + LATE_UPLOAD_DAYS * DAY_MS;
}
