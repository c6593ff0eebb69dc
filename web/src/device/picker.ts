import { Semaphore } from 'es-toolkit';

import type { MediaPicker, PickedFile, PickOptions, PickResult } from '@/device/picker';

import { readFileMetadata } from '../media/file-metadata';
import { openFileDialog, openMediaDialog, subscribeToFileDrops } from '../media/file-selection';
import { resizeImage } from '../media/image-resizing';
import type { BrowserFileStore } from './file-store';

const MAX_CONCURRENT_READS = 4;

export function createBrowserPicker(fileStore: BrowserFileStore): MediaPicker {
  async function readFiles(files: File[], options: PickOptions): Promise<PickResult> {
    const semaphore = new Semaphore(MAX_CONCURRENT_READS);
    let readCount = 0;

    async function readFile(file: File): Promise<PickedFile | null> {
      await semaphore.acquire();
      // One unreadable file must not fail the rest of the selection.
      const metadata = await readFileMetadata(file, options.timeZone).catch(() => null);
      semaphore.release();
      readCount += 1;
      options.onProgress?.(readCount, files.length);
      if (!metadata) return null;
      return { ...metadata, ...fileStore.addSelectedFile(metadata.id, file), width: 0, height: 0 };
    }

    const pickedFiles = (await Promise.all(files.map(readFile))).filter((file) => file !== null);
    return { files: pickedFiles, unsupportedCount: files.length - pickedFiles.length };
  }

  return {
    pickMedia: async (options) => readFiles(await openMediaDialog(), options),
    async pickImage({ maxEdge }) {
      const [file] = await openFileDialog({ accept: 'image/*', multiple: false });
      if (!file) return null;
      // The server resizes or refuses what this browser cannot decode, such as HEIC.
      return fileStore.addTemporaryFile(await resizeImage(file, maxEdge).catch(() => file));
    },
    subscribeToDrops: (options, listener) =>
      subscribeToFileDrops((files) => void readFiles(files, options).then(listener)),
  };
}
