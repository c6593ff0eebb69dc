import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { createPhotoFile } from '../browser/media-files';
import { getButton } from '../events/forms';
import type { TestUser } from '../fixtures';

export function fillField(page: Page, name: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Goes from an invite's page to the event's gallery. */
export async function joinWithName(page: Page, name = 'Aunt May'): Promise<void> {
  await page.getByRole('link', { name: 'Continue in browser' }).click();
  await fillField(page, 'Your name', name);
  await getButton(page, 'Join the album').click();
  await page.getByRole('tab', { name: 'Gallery' }).waitFor();
}

export async function submitSignIn(page: Page, user: TestUser): Promise<void> {
  await fillField(page, 'E-mail', user.email);
  await fillField(page, 'Password', user.password);
  await getButton(page, 'Sign in').click();
}

/** A file for the picker whose EXIF capture time is `timestamp` in UTC, without an offset. */
export async function createCameraFile(timestamp: number) {
  const isoTime = new Date(timestamp).toISOString().slice(0, 'yyyy-MM-ddTHH:mm:ss'.length);
  const DateTimeOriginal = isoTime.replaceAll('-', ':').replace('T', ' ');
  const file = await createPhotoFile({ DateTimeOriginal });
  const buffer = Buffer.from(await file.arrayBuffer());
  return { name: `${timestamp}.jpg`, mimeType: file.type, buffer };
}

export async function captureDownload(page: Page, startDownload: () => Promise<void>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
