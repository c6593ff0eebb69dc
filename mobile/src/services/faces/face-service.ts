import { MINUTE_MS } from '@everyroll/contract/limits';
import { createStore } from 'zustand/vanilla';

import type { FaceDevice } from '@/device/faces';
import type { LocalFile } from '@/device/files';
import { NetworkError } from '@/services/api/api-error';
import type { AccountScope, StopReason } from '@/services/session/account-scope';
import { createCoalescedTask, waitUntilDoneOrAborted } from '@/services/tasks';

import { createFaceConsent } from './face-consent';
import { openFacePreferences } from './face-preferences';
import { createDownloadPolicy, type AutoSendSettings } from './matching/download-policy';
import { startMatchQueue, type AlbumProgress, type MatchQueue } from './matching/match-queue';
import type { Embedding } from './pipeline/embeddings';
import { checkSelfie, MAX_SELFIE_COUNT, MIN_SELFIE_COUNT } from './selfie-check';

const RETRY_DELAY_MS = MINUTE_MS;

/** Starts "Find me" for one account: enrolment, matching, Off and Erase. */
export async function startFaceService(scope: AccountScope, autoSend: AutoSendSettings) {
  const { device } = scope;
  const stopController = new AbortController();
  const { signal } = stopController;
  const preferences = await openFacePreferences(scope);
  const consent = createFaceConsent(scope, preferences, signal);
  const progressStore = createStore<{ albums: AlbumProgress[] }>(() => ({ albums: [] }));
  let queue: MatchQueue | null = null;
  let isInBackgroundWindow = false;
  let cancelRetry: (() => void) | undefined;

  function scheduleRetry(error: unknown) {
    if (signal.aborted) return;
    if (!(error instanceof NetworkError)) console.warn('Face matching was interrupted', error);
    cancelRetry?.();
    cancelRetry = device.clock.scheduleCallback(RETRY_DELAY_MS, requestRefresh);
  }

  /** The queue runs exactly while there is a profile and consent is on. */
  function updateQueue() {
    const isEnabled = preferences.store.getState().isEnabled && !signal.aborted;
    const profile = isEnabled ? consent.profileStore.getState().profile : null;
    if (queue?.profile === profile) return;
    queue?.stop();
    queue = null;
    if (!profile || !device.faces) return;
    queue = startMatchQueue({
      scope,
      profile,
      faceDevice: device.faces,
      policy: createDownloadPolicy(device.network, autoSend),
      canRun: () => isInBackgroundWindow || device.lifecycle.isForeground(),
      onProgress: (albums) => progressStore.setState({ albums }),
      onFailure: scheduleRetry,
    });
    requestRefresh();
  }

  const refreshTask = createCoalescedTask('Refreshing face matching', signal, () =>
    consent.synchronizeConsent().then(() => queue?.refreshAlbums(), scheduleRetry),
  );

  function requestRefresh() {
    void refreshTask.requestRun();
  }

  /** Resolves once the server is in agreement and nothing more can be matched now. */
  async function completePendingWork() {
    await refreshTask.requestRun();
    await queue?.waitUntilIdle();
  }

  function getFaceDevice(): FaceDevice {
    if (!device.faces) throw new Error('Enrolment requires device.faces');
    return device.faces;
  }

  /** Deletes `file` as soon as it has been read, whatever the outcome. */
  async function analyzeSelfie(file: LocalFile, acceptedEmbeddings: readonly Embedding[]) {
    const { decoder, runModel } = getFaceDevice();
    const image = await decoder.decodeSelfie(file).finally(() => device.files.deleteFile(file));
    return checkSelfie(runModel, image, acceptedEmbeddings);
  }

  async function enrollFace(embeddings: readonly Embedding[]) {
    if (embeddings.length < MIN_SELFIE_COUNT || embeddings.length > MAX_SELFIE_COUNT) {
      throw new Error(
        `Expected ${MIN_SELFIE_COUNT} to ${MAX_SELFIE_COUNT} embeddings, received ${embeddings.length}`,
      );
    }
    await consent.enrollFace(getFaceDevice().cipher, embeddings);
  }

  async function setEnabled(isEnabled: boolean) {
    await (isEnabled ? consent.enableConsent() : consent.disableOnDevice());
    requestRefresh();
  }

  /** Resolves to whether the server's part is done too. If not, it follows when it can. */
  async function eraseFaceData(): Promise<boolean> {
    await consent.eraseOnDevice();
    await refreshTask.requestRun();
    return preferences.store.getState().pendingChange === null;
  }

  async function runBackgroundWork(windowSignal: AbortSignal) {
    isInBackgroundWindow = true;
    try {
      await waitUntilDoneOrAborted(completePendingWork(), windowSignal);
    } finally {
      isInBackgroundWindow = false;
    }
  }

  const subscriptions = [
    preferences.store.subscribe(updateQueue),
    consent.profileStore.subscribe(updateQueue),
    device.network.subscribe(requestRefresh),
    device.lifecycle.subscribe((isForeground) => {
      if (isForeground) requestRefresh();
    }),
    scope.subscribeToLiveUpdates(({ type }) => {
      if (type === 'ready' || type === 'account.changed') requestRefresh();
    }),
  ];
  requestRefresh();

  async function stop(reason: StopReason) {
    for (const unsubscribe of subscriptions) unsubscribe();
    stopController.abort();
    cancelRetry?.();
    updateQueue();
    await preferences.close();
    // A session also expires when the account is deleted, or recovered, on another device.
    if (reason === 'account-deleted' || reason === 'session-expired') await consent.deleteProfile();
  }

  return {
    preferenceStore: preferences.store,
    profileStore: consent.profileStore,
    progressStore,
    analyzeSelfie,
    enrollFace,
    setEnabled,
    eraseFaceData,
    dismissInvitation: () => preferences.applyChanges({ isInvitationDismissed: true }),
    requestRefresh,
    runBackgroundWork,
    stop,
  };
}
