import { randomUUID } from 'node:crypto';

import { galleryEndpoints } from '@everyroll/contract/gallery';
import { HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { startOfMinute } from 'date-fns';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';

import { waitForMailedCode } from '../support/accounts/mailed-codes';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { pickFiles, VIEWPORTS } from '../support/browser/page';
import { decodeScreenshot } from '../support/browser/qr-codes';
import { listMessageTexts } from '../support/chat/chat-client';
import { getButton } from '../support/events/forms';
import { openEvent, openEventTab, selectEventMenuItem } from '../support/events/navigation';
import { fetchEvent } from '../support/events/requests';
import { createEvent, createUser, uploadProcessedMedia } from '../support/fixtures';
import { getSelectableTiles, getTiles, openViewer } from '../support/gallery/gallery-page';
import { startProductionServer } from '../support/production-server';
import { extractArchive } from '../support/sharing/archives';
import { createGeotaggedJpeg, hasLocation } from '../support/sharing/geotagged-photo';
import { fetchStatuses, saveWall } from '../support/sharing/requests';
import { DEVICES, openStrictPage } from '../support/sharing/strict-page';
import {
  captureDownload,
  createCameraFile,
  fillField,
  joinWithName,
  submitSignIn,
} from '../support/sharing/web-app';

const LAPTOP = { viewport: VIEWPORTS.desktop };
const START_TIME = startOfMinute(Date.now() - HOUR_MS).getTime();

const server = await startProductionServer();
afterAll(() => server.stop());
const host = await createUser(server, 'Hana Host');

function createRunningEvent() {
  const [startAt, endAt] = [START_TIME, START_TIME + 4 * HOUR_MS].map((time) => new Date(time));
  return createEvent(host, { startAt: startAt.toISOString(), endAt: endAt.toISOString() });
}

const filledEvent = await createRunningEvent();
for (const content of [await createGeotaggedJpeg(), await createGeotaggedJpeg()]) {
  await uploadProcessedMedia(host, filledEvent, { content, capturedAt: filledEvent.startAt });
}

async function openAsGuest(event, device) {
  const page = await openStrictPage(event.inviteUrl, device);
  await joinWithName(page);
  return page;
}

async function openAsHost(device) {
  const page = await openStrictPage(`${server.url}/app/sign-in`, device);
  await submitSignIn(page, host);
  return page;
}

async function listCaptureTimes({ id }) {
  const request = { params: { id }, query: { direction: 'backward' } };
  const { items } = await host.callEndpoint(galleryEndpoints.listMedia, request);
  return items.map((item) => Date.parse(item.capturedAt));
}

test('the root leads to the app, whose script is precompressed and immutable', async () => {
  const [, scriptPath] = /<script src="([^"]+)"/.exec(await (await fetch(server.url)).text());

  const request = { method: 'HEAD', headers: { 'accept-encoding': 'br' } };
  const { headers } = await fetch(server.url + scriptPath, request);

  expect(headers.get('content-encoding')).toBe('br');
  expect(headers.get('cache-control')).toContain('immutable');
});

test('a script of an earlier build is missing, not replaced by the index page', async () => {
  expect(await fetchStatuses(server, ['/app/_expo/static/js/web/index-0.js'])).toEqual([404]);
});

describe.each(DEVICES)('on a %s', (_name, device) => {
  test('a guest gives a name, selects all, and only what lies in the window is sent', async () => {
    const event = await createRunningEvent();
    const captureTimes = [START_TIME - 1000, START_TIME, Date.parse(event.endAt)];
    const files = await Promise.all(captureTimes.map(createCameraFile));
    const page = await openAsGuest(event, device);
    const postedUrls = [];
    page.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));

    await getButton(page, 'Add photos').first().click();
    await pickFiles(page, files, () => getButton(page, 'Choose photos and videos').click());
    await getButton(page, 'Send 1 to the album').click();

    await page.getByText('1 sent', { exact: true }).waitFor();
    await expect.poll(() => listCaptureTimes(event)).toEqual([START_TIME]);
    expect(postedUrls.filter((url) => /(media|uploads)$/.test(url))).toHaveLength(1);
  });

  test('a guest chats', async () => {
    const event = await createRunningEvent();
    const page = await openAsGuest(event, device);

    await openEventTab(page, 'Chat');
    await fillField(page, 'Message', 'Hello');
    await getButton(page, 'Send').click();

    await expect.poll(() => listMessageTexts(host, event)).toEqual(['Hello']);
  });

  test("a guest downloads everything as a ZIP without the host's location", async () => {
    const page = await openAsGuest(filledEvent, device);
    await expect.poll(() => getTiles(page).count()).toBe(2);
    await selectEventMenuItem(page, 'Download album');

    const zip = await captureDownload(page, () => getButton(page, 'Download everything').click());

    const files = [...(await extractArchive(zip.content)).values()];
    expect(zip.fileName).toBe('Everyroll Beach day.zip');
    expect(await Promise.all(files.map(hasLocation))).toEqual([false, false]);
    await expect.poll(() => findAccessibilityViolations(page)).toEqual([]);
  });

  test('a host starts a wall, opens it and ends it', async () => {
    const event = await createRunningEvent();
    const page = await openAsHost(device);
    await page.getByRole('tab', { name: 'Settings' }).waitFor();
    await page.goto(`${server.url}/app/share-album?eventId=${event.id}`);
    await page.getByRole('switch', { name: 'Live wall' }).click();
    const [wallPage] = await Promise.all([
      page.context().waitForEvent('page'),
      getButton(page, 'Open the live wall').click(),
    ]);
    await wallPage.getByRole('heading', { name: 'Beach day' }).waitFor();
    expect(await findAccessibilityViolations(page)).toEqual([]);

    await page.getByRole('switch', { name: 'Live wall' }).click();
    await getButton(page, 'End wall').click();

    await expect.poll(() => wallPage.getByText('This wall has ended.').isVisible()).toBe(true);
  });
});

