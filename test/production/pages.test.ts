import { MINUTE_MS } from '@everyroll/contract/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { decodeScreenshot } from '../support/browser/qr-codes';
import { createSubEvent, updateEvent } from '../support/events/requests';
import { createEvent, createUser, uploadProcessedMedia } from '../support/fixtures';
import { seedAlbum } from '../support/gallery/album-seeder';
import { deleteMedia } from '../support/media/requests';
import { createVideo } from '../support/media/video-files';
import { startProductionServer } from '../support/production-server';
import {
  getRelativeTime,
  SMALL_FILM_VARIABLES,
  waitUntilReady,
} from '../support/recaps/recap-fixtures';
import { renewInvite, revokeWall, saveWall } from '../support/sharing/requests';
import { DEVICES, openStrictPage } from '../support/sharing/strict-page';
import { captureDownload, joinWithName } from '../support/sharing/web-app';

const MARKUP = `"></title><img id=x src=x onerror=alert(1)> & '</script>`;

const server = await startProductionServer({ variables: SMALL_FILM_VARIABLES });
afterAll(() => server.stop());
const host = await createUser(server, MARKUP);

function createPublicEvent(startHour = -1, endHour = 3) {
  const [startAt, endAt] = [getRelativeTime(startHour), getRelativeTime(endHour)];
  return createEvent(host, { title: MARKUP, isPublic: true, startAt, endAt });
}

function uploadPhoto(event) {
  return uploadProcessedMedia(host, event, { capturedAt: event.startAt });
}

/** An ended event with a photo in a sub-event, a video outside it, and a recap. */
const album = await createPublicEvent(-6, -2);
await createSubEvent(host, album, MARKUP, { startAt: album.startAt, endAt: getRelativeTime(-5) });
const videoFields = {
  kind: 'video',
  content: await createVideo(),
  capturedAt: getRelativeTime(-3),
};
await Promise.all([uploadPhoto(album), uploadProcessedMedia(host, album, videoFields)]);

const getAlbumUrl = (event) => `${server.url}/p/${event.publicSlug}`;
const getViewer = (page) => page.getByRole('dialog', { name: 'Viewer' });
const getWallPhoto = (page, item) => page.locator(`img[src$="${item.id}"]`);
const readPosition = (page) => getViewer(page).getByRole('status').textContent();
const readPlaybackTime = (page) => page.locator('video').evaluate((video) => video.currentTime);
const cardUrl = `${server.url}/card/${album.inviteCode}`;
const PAGE_URLS = [
  ['invite', album.inviteUrl],
  ['public album', getAlbumUrl(album)],
  ['table card', cardUrl],
  ['wall', (await saveWall(host, album, true)).url],
];

describe.each(DEVICES)('on a %s', (_name, device) => {
  test.each(PAGE_URLS)('the %s page is accessible and shows markup as text', async (_page, url) => {
    const page = await openStrictPage(url, device);

    expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(MARKUP);
    expect(await page.locator('#x').count()).toBe(0);
    expect(await findAccessibilityViolations(page)).toEqual([]);
  });

  test("the table card's QR decodes to the invite", async () => {
    const page = await openStrictPage(cardUrl, device);

    expect(await decodeScreenshot(page)).toBe(album.inviteUrl);
  });

  test("an open wall's QR follows a renewed invite, and joins", async () => {
    const event = await createPublicEvent();
    const page = await openStrictPage((await saveWall(host, event, true)).url, device);
    await page.getByRole('img', { name: 'QR code' }).waitFor();

    const { inviteUrl } = await renewInvite(host, event);

    await expect.poll(() => decodeScreenshot(page), { interval: 1000 }).toBe(inviteUrl);
    await page.goto(inviteUrl);
    await joinWithName(page);
  });
});

