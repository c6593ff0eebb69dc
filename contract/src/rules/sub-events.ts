import { containsInstant, intersectRanges, type Instant, type TimeRange } from './time-range';

/** The placement rule: returns the sub-event whose range contains `instant`, if any. */
export function findSubEventAt<T extends TimeRange>(
  subEvents: T[],
  instant: Instant,
): T | undefined {
  return subEvents.find((subEvent) => containsInstant(subEvent, instant));
}

/** Returns the user-facing reason why a sub-event cannot have `range`, or null if it can. */
export function findSubEventError(
  range: TimeRange,
  otherSubEvents: (TimeRange & { name: string })[],
  window: TimeRange,
): string | null {
  const overlapping = otherSubEvents.find((subEvent) => intersectRanges(subEvent, range));
  if (overlapping) return `These times overlap with “${overlapping.name}”. Choose other times.`;
  if (!intersectRanges(range, window)) return 'Choose times during the event.';
  return null;
}
