import { mediaEndpoints } from '@everyroll/contract/media';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import type { AxiosResponse } from 'axios';
import { expect, test } from 'vitest';

import { buildColorModels } from '../../support/faces/color-models';
import { listTaggedIds } from '../../support/faces/face-api';
import { startFacePhone, type FacePhone } from '../../support/faces/face-phone';
import { createNodeModelRunner } from '../../support/faces/node-face-device';
import { createColorPortrait, type PortraitSubject } from '../../support/faces/portraits';
import {
  createEvent,
  createEventWithGuest,
  getTestTime,
  joinEvent,
  uploadProcessedMedia,
} from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();
const runModel = createNodeModelRunner(buildColorModels());

async function createScenario() {
  const { host, guest, event } = await createEventWithGuest(server);
  async function uploadPortrait(subject: PortraitSubject, time = '14:30', targetEvent = event) {
    const options = { content: await createColorPortrait(subject), capturedAt: getTestTime(time) };
    return (await uploadProcessedMedia(host, targetEvent, options)).id;
  }
  const phone = await startFacePhone(server, guest, runModel);
  return { host, guest, phone, uploadPortrait, listTags: () => listTaggedIds(guest, event) };
}

/** Passes the preview responses of `mediaId` through `alterResponse`. Returns a restore function. */
function interceptPreview(
  { transport }: FacePhone,
  mediaId: string,
  alterResponse: (response: AxiosResponse) => Promise<AxiosResponse> | AxiosResponse,
) {
  const { sendRequest } = transport;
  transport.sendRequest = (config) =>
    config.url?.endsWith(`${mediaId}/preview`)
      ? sendRequest(config).then(alterResponse)
      : sendRequest(config);
  return () => Object.assign(transport, { sendRequest });
}

test("the owner is tagged on their own photos and not on a stranger's", async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  const [ownId] = await Promise.all([uploadPortrait('owner'), uploadPortrait('stranger')]);
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  expect(phone.listDownloadedIds()).toHaveLength(2);
  expect(await listTags()).toEqual([ownId]);
});

test('items are checked newest first', async () => {
  const { phone, uploadPortrait } = await createScenario();
  const middleId = await uploadPortrait('stranger', '14:20');
  const newestId = await uploadPortrait('stranger', '14:30');
  const oldestId = await uploadPortrait('stranger', '14:10');
  await phone.enrollOwner();
  await expect.poll(phone.listDownloadedIds).toEqual([newestId, middleId, oldestId]);
});

test('an item that arrives while the app is open is checked', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  const mediaId = await uploadPortrait('owner');
  await expect.poll(listTags).toEqual([mediaId]);
});

test('a late upload of an older photo is checked, and no item twice', async () => {
  const { phone, uploadPortrait } = await createScenario();
  const firstId = await uploadPortrait('owner', '14:30');
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  await phone.killApp();
  const lateId = await uploadPortrait('owner', '14:05');
  await phone.restartApp();
  await phone.waitUntilIdle();
  expect(phone.listDownloadedIds()).toEqual([firstId, lateId]);
});

test('after a restart, matching resumes with the item that was interrupted', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  const firstId = await uploadPortrait('owner', '14:30');
  const secondId = await uploadPortrait('owner', '14:20');
  const restoreTransport = interceptPreview(phone, secondId, () => new Promise(() => {}));
  await phone.enrollOwner();
  await expect.poll(phone.listDownloadedIds).toContain(secondId);

  restoreTransport();
  await phone.restartApp();

  await expect.poll(listTags).toEqual([firstId, secondId]);
  expect(phone.listDownloadedIds()).toEqual([firstId, secondId, secondId]);
});

test('the album of an event that is joined later is checked', async () => {
  const { host, guest, phone, uploadPortrait } = await createScenario();
  await phone.enrollOwner();
  const otherEvent = await createEvent(host, { title: 'Dinner' });
  const mediaId = await uploadPortrait('owner', '14:30', otherEvent);
  await joinEvent(guest, otherEvent);
  await expect.poll(() => listTaggedIds(guest, otherEvent)).toEqual([mediaId]);
});

test('with Wi-Fi only, previews wait on cellular and are checked on Wi-Fi', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  const mediaId = await uploadPortrait('owner');
  const { autoSend, faces } = phone.getServices();
  await autoSend.consentStore.updateState((state) => ({ ...state, isWifiOnly: true }));
  phone.setNetwork('cellular');
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  expect(phone.listDownloadedIds()).toEqual([]);
  expect(faces.progressStore.getState().albums).toMatchObject([
    { status: 'wifi', pendingCount: 1 },
  ]);

  phone.setNetwork('wifi');

  await expect.poll(listTags).toEqual([mediaId]);
});

test('a background window checks items', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  await phone.enrollOwner();
  phone.store.setState({ isForeground: false });
  const mediaId = await uploadPortrait('owner');
  await phone.getServices().faces.runBackgroundWork(new AbortController().signal);
  expect(await listTags()).toEqual([mediaId]);
});

test('a preview that cannot be decoded blocks no other item', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  const damagedId = await uploadPortrait('owner', '14:30');
  const intactId = await uploadPortrait('owner', '14:20');
  interceptPreview(phone, damagedId, (response) => ({ ...response, data: Buffer.from('damaged') }));
  await phone.enrollOwner();
  await expect.poll(listTags).toEqual([intactId]);
});

test("a captive portal's page does not count as a check, and the item is retried", async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  const mediaId = await uploadPortrait('owner');
  const restoreTransport = interceptPreview(phone, mediaId, (response) => ({
    ...response,
    headers: { 'content-type': 'text/html' },
  }));
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  expect(await listTags()).toEqual([]);

  restoreTransport();
  phone.setTime(getTestTime('15:30'));

  await expect.poll(listTags).toEqual([mediaId]);
});

test('an item that is deleted during its check blocks no other item', async () => {
  const { host, phone, uploadPortrait, listTags } = await createScenario();
  const deletedId = await uploadPortrait('owner', '14:30');
  const remainingId = await uploadPortrait('owner', '14:20');
  interceptPreview(phone, deletedId, async (response) => {
    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: deletedId } });
    return response;
  });
  await phone.enrollOwner();
  await expect.poll(listTags).toEqual([remainingId]);
});

test('"Not me" holds on a phone that enrols afterwards', async () => {
  const { guest, phone, uploadPortrait, listTags } = await createScenario();
  const rejectedId = await uploadPortrait('owner', '14:30');
  const otherId = await uploadPortrait('owner', '14:20');
  await guest.callEndpoint(personTagEndpoints.removeOwnTag, { params: { id: rejectedId } });
  await phone.enrollOwner();
  await phone.waitUntilIdle();
  expect(await listTags()).toEqual([otherId]);
});

test('nothing is checked while Find me is off, and switching it on catches up', async () => {
  const { phone, uploadPortrait, listTags } = await createScenario();
  await phone.enrollOwner();
  await phone.getServices().faces.setEnabled(false);
  const mediaId = await uploadPortrait('owner');
  await phone.waitUntilIdle();
  expect(phone.listDownloadedIds()).toEqual([]);

  await phone.getServices().faces.setEnabled(true);

  await expect.poll(listTags).toEqual([mediaId]);
});
