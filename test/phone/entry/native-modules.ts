// Doubles for the native modules that jest-expo lacks or leaves without behavior.
import 'react-native-gesture-handler/jestSetup';

import axios from 'axios';
import { AppState, NativeModules } from 'react-native';
import { WebSocket } from 'ws';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);

// FlashList's own jestSetup.js replaces the list with an export that this version lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

jest.mock('expo-camera', () => jest.requireActual('../../support/phone/doubles/camera'));
jest.mock('expo-file-system', () => jest.requireActual('../../support/phone/doubles/file-system'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual('../../support/phone/doubles/media-library'),
);
jest.mock('expo-media-library', () =>
  jest.requireActual('../../support/phone/doubles/media-library'),
);
jest.mock('expo-media-library/legacy', () =>
  jest.requireActual('../../support/phone/doubles/media-library'),
);
jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/phone/doubles/notifications'),
);
jest.mock('react-native-keychain', () =>
  jest.requireActual('../../support/phone/doubles/keychain'),
);

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: process.env.EVERYROLL_SERVER_URL } },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => crypto.randomUUID(),
}));
jest.mock('expo-device', () => ({ modelName: process.env.ENTRY_MODEL_NAME }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 0,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Asia/Kolkata', uses24hourClock: false }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
  addExpirationListener: () => ({ remove() {} }),
}));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-fast-tflite', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));

AppState.currentState = 'active';
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
Object.assign(NativeModules.RNCNetInfo, {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
});

// Only netinfo's reachability probe calls `fetch`.
Object.assign(globalThis, {
  WebSocket,
  fetch: jest.fn(async () => ({ status: 200, json: async () => ({ status: 'ok' }) })),
});
const nodeHttpAdapter = axios.getAdapter('http');
jest.spyOn(axios, 'getAdapter').mockReturnValue(nodeHttpAdapter);
