import type { TimeRange } from '@everyroll/contract/rules/time-range';
import { mapValues } from 'es-toolkit';

import type { KnownEvent } from '../storage/known-events';
import {
  LIBRARY_ACCESS_LEVELS,
  type ConsentState,
  type EventConsent,
  type EventOverlap,
  type LibraryAccess,
} from './consent-state';
import { mergeRanges, subtractRange } from './range-sets';

type Range = TimeRange<number>;

export const OVERLAP_CHOICES = ['both', 'this', 'other'] as const;
export type OverlapChoice = (typeof OVERLAP_CHOICES)[number];

export interface ConsentAnswer {
  isEnabled: boolean;
  isWifiOnly: boolean;
  /** Which albums get the hours that this event shares with others. The default is `both`. */
  overlapChoice?: OverlapChoice;
}

/** Does nothing to an event for which the member has not answered. */
export function updateEventConsent(
  state: ConsentState,
  eventId: string,
  transition: (consent: EventConsent) => EventConsent,
): ConsentState {
  const consent = state.events[eventId];
  if (!consent) return state;
  return { ...state, events: { ...state.events, [eventId]: transition(consent) } };
}

/** Adds the parts of `ranges` that lie before `now`. */
function addReviewRanges(consent: EventConsent, ranges: Range[], now: number): EventConsent {
  const pastRanges = ranges.map(({ startAt, endAt }) => ({ startAt, endAt: Math.min(endAt, now) }));
  return { ...consent, reviewRanges: mergeRanges([...consent.reviewRanges, ...pastRanges]) };
}

export function addPrivateRanges(consent: EventConsent, ranges: Range[]): EventConsent {
  return { ...consent, privateRanges: mergeRanges([...consent.privateRanges, ...ranges]) };
}

export function requireReviewSince(
  state: ConsentState,
  startAt: number,
  now: number,
): ConsentState {
  const ranges = [{ startAt, endAt: now }];
  return {
    ...state,
    events: mapValues(state.events, (consent) => addReviewRanges(consent, ranges, now)),
  };
}

export function applyLibraryAccess(
  state: ConsentState,
  libraryAccess: LibraryAccess,
  now: number,
): ConsentState {
  const isWider =
    LIBRARY_ACCESS_LEVELS.indexOf(libraryAccess) >
    LIBRARY_ACCESS_LEVELS.indexOf(state.libraryAccess);
  return { ...(isWider ? requireReviewSince(state, 0, now) : state), libraryAccess };
}

export function applyAcceptedWindow(
  consent: EventConsent,
  window: Range,
  now: number,
): EventConsent {
  return {
    ...addReviewRanges(consent, subtractRange(window, consent.range), now),
    range: { startAt: window.startAt, endAt: window.endAt },
  };
}

/** Gives `range` to the other event, or with null takes back what was given to it. */
function applyCededRange(
  consent: EventConsent,
  otherEventId: string,
  range: Range | null,
  now: number,
): EventConsent {
  const { [otherEventId]: previousRange, ...cededRanges } = consent.cededRanges;
  return {
    ...addReviewRanges(consent, previousRange ? [previousRange] : [], now),
    cededRanges: range ? { ...cededRanges, [otherEventId]: range } : cededRanges,
  };
}

export function applyAnswer(
  state: ConsentState,
  question: { event: KnownEvent; overlaps: EventOverlap[] },
  { isEnabled, isWifiOnly, overlapChoice }: ConsentAnswer,
  now: number,
): ConsentState {
  const { event, overlaps } = question;
  const previousConsent = state.events[event.id];
  const newConsent: EventConsent = {
    joinedAt: event.joinedAt,
    isEnabled,
    isWifiOnly,
    pausedAt: null,
    range: { startAt: event.startAt, endAt: event.endAt },
    declinedWindow: null,
    grantNumber: (previousConsent?.grantNumber ?? 0) + 1,
    reviewRanges: [{ startAt: 0, endAt: now }],
    privateRanges: previousConsent?.privateRanges ?? [],
    cededRanges: {},
  };
  let nextState = { ...state, events: { ...state.events, [event.id]: newConsent } };
  if (!isEnabled) return nextState;

  for (const { event: otherEvent, range } of overlaps) {
    nextState = updateEventConsent(nextState, event.id, (consent) =>
      applyCededRange(consent, otherEvent.id, overlapChoice === 'other' ? range : null, now),
    );
    nextState = updateEventConsent(nextState, otherEvent.id, (consent) =>
      applyCededRange(consent, event.id, overlapChoice === 'this' ? range : null, now),
    );
  }
  return nextState;
}

/** `eventId` is null for the pause that covers all events. */
export function getPauseTime(state: ConsentState, eventId: string | null): number | null {
  return eventId === null ? state.pausedAt : (state.events[eventId]?.pausedAt ?? null);
}

export function applyPauseTime(
  state: ConsentState,
  eventId: string | null,
  pausedAt: number | null,
): ConsentState {
  if (eventId === null) return { ...state, pausedAt };
  return updateEventConsent(state, eventId, (consent) => ({ ...consent, pausedAt }));
}

export function makePausePrivate(
  state: ConsentState,
  eventId: string | null,
  now: number,
): ConsentState {
  const ranges = [{ startAt: getPauseTime(state, eventId) ?? now, endAt: now }];
  return {
    ...state,
    events: mapValues(state.events, (consent, id) =>
      eventId === null || id === eventId ? addPrivateRanges(consent, ranges) : consent,
    ),
  };
}
