import { createStore, del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

import type { FileStore, LocalFile } from '@/device/files';
import { createExclusiveRunner } from '@/services/exclusive-runner';

const MAX_STORED_BYTES = 4 * 1024 ** 3;
/** The rest of the quota stays free for the upload queue's own records. */
const MAX_QUOTA_FRACTION = 0.8;

export interface BrowserFileStore extends FileStore {
  /** Registers a file that the user selected. It stays readable until the page unloads. */
  addSelectedFile: (id: string, file: File) => LocalFile;
  /** Registers bytes that the app made. They stay readable until `deleteFile` or page unload. */
  addTemporaryFile: (blob: Blob) => LocalFile;
  /** Rejects if the file is missing. */
  readBlob: (file: LocalFile) => Promise<Blob>;
}

async function hasCapacity(byteCount: number): Promise<boolean> {
  // A page served over plain HTTP cannot read its quota.
  if (!isSecureContext) return false;
  const { usage = 0, quota = 0 } = await navigator.storage.estimate();
  return usage + byteCount <= Math.min(quota * MAX_QUOTA_FRACTION, MAX_STORED_BYTES);
}

/** Retains files in IndexedDB. One that does not fit stays readable until the page unloads. */
export function createBrowserFileStore(databaseName: string): BrowserFileStore {
  const store = createStore(databaseName, 'files');
  const selectedFiles = new Map<string, File>();
  const temporaryBlobs = new Map<string, Blob>();
  const displayUris = new Map<string, string>();
  const runExclusively = createExclusiveRunner();

  async function findBlob({ uri }: LocalFile): Promise<Blob | undefined> {
    return selectedFiles.get(uri) ?? temporaryBlobs.get(uri) ?? (await get<Blob>(uri, store));
  }

  async function readBlob(file: LocalFile): Promise<Blob> {
    const blob = await findBlob(file);
    if (!blob) throw new Error(`File ${file.uri} does not exist`);
    return blob;
  }

  /** Resolves to false if the browser has no room for `blob` or refuses to store it. */
  function storeBlob(uri: string, blob: Blob): Promise<boolean> {
    return runExclusively(async () => {
      if (!(await hasCapacity(blob.size))) return false;
      await set(uri, blob, store);
      return true;
    }).catch(() => false);
  }

  return {
    readBlob,
    addSelectedFile(id, file) {
      const uri = `selected:${id}`;
      selectedFiles.set(uri, file);
      return { uri, bytes: file.size };
    },
    addTemporaryFile(blob) {
      const uri = `temporary:${createUuid()}`;
      temporaryBlobs.set(uri, blob);
      return { uri, bytes: blob.size };
    },
    async retainFile(file) {
      const blob = await readBlob(file);
      const uri = `retained:${createUuid()}`;
      if (!(await storeBlob(uri, blob))) temporaryBlobs.set(uri, blob);
      return { uri, bytes: blob.size };
    },
    hasFile: async (file) => (await findBlob(file)) !== undefined,
    async getDisplayUri(file) {
      const blob = await findBlob(file);
      if (!blob?.type.startsWith('image/')) return null;
      const displayUri = displayUris.get(file.uri) ?? URL.createObjectURL(blob);
      displayUris.set(file.uri, displayUri);
      return displayUri;
    },
    async deleteFile({ uri }) {
      const displayUri = displayUris.get(uri);
      if (displayUri) URL.revokeObjectURL(displayUri);
      displayUris.delete(uri);
      temporaryBlobs.delete(uri);
      await del(uri, store);
    },
  };
}