describe('the table card', () => {
  test('leads a guest who scans it into the event', async () => {
    const page = await openStrictPage(cardUrl);

    await page.goto(await decodeScreenshot(page));
    await joinWithName(page);

    expect(page.url()).toContain(album.id);
  });

  test.each(['A4', 'Letter'])('prints on one %s sheet', async (format) => {
    const page = await openStrictPage(cardUrl);

    const pdf = await page.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
});

describe('the public album', () => {
  async function openFirstPhoto(options) {
    const page = await openStrictPage(getAlbumUrl(album), options);
    await page.getByRole('link', { name: /^Photo, / }).click();
    return page;
  }

  test('steps into the next section by key, and plays its video', async () => {
    const page = await openFirstPhoto();
    expect(await findAccessibilityViolations(page)).toEqual([]);

    await page.keyboard.press('ArrowRight');

    await expect.poll(() => readPosition(page)).toBe('2 / 2');
    await expect.poll(() => readPlaybackTime(page)).toBeGreaterThan(0);
  });

  test('steps by swipe', async () => {
    const page = await openFirstPhoto({ hasTouch: true });
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints });

    await sendTouch('touchStart', [{ x: 300, y: 400 }]);
    await sendTouch('touchMove', [{ x: 100, y: 400 }]);
    await sendTouch('touchEnd', []);

    await expect.poll(() => readPosition(page)).toBe('2 / 2');
  });

  test('saves the photo that the viewer shows', async () => {
    const page = await openFirstPhoto();

    const downloadLink = page.getByRole('link', { name: 'Download' });
    const { fileName } = await captureDownload(page, () => downloadLink.click());

    expect(fileName).toMatch(/^Everyroll-\w+\.jpg$/);
  });

  test('plays the recap', async () => {
    await waitUntilReady(host, album);
    const page = await openStrictPage(getAlbumUrl(album));

    await page.getByRole('link', { name: 'Watch the recap' }).click();

    await expect.poll(() => readPlaybackTime(page)).toBeGreaterThan(0);
  });

  async function openLargeAlbum() {
    const event = await createPublicEvent();
    await seedAlbum(server.environment.variables.DATABASE_URL, event, { itemCount: 1200 });
    return { event, page: await openStrictPage(getAlbumUrl(event)) };
  }

  test('holds only the tiles near the viewport', async () => {
    const { page } = await openLargeAlbum();
    const tiles = page.locator('.tile');

    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
    await page.locator('.block').last().getByRole('link').last().click();

    expect(await readPosition(page)).toBe('1,200 / 1,200');
    expect(await tiles.count()).toBeLessThanOrEqual(240);
  });

  test('closes at the next scroll once it is switched off', async () => {
    const { event, page } = await openLargeAlbum();

    await updateEvent(host, event, { isPublic: false });
    await page.getByRole('link', { name: 'Dinner' }).click();

    await expect.poll(() => page.title()).toContain('This link doesn’t work');
  });
});

describe('an open wall', () => {
  async function openWallWithPhoto() {
    const event = await createPublicEvent();
    const item = await uploadPhoto(event);
    const page = await openStrictPage((await saveWall(host, event, true)).url);
    await getWallPhoto(page, item).waitFor();
    return { event, item, page };
  }

  test('shows a photo that arrives', async () => {
    const { event, page } = await openWallWithPhoto();

    const item = await uploadPhoto(event);

    await expect.poll(() => getWallPhoto(page, item).count()).toBe(1);
  });

  test('drops a photo that was deleted during a network drop', async () => {
    const { item, page } = await openWallWithPhoto();
    await page.context().setOffline(true);
    await page.getByText('Reconnecting…').waitFor();

    await deleteMedia(host, item);
    await page.context().setOffline(false);
    await page.getByText('Reconnecting…').waitFor({ state: 'hidden' });

    expect(await getWallPhoto(page, item).count()).toBe(0);
  });

  test('stops showing photos during a long network drop, and resumes after it', async () => {
    const { item, page } = await openWallWithPhoto();
    await page.clock.install();
    // Playwright cannot uninstall the clock, so no other test may get this page.
    onTestFinished(() => page.close());
    await page.reload();
    await getWallPhoto(page, item).waitFor();
    await page.context().setOffline(true);
    await page.getByText('Reconnecting…').waitFor();

    await page.clock.fastForward(MINUTE_MS);
    await expect.poll(() => getWallPhoto(page, item).count()).toBe(0);

    await page.context().setOffline(false);
    await expect.poll(() => getWallPhoto(page, item).count()).toBe(1);
  });

  test("keeps running through a proxy's 404", async () => {
    const { item, page } = await openWallWithPhoto();

    await page.route('**/playlist', (route) => route.fulfill({ status: 404 }));
    await page.getByText('Reconnecting…').waitFor();

    expect(await getWallPhoto(page, item).count()).toBe(1);
  });

  test('shows no photo or QR once its link is revoked', async () => {
    const { event, page } = await openWallWithPhoto();

    await revokeWall(host, event);
    await page.getByText('This wall has ended.').waitFor();

    expect(await page.locator('img').count()).toBe(0);
  });
});
