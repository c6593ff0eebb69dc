import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileStore, LocalFile } from '@/device/files';

import { deleteIfPresent, ensureDirectory } from './temporary-files';

/** iOS moves the app's container on an update, so a stored URI must not hold an absolute path. */
const RETAINED_SCHEME = 'retained:';
const RETAINED_DIRECTORY_NAME = 'retained';

export function resolveFile({ uri }: LocalFile): File {
  return uri.startsWith(RETAINED_SCHEME)
    ? new File(Paths.document, RETAINED_DIRECTORY_NAME, uri.slice(RETAINED_SCHEME.length))
    : new File(uri);
}

export function toLocalFile(file: File): LocalFile {
  return { uri: file.uri, bytes: file.size };
}

function isInCache(file: File): boolean {
  return file.uri.startsWith(Paths.cache.uri);
}

export const phoneFileStore: FileStore = {
  async retainFile(file) {
    const source = resolveFile(file);
    // A camera shot keeps this name when it is saved to the library.
    const name = SAVED_FILE_PREFIX + randomUUID() + source.extension;
    const destination = new File(ensureDirectory(Paths.document, RETAINED_DIRECTORY_NAME), name);
    // A move needs no free space, which matters for a long video.
    if (isInCache(source)) await source.move(destination);
    else await source.copy(destination);
    return { uri: RETAINED_SCHEME + name, bytes: destination.size };
  },
  hasFile: (file) => Promise.resolve(resolveFile(file).exists),
  getDisplayUri(file) {
    const { exists, type, uri } = resolveFile(file);
    // Despite its declared type, `type` is null for an unknown extension.
    return Promise.resolve(exists && type?.startsWith('image/') ? uri : null);
  },
  deleteFile(file) {
    return new Promise((resolve) => {
      const target = resolveFile(file);
      if (file.uri.startsWith(RETAINED_SCHEME) || isInCache(target)) deleteIfPresent(target);
      resolve();
    });
  },
};
