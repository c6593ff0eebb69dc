import { HOUR_MS } from '@everyroll/contract/limits';
import type { Page } from 'playwright-core';
import { afterAll, expect, test } from 'vitest';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { openPage, pickFiles } from '../support/browser/page';
import { openEvent, selectEventMenuItem } from '../support/events/navigation';
import { fetchEvent } from '../support/events/requests';
import { createEvent, createUser } from '../support/fixtures';
import { startProductionServer } from '../support/production-server';
import { createCameraFile, submitSignIn } from '../support/sharing/web-app';

const server = await startProductionServer();
afterAll(() => server.stop());

const host = await createUser(server);
const event = await createEvent(host, {
  startAt: new Date(Date.now() - HOUR_MS).toISOString(),
  endAt: new Date(Date.now() + HOUR_MS).toISOString(),
});

async function openEventPage(): Promise<Page> {
  const page = await openPage();
  await page.goto(`${server.url}/app/sign-in`);
  await submitSignIn(page, host);
  await openEvent(page);
  return page;
}

function countGalleryTabs(page: Page): Promise<number> {
  return page.getByRole('tab', { name: 'Gallery' }).count();
}

test("after a reload, the browser's Back button leads to the previous screen", async () => {
  const page = await openEventPage();
  await selectEventMenuItem(page, 'Members');
  await page.waitForURL(`${server.url}/app/members?eventId=${event.id}`);

  await page.reload();
  await page.getByRole('heading', { name: 'Members' }).waitFor();
  await page.goBack();

  await expect.poll(() => countGalleryTabs(page)).toBe(1);
});

test('only one tab runs the app at a time', async () => {
  const firstTab = await openEventPage();
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());

  await secondTab.getByRole('button', { name: 'Use it here' }).click();

  await firstTab.getByRole('heading', { name: 'Everyroll is open in another tab' }).waitFor();
  await expect.poll(() => countGalleryTabs(secondTab)).toBe(1);
  expect(await findAccessibilityViolations(firstTab)).toEqual([]);
});

test('a queued file is sent after a reload', async () => {
  const page = await openEventPage();
  const file = await createCameraFile(Date.now());
  await page.goto(`${server.url}/app/add-media?eventId=${event.id}`);
  await pickFiles(page, [file], () =>
    page.getByRole('button', { name: 'Choose photos and videos' }).click(),
  );
  // The first upload request never reaches the server.
  const uploadUrl = `${server.url}/events/${event.id}/media`;
  let uploadCount = 0;
  await page.route(uploadUrl, async (route) => {
    uploadCount += 1;
    if (uploadCount > 1) await route.continue();
  });
  await page.getByRole('button', { name: 'Send 1 to the album' }).click();
  await expect.poll(() => uploadCount).toBe(1);

  await page.reload();

  await expect.poll(() => fetchEvent(host, event)).toMatchObject({ mediaCount: 1 });
});
