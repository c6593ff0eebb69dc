import type { StopReason } from '@/services/session/account-scope';

import type { AutoSendContext } from '../context';
import type { LibrarySaves } from '../sources/library-saves';
import { requireReviewSince } from './consent-transitions';

/** After a sign-out all unsent items need a review. An expired session keeps its queue. */
export async function recordSessionEnd(context: AutoSendContext, reason: StopReason) {
  if (reason !== 'signed-out' && reason !== 'session-expired') return;
  const nextReviewStartAt = reason === 'signed-out' ? 0 : context.device.clock.getTime();
  await context.consentStore.updateState((state) => ({ ...state, nextReviewStartAt }));
}

/** Puts under review the time without a session, and all past time if a record may be lost. */
export async function recordSessionStart(context: AutoSendContext, librarySaves: LibrarySaves) {
  const { consentStore, device, ledger } = context;
  const hasLostRecords = librarySaves.wasInterrupted || ledger.unreadableKeys.length > 0;
  const startAt = hasLostRecords ? 0 : consentStore.getState().nextReviewStartAt;
  if (startAt === null) return;
  await consentStore.updateState((state) => ({
    ...requireReviewSince(state, startAt, device.clock.getTime()),
    nextReviewStartAt: null,
  }));
  await Promise.all([librarySaves.clearMarker(), ...ledger.unreadableKeys.map(ledger.removeItem)]);
}
