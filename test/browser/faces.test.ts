import { PING_FRAME } from '@everyroll/contract/live';
import { uniq, without } from 'es-toolkit';
import { expect, test } from 'vitest';

import { FACE_DATA_PREFIX, getFaceKeyName } from '@/services/faces/profile-storage';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { openPhone, type PhoneOptions } from '../support/browser/phone';
import { openEvent } from '../support/events/navigation';
import { addOwnTag, listTaggedIds, setFaceConsent } from '../support/faces/face-api';
import {
  eraseFaceData,
  finishEnrollment,
  getPortrait,
  openFaceSettings,
  prepareFaceModels,
  takeOwnerSelfies,
  takeSelfie,
} from '../support/faces/face-screens';
import type { PortraitSubject } from '../support/faces/portraits';
import { recordTraffic } from '../support/faces/traffic-recorder';
import { createEventWithGuest, createJpeg, uploadProcessedMedia } from '../support/fixtures';
import { getTiles, openViewer } from '../support/gallery/gallery-page';
import { startSuiteServer } from '../support/suite-server';

const STANDARD_HEADER_PATTERN =
  /^(accept.*|authorization|content-type|origin|referer|sec-.*|upgrade-insecure-requests|user-agent)$/;
const EXPECTED_QUERY_NAMES = ['signature', 'limit', 'offset', 'since', 'ids', 'knownRevision'];

const server = await startSuiteServer();

async function createScenario(options: PhoneOptions = {}) {
  const { host, guest, event } = await createEventWithGuest(server);
  const phone = await openPhone(server, { user: guest, ...options });
  await prepareFaceModels(phone.page);
  async function uploadPortrait(subject: PortraitSubject, photoNumber: number) {
    return uploadProcessedMedia(host, event, { content: await getPortrait(subject, photoNumber) });
  }
  return { guest, event, phone, page: phone.page, uploadPortrait };
}

test('acceptance check 9: Erase empties the person filter and deletes the embeddings', async () => {
  const { guest, event, phone, page, uploadPortrait } = await createScenario();
  const listFaceDataKeys = async () =>
    Object.keys(await phone.readAppStorage()).filter((key) => key.includes(FACE_DATA_PREFIX));
  await openFaceSettings(page);
  await page.getByRole('button', { name: 'Set up Find me' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await takeOwnerSelfies(phone);
  await finishEnrollment(page);

  await uploadPortrait('stranger', 5);
  await Promise.all([5, 6, 7, 8].map((photoNumber) => uploadPortrait('owner', photoNumber)));
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await openEvent(page);
  await expect.poll(() => getTiles(page).count()).toBe(5);
  await page.getByRole('checkbox', { name: 'Photos of you' }).click();
  await expect.poll(() => getTiles(page).count()).toBe(4);
  expect(await listFaceDataKeys()).not.toEqual([]);

  await page.getByRole('button', { name: 'Back' }).click();
  await openFaceSettings(page);
  await page.getByText('4 photos of you').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await eraseFaceData(page);

  await expect.poll(() => listTaggedIds(guest, event)).toEqual([]);
  expect(await listFaceDataKeys()).toEqual([]);
  expect(await phone.readSecret(getFaceKeyName(guest.id))).toBeNull();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();
  await openEvent(page);
  await page.getByRole('checkbox', { name: /Photos of you|Gil Guest/, checked: true }).waitFor();
  await page.getByRole('heading', { name: 'Nothing matches' }).waitFor();
});

test('enrolment and matching send nothing but the consent flag and the tag', async () => {
  const { guest, event, phone, page, uploadPortrait } = await createScenario();
  const [item] = await Promise.all([uploadPortrait('owner', 5), uploadPortrait('stranger', 5)]);
  const { requests, socketUrls, frames } = recordTraffic(page);
  // The restart opens the live socket again, under the recorder.
  await phone.restartApp();
  await openEvent(page);
  await page.getByRole('button', { name: 'Find the photos you are in' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await takeOwnerSelfies(phone);
  await finishEnrollment(page);
  await expect.poll(() => listTaggedIds(guest, event)).toEqual([item.id]);

  const sentFields = requests.flatMap(({ body }) => Object.entries(JSON.parse(body || '{}')));
  const isShortScalar = (value: unknown) =>
    /^"?(feed:)?[\w.:-]{1,36}"?$/.test(JSON.stringify(value));
  const faceRequests = requests.filter(({ url, body }) => body && /faces|tags/.test(url.pathname));
  const headerNames = uniq(requests.flatMap(({ headers }) => headers));
  const queryNames = uniq(requests.flatMap(({ url }) => [...url.searchParams.keys()]));
  expect(faceRequests.map(({ url, body }) => [url.pathname, JSON.parse(body)])).toEqual([
    ['/me/faces', { enabled: true }],
    [`/media/${item.id}/tags/me`, { confidence: expect.any(Number), erasureCount: 0 }],
  ]);
  // Auto-send writes its own settings meanwhile; no body may have room for an image or a vector.
  expect(sentFields.filter(([, value]) => !isShortScalar(value))).toEqual([]);
  expect(sentFields.length).toBeLessThan(40);
  expect(requests.filter(({ method, body }) => method !== 'GET' && body === '')).toEqual([]);
  expect(headerNames.filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  expect(without(queryNames, ...EXPECTED_QUERY_NAMES)).toEqual([]);
  expect(requests.filter(({ url }) => url.href.length > 256)).toEqual([]);
  expect(socketUrls).not.toEqual([]);
  expect(without(frames, PING_FRAME)).toEqual([]);
});

test('enrolment needs the unlocked phone, and explains a refused selfie', async () => {
  const { phone, page } = await createScenario({ state: { biometricsResult: 'failure' } });
  await openFaceSettings(page);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('button', { name: 'Unlock', disabled: false }).waitFor();
  expect(await page.getByRole('button', { name: 'Set up Find me' }).count()).toBe(0);

  await phone.setState({ biometricsResult: 'success' });
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('button', { name: 'Set up Find me' }).click();
  await page.getByText('Your face stays on this phone').waitFor();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await takeSelfie(phone, await createJpeg({ width: 240, height: 240, color: 'black' }));

  await page.getByText('No face in that one').waitFor();
  expect(await page.getByText('Selfie 1 of 3').count()).toBe(1);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('in a browser, "Not me" removes a tag and "That’s me" adds it', async () => {
  const { guest, event, page, uploadPortrait } = await createScenario({ isBrowser: true });
  const item = await uploadPortrait('owner', 5);
  await setFaceConsent(guest, true);
  await addOwnTag(guest, item);
  await openEvent(page);
  await openViewer(page);

  await page.getByRole('button', { name: 'Not me' }).click();
  await expect.poll(() => listTaggedIds(guest, event)).toEqual([]);
  await page.getByRole('button', { name: 'That’s me' }).click();
  await expect.poll(() => listTaggedIds(guest, event)).toEqual([item.id]);
});
