import { createHash, randomUUID } from 'node:crypto';

import type { Device } from '@/device/device';

import { createStandInClock } from '../../../dev/stand-ins/clock';
import { createStandInLibrary } from '../../../dev/stand-ins/library';
import { createStandInNetwork, guardTransports } from '../../../dev/stand-ins/network';
import { createStandInNotifier } from '../../../dev/stand-ins/notifier';
import { createStandInPermissions } from '../../../dev/stand-ins/permissions';
import type { PhoneStore } from '../../../dev/stand-ins/phone-state';
import { createMemorySecretStore, createMemoryStorage } from '../../../dev/stand-ins/storage';
import {
  createStandInDialogs,
  createStandInLifecycle,
  createStandInLinks,
} from '../../../dev/stand-ins/system';
import type { MemoryFileStore } from './memory-file-store';
import type { Transports } from './node-transports';

function throwWithoutScreen(): never {
  throw new Error('A headless phone has no user interface');
}

interface HeadlessDeviceParts {
  serverUrl: string;
  store: PhoneStore;
  files: MemoryFileStore;
  transports: Transports;
}

export function createHeadlessDevice({ serverUrl, store, files, transports }: HeadlessDeviceParts) {
  const permissions = createStandInPermissions(store);
  return {
    ...guardTransports(store, transports),
    ...createStandInDialogs(store),
    serverUrl,
    files,
    clock: createStandInClock(store),
    locale: { languageTag: 'en-US', timeZone: 'UTC', uses24HourClock: null },
    crypto: {
      createUuid: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    storage: createMemoryStorage(),
    secrets: createMemorySecretStore(),
    lifecycle: createStandInLifecycle(store),
    network: createStandInNetwork(store),
    links: createStandInLinks(store),
    notifier: createStandInNotifier(store, permissions),
    library: createStandInLibrary(store, permissions, async (file) => ({
      file: files.addUserFile(files.readBlob(file)),
    })),
    picker: { pickMedia: throwWithoutScreen, pickImage: throwWithoutScreen },
    saver: { saveRemoteMedia: throwWithoutScreen },
    DateTimeInput: throwWithoutScreen,
  } satisfies Device;
}
