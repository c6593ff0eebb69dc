import type { MediaKind } from '@everyroll/contract/media';

import type { Unsubscribe } from '@/device/system';
import { hasErrorStatus } from '@/services/api/api-error';
import { runDetached } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import type { ServerSync } from '../server/server-sync';
import { getItemKey, type UploadItem } from '../storage/upload-item';
import type { ItemSender } from '../transfer/item-sender';
import { getItemStatus } from './item-status';
import { getFailureChanges } from './upload-failures';

const MAX_TRANSFER_COUNT = 3;

interface ActiveTransfer {
  kind: MediaKind;
  controller: AbortController;
  completion: Promise<void>;
}

/** Sends the ledger's ready items, and aborts a transfer as soon as its item stops being ready. */
export function startUploadQueue(
  context: AutoSendContext,
  serverSync: ServerSync,
  sender: ItemSender,
) {
  const { device, ledger } = context;
  const transfers = new Map<string, ActiveTransfer>();
  const retryTimers = new Map<string, Unsubscribe>();
  /** Keys to examine. One that is not ready is dropped until it, or a condition, changes. */
  const candidateKeys = { photo: new Set<string>(), video: new Set<string>() };
  let isSuspended = true;

  function findReadyItem(key: string): UploadItem | undefined {
    const item = ledger.getItem(key);
    if (!item || isSuspended) return undefined;
    return getItemStatus(item, context.getConditions()) === 'ready' ? item : undefined;
  }

  function abortUnlessReady(key: string) {
    if (transfers.has(key) && !findReadyItem(key)) transfers.get(key)?.controller.abort();
  }

  async function recordFailure(key: string, error: unknown, signal: AbortSignal) {
    if (hasErrorStatus(error, 401)) return setSuspended(true);
    // A transfer can fail before the system announces that the connection is gone.
    await context.refreshNetwork();
    const item = findReadyItem(key);
    if (!item || signal.aborted) return;
    void serverSync.requestSync();
    await ledger.updateItem(key, getFailureChanges(item, error, device.clock.getTime()));
  }

  async function runTransfer(key: string, item: UploadItem, signal: AbortSignal) {
    async function recheckEligibility() {
      await context.refreshNetwork();
      // Last, so that no window edit can be announced between this wait and the request.
      await serverSync.waitUntilCurrent();
      abortUnlessReady(key);
    }

    await sender.sendItem(item, { signal, recheckEligibility }).then(
      (result) =>
        ledger.updateItem(key, { ...result, state: 'done', failure: null, resumableUpload: null }),
      (error: unknown) => recordFailure(key, error, signal),
    );
  }

  function startTransfer(key: string, item: UploadItem) {
    const controller = new AbortController();
    const completion = Promise.resolve()
      .then(() => runTransfer(key, item, controller.signal))
      .finally(() => {
        transfers.delete(key);
        examineItem(key);
      });
    transfers.set(key, { kind: item.kind, controller, completion });
    runDetached('Recording a transfer', completion);
  }

  function scheduleRetry(key: string) {
    retryTimers.get(key)?.();
    retryTimers.delete(key);
    const delayMs = (ledger.getItem(key)?.retryAt ?? 0) - device.clock.getTime();
    if (delayMs <= 0) return;
    const cancelTimer = device.clock.scheduleCallback(delayMs, () =>
      runDetached('Ending a backoff', ledger.updateItem(key, { retryAt: null })),
    );
    retryTimers.set(key, cancelTimer);
  }

  /** Videos take one slot at most, so that a long one never holds up photos. */
  function hasFreeSlot(kind: MediaKind): boolean {
    if (isSuspended || transfers.size >= MAX_TRANSFER_COUNT) return false;
    return kind === 'photo' || [...transfers.values()].every((other) => other.kind === 'photo');
  }

  function fillSlots() {
    for (const kind of ['photo', 'video'] as const) {
      for (const key of candidateKeys[kind]) {
        if (!hasFreeSlot(kind)) break;
        candidateKeys[kind].delete(key);
        scheduleRetry(key);
        const item = findReadyItem(key);
        if (item && !transfers.has(key)) startTransfer(key, item);
      }
    }
  }

  function addCandidate(item: UploadItem | undefined) {
    if (item?.state === 'queued') candidateKeys[item.kind].add(getItemKey(item));
  }

  function examineItem(key: string) {
    abortUnlessReady(key);
    addCandidate(ledger.getItem(key));
    // Deferred, so that the photos of a batch are all candidates before its first video starts.
    queueMicrotask(fillSlots);
  }

  function examineAllItems() {
    for (const key of transfers.keys()) abortUnlessReady(key);
    ledger.listItems().forEach(addCandidate);
    fillSlots();
  }

  function setSuspended(nextIsSuspended: boolean) {
    isSuspended = nextIsSuspended || context.stopSignal.aborted;
    examineAllItems();
  }

  async function waitUntilIdle() {
    fillSlots();
    while (transfers.size > 0) {
      await Promise.allSettled([...transfers.values()].map(({ completion }) => completion));
    }
  }

  const subscriptions = [
    ledger.subscribe(examineItem),
    context.subscribeToConditions(examineAllItems),
  ];

  async function stop() {
    setSuspended(true);
    for (const cancel of [...subscriptions, ...retryTimers.values()]) cancel();
    await waitUntilIdle();
  }

  return { setSuspended, waitUntilIdle, stop };
}
