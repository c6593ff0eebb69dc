import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** Where the camera, the picker, the image manipulator and multipart uploads put their output. */
const LIBRARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', 'uploads'];

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function deleteIfPresent(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export function ensureDirectory(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** Names a file that does not exist yet. The next start deletes it, unless the caller does. */
export function allocateTemporaryFile(): File {
  return new File(ensureDirectory(Paths.cache, TEMPORARY_DIRECTORY_NAME), randomUUID());
}

/** For a file whose name the user sees. The next start deletes it, unless the caller does. */
export function createTemporaryDirectory(): Directory {
  return ensureDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME), randomUUID());
}

/** Deletes the copies and selfies that an earlier process left. Call it before anything runs. */
export function deleteAbandonedFiles() {
  for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
    try {
      deleteIfPresent(new Directory(Paths.cache, name));
    } catch (error) {
      console.warn(`Deleting the cache directory ${name} failed`, error);
    }
  }
}
