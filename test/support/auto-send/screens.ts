import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { openPhone, type PhoneOptions } from '../browser/phone';
import { openEvent } from '../events/navigation';
import { createJpeg, getTestTime, type TestUser } from '../fixtures';
import type { TestServer } from '../test-server';
import { getConsentSheet } from './consent-sheet';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens "Beach day" on a new phone, and leaves its consent sheet unanswered. */
export async function openPhoneAtConsent(server: TestServer, options: PhoneOptions) {
  const phone = await openPhone(server, options);
  await pressButton(phone.page, /Beach day/);
  await getConsentSheet(phone.page).waitFor();
  return phone;
}

/** Opens the gallery of "Beach day" on a new phone that does not auto-send. */
export async function openPhoneAtGallery(
  server: TestServer,
  user: TestUser,
  options?: PhoneOptions,
) {
  const phone = await openPhone(server, { ...options, user });
  await openEvent(phone.page);
  return phone;
}

/** A file for the picker. Its EXIF capture time, `HH:mm` on the test day, has no UTC offset. */
export async function createPickableJpeg(timeOfDay: string | null, content?: Buffer) {
  const exifTime =
    timeOfDay && getTestTime(timeOfDay).slice(0, 19).replaceAll('-', ':').replace('T', ' ');
  const buffer = await sharp(content ?? (await createJpeg()))
    .withExifMerge({ IFD2: exifTime ? { DateTimeOriginal: exifTime } : {} })
    .toBuffer();
  return { name: `${randomUUID()}.jpg`, mimeType: 'image/jpeg', buffer };
}
