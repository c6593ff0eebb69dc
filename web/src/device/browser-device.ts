import axios from 'axios';

import type { Device } from '@/device/device';
import { systemClock } from '@/device/system-clock';

import { DateTimeInput } from './DateTimeInput';
import { createBrowserFileStore } from './file-store';
import { browserKeyboard } from './keyboard';
import { browserNetwork, openBrowserSocket } from './network';
import { createBrowserPicker } from './picker';
import { browserSaver, createBrowserSharing } from './sharing';
import { createBrowserSecretStore, createBrowserStorage } from './storage';
import { browserCrypto, browserLifecycle, createBrowserLinks, getBrowserLocale } from './system';
import { createBrowserTransfer } from './transfer';

interface BrowserDeviceOptions {
  serverUrl: string;
  /** The prefix of this device's IndexedDB databases. */
  databaseName: string;
}

export function createBrowserDevice({ serverUrl, databaseName }: BrowserDeviceOptions) {
  const files = createBrowserFileStore(`${databaseName}-files`);
  return {
    serverUrl,
    clock: systemClock,
    locale: getBrowserLocale(),
    crypto: browserCrypto,
    storage: createBrowserStorage(`${databaseName}-storage`),
    secrets: createBrowserSecretStore(`${databaseName}-secrets`),
    lifecycle: browserLifecycle,
    network: browserNetwork,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openBrowserSocket,
    links: createBrowserLinks(),
    sharing: createBrowserSharing(),
    files,
    transfer: createBrowserTransfer(files.readBlob),
    picker: createBrowserPicker(files),
    saver: browserSaver,
    keyboard: browserKeyboard,
    DateTimeInput,
  } satisfies Device;
}

export type BrowserDevice = ReturnType<typeof createBrowserDevice>;
