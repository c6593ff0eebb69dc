import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { EMBEDDING_LENGTH } from '@everyroll/models/faces/specification';
import { expect, test } from 'vitest';

import { getFaceKeyName } from '@/services/faces/profile-storage';

import { buildColorModels } from '../../support/faces/color-models';
import { listTaggedIds, setFaceConsent } from '../../support/faces/face-api';
import { startFacePhone } from '../../support/faces/face-phone';
import { createNodeModelRunner, nodeCipher } from '../../support/faces/node-face-device';
import { createColorPortrait } from '../../support/faces/portraits';
import { createEventWithGuest, createUser, uploadProcessedMedia } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const runModel = createNodeModelRunner(buildColorModels());

/** The guest is enrolled, and tagged on one photo. */
async function createScenario() {
  const { host, guest, event } = await createEventWithGuest(server);
  const content = await createColorPortrait('owner');
  const item = await uploadProcessedMedia(host, event, { content });
  const phone = await startFacePhone(server, guest, runModel);
  const embeddings = await phone.enrollOwner();
  await phone.waitUntilIdle();
  return {
    host,
    guest,
    event,
    item,
    phone,
    embeddings,
    readKey: () => phone.device.secrets.readSecret(getFaceKeyName(guest.id)),
    getProfile: () => phone.getServices().faces.profileStore.getState().profile,
  };
}

test('selfies are deleted once they have been checked', async () => {
  const phone = await startFacePhone(server, await createUser(server), runModel);
  await phone.enrollOwner();
  expect(phone.device.files.countAppFiles()).toBe(0);
});

test('a selfie that cannot be decoded is deleted too', async () => {
  const phone = await startFacePhone(server, await createUser(server), runModel);
  await expect(phone.takeSelfie(Buffer.from('damaged'))).rejects.toThrow(/unsupported/);
  expect(phone.device.files.countAppFiles()).toBe(0);
});

test.each([2, 6])(
  'enrolment with %i selfies is refused, and gives no consent',
  async (selfieCount) => {
    const user = await createUser(server);
    const { faces } = (await startFacePhone(server, user, runModel)).getServices();
    const embeddings = Array.from(
      { length: selfieCount },
      () => new Float32Array(EMBEDDING_LENGTH),
    );

    await expect(faces.enrollFace(embeddings)).rejects.toThrow('Expected 3 to 5 embeddings');

    expect(await user.callEndpoint(personTagEndpoints.getFaceConsent)).toMatchObject({
      enabled: false,
    });
  },
);

test('stored embeddings can be read with the key and with no other', async () => {
  const { phone, embeddings, readKey } = await createScenario();
  const storedText = await phone.getServices().storage.getItem('faces:data:profile');
  const { encryptedEmbeddings, ...plainFields } = JSON.parse(storedText ?? '').value;
  const embeddingBytes = Buffer.concat(embeddings.map(({ buffer }) => new Uint8Array(buffer)));
  const decryptWith = (key: string | null) =>
    nodeCipher.decryptBytes(key ?? '', encryptedEmbeddings);

  expect(Object.keys(plainFields)).toEqual(['enrolledAt', 'erasureCount']);
  expect(Buffer.from(encryptedEmbeddings, 'base64').includes(embeddingBytes.subarray(0, 8))).toBe(
    false,
  );
  await expect(decryptWith(await nodeCipher.generateKey())).rejects.toThrow(/authenticate/);
  expect(await decryptWith(await readKey())).toEqual(embeddingBytes);
});

test('stored face data holds neither the key nor any id', async () => {
  const { phone, event, item, readKey } = await createScenario();
  const storageKeys = await phone.listFaceDataKeys();
  const values = await Promise.all(storageKeys.map(phone.getServices().storage.getItem));
  const storedText = [...storageKeys, ...values].join();

  expect(storedText).toContain('checked:');
  for (const secret of [await readKey(), item.id, event.id])
    expect(storedText).not.toContain(secret);
});

test('face data that was restored without its key is discarded', async () => {
  const { guest, phone } = await createScenario();
  await phone.device.secrets.deleteSecret(getFaceKeyName(guest.id));
  await phone.restartApp();
  await phone.waitUntilIdle();
  expect(await phone.listFaceDataKeys()).toEqual([]);
});

test('offline, Erase wipes the phone at once and says that the server is still to follow', async () => {
  const { phone, readKey } = await createScenario();
  phone.setNetwork('airplane');
  expect(await phone.getServices().faces.eraseFaceData()).toBe(false);
  expect(await phone.listFaceDataKeys()).toEqual([]);
  expect(await readKey()).toBeNull();
});

test('an offline Erase reaches the server after a restart and a reconnection', async () => {
  const { guest, event, item, phone } = await createScenario();
  phone.setNetwork('airplane');
  await phone.getServices().faces.eraseFaceData();
  await phone.restartApp();
  expect(await listTaggedIds(guest, event)).toEqual([item.id]);

  phone.setNetwork('wifi');

  await expect.poll(() => listTaggedIds(guest, event)).toEqual([]);
});

test('switching off while offline reaches the server later', async () => {
  const { guest, phone } = await createScenario();
  phone.setNetwork('airplane');
  await phone.getServices().faces.setEnabled(false);
  phone.setNetwork('wifi');
  await expect
    .poll(() => guest.callEndpoint(personTagEndpoints.getFaceConsent))
    .toMatchObject({ enabled: false, tagCount: 1 });
});

test('an erasure on another device wipes this phone, also if consent is on again', async () => {
  const { guest, phone, readKey } = await createScenario();
  await phone.killApp();
  await guest.callEndpoint(personTagEndpoints.eraseFaceData);
  await setFaceConsent(guest, true);
  await phone.restartApp();
  await phone.waitUntilIdle();
  expect(await readKey()).toBeNull();
  expect(await phone.listFaceDataKeys()).toEqual([]);
});

test('enrolling after Erase checks the albums again', async () => {
  const { guest, event, item, phone } = await createScenario();
  expect(await phone.getServices().faces.eraseFaceData()).toBe(true);
  await phone.enrollOwner();
  await expect.poll(() => listTaggedIds(guest, event)).toEqual([item.id]);
});

test.each(['account-deleted', 'session-expired'] as const)(
  'the key and face data are wiped on %s',
  async (reason) => {
    const { phone, readKey } = await createScenario();
    await phone.getRuntime().endSession(reason);
    expect(await readKey()).toBeNull();
    expect((await phone.device.storage.listKeys('')).join()).not.toContain('faces:data:');
  },
);

test('another account on the same phone inherits no face data', async () => {
  const { host, phone, getProfile } = await createScenario();
  await phone.getRuntime().startSession(host.session);
  await phone.waitUntilIdle();
  expect(getProfile()).toBeNull();
});
