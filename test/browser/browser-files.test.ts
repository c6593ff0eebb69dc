import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { createPhotoFile } from '../support/browser/media-files';
import { openPhone } from '../support/browser/phone';
import { openEvent } from '../support/events/navigation';
import { fetchEvent } from '../support/events/requests';
import { createEventWithGuest } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function dropFile(page: Page, file: File) {
  await page.evaluate(
    ({ name, content }) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(new File([content], name));
      window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    { name: file.name, content: new Uint8Array(await file.arrayBuffer()) },
  );
}

test('a dropped file is sent although the browser has no room to store it', async () => {
  const { guest, event } = await createEventWithGuest(server);
  const { page } = await openPhone(server, { user: guest, isBrowser: true });
  await page.evaluate(() => {
    navigator.storage.estimate = () => Promise.resolve({ usage: 1000, quota: 1000 });
  });
  await openEvent(page);

  await dropFile(page, await createPhotoFile({ DateTimeOriginal: '2030:06:15 14:30:00' }));
  await page.getByRole('button', { name: 'Send 1 to the album' }).click();

  await expect.poll(() => fetchEvent(guest, event)).toMatchObject({ mediaCount: 1 });
});
