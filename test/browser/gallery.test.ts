import { mediaEndpoints } from '@everyroll/contract/media';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { pressButton } from '../support/auto-send/screens';
import { findAccessibilityViolations } from '../support/browser/accessibility';
import { VIEWPORTS } from '../support/browser/page';
import { openEvent, selectEventMenuItem } from '../support/events/navigation';
import { getTestTime, uploadProcessedMedia } from '../support/fixtures';
import { dragBy, openLargeAlbum, openSmallAlbum } from '../support/gallery/album-phone';
import {
  confirmDeletion,
  getSelectableTiles,
  getTiles,
  selectFilter,
} from '../support/gallery/gallery-page';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function downloadTwoTiles(page: Page) {
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await getSelectableTiles(page).nth(0).click();
  await getSelectableTiles(page).nth(2).click();
  await page.getByRole('button', { name: 'Download' }).click();
}

test('arrivals and deletions show without a refresh, and the result opens offline', async () => {
  const { phone, page, host, event, hostItem } = await openSmallAlbum(server);

  await host.callEndpoint(mediaEndpoints.deleteMedia, { params: hostItem });
  await expect.poll(() => getTiles(page).count()).toBe(2);
  const arrival = await uploadProcessedMedia(host, event, { capturedAt: getTestTime('14:45') });
  await page.getByRole('button', { name: 'Photo by Hana Host, 2:45' }).waitFor();

  await expect
    .poll(async () => JSON.stringify(await phone.readAppStorage()))
    .toContain(arrival.deviceAssetId);
  await phone.setNetwork('airplane');
  await phone.restartApp();
  await openEvent(page);
  await page.getByRole('button', { name: 'Photo by Hana Host, 2:45' }).waitFor();
  expect(await getTiles(page).count()).toBe(3);
});

test('a filter and a search combine, and an empty result offers to clear them', async () => {
  const { page } = await openSmallAlbum(server);

  await selectFilter(page, 'Taken by', 'Gil Guest');
  await expect.poll(() => getTiles(page).count()).toBe(2);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('HÁNA saturday');
  await page.getByRole('heading', { name: 'Nothing matches' }).waitFor();
  await page.getByRole('checkbox', { name: 'Gil Guest' }).click();
  await expect.poll(() => getTiles(page).count()).toBe(1);

  await page.getByRole('checkbox', { name: 'Videos' }).click();
  await page.getByRole('button', { name: 'Show everything' }).click();
  await expect.poll(() => getTiles(page).count()).toBe(3);
  expect(await page.getByRole('searchbox').inputValue()).toBe('');
});

test("a guest drags to select, and deleting spares other people's items", async () => {
  const { page } = await openSmallAlbum(server);

  await getTiles(page).first().hover();
  await page.mouse.down();
  await page.getByText('1 selected').waitFor();
  await getSelectableTiles(page).nth(2).hover({ force: true });
  await page.getByText('3 selected').waitFor();
  await page.mouse.up();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByText('1 of those selected is not yours').waitFor();
  await confirmDeletion(page);
  await expect.poll(() => getTiles(page).count()).toBe(1);
});

test('an item that someone else deletes leaves the open selection', async () => {
  const { page, host, hostItem } = await openSmallAlbum(server);
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await getSelectableTiles(page).first().click();
  await getSelectableTiles(page).last().click();
  await page.getByText('2 selected').waitFor();

  await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: hostItem.id } });

  await expect.poll(() => page.getByText('1 selected').count()).toBe(1);
});

test('scrolling past the loaded tiles loads the next ones', async () => {
  const { page } = await openLargeAlbum(server);
  await getTiles(page).first().hover();

  async function scrollAndReadPosition() {
    await page.mouse.wheel(0, 20_000);
    return Number(await page.getByRole('slider').getAttribute('aria-valuenow'));
  }

  await expect.poll(scrollAndReadPosition).toBeGreaterThan(300);
});

