import { HOUR_MS } from '../limits';
import { toTimestamp, type TimeRange } from './time-range';

export const MAX_RECAP_ITEM_COUNT = 30;
export const MIN_PERSONAL_RECAP_ITEM_COUNT = 3;
const RECAP_DELAY_MS = 2 * HOUR_MS;

export function getRecapDueDate(window: TimeRange): Date {
  return new Date(toTimestamp(window.endAt) + RECAP_DELAY_MS);
}
