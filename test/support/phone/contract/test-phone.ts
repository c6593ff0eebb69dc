import type { MediaKind } from '@everyroll/contract/media';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Device } from '@/device/device';
import type { LocalFile } from '@/device/files';

import type {
  NetworkCondition,
  PermissionName,
  PermissionStatus,
  PhoneState,
  SystemRequest,
} from '../../../../dev/stand-ins/phone-state';

/** No test connects to it. One that needs a server passes its own address. */
export const DEFAULT_SERVER_URL = 'https://photos.example.com';

export interface LaunchOptions {
  serverUrl?: string;
  launchUrl?: string;
}

interface AssetFields {
  kind?: MediaKind;
  creationTime?: number;
  /** Whether limited access covers the asset. */
  isSelected?: boolean;
}

/** What the user and the system do and observe, whichever implementation the app runs on. */
export interface PhoneControls {
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  setForeground: (isForeground: boolean) => void;
  setNetwork: (condition: NetworkCondition) => void;
  setOwnerCheckResult: (result: PhoneState['biometricsResult']) => void;
  openLink: (url: string) => void;
  listSystemRequests: () => SystemRequest[];
  tapNotification: (id: string) => void;
  countNotifications: () => { delivered: number; scheduled: number };
  /** Adds an asset whose content is `photo`, and returns its id. */
  addAsset: (fields?: AssetFields) => string;
  /** Creates a temporary file of the app's own, as the camera does. */
  addCapturedFile: (file: File) => Promise<LocalFile>;
  readFile: (file: LocalFile) => Promise<Buffer>;
  /** Sets what the user selects in the next picker. No files means that they cancel. */
  selectFiles: (files: File[]) => void;
  selectTime: (input: ReactTestInstance, hour: number, minute: number) => void;
  showQrCode: (text: string) => void;
  /** Another app takes the camera. */
  occupyCamera: () => void;
  getCameraSettings: () => PhoneState['cameraSettings'];
}

export type TestPhone = Required<Device> & PhoneControls;

export async function listAllAssets({ library }: TestPhone) {
  const range = { startAt: 1, endAt: Date.now() };
  return (await library.listAssets({ range, pageSize: 10 })).assets;
}
