import { describe, expect, test, vi } from 'vitest';

import { phoneSecretStore, phoneStorage } from '@/device/phone/storage';

import { createMemorySecretStore, createMemoryStorage } from '../../dev/stand-ins/storage';
import { keychainItems } from '../support/phone/keychain';

vi.mock('react-native-keychain', () => import('../support/phone/keychain'));
vi.mock('@react-native-async-storage/async-storage', () => {
  const rows = new Map<string, string>();
  return {
    default: {
      getItem: async (key: string) => rows.get(key) ?? null,
      setItem: async (key: string, value: string) => void rows.set(key, value),
      removeItem: async (key: string) => void rows.delete(key),
      getAllKeys: async () => [...rows.keys()],
    },
  };
});

describe.each([
  ['phone', phoneStorage, phoneSecretStore],
  ['stand-in', createMemoryStorage(), createMemorySecretStore()],
])('the %s storage', (_name, storage, secrets) => {
  test('lists the whole keys that have a prefix', async () => {
    await storage.setItem('ledger:1', 'first');
    await storage.setItem('other:ledger:2', 'second');
    expect(await storage.listKeys('ledger:')).toEqual(['ledger:1']);
  });

  test('reads a removed item as null', async () => {
    await storage.setItem('draft', 'text');
    await storage.removeItem('draft');
    expect(await storage.getItem('draft')).toBeNull();
  });

  test('deletes one secret and keeps the others', async () => {
    await secrets.writeSecret('token', 'first');
    await secrets.writeSecret('face-key', 'second');
    await secrets.deleteSecret('face-key');
    expect(await Promise.all(['token', 'face-key'].map(secrets.readSecret))).toEqual([
      'first',
      null,
    ]);
  });
});

test('a secret stays on this device, and is readable while the phone is locked', async () => {
  await phoneSecretStore.writeSecret('face-key', 'key');
  expect(keychainItems.get('face-key')?.options).toEqual({
    service: 'face-key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