test('a guest opens a photo and downloads its original', async () => {
  const page = await openAsGuest(filledEvent);
  await openViewer(page);

  const downloadButton = page.getByRole('button', { name: 'Download' });
  const { fileName } = await captureDownload(page, () => downloadButton.click());

  expect(fileName).toMatch(/^Everyroll-.*\.jpg$/);
});

test('a selection downloads as one ZIP', async () => {
  const page = await openAsGuest(filledEvent, LAPTOP);
  await getButton(page, 'Select').click();
  for (const index of [0, 1]) await getSelectableTiles(page).nth(index).click();

  const { content } = await captureDownload(page, () => getButton(page, 'Download').click());

  expect((await extractArchive(content)).size).toBe(2);
});

test('a guest who adds an e-mail finds their event on another device', async () => {
  const email = `${randomUUID()}@example.com`;
  const page = await openAsGuest(filledEvent);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Add your e-mail' }).click();
  await fillField(page, 'E-mail', email);
  await getButton(page, 'Send code').click();
  await fillField(
    page,
    'Code',
    await waitForMailedCode(server, email, 'confirm your e-mail address'),
  );
  await getButton(page, 'Confirm').click();
  await page.getByText('Your e-mail address is confirmed.').waitFor();

  const laptop = await openStrictPage(`${server.url}/app/sign-in`, LAPTOP);
  await fillField(laptop, 'E-mail', email);
  await getButton(laptop, 'E-mail me a code instead').click();
  await getButton(laptop, 'Send code').click();
  await fillField(laptop, 'Code', await waitForMailedCode(server, email, 'sign in'));
  await getButton(laptop, 'Sign in').last().click();
  await openEvent(laptop);

  await expect.poll(() => getTiles(laptop).count()).toBe(2);
});

test("a guest is told of a private album's wall, and keeps their items off it", async () => {
  const event = await createRunningEvent();
  const page = await openAsGuest(event);

  await saveWall(host, event);
  await page.getByRole('button', { name: 'Photos show on a live wall' }).click();
  const [response] = await Promise.all([
    page.waitForResponse(`**/events/${event.id}/membership`),
    page.getByRole('switch', { name: 'Keep my photos out' }).click(),
  ]);

  expect(await response.json()).toMatchObject({ excludedFromPublic: true });
});

test('a host on a laptop creates an event whose invite asks for an account', async () => {
  const page = await openAsHost(LAPTOP);
  await getButton(page, 'Create event').click();
  await fillField(page, 'Title', 'Reunion');
  await page.getByRole('switch', { name: 'Join with just a name' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Invite').click();
  await expect.poll(() => decodeScreenshot(page)).toBeDefined();

  const guestPage = await openStrictPage(await decodeScreenshot(page));
  await guestPage.getByRole('link', { name: 'Continue in browser' }).click();

  await guestPage.getByText('Create an account or sign in').waitFor();
  expect(await guestPage.getByRole('textbox', { name: 'Your name' }).count()).toBe(0);
});

test('a host on a laptop makes the album public', async () => {
  const event = await createEvent(host, { title: 'Picnic' });
  const page = await openAsHost(LAPTOP);
  await openEvent(page, 'Picnic');
  await selectEventMenuItem(page, 'Share album');

  await page.getByRole('switch', { name: 'Public album' }).click();
  const [albumPage] = await Promise.all([
    page.context().waitForEvent('page'),
    getButton(page, 'Open the public album').click(),
  ]);

  expect(albumPage.url()).toBe(`${server.url}/p/${(await fetchEvent(host, event)).publicSlug}`);
});

test("a photographer's shifted batch continues after a reload, without duplicates", async () => {
  const event = await createRunningEvent();
  const trueTimes = range(1, 9).map((index) => START_TIME + index * MINUTE_MS);
  const files = await Promise.all(trueTimes.map((time) => createCameraFile(time - HOUR_MS)));
  const page = await openAsGuest(event, LAPTOP);
  await getButton(page, 'Add photos').first().drop({ files });
  await page.getByRole('switch', { name: 'Camera clock was wrong' }).click();
  await getButton(page, '1 hour later').click();
  await page.getByText('During the event: 8').waitFor();
  let allowedUploadCount = 3;
  await page.route(`**/events/${event.id}/media`, async (route) => {
    if (allowedUploadCount-- > 0) await route.continue();
  });
  await getButton(page, 'Send 8 to the album').click();
  await expect.poll(() => listCaptureTimes(event)).toHaveLength(3);
  await page.getByRole('progressbar', { name: 'Added from this device' }).waitFor();

  allowedUploadCount = Infinity;
  await page.reload();

  await expect.poll(() => listCaptureTimes(event)).toEqual(trueTimes);
});
