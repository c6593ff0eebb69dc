import type { KeyValueStorage, SecretStore } from '@/device/storage';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
    removeItem: (key) => Promise.resolve(void items.delete(key)),
    listKeys: (prefix) =>
      Promise.resolve([...items.keys()].filter((key) => key.startsWith(prefix))),
  };
}

export function createMemorySecretStore(): SecretStore {
  const { getItem, setItem, removeItem } = createMemoryStorage();
  return { readSecret: getItem, writeSecret: setItem, deleteSecret: removeItem };
}
