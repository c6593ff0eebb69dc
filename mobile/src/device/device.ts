import type { AxiosAdapter } from 'axios';

import type { Camera } from './camera';
import type { DateTimeInput } from './date-time-input';
import type { FaceDevice } from './faces';
import type { FileStore, FileTransfer, MediaSaver } from './files';
import type { HardwareKeyboard } from './keyboard';
import type { PhotoLibrary } from './library';
import type { NetworkMonitor, SocketFactory } from './network';
import type { Notifier } from './notifications';
import type { MediaPicker } from './picker';
import type { PlatformSignIn } from './platform-sign-in';
import type { PushGatewayFactory } from './push-gateway';
import type { KeyValueStorage, SecretStore } from './storage';
import type {
  AppLifecycle,
  Biometrics,
  Clock,
  CryptoProvider,
  Haptics,
  ImageCache,
  Links,
  Locale,
  Sharing,
} from './system';

/**
 * The app's external dependencies, supplied by an entry point. An optional capability is absent
 * where the platform lacks it, and the screens adapt.
 */
export interface Device {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  clock: Clock;
  locale: Locale;
  crypto: CryptoProvider;
  storage: KeyValueStorage;
  secrets: SecretStore;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  httpAdapter: AxiosAdapter;
  openSocket: SocketFactory;
  links: Links;
  sharing: Sharing;
  files: FileStore;
  transfer: FileTransfer;
  picker: MediaPicker;
  saver: MediaSaver;
  DateTimeInput: DateTimeInput;
  library?: PhotoLibrary;
  camera?: Camera;
  notifier?: Notifier;
  createPushGateway?: PushGatewayFactory;
  platformSignIn?: PlatformSignIn;
  faces?: FaceDevice;
  biometrics?: Biometrics;
  haptics?: Haptics;
  keyboard?: HardwareKeyboard;
  imageCache?: ImageCache;
  /** Opens this app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings?: () => Promise<void>;
}
