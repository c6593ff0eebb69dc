// Replaces every native library for the `phone` project, and gives each test an empty phone.
import axios from 'axios';
import { afterEach, beforeEach, vi } from 'vitest';

import { mountFileSystem } from './doubles/file-system';
import { resetNativeState } from './doubles/native-state';
import { StandardWebSocket } from './doubles/web-socket';

vi.mock('@react-native-async-storage/async-storage', () => import('./doubles/async-storage'));
vi.mock('@react-native-community/datetimepicker', () => import('./doubles/date-time-picker'));
vi.mock('@react-native-community/netinfo', () => import('./doubles/netinfo'));
vi.mock('expo-apple-authentication', () => import('./doubles/authentication'));
vi.mock('expo-asset', () => import('./doubles/model-runtimes'));
vi.mock('expo-background-task', () => import('./doubles/background-task'));
vi.mock('expo-camera', () => import('./doubles/camera'));
vi.mock('expo-clipboard', () => import('./doubles/system-services'));
vi.mock('expo-constants', () => import('./doubles/device-settings'));
vi.mock('expo-crypto', () => import('./doubles/crypto'));
vi.mock('expo-device', () =>
  import('./doubles/device-settings').then(({ nativeDevice }) => nativeDevice),
);
vi.mock('expo-file-system', () => import('./doubles/file-system'));
vi.mock('expo-file-system/legacy', () => import('./doubles/media-library'));
vi.mock('expo-haptics', () => import('./doubles/haptics'));
vi.mock('expo-image', () => import('./doubles/image-cache'));
vi.mock('expo-image-manipulator', () => import('./doubles/image-codecs'));
vi.mock('expo-image-picker', () => import('./doubles/image-picker'));
vi.mock('expo-linking', () => import('./doubles/system-services'));
vi.mock('expo-local-authentication', () => import('./doubles/authentication'));
vi.mock('expo-localization', () => import('./doubles/localization'));
vi.mock('expo-media-library', () => import('./doubles/media-library'));
vi.mock('expo-media-library/legacy', () => import('./doubles/media-library'));
vi.mock('expo-notifications', () => import('./doubles/notifications'));
vi.mock('expo-sharing', () => import('./doubles/system-services'));
vi.mock('expo-task-manager', () => import('./doubles/background-task'));
vi.mock('expo-web-browser', () => import('./doubles/authentication'));
vi.mock('react-native', () => import('./doubles/react-native'));
vi.mock('react-native-fast-tflite', () => import('./doubles/model-runtimes'));
vi.mock('react-native-keychain', () => import('./doubles/keychain'));
vi.mock('react-native-nitro-image', () => import('./doubles/image-codecs'));

// Metro turns an asset into a number.
vi.mock('@everyroll/models/dist/face-detector-sampler.tflite', () => ({ default: 1 }));
vi.mock('@everyroll/models/dist/face-detector.tflite', () => ({ default: 2 }));
vi.mock('@everyroll/models/dist/face-embedder-sampler.tflite', () => ({ default: 3 }));
vi.mock('@everyroll/models/dist/face-embedder.tflite', () => ({ default: 4 }));

// The simulator's drawing and its model runtime need a browser.
vi.mock('../../../dev/phone/canvas', () => import('./doubles/canvas'));
vi.mock('@litertjs/core', () => import('./doubles/model-runtimes'));
vi.mock('react-native-qrcode-svg', () => ({ default: 'QRCode' }));

beforeEach(() => {
  resetNativeState();
  vi.stubGlobal('WebSocket', StandardWebSocket);
  // Node has no XMLHttpRequest.
  const httpAdapter = axios.getAdapter('http');
  vi.spyOn(axios, 'getAdapter').mockReturnValue(httpAdapter);
  return mountFileSystem();
});

afterEach(() => {
  vi.useRealTimers().restoreAllMocks().unstubAllEnvs().unstubAllGlobals();
});
