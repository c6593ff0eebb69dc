import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { createStore } from 'zustand/vanilla';

import type { Cipher } from '@/device/faces';
import { createExclusiveRunner } from '@/services/exclusive-runner';
import type { AccountScope } from '@/services/session/account-scope';

import type { FacePreferences } from './face-preferences';
import type { Embedding } from './pipeline/embeddings';
import { deleteFaceData, readProfile, writeProfile, type FaceProfile } from './profile-storage';

/** Keeps this device's face profile and the server's face consent in agreement. */
export function createFaceConsent(
  scope: AccountScope,
  preferences: FacePreferences,
  signal: AbortSignal,
) {
  const { api, device } = scope;
  const profileStore = createStore<{ profile: FaceProfile | null }>(() => ({ profile: null }));
  const getPendingChange = () => preferences.store.getState().pendingChange;
  // Orders the calls to the server. Off and Erase act on this device without waiting for them.
  const runExclusively = createExclusiveRunner();

  async function loadProfile() {
    if (!device.faces || profileStore.getState().profile) return;
    const profile = await readProfile(scope, device.faces.cipher);
    if (getPendingChange() !== 'erase') profileStore.setState({ profile });
  }

  function deleteProfile(): Promise<void> {
    profileStore.setState({ profile: null });
    return deleteFaceData(scope);
  }

  function sendConsent(enabled: boolean) {
    return api.callEndpoint(personTagEndpoints.updateFaceConsent, { body: { enabled }, signal });
  }

  async function sendPendingChanges() {
    for (let change = getPendingChange(); change !== null; change = getPendingChange()) {
      if (change === 'erase') {
        // Repeated here in case the app was killed during `eraseOnDevice`.
        await deleteProfile();
        await api.callEndpoint(personTagEndpoints.eraseFaceData, { signal });
      } else {
        await sendConsent(false);
      }
      if (getPendingChange() === change) await preferences.applyChanges({ pendingChange: null });
    }
  }

  async function applyServerConsent(consent: { enabled: boolean; erasureCount: number }) {
    const { profile } = profileStore.getState();
    if (profile && profile.erasureCount !== consent.erasureCount) await deleteProfile();
    if (getPendingChange() === null) await preferences.applyChanges({ isEnabled: consent.enabled });
  }

  async function synchronizeConsent() {
    await loadProfile().catch((error: unknown) => console.warn('Reading face data failed', error));
    await sendPendingChanges();
    await applyServerConsent(await api.callEndpoint(personTagEndpoints.getFaceConsent, { signal }));
  }

  async function enableConsent() {
    await sendPendingChanges();
    await applyServerConsent(await sendConsent(true));
  }

  async function enrollFace(cipher: Cipher, embeddings: readonly Embedding[]) {
    await sendPendingChanges();
    const consent = await sendConsent(true);
    const profile = await writeProfile(scope, cipher, {
      embeddings,
      enrolledAt: device.clock.getTime(),
      erasureCount: consent.erasureCount,
    });
    profileStore.setState({ profile });
    await applyServerConsent(consent);
  }

  return {
    profileStore,
    synchronizeConsent: () => runExclusively(synchronizeConsent),
    enableConsent: () => runExclusively(enableConsent),
    enrollFace: (cipher: Cipher, embeddings: readonly Embedding[]) =>
      runExclusively(() => enrollFace(cipher, embeddings)),
    deleteProfile: () => runExclusively(deleteProfile),
    disableOnDevice: () =>
      preferences.applyChanges({
        isEnabled: false,
        pendingChange: getPendingChange() ?? 'disable',
      }),
    async eraseOnDevice() {
      await preferences
        .applyChanges({ isEnabled: false, pendingChange: 'erase', isInvitationDismissed: true })
        .finally(deleteProfile);
    },
  };
}
