import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Storage } from './storage';

async function ignoreMissingPath<T>(operation: Promise<T>): Promise<T | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

async function syncDirectory(directory: string) {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

async function writeSyncedFile(filePath: string, body: Uint8Array | AsyncIterable<Uint8Array>) {
  const handle = await open(filePath, 'wx', 0o600);
  try {
    await writeFile(handle, body);
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Writes atomically, and removes what killed processes had written for the same path. */
async function replaceFile(filePath: string, body: Uint8Array | AsyncIterable<Uint8Array>) {
  const partialDirectory = `${filePath}.partial`;
  const partialPath = path.join(partialDirectory, crypto.randomUUID());
  await mkdir(partialDirectory, { recursive: true });
  try {
    await writeSyncedFile(partialPath, body);
    // A concurrent writer that finished first has removed this partial file, and its own stands.
    if ((await ignoreMissingPath(rename(partialPath, filePath))) === null) await stat(filePath);
  } catch (error) {
    await rm(partialPath, { force: true });
    throw error;
  }
  await rm(partialDirectory, { recursive: true, force: true, maxRetries: 2 });
}

export function createDiskStorage(mediaDirectory: string): Storage {
  const rootDirectory = path.resolve(mediaDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`Storage key "${key}" does not resolve to a path below MEDIA_DIR`);
    }
    return filePath;
  }

  async function* listKeys(prefix: string): AsyncGenerator<string> {
    const directory = prefix === '' ? rootDirectory : resolveKey(prefix);
    const entries = await ignoreMissingPath(opendir(directory));
    for await (const entry of entries ?? []) {
      const key = path.posix.join(prefix, entry.name);
      if (entry.isDirectory()) yield* listKeys(key);
      else yield key;
    }
  }

  return {
    async writeObject(key, body) {
      const filePath = resolveKey(key);
      const directory = path.dirname(filePath);
      const firstCreatedDirectory = await mkdir(directory, { recursive: true });
      await replaceFile(filePath, body);
      // A new file or directory survives a power loss only once its parent directory is synced.
      const topmostNewPath = firstCreatedDirectory ?? filePath;
      for (
        let newPath = filePath;
        newPath.startsWith(topmostNewPath);
        newPath = path.dirname(newPath)
      ) {
        await syncDirectory(path.dirname(newPath));
      }
    },
    async readObject(key, range) {
      const handle = await open(resolveKey(key), 'r');
      return handle.createReadStream(range);
    },
    async getObjectSize(key) {
      const stats = await ignoreMissingPath(stat(resolveKey(key)));
      return stats?.size ?? null;
    },
    withLocalFile: (key, operation) => operation(resolveKey(key)),
    deleteObjects: (prefix) => rm(resolveKey(prefix), { recursive: true, force: true }),
    listKeys,
  };
}
