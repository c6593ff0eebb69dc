import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import type { ItemStatus } from '@/services/auto-send/queue/item-status';
import { isQueuedEntry, type QueueEntry } from '@/services/auto-send/queue/queue-entries';
import { confirmAction } from '@/stores/confirmation-store';
import { showToast } from '@/stores/toast-store';

/** Holds that the member can lift for a single item. */
const OVERRIDABLE_STATUSES: ItemStatus[] = [
  'paused',
  'private',
  'screenshot',
  'screen-recording',
  'other-app',
  'other-event',
  'auto-send-off',
  'outside_consent',
];

function getAvailability(entry: QueueEntry, hasLibrary: boolean) {
  const { item, status, group } = entry;
  const needsNewPick = item.failure?.kind === 'missing' && item.source === 'manual';
  return {
    review: status === 'unreviewed',
    sendNow: group === 'wifi',
    sendAnyway: OVERRIDABLE_STATUSES.includes(status),
    pickAgain: status === 'failed' && needsNewPick,
    retry: status === 'failed' || status === 'backoff',
    view: status === 'visible',
    saveToLibrary: item.isOnlyCopy && hasLibrary,
    keepPrivate: isQueuedEntry(entry) || status === 'failed' || status === 'paused',
    delete: item.mediaId !== null && status !== 'deleted',
    discard: item.isOnlyCopy && status === 'deleted',
  };
}

export type EntryAction = keyof ReturnType<typeof getAvailability>;

/** Lists what the member can do with an entry, most useful first, and runs their choice. */
export function useEntryActions(entry: QueueEntry) {
  const { t } = useTranslation(['uploads', 'common']);
  const navigation = useRootNavigation();
  const { autoSend, device } = useServices();
  const { key } = entry;
  const { eventId, mediaId, isOnlyCopy } = entry.item;

  async function deleteItem(title: string, message: string) {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed && mediaId) await autoSend.deleteSentItem(mediaId);
  }

  async function saveToLibrary() {
    const isSaved = await autoSend.saveShotToLibrary(key);
    showToast(t(isSaved ? 'savedToLibrary' : 'common:errors.saveDenied'));
  }

  const handlers: Record<EntryAction, () => unknown> = {
    review: () => navigation.navigate('ReviewItems', { eventId }),
    sendNow: () => autoSend.sendItemsNow([key]),
    sendAnyway: () => autoSend.sendItemAnyway(key),
    pickAgain: () => navigation.navigate('AddMedia', { eventId }),
    retry: () => autoSend.retryItems([key]),
    view: () => mediaId && navigation.navigate('MediaViewer', { eventId, mediaId }),
    saveToLibrary,
    keepPrivate: () => autoSend.keepItemsPrivate([key]),
    delete: () =>
      deleteItem(
        t('deletion.title'),
        t(isOnlyCopy ? 'deletion.onlyCopyMessage' : 'deletion.message'),
      ),
    discard: () => deleteItem(t('discard.title'), t('discard.message')),
  };
  const { mutate: runAction } = useMutation({
    mutationFn: async (action: EntryAction) => await handlers[action](),
  });
  const availability = getAvailability(entry, device.library !== undefined);
  const actions = (Object.keys(availability) as EntryAction[]).filter((name) => availability[name]);
  return { actions, runAction };
}
