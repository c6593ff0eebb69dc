import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStorage, SecretStore } from '@/device/storage';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'items');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    async listKeys(prefix) {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const keys = await store('readonly', (items) => promisifyRequest(items.getAllKeys(range)));
      return keys.filter((key) => typeof key === 'string');
    },
  };
}

/** Browsers have no keychain, so only the same-origin policy protects these values. */
export function createBrowserSecretStore(databaseName: string): SecretStore {
  const { getItem, setItem, removeItem } = createBrowserStorage(databaseName);
  return { readSecret: getItem, writeSecret: setItem, deleteSecret: removeItem };
}
