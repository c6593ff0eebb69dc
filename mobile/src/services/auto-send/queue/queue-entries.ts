import type { ConsentState } from '../consent/consent-state';
import type { AutoSendContext } from '../context';
import { getItemKey, type UploadItem } from '../storage/upload-item';
import { getItemStatus, GROUP_BY_STATUS, type ItemStatus, type StatusGroup } from './item-status';

export interface QueueEntry {
  key: string;
  item: UploadItem;
  status: ItemStatus;
  group: StatusGroup;
}

/** Lists the ledger with each item's current status, newest first. */
export function listQueueEntries({ ledger, getConditions }: AutoSendContext): QueueEntry[] {
  const conditions = getConditions();
  return ledger
    .listItems()
    .sort((first, second) => second.capturedAt - first.capturedAt)
    .map((item) => {
      const status = getItemStatus(item, conditions);
      return { key: getItemKey(item), item, status, group: GROUP_BY_STATUS[status] };
    });
}

/** True if the item will be sent without any further decision by the member. */
export function isQueuedEntry({ group }: QueueEntry): boolean {
  return group === 'sending' || group === 'wifi' || group === 'waiting';
}

/** Selects what ending one event's pause releases, or with a null `eventId`, the global pause. */
export function selectResumableEntries(
  entries: QueueEntry[],
  state: ConsentState,
  eventId: string | null,
): QueueEntry[] {
  return entries.filter(({ item, status }) => {
    if (status !== 'paused') return false;
    if (eventId !== null) return item.eventId === eventId;
    return state.events[item.eventId]?.pausedAt === null;
  });
}
