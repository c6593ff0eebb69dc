import type { Event } from '@everyroll/contract/events';
import { intersectRanges } from '@everyroll/contract/rules/time-range';
import { compact } from 'es-toolkit';

import type { AutoSendContext } from '../context';
import { listQueueEntries, selectResumableEntries } from '../queue/queue-entries';
import { toKnownEvent } from '../storage/known-events';
import { listOverlaps, type ConsentState, type EventConsent } from './consent-state';
import {
  addPrivateRanges,
  applyAcceptedWindow,
  applyAnswer,
  applyPauseTime,
  getPauseTime,
  makePausePrivate,
  updateEventConsent,
  type ConsentAnswer,
} from './consent-transitions';

type GlobalSettings = Pick<ConsentState, 'isEnabledByDefault' | 'isWifiOnly'>;

/** The member's decisions. None needs the network. A null `eventId` stands for all events. */
export function createConsentActions(context: AutoSendContext) {
  const { device, consentStore, eventStore, ledger } = context;
  const { getTime } = device.clock;

  function updateConsent(eventId: string, transition: (consent: EventConsent) => EventConsent) {
    return consentStore.updateState((state) => updateEventConsent(state, eventId, transition));
  }

  /** `shownEvent` must hold the window that the member saw, which becomes the consented range. */
  async function answerConsent(shownEvent: Event, answer: ConsentAnswer) {
    const event = toKnownEvent(shownEvent);
    await context.rememberEvent(shownEvent);
    await consentStore.updateState((state) => {
      const overlaps = listOverlaps(state, eventStore.getState(), event);
      return applyAnswer(state, { event, overlaps }, answer, getTime());
    });
  }

  /** For a window that the member accepted, or set themselves. Past time still needs a review. */
  function acceptWindow(shownEvent: Event) {
    return updateConsent(shownEvent.id, (consent) =>
      applyAcceptedWindow(consent, toKnownEvent(shownEvent), getTime()),
    );
  }

  function declineWindow(shownEvent: Event) {
    const { id, startAt, endAt } = toKnownEvent(shownEvent);
    return updateConsent(id, (consent) => ({ ...consent, declinedWindow: { startAt, endAt } }));
  }

  function pauseSending(eventId: string | null) {
    return consentStore.updateState((state) =>
      applyPauseTime(state, eventId, getPauseTime(state, eventId) ?? getTime()),
    );
  }

  async function resumeSending(eventId: string | null, { keepsPrivate = false } = {}) {
    if (keepsPrivate) {
      const entries = listQueueEntries(context);
      const keys = selectResumableEntries(entries, consentStore.getState(), eventId).map(
        ({ key }) => key,
      );
      await ledger.updateItems(keys, { state: 'private' });
    }
    await consentStore.updateState((state) =>
      applyPauseTime(
        keepsPrivate ? makePausePrivate(state, eventId, getTime()) : state,
        eventId,
        null,
      ),
    );
  }

  /** Approving nothing keeps the whole reviewed time private, with what surfaces in it later. */
  async function submitReview(
    eventId: string,
    { approvedKeys, excludedKeys }: { approvedKeys: string[]; excludedKeys: string[] },
  ) {
    const approvedGrantNumber = consentStore.getState().events[eventId]?.grantNumber ?? null;
    await ledger.updateItems(excludedKeys, { state: 'private' });
    if (approvedKeys.length > 0) return ledger.updateItems(approvedKeys, { approvedGrantNumber });
    await updateConsent(eventId, (consent) =>
      addPrivateRanges(
        consent,
        compact(consent.reviewRanges.map((range) => intersectRanges(range, consent.range))),
      ),
    );
  }

  return {
    answerConsent,
    acceptWindow,
    declineWindow,
    pauseSending,
    resumeSending,
    submitReview,
    needsReview: (eventId: string) =>
      listQueueEntries(context).some(
        ({ item, group }) => item.eventId === eventId && group === 'review',
      ),
    disableAutoSend: (eventId: string) =>
      updateConsent(eventId, (consent) => ({ ...consent, isEnabled: false, pausedAt: null })),
    setEventWifiOnly: (eventId: string, isWifiOnly: boolean) =>
      updateConsent(eventId, (consent) => ({ ...consent, isWifiOnly })),
    updateSettings: (changes: Partial<GlobalSettings>) =>
      consentStore.updateState((state) => ({ ...state, ...changes })),
  };
}
