import type { BrowserDevice } from '@everyroll/web/device/browser-device';
import axios from 'axios';
import { omit } from 'es-toolkit';

import type { Device } from '@/device/device';
import { PermissionDeniedError, type FileStore, type MediaSaver } from '@/device/files';

import { createStandInFaceDevice } from '../faces/face-device';
import { createLocalPushGateway } from '../push/local-push-gateway';
import { createStandInClock } from '../stand-ins/clock';
import { addAssets, createStandInLibrary } from '../stand-ins/library';
import { createStandInNetwork, guardTransports, runWhileOnline } from '../stand-ins/network';
import type { StandInNotifier } from '../stand-ins/notifier';
import type { StandInPermissions } from '../stand-ins/permissions';
import type { PhoneStore } from '../stand-ins/phone-state';
import {
  createStandInDialogs,
  createStandInLifecycle,
  type StandInLinks,
} from '../stand-ins/system';
import { createStandInCamera } from './camera';
import { importBlob } from './media-import';
import type { PhoneSetup } from './phone-setup';

export interface PhoneParts {
  store: PhoneStore;
  browser: BrowserDevice;
  permissions: StandInPermissions;
  notifier: StandInNotifier;
  links: StandInLinks;
}

/** The camera roll's files share the browser's file store, but the app must not delete them. */
function protectRollFiles({ store, browser }: PhoneParts): FileStore {
  return {
    ...browser.files,
    async deleteFile(file) {
      const isInRoll = store.getState().assets.some((asset) => asset.file.uri === file.uri);
      if (!isInRoll) await browser.files.deleteFile(file);
    },
  };
}

function createRollSaver({ store, browser, permissions }: PhoneParts): MediaSaver {
  return {
    async saveRemoteMedia({ url, signal: callerSignal, onProgress }) {
      const { status } = await permissions.requestPermission('library');
      if (status !== 'granted') throw new PermissionDeniedError(`Library permission is ${status}`);
      const { data } = await runWhileOnline(store, callerSignal, (signal) =>
        axios.get<Blob>(url, {
          signal,
          responseType: 'blob',
          onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
        }),
      );
      const asset = await importBlob(browser.files, data);
      const [assetId = null] = addAssets(store, [
        { ...asset, origin: 'everyroll', isSelected: true },
      ]);
      return assetId;
    },
  };
}

export function createSimulatedDevice(parts: PhoneParts, { isBrowser }: PhoneSetup): Device {
  const { store, browser, permissions, notifier, links } = parts;
  const dialogs = createStandInDialogs(store);
  const browserDevice: Device = {
    ...browser,
    ...guardTransports(store, browser),
    clock: createStandInClock(store),
    lifecycle: createStandInLifecycle(store),
    network: { ...createStandInNetwork(store), canDetectWifi: !isBrowser },
    sharing: { copyText: dialogs.sharing.copyText },
    links,
  };
  if (isBrowser) return browserDevice;

  return {
    ...browserDevice,
    ...dialogs,
    files: protectRollFiles(parts),
    picker: omit(browser.picker, ['subscribeToDrops']),
    saver: createRollSaver(parts),
    library: createStandInLibrary(store, permissions, async (file) =>
      importBlob(browser.files, await browser.files.readBlob(file)),
    ),
    faces: createStandInFaceDevice(browser.files),
    camera: createStandInCamera(store, permissions, browser.files),
    notifier,
    createPushGateway: (feed) => createLocalPushGateway(browserDevice, notifier, feed),
  };
}
