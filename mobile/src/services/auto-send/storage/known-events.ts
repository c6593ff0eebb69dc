import type { Event } from '@everyroll/contract/events';
import { toTimestamp } from '@everyroll/contract/rules/time-range';
import { z } from 'zod';

const knownEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  timeZone: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  /** Identifies the membership. Null after it ended; the event is kept for the receipt. */
  joinedAt: z.string().nullable(),
});

/** What the server last said about an event. It can narrow what is sent, but never widen it. */
export type KnownEvent = z.infer<typeof knownEventSchema>;

export const knownEventsSchema = z.record(z.string(), knownEventSchema);
export type KnownEvents = z.infer<typeof knownEventsSchema>;

export function toKnownEvent(event: Event): KnownEvent {
  return {
    id: event.id,
    title: event.title,
    timeZone: event.timeZone,
    startAt: toTimestamp(event.startAt),
    endAt: toTimestamp(event.endAt),
    joinedAt: event.membership.joinedAt,
  };
}
