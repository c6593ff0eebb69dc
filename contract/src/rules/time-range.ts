/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

/** A half-open range: it includes `startAt` and excludes `endAt`. */
export interface TimeRange<T extends Instant = Instant> {
  startAt: T;
  endAt: T;
}

export function toTimestamp(instant: Instant): number {
  return new Date(instant).getTime();
}

export function containsInstant(range: TimeRange, instant: Instant): boolean {
  const timestamp = toTimestamp(instant);
  return toTimestamp(range.startAt) <= timestamp && timestamp < toTimestamp(range.endAt);
}

/** Returns the time that both ranges cover, or null if there is none. */
export function intersectRanges(first: TimeRange, second: TimeRange): TimeRange<number> | null {
  const startAt = Math.max(toTimestamp(first.startAt), toTimestamp(second.startAt));
  const endAt = Math.min(toTimestamp(first.endAt), toTimestamp(second.endAt));
  return startAt < endAt ? { startAt, endAt } : null;
}
