import type { AxiosAdapter } from 'axios';

import type { FaceDevice, ModelRunner } from '@/device/faces';
import { FACE_DATA_PREFIX } from '@/services/faces/profile-storage';
import { MIN_SELFIE_COUNT } from '@/services/faces/selfie-check';

import { startTestPhone } from '../auto-send/fixtures';
import type { TestUser } from '../fixtures';
import type { TestServer } from '../test-server';
import { decodeImage, nodeCipher } from './node-face-device';
import { createColorPortrait } from './portraits';

/** Starts a headless phone that matches faces with `runModel`. */
export async function startFacePhone(server: TestServer, user: TestUser, runModel: ModelRunner) {
  const phone = await startTestPhone(server, user, { state: { network: 'airplane' } });
  const { device, getServices } = phone;
  const { files } = device;
  const requestedUrls: string[] = [];
  /** A test replaces `sendRequest` to delay, fail or alter requests. */
  const transport = { sendRequest: device.httpAdapter };
  const httpAdapter: AxiosAdapter = (config) => {
    requestedUrls.push(config.url ?? '');
    return transport.sendRequest(config);
  };
  const faces: FaceDevice = {
    runModel,
    cipher: nodeCipher,
    decoder: {
      decodePreview: decodeImage,
      decodeSelfie: async (file) => decodeImage(await files.readBlob(file).arrayBuffer()),
    },
  };
  // The app reads the device's capabilities when it starts.
  Object.assign(device, { faces, httpAdapter });
  await phone.killApp();
  phone.setNetwork('wifi');
  await phone.restartApp();

  async function takeSelfie(content: Uint8Array) {
    const file = await files.retainFile(files.addUserFile(content));
    return getServices().faces.analyzeSelfie(file, []);
  }

  /** The owner's portraits all have the same embedding, so only one is analyzed. */
  async function enrollOwner() {
    const result = await takeSelfie(await createColorPortrait('owner'));
    if (result.problem !== null) throw new Error(`The selfie was refused: ${result.problem}`);
    const embeddings = Array.from({ length: MIN_SELFIE_COUNT }, () => result.embedding);
    await getServices().faces.enrollFace(embeddings);
    return embeddings;
  }

  return Object.assign(phone, {
    transport,
    takeSelfie,
    enrollOwner,
    /** Resolves once the face service has done all that it can do now. */
    waitUntilIdle: () => getServices().faces.runBackgroundWork(new AbortController().signal),
    listDownloadedIds: () =>
      requestedUrls.flatMap((url) => url.match(/\/media\/(.+)\/preview/)?.[1] ?? []),
    listFaceDataKeys: () => getServices().storage.listKeys(FACE_DATA_PREFIX),
  });
}

export type FacePhone = Awaited<ReturnType<typeof startFacePhone>>;
