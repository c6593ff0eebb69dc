import type { Session } from '@everyroll/contract/accounts';
import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { toTimestamp, type Instant } from '@everyroll/contract/rules/time-range';

import type { TransferRequest, TransferResponse } from '@/device/files';
import type { KeyValueStorage } from '@/device/storage';
import type { ConsentAnswer } from '@/services/auto-send/consent/consent-transitions';
import { createRuntime } from '@/services/runtime';

import { setPhoneTime } from '../../../dev/stand-ins/clock';
import { addAssets } from '../../../dev/stand-ins/library';
import {
  createPhoneStore,
  type PhoneState,
  type RollAsset,
} from '../../../dev/stand-ins/phone-state';
import { createJpeg } from '../fixtures';
import { createHeadlessDevice } from './headless-device';
import { createMemoryFileStore } from './memory-file-store';
import { createNodeTransports, type Transports } from './node-transports';

/** A multipart request has `fields`; a chunk has `offset` and `length`. */
export type RecordedTransfer = TransferRequest & {
  fields?: Record<string, string>;
  offset?: number;
  length?: number;
};

/** Runs in place of a transfer. `sendRequest` performs the real one. */
export type TransferInterceptor = (
  request: RecordedTransfer,
  sendRequest: () => Promise<TransferResponse>,
) => Promise<TransferResponse>;

export interface HeadlessPhoneOptions {
  serverUrl: string;
  session: Session;
  /** The default is the real time. */
  time?: Instant;
  state?: Partial<PhoneState>;
  /** Replaces the real HTTP and WebSocket connections. */
  transports?: Transports;
}

interface CaptureOptions extends Partial<RollAsset> {
  content?: Uint8Array | Blob;
  capturedAt?: Instant;
  isImported?: boolean;
}

function dropWritesAfter(killSignal: AbortSignal, storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    setItem: async (key, value) => (killSignal.aborted ? undefined : storage.setItem(key, value)),
    removeItem: async (key) => (killSignal.aborted ? undefined : storage.removeItem(key)),
  };
}

/** Runs the app's real runtime, without screens, on a stand-in phone. End it with `killApp`. */
export async function startHeadlessPhone(options: HeadlessPhoneOptions) {
  const store = createPhoneStore(options.state);
  if (options.time !== undefined) setPhoneTime(store, options.time);
  const files = createMemoryFileStore();
  const { transfer, ...connections } = options.transports ?? createNodeTransports(files.readBlob);
  const transfers: RecordedTransfer[] = [];
  let interceptor: TransferInterceptor | null = null;

  const runTransfer: TransferInterceptor = (request, sendRequest) => {
    transfers.push(request);
    return interceptor ? interceptor(request, sendRequest) : sendRequest();
  };
  const device = createHeadlessDevice({
    serverUrl: options.serverUrl,
    store,
    files,
    transports: {
      ...connections,
      transfer: {
        uploadMultipart: (request) => runTransfer(request, () => transfer.uploadMultipart(request)),
        uploadChunk: (request) => runTransfer(request, () => transfer.uploadChunk(request)),
      },
    },
  });

  function createProcess() {
    const killController = new AbortController();
    const storage = dropWritesAfter(killController.signal, device.storage);
    return { killController, runtime: createRuntime({ ...device, storage }) };
  }

  let appProcess = createProcess();
  await appProcess.runtime.startSession(options.session);

  function getServices() {
    const state = appProcess.runtime.sessionStore.getState();
    if (state.status !== 'signed-in') throw new Error(`The session status is ${state.status}`);
    return state.services;
  }

  /** Ends the process without letting it store anything more. */
  async function killApp() {
    appProcess.killController.abort();
    await appProcess.runtime.endSession('shutdown');
  }

  async function restartApp() {
    await killApp();
    appProcess = createProcess();
    await appProcess.runtime.restoreSession();
  }

  /** Adds an asset to the camera roll, and resolves to its id. */
  async function takePhoto({ content, capturedAt, isImported, ...fields }: CaptureOptions = {}) {
    const file = files.addUserFile(content ?? (await createJpeg({ width: 64, height: 48 })));
    const creationTime = toTimestamp(capturedAt ?? device.clock.getTime());
    const [assetId = ''] = addAssets(store, [
      { file: { ...file, isImported }, creationTime, ...fields },
    ]);
    return assetId;
  }

  /** Answers the consent sheet, by default with auto-send on. */
  async function giveConsent({ id }: Pick<Event, 'id'>, answer: Partial<ConsentAnswer> = {}) {
    const { api, autoSend } = getServices();
    const event = await api.callEndpoint(eventEndpoints.getEvent, { params: { id } });
    await autoSend.answerConsent(event, { isEnabled: true, isWifiOnly: false, ...answer });
    await autoSend.scanLibrary();
  }

  return {
    store,
    device,
    /** Every request that carried file bytes. */
    transfers,
    getServices,
    getRuntime: () => appProcess.runtime,
    get autoSend() {
      return getServices().autoSend;
    },
    killApp,
    restartApp,
    takePhoto,
    giveConsent,
    setTime: (instant: Instant) => setPhoneTime(store, instant),
    advanceTime: (durationMs: number) => setPhoneTime(store, device.clock.getTime() + durationMs),
    setNetwork: (network: PhoneState['network']) => store.setState({ network }),
    interceptTransfers(nextInterceptor: TransferInterceptor | null) {
      interceptor = nextInterceptor;
    },
    /** Runs auto-send's background work without a time limit: a scan, then all that is ready. */
    drainQueue: () => getServices().autoSend.runBackgroundWork(new AbortController().signal),
    listEntries: () => getServices().autoSend.queueStore.getState().entries,
  };
}

export type HeadlessPhone = Awaited<ReturnType<typeof startHeadlessPhone>>;
