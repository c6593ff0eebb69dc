import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CameraPreviewProps } from '@/device/camera';
import type { AssetFile, LibraryAsset } from '@/device/library';
import type { LocalNotification } from '@/device/notifications';
import type { Unsubscribe } from '@/device/system';

export type NetworkCondition =
  | 'wifi'
  | 'cellular'
  | 'airplane'
  | 'hotspot'
  | 'wifi-without-internet'
  | 'ethernet'
  | 'vpn'
  | 'unknown';

export type PermissionName = 'library' | 'camera' | 'microphone' | 'notifications';
/** Only `library` can be `limited`. */
export type PermissionAnswer = 'granted' | 'limited' | 'denied';
export type PermissionStatus = PermissionAnswer | 'undetermined';

export interface RollAsset extends LibraryAsset {
  file: AssetFile;
  /** Whether limited access covers this asset. */
  isSelected: boolean;
  /** The asset is kept only in the cloud, and opening it never settles. */
  isUnavailable: boolean;
}

/** Something that the app handed to the system. */
export interface SystemRequest {
  type: 'copy-text' | 'share-text' | 'share-file' | 'open-url' | 'open-settings';
  /** The text, URL or file name. */
  value: string;
}

/** The state of a phone outside the app. It is plain data, and outlives the app's process. */
export interface PhoneState {
  network: NetworkCondition;
  isForeground: boolean;
  clockOffsetMs: number;
  permissions: Record<PermissionName, PermissionStatus>;
  /** What the user answers to a permission prompt; `ask` shows the prompt. */
  promptAnswer: PermissionAnswer | 'ask';
  biometricsResult: 'success' | 'failure' | 'unavailable';
  assets: RollAsset[];
  nextAssetNumber: number;
  notifications: LocalNotification[];
  systemRequests: SystemRequest[];
  /** A data URI of what the camera sees, or null for a drawn scene. */
  cameraImageUri: string | null;
  /** What the app last asked of the camera. */
  cameraSettings: Pick<CameraPreviewProps, 'facing' | 'flash'> | null;
  /** Another app holds the camera, so a preview fails to start. */
  isCameraBusy: boolean;
  /** The text of the QR code in front of the camera. */
  qrCodeText: string | null;
  /** How the app is started next. A headless start mounts no screen until the app is resumed. */
  nextLaunch: { url?: string; isHeadless?: boolean };
}

export type PhoneStore = StoreApi<PhoneState>;

export function createPermissions(status: PermissionStatus): PhoneState['permissions'] {
  return { library: status, camera: status, microphone: status, notifications: status };
}

export function createPhoneStore(initialState: Partial<PhoneState> = {}): PhoneStore {
  return createStore<PhoneState>(() => ({
    network: 'wifi',
    isForeground: true,
    clockOffsetMs: 0,
    permissions: createPermissions('granted'),
    promptAnswer: 'granted',
    biometricsResult: 'success',
    assets: [],
    // Every phone numbers its assets alike, as Android phones do.
    nextAssetNumber: 1001,
    notifications: [],
    systemRequests: [],
    cameraImageUri: null,
    cameraSettings: null,
    isCameraBusy: false,
    qrCodeText: null,
    nextLaunch: {},
    ...initialState,
  }));
}

export function subscribeToField<Field extends keyof PhoneState>(
  store: PhoneStore,
  field: Field,
  listener: (value: PhoneState[Field]) => void,
): Unsubscribe {
  return store.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field]);
  });
}
