import { getEventStatus } from '@everyroll/contract/rules/event-window';
import { toTimestamp, type Instant, type TimeRange } from '@everyroll/contract/rules/time-range';
import { maxBy, minBy } from 'es-toolkit';

/** Returns the live event that began last, else the next one, else the one that ended last. */
export function findHeroEvent<T extends TimeRange>(events: T[], now: Instant): T | undefined {
  const liveEvents = events.filter((event) => getEventStatus(event, now) === 'live');
  const upcomingEvents = events.filter((event) => getEventStatus(event, now) === 'upcoming');
  return (
    maxBy(liveEvents, (event) => toTimestamp(event.startAt)) ??
    minBy(upcomingEvents, (event) => toTimestamp(event.startAt)) ??
    maxBy(events, (event) => toTimestamp(event.endAt))
  );
}
