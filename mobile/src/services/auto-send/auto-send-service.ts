import type { LiveUpdate } from '@everyroll/contract/live';

import type { AccountScope, StopReason } from '@/services/session/account-scope';
import { runDetached, waitUntilDoneOrAborted } from '@/services/tasks';

import { createConsentActions } from './consent/consent-actions';
import { recordSessionEnd, recordSessionStart } from './consent/session-boundaries';
import { openAutoSendContext } from './context';
import { createItemActions } from './queue/item-actions';
import { startQueuePublisher } from './queue/queue-publisher';
import { hasExhaustedAttempts } from './queue/upload-failures';
import { startUploadQueue } from './queue/upload-queue';
import { startTransferReconciler } from './server/interrupted-transfers';
import { openMembershipWriter } from './server/membership-writer';
import { startOutcomeTracker } from './server/outcome-tracker';
import { createServerSync } from './server/server-sync';
import { createDeliberateUploads } from './sources/deliberate-uploads';
import { openLibrarySaves } from './sources/library-saves';
import { createScanner } from './sources/scanner';
import { deleteRetainedFiles, removeExpiredEvents, startFileCleanup } from './storage/cleanup';
import { getItemKey } from './storage/upload-item';
import { createFileUploader } from './transfer/file-uploader';
import { createItemSender } from './transfer/item-sender';

/** Starts the scanner and the upload queue for one account on this installation. */
export async function startAutoSendService(scope: AccountScope) {
  const { device } = scope;
  const stopController = new AbortController();
  const context = await openAutoSendContext(scope, stopController.signal);
  const { consentStore, eventStore, connectionStore, ledger } = context;
  const librarySaves = await openLibrarySaves(context);
  runDetached('Recording the session start', recordSessionStart(context, librarySaves));
  runDetached('Removing expired events', removeExpiredEvents(context));

  const scanner = createScanner(context, librarySaves);
  const serverSync = createServerSync(context, await openMembershipWriter(context, scanner));
  const publisher = await startQueuePublisher(context);
  const uploader = createFileUploader(context);
  const sender = createItemSender(context, uploader);
  const reconciler = startTransferReconciler(context, uploader);
  const queue = startUploadQueue(context, serverSync, sender);
  const outcomeTracker = startOutcomeTracker(context);
  const itemActions = createItemActions(context);

  /** Resolves once `queueStore` holds what the scan found. */
  async function scanLibrary() {
    await scanner.scanLibrary();
    publisher.publishEntries();
  }

  /** Catches up with the network, the server and the library. */
  async function refreshState() {
    await Promise.all([context.refreshNetwork(), serverSync.requestSync(), scanLibrary()]);
    await reconciler.reconcileTransfers();
    await outcomeTracker.checkUnsettledItems();
  }

  function handleLifecycleChange(isForeground: boolean) {
    if (!isForeground) return void publisher.sendReports();
    runDetached('Refreshing auto-send', refreshState());
    const exhaustedKeys = ledger.listItems().filter(hasExhaustedAttempts).map(getItemKey);
    runDetached('Retrying failed items', itemActions.retryItems(exhaustedKeys));
    queue.setSuspended(false);
  }

  /** Stops sending to an event that the member left, without waiting for the server's word. */
  function forgetEvent(eventId: string) {
    const event = eventStore.getState()[eventId];
    if (!event) return;
    runDetached(
      'Recording the end of a membership',
      eventStore.updateState((events) => ({ ...events, [eventId]: { ...event, joinedAt: null } })),
    );
  }

  function handleLiveUpdate(update: LiveUpdate) {
    if (update.type === 'ready') runDetached('Refreshing auto-send', refreshState());
    if (update.type === 'membership.ended') forgetEvent(update.eventId);
    const hasEventChanged = update.type === 'resource.changed' && update.resource === 'details';
    if (hasEventChanged || update.type === 'membership.started') void serverSync.requestSync();
  }

  async function sendReadyItems() {
    const refresh = refreshState();
    queue.setSuspended(false);
    await refresh;
    // A window that the sync changed starts a further scan.
    await scanner.waitUntilIdle();
    await queue.waitUntilIdle();
    publisher.publishEntries();
    await publisher.sendReports();
  }

  async function runBackgroundWork(signal: AbortSignal) {
    await waitUntilDoneOrAborted(sendReadyItems(), signal);
    if (signal.aborted && !device.lifecycle.isForeground()) queue.setSuspended(true);
  }

  const subscriptions = [
    publisher.stop,
    outcomeTracker.stop,
    reconciler.stop,
    startFileCleanup(context),
    scope.subscribeToLiveUpdates(handleLiveUpdate),
    device.lifecycle.subscribe(handleLifecycleChange),
    device.network.subscribe((network) => context.updateConnection({ network })),
    device.library?.subscribe(() => void scanner.scanLibrary()),
    eventStore.subscribe(() => void scanner.scanLibrary()),
    consentStore.subscribe(() => {
      void serverSync.requestSync();
      void scanner.scanLibrary();
    }),
    connectionStore.subscribe(({ network }, previousConnection) => {
      if (network !== previousConnection.network) void serverSync.requestSync();
    }),
  ];
  if (device.lifecycle.isForeground()) handleLifecycleChange(true);

  async function stop(reason: StopReason) {
    for (const unsubscribe of subscriptions) unsubscribe?.();
    stopController.abort();
    try {
      await Promise.all([queue.stop(), recordSessionEnd(context, reason)]);
      if (reason === 'account-deleted') await deleteRetainedFiles(context);
    } finally {
      await context.storage.close();
    }
  }

  return {
    ...createConsentActions(context),
    ...createDeliberateUploads(context, librarySaves),
    ...itemActions,
    consentStore,
    eventStore,
    queueStore: publisher.queueStore,
    transferStore: sender.transferStore,
    saveDownload: librarySaves.saveDownload,
    checkSentItems: outcomeTracker.checkSentItems,
    deleteSentItem: outcomeTracker.deleteSentItem,
    scanLibrary,
    refreshState,
    forgetEvent,
    runBackgroundWork,
    stop,
  };
}

export type AutoSendService = Awaited<ReturnType<typeof startAutoSendService>>;
