import { isQueuedEntry, type QueueEntry } from '@/services/auto-send/queue/queue-entries';

export const RECEIPT_FILTERS = ['all', 'waiting', 'problem', 'kept', 'sent'] as const;
export type ReceiptFilter = (typeof RECEIPT_FILTERS)[number];

export function matchesFilter(entry: QueueEntry, filter: ReceiptFilter): boolean {
  if (filter === 'waiting') return isQueuedEntry(entry) || entry.group === 'review';
  return filter === 'all' || entry.group === filter;
}
