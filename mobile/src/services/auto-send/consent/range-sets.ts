import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { sortBy } from 'es-toolkit';

type Range = TimeRange<number>;

function hasDuration(range: Range): boolean {
  return range.startAt < range.endAt;
}

/** Returns the fewest ranges that cover the same time as `ranges`, in order. */
export function mergeRanges(ranges: Range[]): Range[] {
  const mergedRanges: Range[] = [];
  for (const { startAt, endAt } of sortBy(ranges.filter(hasDuration), ['startAt'])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startAt <= lastRange.endAt) lastRange.endAt = Math.max(lastRange.endAt, endAt);
    else mergedRanges.push({ startAt, endAt });
  }
  return mergedRanges;
}

/** Returns the parts of `range` that lie before and after `removedRange`. */
export function subtractRange(range: Range, removedRange: Range): Range[] {
  return [
    { startAt: range.startAt, endAt: Math.min(range.endAt, removedRange.startAt) },
    { startAt: Math.max(range.startAt, removedRange.endAt), endAt: range.endAt },
  ].filter(hasDuration);
}
