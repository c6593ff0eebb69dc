import type { LiveUpdate } from '@everyroll/contract/live';
import { mediaEndpoints, type Media } from '@everyroll/contract/media';

import { hasErrorStatus } from '@/services/api/api-error';
import { deleteMedia } from '@/services/api/media-deletion';
import { createCoalescedTask, createDeferredCall, runDetached } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { getItemKey, type UploadItem } from '../storage/upload-item';

/** Most items are announced as visible within this time, and then need no request. */
const CHECK_DELAY_MS = 1000;

type Outcome = NonNullable<UploadItem['outcome']>;

function getOutcome(media: Media): Outcome {
  if (media.failureMessage !== null) return 'undecodable';
  if (media.moderation === 'blocked') return 'blocked';
  return media.state === 'uploading' ? 'processing' : media.state;
}

/** Follows sent items on the server, so that the receipt can say which were held or deleted. */
export function startOutcomeTracker(context: AutoSendContext) {
  const { api, ledger, stopSignal } = context;
  const keysByMediaId = new Map<string, string>();
  const uncheckedIds = new Set<string>();

  function findItem(mediaId: string): UploadItem | undefined {
    const key = keysByMediaId.get(mediaId);
    return key === undefined ? undefined : ledger.getItem(key);
  }

  async function recordOutcome(mediaId: string, outcome: Outcome, message: string | null = null) {
    const item = findItem(mediaId);
    // A response that says `processing` can arrive after the live update that ended that state.
    if (!item || outcome === 'processing' || [outcome, 'deleted'].includes(item.outcome ?? '')) {
      return;
    }
    await ledger.updateItem(getItemKey(item), {
      outcome,
      failure: message === null ? null : { kind: 'refused', message },
    });
  }

  const checkTask = createCoalescedTask('Checking sent items', stopSignal, async () => {
    for (const id of uncheckedIds) {
      uncheckedIds.delete(id);
      try {
        const request = { params: { id }, signal: stopSignal };
        const media = await api.callEndpoint(mediaEndpoints.getMedia, request);
        await recordOutcome(id, getOutcome(media), media.failureMessage);
      } catch (error) {
        if (!hasErrorStatus(error, 404)) return void uncheckedIds.add(id);
        await recordOutcome(id, 'deleted');
      }
    }
  });
  const scheduleChecks = createDeferredCall(stopSignal, () => void checkTask.requestRun());

  function requestCheck(mediaId: string) {
    if (!keysByMediaId.has(mediaId)) return;
    uncheckedIds.add(mediaId);
    scheduleChecks(CHECK_DELAY_MS);
  }

  function requestCheckIfUnsettled(mediaId: string) {
    const outcome = findItem(mediaId)?.outcome;
    if (outcome !== 'visible' && outcome !== 'deleted') requestCheck(mediaId);
  }

  function trackItem(item: UploadItem | undefined) {
    if (!item?.mediaId || keysByMediaId.has(item.mediaId)) return;
    keysByMediaId.set(item.mediaId, getItemKey(item));
    requestCheckIfUnsettled(item.mediaId);
  }

  function handleLiveUpdate(update: LiveUpdate) {
    if (update.type === 'media.changed') requestCheckIfUnsettled(update.mediaId);
    if (update.type === 'album.reset') void checkUnsettledItems();
    if (update.type !== 'album.changed') return;
    for (const id of update.addedIds) {
      uncheckedIds.delete(id);
      runDetached('Recording an outcome', recordOutcome(id, 'visible'));
    }
  }

  function checkUnsettledItems(): Promise<void> {
    for (const mediaId of keysByMediaId.keys()) requestCheckIfUnsettled(mediaId);
    return checkTask.requestRun();
  }

  /** Also deletes a camera shot's only copy, so the caller must have warned of that. */
  async function deleteSentItem(mediaId: string) {
    await deleteMedia(api, mediaId);
    await recordOutcome(mediaId, 'deleted');
    const item = findItem(mediaId);
    if (item?.isOnlyCopy) await ledger.updateItem(getItemKey(item), { isOnlyCopy: false });
  }

  ledger.listItems().forEach(trackItem);
  const subscriptions = [
    ledger.subscribe((key) => trackItem(ledger.getItem(key))),
    context.subscribeToLiveUpdates(handleLiveUpdate),
  ];
  return {
    checkUnsettledItems,
    checkSentItems: (mediaIds: string[]) => mediaIds.forEach(requestCheck),
    deleteSentItem,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
