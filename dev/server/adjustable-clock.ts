import type { Clock } from '@everyroll/backend/integrations/clock';
import { toTimestamp, type Instant } from '@everyroll/contract/rules/time-range';

/** A clock that runs at normal speed from whatever time it was last set to. */
export interface AdjustableClock extends Clock {
  setTime: (instant: Instant) => void;
  advanceTime: (durationMs: number) => void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getDate: () => new Date(Date.now() + offsetMs),
    setTime(instant) {
      offsetMs = toTimestamp(instant) - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
