import type { KeyValueStorage } from '@/device/storage';

export function createAccountStorage(
  storage: KeyValueStorage,
  installationId: string,
  userId: string,
): KeyValueStorage {
  const namespace = `account:${installationId}:${userId}:`;
  return {
    getItem: (key) => storage.getItem(namespace + key),
    setItem: (key, value) => storage.setItem(namespace + key, value),
    removeItem: (key) => storage.removeItem(namespace + key),
    async listKeys(prefix) {
      const keys = await storage.listKeys(namespace + prefix);
      return keys.map((key) => key.slice(namespace.length));
    },
  };
}

export async function removeItemsWithPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<void> {
  const keys = await storage.listKeys(prefix);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
