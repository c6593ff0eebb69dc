import { toTimestamp, type Instant } from '@everyroll/contract/rules/time-range';

import type { Clock } from '@/device/system';
import { systemClock } from '@/device/system-clock';

import { subscribeToField, type PhoneStore } from './phone-state';

export function getPhoneTime(store: PhoneStore): number {
  return Date.now() + store.getState().clockOffsetMs;
}

export function setPhoneTime(store: PhoneStore, instant: Instant) {
  store.setState({ clockOffsetMs: toTimestamp(instant) - Date.now() });
}

/** Runs at normal speed. Moving it past a scheduled callback's time fires the callback. */
export function createStandInClock(store: PhoneStore): Clock {
  return {
    getTime: () => getPhoneTime(store),
    scheduleCallback(delayMs, callback) {
      const dueTime = getPhoneTime(store) + delayMs;
      let cancelTimer = startTimer();
      const unsubscribe = subscribeToField(store, 'clockOffsetMs', () => {
        cancelTimer();
        cancelTimer = startTimer();
      });

      function startTimer() {
        return systemClock.scheduleCallback(dueTime - getPhoneTime(store), () => {
          unsubscribe();
          callback();
        });
      }

      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
  };
}
