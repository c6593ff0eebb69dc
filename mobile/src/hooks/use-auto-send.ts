import type { Event } from '@everyroll/contract/events';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { getUploadDeadline } from '@everyroll/contract/rules/event-window';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import {
  findEventConsent,
  getAutoSendRange,
  getEffectivePreferences,
} from '@/services/auto-send/consent/consent-state';
import { toKnownEvent } from '@/services/auto-send/storage/known-events';

import { useCurrentTime } from './use-current-time';
import { useServices } from './use-runtime';

export function useConsentState() {
  return useStore(useServices().autoSend.consentStore);
}

export function useKnownEvents() {
  return useStore(useServices().autoSend.eventStore);
}

/** This installation's answer for `event`, and what follows from it. */
export function useEventConsent(event: Event) {
  const state = useConsentState();
  const knownEvent = toKnownEvent(event);
  return {
    consent: findEventConsent(state, knownEvent),
    preferences: getEffectivePreferences(state, knownEvent),
    autoSendRange: getAutoSendRange(state, knownEvent),
  };
}

/** The receipt's entries, newest first, for one event or for all. */
export function useQueueEntries(eventId?: string) {
  const { entries } = useStore(useServices().autoSend.queueStore);
  return useMemo(
    () => (eventId ? entries.filter(({ item }) => item.eventId === eventId) : entries),
    [entries, eventId],
  );
}

export function useAreUploadsOpen(event: Event): boolean {
  return useCurrentTime(MINUTE_MS) < getUploadDeadline(event);
}
