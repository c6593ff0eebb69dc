import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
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
    const entries = await ignoreMissingPath(readdir(directory, { withFileTypes: true }));
    for (const entry of entries ?? []) {
      const key = path.posix.join(prefix, entry.name);
      if (entry.isDirectory()) yield* listKeys(key);
      else yield key;
    }
  }

  return {
    async writeObject(key, body) {
      const filePath = resolveKey(key);
      const directory = path.dirname(filePath);
      const temporaryPath = `${filePath}.${crypto.randomUUID()}.partial`;
      const firstCreatedDirectory = await mkdir(directory, { recursive: true });
      try {
        await writeSyncedFile(temporaryPath, body);
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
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
