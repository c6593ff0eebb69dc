import { randomUUID } from 'node:crypto';

import type { FileStore, LocalFile } from '@/device/files';

const APP_FILE_SCHEME = 'app:';

/** Holds files as Blobs. One from `fs.openAsBlob` stays on disk and is streamed from there. */
export function createMemoryFileStore() {
  const blobs = new Map<string, Blob>();

  function addBlob(scheme: string, blob: Blob): LocalFile {
    const uri = scheme + randomUUID();
    blobs.set(uri, blob);
    return { uri, bytes: blob.size };
  }

  function readBlob({ uri }: LocalFile): Blob {
    const blob = blobs.get(uri);
    if (!blob) throw new Error(`File ${uri} does not exist`);
    return blob;
  }

  const fileStore: FileStore = {
    retainFile: async (file) => addBlob(APP_FILE_SCHEME, readBlob(file)),
    hasFile: async ({ uri }) => blobs.has(uri),
    async getDisplayUri({ uri }) {
      const blob = blobs.get(uri);
      return blob && !blob.type.startsWith('video/') ? uri : null;
    },
    async deleteFile({ uri }) {
      if (uri.startsWith(APP_FILE_SCHEME)) blobs.delete(uri);
    },
  };
  return {
    ...fileStore,
    readBlob,
    /** Adds a file that belongs to the user, which the app cannot delete. */
    addUserFile: (content: Uint8Array | Blob) =>
      addBlob(
        'user:',
        content instanceof Blob ? content : new Blob([content as Uint8Array<ArrayBuffer>]),
      ),
    countAppFiles: () => [...blobs.keys()].filter((uri) => uri.startsWith(APP_FILE_SCHEME)).length,
  };
}

export type MemoryFileStore = ReturnType<typeof createMemoryFileStore>;
