// A double of @react-native-async-storage/async-storage.
import { createNativeState } from './native-state';

const database = createNativeState(() => ({ rows: new Map<string, string>() }));

export default {
  getItem: async (key: string) => database.rows.get(key) ?? null,
  setItem: async (key: string, value: string) => void database.rows.set(key, value),
  removeItem: async (key: string) => void database.rows.delete(key),
  getAllKeys: async () => [...database.rows.keys()],
};
