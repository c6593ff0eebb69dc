import { chunk } from 'es-toolkit';

import { createEmitter } from '@/services/emitter';
import type { VersionedStorage } from '@/services/versioned-storage';

import { getItemKey, uploadItemSchema, type UploadItem } from './upload-item';

const KEY_PREFIX = 'item:';
const READ_BATCH_SIZE = 200;

/**
 * Every item that this installation has found or been given. Each is one stored value, so a change
 * costs the same at any ledger size. Changes apply synchronously and resolve once stored.
 */
export async function openLedger(storage: VersionedStorage) {
  const items = new Map<string, UploadItem>();
  const changedKeys = createEmitter<string>();

  const storageKeys = await storage.listKeys(KEY_PREFIX);
  for (const keys of chunk(storageKeys, READ_BATCH_SIZE)) {
    const batch = await Promise.all(keys.map((key) => storage.readValue(key, uploadItemSchema)));
    for (const [index, key] of keys.entries()) {
      const item = batch[index];
      if (item) items.set(key.slice(KEY_PREFIX.length), item);
    }
  }

  function putItem(item: UploadItem): Promise<void> {
    const key = getItemKey(item);
    items.set(key, item);
    const write = storage.writeValue(KEY_PREFIX + key, item);
    changedKeys.emit(key);
    return write;
  }

  /** Stores `item` for the next start only. `putItem` replaces it, and an existing item is kept. */
  async function storeFallbackItem(item: UploadItem): Promise<void> {
    const key = getItemKey(item);
    if (!items.has(key)) await storage.writeValue(KEY_PREFIX + key, item);
  }

  /** Does nothing if the item has been removed. */
  async function updateItem(key: string, changes: Partial<UploadItem>): Promise<void> {
    const item = items.get(key);
    if (item) await putItem({ ...item, ...changes });
  }

  async function updateItems(keys: string[], changes: Partial<UploadItem>): Promise<void> {
    await Promise.all(keys.map((key) => updateItem(key, changes)));
  }

  function removeItem(key: string): Promise<void> {
    items.delete(key);
    changedKeys.emit(key);
    return storage.removeValue(KEY_PREFIX + key);
  }

  return {
    unreadableKeys: storageKeys
      .map((key) => key.slice(KEY_PREFIX.length))
      .filter((key) => !items.has(key)),
    getItem: (key: string) => items.get(key),
    listItems: () => [...items.values()],
    countItems: () => items.size,
    putItem,
    storeFallbackItem,
    updateItem,
    updateItems,
    removeItem,
    subscribe: changedKeys.subscribe,
  };
}
