/** Keep each value below 1 MB: Android cannot read a row above 2 MB. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  /** Lists the whole keys that start with `prefix`. */
  listKeys: (prefix: string) => Promise<string[]>;
}

/** Secrets never migrate to another device, and stay readable in background windows. */
export interface SecretStore {
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}
