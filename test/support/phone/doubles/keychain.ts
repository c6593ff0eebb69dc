// A double of react-native-keychain: one item per service, and `false` for a missing one.
import type { BaseOptions, SetOptions } from 'react-native-keychain';

import { createNativeState } from './native-state';

export const nativeKeychain = createNativeState(() => ({
  items: new Map<string | undefined, { password: string; options: SetOptions }>(),
}));

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export async function setGenericPassword(username: string, password: string, options: SetOptions) {
  if (!username || !password) throw new Error('E_INVALID_PARAMETERS');
  nativeKeychain.items.set(options.service, { password, options });
  return { service: options.service };
}

export async function getGenericPassword({ service }: BaseOptions) {
  return nativeKeychain.items.get(service) ?? false;
}

export async function resetGenericPassword({ service }: BaseOptions) {
  return nativeKeychain.items.delete(service);
}
