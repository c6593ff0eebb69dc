import { z } from 'zod';

import type { AccountScope } from '@/services/session/account-scope';
import { createVersionedStorage, openPersistedStore } from '@/services/versioned-storage';

const preferencesSchema = z.object({
  /** The server's face consent as last seen, or the user's later choice on this device. */
  isEnabled: z.boolean(),
  /** A change that has taken effect on this device, but has yet to reach the server. */
  pendingChange: z.enum(['disable', 'erase']).nullable(),
  isInvitationDismissed: z.boolean(),
});
type Preferences = z.infer<typeof preferencesSchema>;

export async function openFacePreferences({ storage }: AccountScope) {
  const versionedStorage = createVersionedStorage(storage, 'faces:');
  const store = await openPersistedStore(versionedStorage, 'preferences', preferencesSchema, {
    isEnabled: false,
    pendingChange: null,
    isInvitationDismissed: false,
  });
  return {
    store,
    /** Takes effect synchronously, and resolves once it is stored. */
    applyChanges: (changes: Partial<Preferences>) =>
      store.updateState((state) => ({ ...state, ...changes })),
    close: () => versionedStorage.close(),
  };
}

export type FacePreferences = Awaited<ReturnType<typeof openFacePreferences>>;
