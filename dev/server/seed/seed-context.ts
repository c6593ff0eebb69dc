import { addDays, setHours, startOfDay } from 'date-fns';

import type { SampleName } from '../../sample-accounts';
import type { AdjustableClock } from '../adjustable-clock';
import type { SampleClient } from './sample-client';
import type { RelativeTime } from './sample-events';
import type { MediaSource } from './sample-media';

export interface SeedContext {
  clients: Record<SampleName, SampleClient>;
  clock: AdjustableClock;
  mediaSource: MediaSource;
  today: Date;
}

export function resolveRange(
  { today }: SeedContext,
  range: { start: RelativeTime; end: RelativeTime },
) {
  const resolveTime = ([dayOffset, hour]: RelativeTime) =>
    setHours(addDays(startOfDay(today), dayOffset), hour).toISOString();
  return { startAt: resolveTime(range.start), endAt: resolveTime(range.end) };
}
