import type { Locator, Page } from 'playwright-core';

import { openPhone, type PhoneOptions } from '../browser/phone';
import { openEvent } from '../events/navigation';
import {
  createEvent,
  createEventWithGuest,
  createUser,
  getTestTime,
  uploadProcessedMedia,
} from '../fixtures';
import type { TestServer } from '../test-server';
import { seedAlbum } from './album-seeder';
import { getTiles } from './gallery-page';

/** Opens the guest's gallery with three photos: two of their own, then the host's. */
export async function openSmallAlbum(server: TestServer, options?: PhoneOptions) {
  const { host, guest, event } = await createEventWithGuest(server);
  const [newestItem, middleItem, hostItem] = await Promise.all([
    uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:30') }),
    uploadProcessedMedia(guest, event, { capturedAt: getTestTime('14:20') }),
    uploadProcessedMedia(host, event, { capturedAt: getTestTime('14:10') }),
  ]);
  const phone = await openPhone(server, { user: guest, ...options });
  await openEvent(phone.page);
  await getTiles(phone.page).nth(2).waitFor();
  return { host, guest, event, phone, page: phone.page, newestItem, middleItem, hostItem };
}

export async function openLargeAlbum(server: TestServer) {
  const host = await createUser(server);
  const event = await createEvent(host);
  const itemCount = 1500;
  await seedAlbum(server.environment.variables.DATABASE_URL, event, { itemCount });
  const { page } = await openPhone(server, { user: host });
  await openEvent(page);
  // Until the album's count arrives, the scrubber spans only the first page.
  await page.locator(`[role=slider][aria-valuemax="${itemCount}"]`).waitFor();
  return { page, host, event };
}

/** Drags with the mouse from the centre of `target`. */
export async function dragBy(page: Page, target: Locator, { x = 0, y = 0 }): Promise<void> {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target has no bounding box');
  const [startX, startY] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + x, startY + y, { steps: 8 });
  await page.mouse.up();
}
