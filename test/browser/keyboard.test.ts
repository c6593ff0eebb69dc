import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { getButton } from '../support/events/forms';
import { openSmallAlbum } from '../support/gallery/album-phone';
import { getSelectableTiles, getTiles, openViewer } from '../support/gallery/gallery-page';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

function containsFocus(locator: Locator): Promise<boolean> {
  return locator.evaluate((element) => element.contains(document.activeElement));
}

async function pressKeys(page: Page, keyNames: string[]) {
  for (const keyName of keyNames) await page.keyboard.press(keyName);
}

test('a sheet holds the focus until Escape returns it to the opener', async () => {
  const { page } = await openSmallAlbum(server, { isBrowser: true });
  const sheet = page.getByRole('dialog', { name: 'Invite guests' });
  await getButton(page, 'Invite').press('Enter');
  await expect.poll(() => containsFocus(sheet)).toBe(true);

  for (const keyName of ['Tab', 'Tab', 'Shift+Tab', 'Shift+Tab']) {
    await page.keyboard.press(keyName);
    expect(await containsFocus(sheet)).toBe(true);
  }

  await page.keyboard.press('Escape');
  await sheet.waitFor({ state: 'detached' });
  expect(await containsFocus(getButton(page, 'Invite'))).toBe(true);
});

test('arrow keys page through the viewer and stop at its ends', async () => {
  const { page } = await openSmallAlbum(server, { isBrowser: true });
  await openViewer(page);

  await pressKeys(page, ['ArrowLeft', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft']);

  await expect.poll(() => page.getByText(/^\d \/ 3$/).textContent()).toBe('2 / 3');
});

test('Escape closes a sheet over the viewer first, and then the viewer', async () => {
  const { page } = await openSmallAlbum(server, { isBrowser: true });
  await openViewer(page);
  await getButton(page, 'Add hashtags').click();

  await page.getByRole('textbox', { name: 'Hashtags' }).press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect(await getButton(page, 'Close viewer').isVisible()).toBe(true);

  await page.keyboard.press('Escape');
  await expect.poll(() => getTiles(page).count()).toBe(3);
});

test('Escape ends a selection', async () => {
  const { page } = await openSmallAlbum(server, { isBrowser: true });
  await getButton(page, 'Select').click();
  await getSelectableTiles(page).first().click();

  await page.keyboard.press('Escape');

  await expect.poll(() => getTiles(page).count()).toBe(3);
});
