import { folderEndpoints } from '@everyroll/contract/folders';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { mediaEndpoints } from '@everyroll/contract/media';
import { expect, test } from 'vitest';

import { VIEWPORTS } from '../support/browser/page';
import { uploadProcessedMedia } from '../support/fixtures';
import { listAllIds } from '../support/gallery/album-items';
import { dragBy, openSmallAlbum } from '../support/gallery/album-phone';
import {
  closeViewer,
  deleteItemInViewer,
  getTiles,
  getViewerPicture,
  openViewer,
} from '../support/gallery/gallery-page';
import { createVideo } from '../support/media/video-files';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

test('the viewer swipes, zooms on a double tap and a pinch, and closes on a drag down', async () => {
  const { page } = await openSmallAlbum(server, { hasTouch: true });
  const picture = getViewerPicture(page);
  const getScale = async () => ((await picture.boundingBox())?.width ?? 0) / VIEWPORTS.phone.width;
  await openViewer(page);

  await dragBy(page, picture, { x: -160 });
  await page.getByText('2 / 3').waitFor();

  const session = await page.context().newCDPSession(page);
  for (const [type, distance] of [
    ['touchStart', 30],
    ['touchMove', 60],
    ['touchMove', 90],
    ['touchMove', 120],
    ['touchMove', 150],
  ] as const) {
    const touchPoints = [-distance, distance].map((offset) => ({ x: 195 + offset, y: 400 }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(getScale).toBeGreaterThan(1.1);
  await page.mouse.dblclick(195, 400);
  await expect.poll(getScale).toBe(1);

  await dragBy(page, picture, { y: 240 });
  await expect.poll(() => getTiles(page).count()).toBe(3);
});

test('the viewer moves on when its item is deleted, by someone else or by the user', async () => {
  const { page, host, newestItem } = await openSmallAlbum(server);
  await openViewer(page);

  await host.callEndpoint(mediaEndpoints.deleteMedia, { params: newestItem });
  await page.getByRole('img', { name: 'Photo by Gil Guest, 2:20' }).waitFor();
  await page.getByText('1 / 2').waitFor();
  await deleteItemInViewer(page);

  await expect.poll(() => getTiles(page).count()).toBe(1);
});

test("a guest can heart and share another member's photo, but not delete it", async () => {
  const { phone, page, host, hostItem } = await openSmallAlbum(server, {
    viewport: VIEWPORTS.tablet,
  });
  await openViewer(page, 1);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('heading', { name: 'Hana Host' }).waitFor();
  expect(await page.getByRole('button', { name: 'Delete' }).count()).toBe(0);

  await page.getByRole('button', { name: 'Share' }).click();
  await expect
    .poll(async () => JSON.stringify(await phone.listSystemRequests()))
    .toContain('Everyroll-20300615-141000');
  await page.getByRole('checkbox', { name: 'Love' }).click();
  await expect
    .poll(() => host.callEndpoint(galleryEndpoints.getGalleryItem, { params: hostItem }))
    .toMatchObject({ heartCount: 1 });

  await closeViewer(page);
  await page.getByRole('checkbox', { name: 'Most loved' }).click();
  await expect.poll(() => getTiles(page).count()).toBe(1);
});

test('the viewer saves an original to the library', async () => {
  const { phone, page } = await openSmallAlbum(server);
  await openViewer(page);
  await page.getByRole('button', { name: 'Download original' }).click();
  await expect.poll(phone.listLibrary).toMatchObject([{ kind: 'photo', origin: 'everyroll' }]);
});

test('the viewer adds its item to a folder', async () => {
  const { page, guest, event, newestItem } = await openSmallAlbum(server);
  const folder = await guest.callEndpoint(folderEndpoints.createFolder, {
    params: { id: event.id },
    body: { name: 'Favourites' },
  });
  await openViewer(page);
  await page.getByRole('button', { name: 'Add to folder' }).click();
  await page.getByRole('button', { name: 'Favourites' }).click();
  await expect.poll(() => listAllIds(guest, event, { folder: folder.id })).toEqual([newestItem.id]);
});

test('an uploader edits hashtags, and tapping one filters the gallery', async () => {
  const { page } = await openSmallAlbum(server);
  await openViewer(page);

  await page.getByRole('button', { name: 'Add hashtags' }).click();
  await page.getByRole('textbox', { name: 'Hashtags' }).fill('#Cake, first dance');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: '#firstdance' }).click();

  await page.getByRole('checkbox', { name: '#firstdance' }).waitFor();
  await expect.poll(() => getTiles(page).count()).toBe(1);
});

test('a video plays in the viewer', async () => {
  const { page, host, event } = await openSmallAlbum(server);
  const content = await createVideo();
  await uploadProcessedMedia(host, event, { kind: 'video', content });

  await page.getByRole('button', { name: 'Video by Hana Host' }).click();

  const readPosition = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(readPosition).toBeGreaterThan(0);
});
