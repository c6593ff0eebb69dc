import { createHash, randomUUID } from 'node:crypto';

import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import type { Device } from '@/device/device';
import type { ModelRunner } from '@/device/faces';
import type { LocalFile } from '@/device/files';
import type { SocketFactory } from '@/device/network';
import type { Embedding } from '@/services/faces/pipeline/embeddings';
import { MIN_SELFIE_COUNT } from '@/services/faces/selfie-check';
import { createRuntime } from '@/services/runtime';
import type { StopReason } from '@/services/session/account-scope';

import { createStandInClock, setPhoneTime } from '../../../dev/stand-ins/clock';
import { createStandInNetwork, guardTransports } from '../../../dev/stand-ins/network';
import { createPhoneStore } from '../../../dev/stand-ins/phone-state';
import { createMemorySecretStore, createMemoryStorage } from '../../../dev/stand-ins/storage';
import { createStandInLifecycle } from '../../../dev/stand-ins/system';
import type { TestUser } from '../fixtures';
import type { TestServer } from '../test-server';
import { decodeImage, nodeCipher } from './node-face-device';
import { createColorPortrait } from './portraits';

const openSocket: SocketFactory = (url, token, listeners) => {
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } })
    .on('open', listeners.onOpen)
    .on('message', (data) => listeners.onText(String(data)))
    .on('close', listeners.onClose)
    .on('error', () => socket.terminate());
  return {
    sendText: (text) => socket.send(text),
    close: () => socket.removeAllListeners('close').close(),
  };
};

/** Starts the app's real services, without a user interface, on a phone that has `runModel`. */
export async function startFacePhone(server: TestServer, user: TestUser, runModel: ModelRunner) {
  const store = createPhoneStore({ network: 'wifi', isForeground: true });
  setPhoneTime(store, server.clock.getDate());
  const selfieFiles = new Map<string, Uint8Array>();
  const requests: InternalAxiosRequestConfig[] = [];
  /** A test replaces `sendRequest` to delay, fail or alter requests. */
  const transport = { sendRequest: axios.getAdapter('http') };
  const httpAdapter: AxiosAdapter = (config) => {
    requests.push(config);
    return transport.sendRequest({ ...config, proxy: false });
  };
  const device = {
    serverUrl: server.url,
    clock: createStandInClock(store),
    locale: { languageTag: 'en-US', timeZone: 'UTC', uses24HourClock: null },
    crypto: {
      createUuid: randomUUID,
      hashText: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    storage: createMemoryStorage(),
    secrets: createMemorySecretStore(),
    lifecycle: createStandInLifecycle(store),
    network: createStandInNetwork(store),
    ...guardTransports(store, { httpAdapter, openSocket } as Device),
    files: { deleteFile: async ({ uri }: LocalFile) => void selfieFiles.delete(uri) },
    faces: {
      runModel,
      cipher: nodeCipher,
      decoder: {
        decodePreview: decodeImage,
        decodeSelfie: ({ uri }: LocalFile) => decodeImage(selfieFiles.get(uri) ?? uri),
      },
    },
  } as unknown as Device;

  let runtime = createRuntime(device);
  await runtime.startSession(user.session);
  onTestFinished(() => runtime.endSession('shutdown'));

  function getServices() {
    const state = runtime.sessionStore.getState();
    if (state.status !== 'signed-in') throw new Error(`The session is ${state.status}`);
    return state.services;
  }

  function takeSelfie(content: Uint8Array, acceptedEmbeddings: Embedding[] = []) {
    const uri = randomUUID();
    selfieFiles.set(uri, content);
    return getServices().faces.analyzeSelfie({ uri, bytes: content.length }, acceptedEmbeddings);
  }

  return {
    store,
    device,
    transport,
    selfieFiles,
    getServices,
    takeSelfie,
    async enrollOwner() {
      const embeddings: Embedding[] = [];
      while (embeddings.length < MIN_SELFIE_COUNT) {
        const result = await takeSelfie(await createColorPortrait('owner'), embeddings);
        if (result.problem !== null) throw new Error(`The selfie was refused: ${result.problem}`);
        embeddings.push(result.embedding);
      }
      await getServices().faces.enrollFace(embeddings);
      return embeddings;
    },
    /** Resolves once the face service has done all that it can do now. */
    waitUntilIdle: () => getServices().faces.runBackgroundWork(new AbortController().signal),
    listDownloadedIds: () =>
      requests.flatMap(({ url }) => url?.match(/\/media\/(.+)\/preview/)?.[1] ?? []),
    listFaceDataKeys: () => getServices().storage.listKeys('faces:data:'),
    endSession: (reason: StopReason) => runtime.endSession(reason),
    startSession: (account: TestUser) => runtime.startSession(account.session),
    async restartApp() {
      await runtime.endSession('shutdown');
      runtime = createRuntime(device);
      await runtime.restoreSession();
    },
  };
}

export type FacePhone = Awaited<ReturnType<typeof startFacePhone>>;
