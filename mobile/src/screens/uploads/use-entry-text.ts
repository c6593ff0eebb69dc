import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useKnownEvents } from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { translateSentence } from '@/i18n/error-messages';
import type { ItemStatus } from '@/services/auto-send/queue/item-status';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';

const FAILURE_STATUSES: ItemStatus[] = ['failed', 'backoff', 'undecodable'];

/** The words for an entry: its state, the reason for that state, and what and when it is. */
export function useEntryText({ key, item, status }: QueueEntry) {
  const { t } = useTranslation('uploads');
  const isTransferring = useStore(useServices().autoSend.transferStore, (state) => key in state);
  const event = useKnownEvents()[item.eventId];
  const { formatDateTime } = useFormatters(event?.timeZone);

  function getReason(): string {
    const { failure } = item;
    if (!failure || !FAILURE_STATUSES.includes(status)) return t(`status.${status}.reason`);
    return failure.message ? translateSentence(failure.message) : t(`failure.${failure.kind}`);
  }

  return {
    title: t(isTransferring && status === 'ready' ? 'transfer.badge' : `status.${status}.title`),
    reason: getReason(),
    details: t('itemDetails', { time: formatDateTime(item.capturedAt), title: event?.title }),
  };
}
