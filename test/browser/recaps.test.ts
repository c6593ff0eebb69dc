import { getMediaKey } from '@everyroll/backend/services/media/storage-keys';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { mediaEndpoints } from '@everyroll/contract/media';
import { range } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { openPhone } from '../support/browser/phone';
import { openEvent } from '../support/events/navigation';
import { createJpeg, getTestTime, type TestUser } from '../support/fixtures';
import { withholdResults } from '../support/media/method-gates';
import { tagItems, uploadMarkedPhoto, waitUntilReady } from '../support/recaps/recap-fixtures';
import {
  advanceClock,
  createMarkedEvent,
  RECAP_SERVER_OPTIONS,
  waitUntilFailed,
} from '../support/recaps/recap-server';
import { startSuiteServer } from '../support/suite-server';
import { uploadScoredMedia } from '../support/tagging/fixtures';

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);

async function openRecapTab(user: TestUser) {
  const phone = await openPhone(server, { user });
  await openEvent(phone.page, 'Beach day', 'Recap');
  return phone;
}

function readVideoState(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => ({
    positionSec: video.currentTime,
    fraction: video.currentTime / video.duration,
    decodedFrameCount: video.getVideoPlaybackQuality().totalVideoFrames,
  }));
}

/** Runs in the page. Videos load only once they are played, and the first `play()` does nothing. */
function restrictMediaPlayback() {
  const { prototype } = HTMLMediaElement;
  const { play, setAttribute } = prototype;
  prototype.setAttribute = function (name, value) {
    this.preload = 'none';
    setAttribute.call(this, name, value);
  };
  prototype.play = async () => void (prototype.play = play);
}

test('acceptance check 11: two hours after an event with 20 photos, the recap is ready and plays', async () => {
  const { guest, event } = await createMarkedEvent(server, []);
  await Promise.all(
    range(20).map(async (index) => {
      const capturedAt = new Date(Date.parse(event.startAt) + index * 5 * MINUTE_MS).toISOString();
      await uploadScoredMedia(guest, event, {
        capturedAt,
        content: await createJpeg({ width: 160, height: 120 }),
      });
    }),
  );
  await advanceClock(server, '20:00');
  await waitUntilReady(guest, event);

  const { page } = await openRecapTab(guest);
  await page.getByText('Ready to watch').waitFor();
  await page.getByText('20 moments').waitFor();
  await page.getByRole('button', { name: 'Play the highlight film' }).click();

  await expect.poll(async () => (await readVideoState(page)).positionSec).toBeGreaterThan(0.5);
  expect((await readVideoState(page)).decodedFrameCount).toBeGreaterThan(0);
});

test('a personal film appears when it is due, and can be saved, shared and scrubbed', async () => {
  const { guest, items } = await createMarkedEvent(server, ['red', 'green', 'cyan']);
  await tagItems(guest, items);
  const phone = await openRecapTab(guest);
  const { page } = phone;
  await page
    .getByText(/Coming Sat, Jun 15, 8:00\sPM/)
    .first()
    .waitFor();

  await phone.setTime(getTestTime('20:00'));
  await page.getByRole('button', { name: 'Save your film' }).click();
  await expect.poll(phone.listLibrary).toMatchObject([{ kind: 'video' }]);
  await page.getByRole('button', { name: 'Share your film' }).click();
  await expect
    .poll(async () => JSON.stringify(await phone.listSystemRequests()))
    .toContain('Me-at-Beach-day.mp4');

  await page.getByRole('button', { name: 'Play your film' }).click();
  await expect.poll(async () => (await readVideoState(page)).positionSec).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await page.getByRole('slider', { name: 'Position in the film' }).click();
  await expect.poll(async () => (await readVideoState(page)).fraction).toBeCloseTo(0.5, 1);
});

test('a film stops playing when one of its photos is deleted', async () => {
  const { host, guest, event } = await createMarkedEvent(server, []);
  const { id } = await uploadMarkedPhoto(guest, event, 'red');
  await advanceClock(server, '20:00');
  const { page } = await openRecapTab(host);
  await page.getByRole('button', { name: 'Play the highlight film' }).click();
  await expect.poll(async () => (await readVideoState(page)).positionSec).toBeGreaterThan(0);

  await guest.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });

  await page.getByText('This film is not available right now').waitFor();
  expect(await page.locator('video').count()).toBe(0);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByText('Nothing to make a film from').waitFor();
  await page.getByText('Not enough photos').waitFor();
});

test('the play button appears on the cover once the film is ready, and plays it', async () => {
  const { guest } = await createMarkedEvent(server, ['red']);
  const { page } = await openPhone(server, { user: guest });
  const playButton = page.getByRole('button', { name: 'Watch the recap' });
  await openEvent(page);
  expect(await playButton.count()).toBe(0);

  await advanceClock(server, '20:00');
  await playButton.click();

  await expect.poll(async () => (await readVideoState(page)).positionSec).toBeGreaterThan(0);
});

test('Play starts the film in a browser that neither preloads nor autoplays', async () => {
  const { guest } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');
  const { page } = await openRecapTab(guest);
  await page.evaluate(restrictMediaPlayback);
  await page.getByRole('button', { name: 'Play the highlight film' }).click();

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect.poll(async () => (await readVideoState(page)).positionSec).toBeGreaterThan(0);
});

test('a film that is being made shows its progress', async () => {
  withholdResults(server.context.filmEncoder, 'encodeScene');
  const { guest } = await createMarkedEvent(server, ['red']);
  await advanceClock(server, '20:00');

  const { page } = await openRecapTab(guest);

  await expect.poll(() => page.getByRole('progressbar', { name: 'Progress of' }).count()).toBe(1);
});

test('a host retries a failed film', async () => {
  const { host, event } = await createMarkedEvent(server, []);
  const previewKey = getMediaKey((await uploadMarkedPhoto(host, event, 'red')).id, 'preview');
  await server.context.storage.deleteObjects(previewKey);
  await advanceClock(server, '20:00');
  await waitUntilFailed(server, host, event);
  const { page } = await openRecapTab(host);
  await page.getByText('The film could not be made').waitFor();
  await server.context.storage.writeObject(previewKey, await createJpeg());

  await page.getByRole('button', { name: 'Retry the highlight film' }).click();

  await expect.poll(() => page.getByText('Ready to watch').count()).toBe(1);
});
