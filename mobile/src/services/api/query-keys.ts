import type { EventResource } from '@everyroll/contract/live';

/** Keys that live updates invalidate. Features append their own parts after these prefixes. */
export const queryKeys = {
  account: ['account'] as const,
  alerts: ['alerts'] as const,
  eventList: ['eventList'] as const,
  events: ['events'] as const,
  /** The prefix of all cached data of an event; it is removed when the membership ends. */
  getEventKey: (eventId: string) => ['events', eventId] as const,
  getResourceKey: (eventId: string, resource: EventResource) =>
    ['events', eventId, resource] as const,
};
