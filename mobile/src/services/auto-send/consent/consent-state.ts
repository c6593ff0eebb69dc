import { intersectRanges, type TimeRange } from '@everyroll/contract/rules/time-range';
import { z } from 'zod';

import type { KnownEvent, KnownEvents } from '../storage/known-events';
import { subtractRange } from './range-sets';

/** In ascending order of what the app can read. */
export const LIBRARY_ACCESS_LEVELS = ['none', 'limited', 'full'] as const;
export type LibraryAccess = (typeof LIBRARY_ACCESS_LEVELS)[number];

const rangeSchema = z.object({ startAt: z.number(), endAt: z.number() });

const eventConsentSchema = z.object({
  /** The membership for which the member answered. Joining again asks again. */
  joinedAt: z.string().nullable(),
  isEnabled: z.boolean(),
  isWifiOnly: z.boolean(),
  pausedAt: z.number().nullable(),
  /** The capture times that the member agreed to. Only their own action changes it. */
  range: rangeSchema,
  /** A window whose added time the member does not want to be asked about again. */
  declinedWindow: rangeSchema.nullable(),
  /** Increases with each answer, which voids the approvals of earlier reviews. */
  grantNumber: z.number(),
  /** Time that had passed when consent came to cover it. Each of its items needs approval. */
  reviewRanges: z.array(rangeSchema),
  privateRanges: z.array(rangeSchema),
  /** Hours that the member gave to an overlapping event, by that event's id. */
  cededRanges: z.record(z.string(), rangeSchema),
});
export type EventConsent = z.infer<typeof eventConsentSchema>;

/** One stored value, so that a change that spans several events is atomic. */
export const consentStateSchema = z.object({
  isEnabledByDefault: z.boolean(),
  isWifiOnly: z.boolean(),
  pausedAt: z.number().nullable(),
  libraryAccess: z.enum(LIBRARY_ACCESS_LEVELS),
  /** Set when a session ends: the next one reviews what was captured from this time on. */
  nextReviewStartAt: z.number().nullable(),
  events: z.record(z.string(), eventConsentSchema),
});
export type ConsentState = z.infer<typeof consentStateSchema>;

export const INITIAL_CONSENT_STATE: ConsentState = {
  isEnabledByDefault: true,
  isWifiOnly: false,
  pausedAt: null,
  libraryAccess: 'none',
  nextReviewStartAt: null,
  events: {},
};

/** Returns the member's answer for their current membership of `event`, if they gave one. */
export function findEventConsent(state: ConsentState, event: KnownEvent): EventConsent | undefined {
  const consent = state.events[event.id];
  return event.joinedAt !== null && consent?.joinedAt === event.joinedAt ? consent : undefined;
}

/** Only the global setting applies to an event that is not known yet. */
export function isEventWifiOnly(state: ConsentState, event: KnownEvent | undefined): boolean {
  const consent = event && findEventConsent(state, event);
  return state.isWifiOnly || (consent?.isWifiOnly ?? false);
}

/** The stricter of the global and per-event settings, under the membership's field names. */
export function getEffectivePreferences(state: ConsentState, event: KnownEvent) {
  const consent = findEventConsent(state, event);
  return {
    autoSend: consent?.isEnabled ?? false,
    wifiOnly: isEventWifiOnly(state, event),
    paused: (state.pausedAt ?? consent?.pausedAt ?? null) !== null,
  };
}

/** The overlap of the consented range and the current window; null while auto-send is off. */
export function getAutoSendRange(state: ConsentState, event: KnownEvent): TimeRange<number> | null {
  const consent = findEventConsent(state, event);
  return consent?.isEnabled ? intersectRanges(consent.range, event) : null;
}

/** True if `window` has time that the member has neither agreed to share nor declined. */
export function hasUnansweredTime(consent: EventConsent, window: TimeRange<number>): boolean {
  const declinedRange = consent.declinedWindow ?? consent.range;
  return subtractRange(window, consent.range).some(
    (addedRange) => subtractRange(addedRange, declinedRange).length > 0,
  );
}

export interface EventOverlap {
  event: KnownEvent;
  range: TimeRange<number>;
}

/** Lists the other events that already auto-send some hours of the window of `event`. */
export function listOverlaps(
  state: ConsentState,
  events: KnownEvents,
  event: KnownEvent,
): EventOverlap[] {
  return Object.values(events).flatMap((otherEvent) => {
    const otherRange = otherEvent.id !== event.id && getAutoSendRange(state, otherEvent);
    const range = otherRange && intersectRanges(otherRange, event);
    return range ? [{ event: otherEvent, range }] : [];
  });
}
