import type { Event } from '@everyroll/contract/events';
import { HOUR_MS } from '@everyroll/contract/limits';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { getConsentedRange } from '@everyroll/contract/rules/eligibility';
import { intersectRanges, toTimestamp } from '@everyroll/contract/rules/time-range';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { openPersistedStore } from '@/services/versioned-storage';

import {
  findEventConsent,
  getAutoSendRange,
  getEffectivePreferences,
} from '../consent/consent-state';
import { subtractRange } from '../consent/range-sets';
import type { AutoSendContext } from '../context';
import type { Scanner } from '../sources/scanner';
import { toKnownEvent } from '../storage/known-events';

const writtenPreferencesSchema = z.record(
  z.string(),
  z.object({
    grantNumber: z.number(),
    autoSend: z.boolean(),
    wifiOnly: z.boolean(),
    paused: z.boolean(),
  }),
);

/** Copies this installation's consent to the membership. Nothing is ever copied the other way. */
export async function openMembershipWriter(context: AutoSendContext, scanner: Scanner) {
  const { api, consentStore, storage, stopSignal: signal } = context;
  // Changes are found against what this installation last wrote, not against the membership, so
  // that two phones of one account do not keep overwriting each other.
  const writtenStore = await openPersistedStore(
    storage,
    'written-preferences',
    writtenPreferencesSchema,
    {},
  );

  async function writeConsentedRange(event: Event) {
    const range = getAutoSendRange(consentStore.getState(), toKnownEvent(event));
    const serverRange = intersectRanges(getConsentedRange(event.membership), event);
    if (!range || (serverRange && subtractRange(range, serverRange).length === 0)) return;
    // The server's range may be what another phone of this account agreed to, so it is kept.
    const { startAt, endAt } = serverRange ?? range;
    await api.callEndpoint(membershipEndpoints.updateConsent, {
      params: { id: event.id },
      body: {
        startAt: new Date(Math.min(range.startAt, startAt)).toISOString(),
        endAt: new Date(Math.max(range.endAt, endAt)).toISOString(),
      },
      signal,
    });
  }

  function findUnreportedScanTime({ id, membership }: Event): string | undefined {
    const scannedAt = scanner.getLastScanTime(id) ?? 0;
    const isDue = scannedAt - toTimestamp(membership.lastScanAt ?? 0) > HOUR_MS;
    return isDue ? new Date(scannedAt).toISOString() : undefined;
  }

  async function writePreferences(event: Event) {
    const knownEvent = toKnownEvent(event);
    const consent = findEventConsent(consentStore.getState(), knownEvent);
    if (!consent) return;
    const preferences = getEffectivePreferences(consentStore.getState(), knownEvent);
    const record = { ...preferences, grantNumber: consent.grantNumber };
    const hasChanged = !isEqual(record, writtenStore.getState()[event.id]);
    const lastScanAt = findUnreportedScanTime(event);
    if (!hasChanged && !lastScanAt) return;
    await api.callEndpoint(membershipEndpoints.updateMembership, {
      params: { id: event.id },
      body: { ...(hasChanged && preferences), lastScanAt },
      signal,
    });
    await writtenStore.updateState((records) => ({ ...records, [event.id]: record }));
  }

  return async function writeMembership(event: Event) {
    await writeConsentedRange(event);
    await writePreferences(event);
  };
}
