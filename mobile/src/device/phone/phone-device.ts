import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';

import type { Device } from '@/device/device';
import { createFeedPushGateway } from '@/device/feed-push-gateway';
import { systemClock } from '@/device/system-clock';

import { phoneCamera } from './camera';
import { DateTimeInput } from './DateTimeInput';
import { createPhoneFaceDevice } from './faces/face-device';
import { phoneFileStore } from './file-store';
import { createPhoneImageCache } from './image-cache';
import { createPhoneLibrary } from './library/photo-library';
import { phoneSaver } from './library/saving';
import { phoneLifecycle } from './lifecycle';
import { createPhoneNetworkMonitor } from './network-monitor';
import { createPhoneNotifier } from './notifier';
import { phonePicker } from './picker';
import { createPhonePlatformSignIn } from './platform-sign-in';
import { phoneSharing } from './sharing';
import { phoneSecretStore, phoneStorage } from './storage';
import { phoneBiometrics, phoneCrypto, phoneHaptics, phoneLinks, readLocale } from './system';
import { phoneTransfer } from './transfer';
import { openPhoneSocket, phoneHttpAdapter } from './transports';

function readServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') {
    throw new Error('This build has no server address. Set EVERYROLL_SERVER_URL and build again.');
  }
  return serverUrl;
}

export function createPhoneDevice(): Device {
  const serverUrl = readServerUrl();
  const notifier = createPhoneNotifier();
  // The time zone changes when a guest travels, without a restart of the app.
  let locale = readLocale();
  phoneLifecycle.subscribe(() => {
    locale = readLocale();
  });

  return {
    serverUrl,
    clock: systemClock,
    get locale() {
      return locale;
    },
    crypto: phoneCrypto,
    storage: phoneStorage,
    secrets: phoneSecretStore,
    lifecycle: phoneLifecycle,
    network: createPhoneNetworkMonitor(serverUrl, phoneLifecycle),
    httpAdapter: phoneHttpAdapter,
    openSocket: openPhoneSocket,
    links: phoneLinks,
    sharing: phoneSharing,
    files: phoneFileStore,
    transfer: phoneTransfer,
    picker: phonePicker,
    saver: phoneSaver,
    DateTimeInput,
    library: createPhoneLibrary(),
    camera: phoneCamera,
    notifier,
    createPushGateway: (feed) => createFeedPushGateway(notifier, feed),
    platformSignIn: createPhonePlatformSignIn(),
    faces: createPhoneFaceDevice(),
    biometrics: phoneBiometrics,
    haptics: phoneHaptics,
    imageCache: createPhoneImageCache(phoneStorage, phoneLifecycle),
    openSystemSettings: openSettings,
  } satisfies Required<Omit<Device, 'keyboard'>>;
}
