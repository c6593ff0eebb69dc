import { attempt, noop } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/storage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Stores JSON values with a format version. Writes to one key are applied in call order. */
export function createVersionedStorage(storage: KeyValueStorage, keyPrefix: string) {
  const lastWriteByKey = new Map<string, Promise<void>>();
  let isClosed = false;

  function enqueueWrite(key: string, write: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.resolve();
    const result = lastWriteByKey.get(key)?.then(write) ?? write();
    const completion = result.catch(noop).then(() => {
      if (lastWriteByKey.get(key) === completion) lastWriteByKey.delete(key);
    });
    lastWriteByKey.set(key, completion);
    return result;
  }

  return {
    /** Resolves to null if the value is missing, damaged or in another format version. */
    async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
      const text = await storage.getItem(keyPrefix + key);
      if (text === null) return null;
      const [, value] = attempt(() => schema.parse(envelopeSchema.parse(JSON.parse(text)).value));
      return value;
    },
    writeValue: (key: string, value: unknown) =>
      enqueueWrite(key, () =>
        storage.setItem(keyPrefix + key, JSON.stringify({ version: FORMAT_VERSION, value })),
      ),
    removeValue: (key: string) => enqueueWrite(key, () => storage.removeItem(keyPrefix + key)),
    async listKeys(prefix: string): Promise<string[]> {
      const keys = await storage.listKeys(keyPrefix + prefix);
      return keys.map((key) => key.slice(keyPrefix.length));
    },
    /** Waits for the pending writes, and ignores later ones. */
    async close() {
      isClosed = true;
      await Promise.all(lastWriteByKey.values());
    },
  };
}

export type VersionedStorage = ReturnType<typeof createVersionedStorage>;

export async function openPersistedStore<State extends object>(
  storage: VersionedStorage,
  key: string,
  schema: z.ZodType<State>,
  initialState: NoInfer<State>,
) {
  const storedState = await storage.readValue(key, schema);
  const store = createStore<State>(() => storedState ?? initialState);
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    /** Applies `transition` synchronously, and resolves once the result is stored. */
    updateState(transition: (state: State) => State): Promise<void> {
      store.setState(transition, true);
      return storage.writeValue(key, store.getState());
    },
  };
}
