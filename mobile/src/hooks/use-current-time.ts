import { useEffect, useState } from 'react';

import { useDevice } from './use-runtime';

/** The device clock's time in epoch milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock, lifecycle } = useDevice();
  const [currentTime, setCurrentTime] = useState(clock.getTime);
  useEffect(
    () => clock.scheduleCallback(intervalMs, () => setCurrentTime(clock.getTime())),
    [clock, intervalMs, currentTime],
  );
  useEffect(() => lifecycle.subscribe(() => setCurrentTime(clock.getTime())), [clock, lifecycle]);
  return currentTime;
}