test('dragging a selection to the bottom edge scrolls and keeps selecting', async () => {
  const { page } = await openLargeAlbum(server);
  await getTiles(page).first().hover();
  await page.mouse.down();
  await page.getByText('1 selected').waitFor();

  await page.mouse.move(200, VIEWPORTS.phone.height - 10, { steps: 10 });

  const readSelectedCount = async () =>
    parseInt(await page.getByText(/^\d+ selected$/).innerText());
  await expect.poll(readSelectedCount).toBeGreaterThan(30);
});

test('a refused download keeps the selection, and the retry saves it to the library', async () => {
  const { phone, page } = await openSmallAlbum(server);
  await phone.setPermission('library', 'denied');
  await downloadTwoTiles(page);
  await page.getByText('Allow Everyroll to add to your photos').waitFor();

  await phone.setPermission('library', 'granted');
  await page.getByRole('button', { name: 'Download' }).click();

  await page.getByText('Saved 2 originals').waitFor();
  expect(await phone.listLibrary()).toHaveLength(2);
});

test('a browser downloads a selection as one ZIP', async () => {
  const { page } = await openSmallAlbum(server, { isBrowser: true });

  const [download] = await Promise.all([page.waitForEvent('download'), downloadTwoTiles(page)]);

  expect(download.suggestedFilename()).toMatch(/\.zip$/);
});

test('a folder is created from a selection, renamed, emptied and deleted', async () => {
  const { page } = await openSmallAlbum(server);
  await pressButton(page, 'Select');
  await getSelectableTiles(page).first().click();
  await pressButton(page, 'Add to folder');
  await pressButton(page, 'New folder');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Best');
  await pressButton(page, 'Create folder');
  await page.getByText('Added 1 to the folder').waitFor();

  await selectEventMenuItem(page, 'Folders');
  await page.getByText('1 photo · Gil Guest').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await pressButton(page, 'Options for Best');
  await pressButton(page, 'Rename folder');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Prints');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Prints/ }).click();

  await expect.poll(() => getTiles(page).count()).toBe(1);
  await pressButton(page, 'Select');
  await getSelectableTiles(page).first().click();
  await pressButton(page, 'Remove from folder');
  await page.getByRole('heading', { name: 'Nothing matches' }).waitFor();

  await selectEventMenuItem(page, 'Folders');
  await pressButton(page, 'Options for Prints');
  await pressButton(page, 'Delete folder');
  await confirmDeletion(page);
  await page.getByRole('heading', { name: 'No folders yet' }).waitFor();
  await pressButton(page, 'Back');
  await expect.poll(() => getTiles(page).count()).toBe(3);
});

test('the scrubber jumps to the end of a large album, and an arrival there moves nothing', async () => {
  const { page, host, event } = await openLargeAlbum(server);

  await dragBy(page, page.getByRole('slider', { name: 'Position in the album' }), { y: 800 });
  const oldestTile = page.getByRole('button', { name: 'by Zora Quist' }).first();
  await oldestTile.hover();
  const position = await oldestTile.boundingBox();
  await uploadProcessedMedia(host, event, { capturedAt: getTestTime('17:59:59') });
  await page.getByRole('button', { name: '1 new' }).waitFor();
  expect(await oldestTile.boundingBox()).toEqual(position);

  await page.getByRole('button', { name: '1 new' }).click();
  await page.getByRole('button', { name: 'Photo by Alex Guest, 5:59' }).waitFor();
});

test('My photos says why an item is held, and deletes it', async () => {
  const { page, guest, event } = await openSmallAlbum(server);
  server.moderator.verdict = 'blocked';
  const heldItem = await uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:50') });

  await selectEventMenuItem(page, 'My photos');
  await page.getByText('Held back by the safety check').waitFor();
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await page.getByRole('button', { name: /^Delete Photo.*2:50/ }).click();
  await confirmDeletion(page);

  await page.getByText('Held back by the safety check').waitFor({ state: 'hidden' });
  await expect(
    guest.callEndpoint(mediaEndpoints.getMedia, { params: heldItem }),
  ).rejects.toMatchObject({ status: 404 });
});
