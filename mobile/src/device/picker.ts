import type { LocalFile, MediaFile } from './files';
import type { Unsubscribe } from './system';

export interface PickedFile extends MediaFile {
  /** The library asset id if known. Otherwise opaque, and equal whenever the same file is picked. */
  id: string;
  /** Epoch milliseconds from the file's own metadata, or null if it has none. */
  capturedAt: number | null;
}

export interface PickOptions {
  /** The zone in which a capture time without a UTC offset is read. */
  timeZone: string;
  onProgress?: (readCount: number, totalCount: number) => void;
}

export interface PickResult {
  files: PickedFile[];
  /** How many of the selected files were not photos or videos. */
  unsupportedCount: number;
}

/** Needs no library permission. */
export interface MediaPicker {
  /** Resolves with no files when the user cancels. */
  pickMedia: (options: PickOptions) => Promise<PickResult>;
  /** Picks one photo for a cover or avatar, resized to at most `maxEdge` pixels. */
  pickImage: (options: { maxEdge: number }) => Promise<LocalFile | null>;
  /** Present where files can be dragged onto the app. */
  subscribeToDrops?: (options: PickOptions, listener: (result: PickResult) => void) => Unsubscribe;
}
