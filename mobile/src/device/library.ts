import type { MediaKind } from '@everyroll/contract/media';
import type { TimeRange } from '@everyroll/contract/rules/time-range';

import type { LocalFile } from './files';
import type { Permission, Unsubscribe } from './system';

export interface LibraryPermission extends Permission {
  /** True when access is granted to selected assets only. */
  isLimited: boolean;
}

/** `camera` unless there is positive evidence of another origin. */
export type AssetOrigin = 'camera' | 'screenshot' | 'screen-recording' | 'other-app' | 'everyroll';

export interface LibraryAsset {
  id: string;
  kind: MediaKind;
  /** Whole epoch milliseconds, or null when the library has no capture time. */
  creationTime: number | null;
  width: number;
  height: number;
  origin: AssetOrigin;
  /** A URI that expo-image can display. It stays valid across restarts. */
  displayUri: string;
}

export interface AssetFile extends LocalFile {
  /** True if the file's metadata shows that this device's camera did not take it. */
  isImported?: boolean;
}

export interface AssetQuery {
  /** The result may also hold assets just outside this range; callers apply the exact rule. */
  range: TimeRange<number>;
  pageSize: number;
  /** Valid only until the library changes; never persist it. */
  cursor?: string;
}

export interface PhotoLibrary {
  getPermission: () => Promise<LibraryPermission>;
  requestPermission: () => Promise<LibraryPermission>;
  /** Lets the user change a limited selection. iOS resolves at once, and signals the change later. */
  presentLimitedPicker: () => Promise<void>;
  listAssets: (query: AssetQuery) => Promise<{ assets: LibraryAsset[]; nextCursor: string | null }>;
  /**
   * Resolves to the asset's bytes as the user last edited them, or to null if the asset is gone.
   * It may download from iCloud and may never settle. Pass the file to `deleteFile` afterwards.
   */
  openAsset: (assetId: string) => Promise<AssetFile | null>;
  /** Saves a captured file and resolves to its asset id. Rejects with PermissionDeniedError. */
  saveFile: (file: LocalFile) => Promise<string | null>;
  /** Signals that the library may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}
