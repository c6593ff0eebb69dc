import type { Unsubscribe } from '@/device/system';

import { subscribeToDomEvents } from '../device/dom-events';

/** Resolves with no files when the user cancels. */
export function openFileDialog(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // Safari fires no events on an input outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    function finishSelection() {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    input.click();
  });
}

export function openMediaDialog(): Promise<File[]> {
  return openFileDialog({ accept: 'image/*,video/*,.heic,.heif,.hif,.dng', multiple: true });
}

async function listDirectoryFiles(directory: FileSystemDirectoryEntry): Promise<File[]> {
  const reader = directory.createReader();
  const files: File[] = [];
  // readEntries returns a directory in batches, and an empty batch at its end.
  for (;;) {
    const entries = await new Promise<FileSystemEntry[]>((resolve) =>
      reader.readEntries(resolve, () => resolve([])),
    );
    if (entries.length === 0) return files;
    const visibleEntries = entries.filter((entry) => !entry.name.startsWith('.'));
    files.push(...(await Promise.all(visibleEntries.map(listEntryFiles))).flat());
  }
}

function listEntryFiles(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isDirectory) return listDirectoryFiles(entry as FileSystemDirectoryEntry);
  return new Promise((resolve) =>
    (entry as FileSystemFileEntry).file(
      (file) => resolve([file]),
      // An empty file is counted as unsupported, so the user learns that one was left out.
      () => resolve([new File([], entry.name)]),
    ),
  );
}

/** Lists dropped files, including those in dropped directories. Call it during the drop event. */
async function listDroppedFiles(dataTransfer: DataTransfer): Promise<File[]> {
  const fileGroups = [...dataTransfer.items].map(async (item) => {
    const entry = item.webkitGetAsEntry();
    if (entry?.isDirectory) return await listEntryFiles(entry);
    return item.getAsFile() ?? [];
  });
  return (await Promise.all(fileGroups)).flat();
}

/** While anything is subscribed, the browser does not navigate to a dropped file. */
export function subscribeToFileDrops(listener: (files: File[]) => void): Unsubscribe {
  return subscribeToDomEvents<DragEvent>(window, ['dragover', 'drop'], (event) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    if (event.type === 'drop') void listDroppedFiles(event.dataTransfer).then(listener);
  });
}
