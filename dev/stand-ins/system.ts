import axios from 'axios';

import type { Device } from '@/device/device';
import type { AppLifecycle, Links } from '@/device/system';
import { createEmitter } from '@/services/emitter';

import { runWhileOnline } from './network';
import { subscribeToField, type PhoneStore, type SystemRequest } from './phone-state';

function recordRequest(store: PhoneStore, type: SystemRequest['type'], value = '') {
  store.setState(({ systemRequests }) => ({
    systemRequests: [...systemRequests, { type, value }],
  }));
  return Promise.resolve();
}

export function createStandInLifecycle(store: PhoneStore): AppLifecycle {
  return {
    isForeground: () => store.getState().isForeground,
    subscribe: (listener) => subscribeToField(store, 'isForeground', listener),
  };
}

export interface StandInLinks extends Links {
  /** Brings the app to the foreground with `url`. */
  deliverLink: (url: string) => void;
}

export function createStandInLinks(store: PhoneStore, initialUrl?: string): StandInLinks {
  const links = createEmitter<string>();
  return {
    getInitialUrl: () => Promise.resolve(initialUrl ?? null),
    subscribe: links.subscribe,
    openUrl: (url) => recordRequest(store, 'open-url', url),
    deliverLink(url) {
      store.setState({ isForeground: true });
      links.emit(url);
    },
  };
}

/** The share sheet, the biometric prompt and the system settings. */
export function createStandInDialogs(store: PhoneStore) {
  return {
    sharing: {
      copyText: (text) => recordRequest(store, 'copy-text', text),
      shareText: (text) => recordRequest(store, 'share-text', text),
      async shareFile({ url, fileName }) {
        await runWhileOnline(store, undefined, (signal) =>
          axios.get(url, { signal, responseType: 'arraybuffer' }),
        );
        await recordRequest(store, 'share-file', fileName);
      },
    },
    biometrics: { authenticateOwner: () => Promise.resolve(store.getState().biometricsResult) },
    openSystemSettings: () => recordRequest(store, 'open-settings'),
  } satisfies Partial<Device>;
}
