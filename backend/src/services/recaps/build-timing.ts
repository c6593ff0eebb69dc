import { HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { getRecapDueDate } from '@everyroll/contract/rules/recaps';

import type { RecapRow, RecapScheduleRow } from '../../db/schema/recaps';
import type { RecapSources } from './recap-plans';

const DEBOUNCE_DELAY_MS = 30_000;
const MAX_DEBOUNCE_DELAY_MS = 5 * MINUTE_MS;
const SCORE_TIMEOUT_MS = 30_000;
const SCORE_POLL_INTERVAL_MS = 500;

function getFirstChangeTime(schedule: RecapScheduleRow): number {
  return (schedule.firstChangedAt ?? schedule.lastChangedAt).getTime();
}

/** The timestamp at which work on `recap` may start. A missing film that is due is not debounced. */
export function getBuildStartTime(
  { event, schedule, hasUnscoredItems }: RecapSources,
  recap: RecapRow,
): number {
  const firstChangeTime = getFirstChangeTime(schedule);
  const debouncedTime = Math.min(
    schedule.lastChangedAt.getTime() + DEBOUNCE_DELAY_MS,
    firstChangeTime + MAX_DEBOUNCE_DELAY_MS,
  );
  if (recap.film) return debouncedTime;
  const startTime = Math.min(debouncedTime, getRecapDueDate(event).getTime());
  return hasUnscoredItems ? Math.max(startTime, firstChangeTime + SCORE_TIMEOUT_MS) : startTime;
}

/** A new score changes no revision, so missing ones are polled for: often at first, then rarely. */
export function getScoreCheckTime(
  { schedule, hasUnscoredItems }: RecapSources,
  now: number,
): number {
  if (!hasUnscoredItems || now > schedule.lastChangedAt.getTime() + 6 * HOUR_MS) return Infinity;
  const isWaiting = now < getFirstChangeTime(schedule) + SCORE_TIMEOUT_MS;
  return now + (isWaiting ? SCORE_POLL_INTERVAL_MS : MINUTE_MS);
}
