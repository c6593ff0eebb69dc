import { Semaphore } from 'es-toolkit';

import type { MediaPicker, PickedFile, PickOptions, PickResult } from '@/device/picker';

import { readFileMetadata } from '../media/file-metadata';
import { listDroppedFiles, openFileDialog } from '../media/file-selection';
import { resizeImage } from '../media/image-resizing';
import { subscribeToDomEvents } from './dom-events';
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
    async pickMedia(options) {
      const accept = 'image/*,video/*,.heic,.heif,.hif';
      return readFiles(await openFileDialog({ accept, multiple: true }), options);
    },
    async pickImage({ maxEdge }) {
      const [file] = await openFileDialog({ accept: 'image/*', multiple: false });
      if (!file) return null;
      // The server resizes or refuses what this browser cannot decode, such as HEIC.
      return fileStore.addTemporaryFile(await resizeImage(file, maxEdge).catch(() => file));
    },
    subscribeToDrops: (options, listener) =>
      subscribeToDomEvents<DragEvent>(window, ['dragover', 'drop'], (event) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        if (event.type !== 'drop') return;
        void listDroppedFiles(event.dataTransfer)
          .then((files) => readFiles(files, options))
          .then(listener);
      }),
  };
}
