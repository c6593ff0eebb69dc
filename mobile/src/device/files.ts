import type { MediaKind } from '@everyroll/contract/media';

/** A JSON-serializable reference to a file on this device. */
export interface LocalFile {
  uri: string;
  bytes: number;
}

/** `width` and `height` are 0 when unknown; the server measures them. */
export interface MediaFile extends LocalFile {
  kind: MediaKind;
  width: number;
  height: number;
}

export interface FileStore {
  /** Keeps a picked or captured file readable across restarts, until `deleteFile`. */
  retainFile: (file: LocalFile) => Promise<LocalFile>;
  hasFile: (file: LocalFile) => Promise<boolean>;
  /** Resolves to a URI that expo-image can display, or null. */
  getDisplayUri: (file: LocalFile) => Promise<string | null>;
  /** Deletes a file that the app owns. Does nothing to a missing file or to the user's library. */
  deleteFile: (file: LocalFile) => Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  signal?: AbortSignal;
  /** The request must not continue while the app is suspended and cannot observe the network. */
  isWifiOnly?: boolean;
  /** Reports the bytes of this request that have been sent. */
  onProgress?: (sentBytes: number) => void;
}

export interface TransferResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
  body: string;
}

/** Resolves for every HTTP status. Rejects on a network error and when `signal` aborts. */
export interface FileTransfer {
  /** POSTs multipart/form-data: `fields`, then the file as the part named `file`. */
  uploadMultipart: (
    request: TransferRequest & { fields: Record<string, string> },
  ) => Promise<TransferResponse>;
  /** PATCHes `length` bytes of the file, from `offset`, as the request body. */
  uploadChunk: (
    request: TransferRequest & { offset: number; length: number },
  ) => Promise<TransferResponse>;
}

export class PermissionDeniedError extends Error {
  override name = 'PermissionDeniedError';
}

export interface MediaSaver {
  /**
   * Saves a photo or video to the phone's library or the browser's downloads, and resolves to its
   * library asset id, if it has one. Rejects with PermissionDeniedError if saving is not allowed.
   */
  saveRemoteMedia: (request: {
    url: string;
    fileName: string;
    signal?: AbortSignal;
    onProgress?: (fraction: number) => void;
  }) => Promise<string | null>;
}
