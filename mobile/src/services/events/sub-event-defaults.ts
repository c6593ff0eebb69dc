import { HOUR_MS } from '@everyroll/contract/limits';
import { findSubEventAt } from '@everyroll/contract/rules/sub-events';
import { containsInstant, toTimestamp, type TimeRange } from '@everyroll/contract/rules/time-range';

/** Suggests up to one hour, from the first time in `window` that no sub-event covers. */
export function suggestSubEventRange(
  window: TimeRange<string>,
  subEvents: TimeRange<string>[],
): TimeRange<string> {
  const candidates = [window.startAt, ...subEvents.map(({ endAt }) => endAt)];
  const startAt =
    candidates.find(
      (instant) => containsInstant(window, instant) && !findSubEventAt(subEvents, instant),
    ) ?? window.startAt;
  const laterBounds = [window.endAt, ...subEvents.map((subEvent) => subEvent.startAt)]
    .map(toTimestamp)
    .filter((timestamp) => timestamp > toTimestamp(startAt));
  const endTime = Math.min(toTimestamp(startAt) + HOUR_MS, ...laterBounds);
  return { startAt, endAt: new Date(endTime).toISOString() };
}
