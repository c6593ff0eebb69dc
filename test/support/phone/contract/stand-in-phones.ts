import axios from 'axios';
import { onTestFinished, vi } from 'vitest';

import type { LocalFile } from '@/device/files';

import { createSimulatedDevice, type PhoneParts } from '../../../../dev/phone/simulated-device';
import { addAssets } from '../../../../dev/stand-ins/library';
import { createStandInNotifier } from '../../../../dev/stand-ins/notifier';
import { createStandInPermissions, setPermission } from '../../../../dev/stand-ins/permissions';
import { createPhoneStore } from '../../../../dev/stand-ins/phone-state';
import { createStandInLinks } from '../../../../dev/stand-ins/system';
import { createBrowserDevice } from '../../../../web/src/device/browser-device';
import { createBrowserGlobals } from '../doubles/browser-globals';
import { createHeadlessDevice } from '../headless-device';
import { createMemoryFileStore } from '../memory-file-store';
import { createNodeTransports } from '../node-transports';
import { DEFAULT_SERVER_URL, type LaunchOptions, type PhoneControls } from './test-phone';

async function convertToBuffer(blob: Blob): Promise<Buffer> {
  return Buffer.from(await blob.arrayBuffer());
}

function createSimulatorControls(parts: PhoneParts): Omit<PhoneControls, 'selectFiles'> {
  const { store, browser, notifier, links } = parts;
  return {
    setPermission: (name, status) => setPermission(store, name, status),
    setForeground: (isForeground) => store.setState({ isForeground }),
    setNetwork: (network) => store.setState({ network }),
    setOwnerCheckResult: (biometricsResult) => store.setState({ biometricsResult }),
    openLink: links.deliverLink,
    listSystemRequests: () => store.getState().systemRequests,
    tapNotification: notifier.tapNotification,
    countNotifications() {
      const delivered = notifier.listDelivered().length;
      return { delivered, scheduled: store.getState().notifications.length - delivered };
    },
    addAsset(fields) {
      const file = browser.files.addTemporaryFile(new Blob(['photo']));
      return addAssets(store, [{ ...fields, file }])[0];
    },
    addCapturedFile: async (file) => browser.files.addTemporaryFile(file),
    readFile: (file) => browser.files.readBlob(file).then(convertToBuffer),
    selectTime(input, hour, minute) {
      const { value, onChange } = input.findByType('input').props;
      const time = [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
      onChange({ target: { value: value.replace(/T.*/, `T${time}`), validity: { valid: true } } });
    },
    showQrCode: (qrCodeText) => store.setState({ qrCodeText }),
    occupyCamera: () => store.setState({ isCameraBusy: true }),
    getCameraSettings: () => store.getState().cameraSettings,
  };
}

/** The device that the dev entry creates, over doubles of the browser's APIs. */
export function startSimulatedPhone({
  serverUrl = DEFAULT_SERVER_URL,
  launchUrl,
}: LaunchOptions = {}) {
  let selection: File[] = [];
  for (const [name, value] of Object.entries(createBrowserGlobals(() => selection))) {
    vi.stubGlobal(name, value);
  }
  // Of axios's adapters for Node, only `fetch` can resolve to a Blob.
  const { adapter } = axios.defaults;
  axios.defaults.adapter = 'fetch';
  onTestFinished(() => void Object.assign(axios.defaults, { adapter }));

  const store = createPhoneStore();
  const permissions = createStandInPermissions(store);
  const parts = {
    store,
    permissions,
    browser: createBrowserDevice({ serverUrl, databaseName: 'phone' }),
    notifier: createStandInNotifier(store, permissions),
    links: createStandInLinks(store, launchUrl),
  };
  return {
    ...createSimulatedDevice(parts, { id: 'phone', serverUrl, hasSystemUi: false }),
    ...createSimulatorControls(parts),
    selectFiles(files: File[]) {
      selection = files;
    },
  };
}

/** The device of the tests that run the app's services without screens. */
export function startHeadlessDevice({ serverUrl = DEFAULT_SERVER_URL }: LaunchOptions = {}) {
  const files = createMemoryFileStore();
  const transports = createNodeTransports(files.readBlob);
  return {
    ...createHeadlessDevice({ serverUrl, store: createPhoneStore(), files, transports }),
    addCapturedFile: (file: File) => files.retainFile(files.addUserFile(file)),
    readFile: (file: LocalFile) => convertToBuffer(files.readBlob(file)),
  };
}
