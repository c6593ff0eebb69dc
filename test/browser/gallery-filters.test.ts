import { folderEndpoints } from '@everyroll/contract/folders';
import { hashtagEndpoints } from '@everyroll/contract/hashtags';
import { expect, test } from 'vitest';

import { openPhone } from '../support/browser/phone';
import { openEvent } from '../support/events/navigation';
import { createSubEvent, getTestRange } from '../support/events/requests';
import { createEvent, createUser, getTestTime, uploadProcessedMedia } from '../support/fixtures';
import { getTiles, selectFilter } from '../support/gallery/gallery-page';
import { startSuiteServer } from '../support/suite-server';

const PREVIOUS_EVENING = '2030-06-14T20:00:00.000Z';

const server = await startSuiteServer();

/** Five photos: four on 15 June, of which three in a sub-event, two with a hashtag, one in a folder. */
async function createHostWithAlbum() {
  const host = await createUser(server);
  const event = await createEvent(host, { startAt: PREVIOUS_EVENING });
  const captureTimes = [...['14:10', '14:20', '14:30', '14:50'].map(getTestTime), PREVIOUS_EVENING];
  const items = await Promise.all(
    captureTimes.map((capturedAt) => uploadProcessedMedia(host, event, { capturedAt })),
  );
  const mediaIds = items.map(({ id }) => id);
  await createSubEvent(host, event, 'Ceremony', getTestRange('14:00', '14:45'));
  for (const id of mediaIds.slice(0, 2)) {
    await host.callEndpoint(hashtagEndpoints.setHashtags, {
      params: { id },
      body: { text: 'cake' },
    });
  }
  const folder = await host.callEndpoint(folderEndpoints.createFolder, {
    params: { id: event.id },
    body: { name: 'Prints' },
  });
  await host.callEndpoint(folderEndpoints.addFolderItems, {
    params: { id: event.id, folderId: folder.id },
    body: { mediaIds: mediaIds.slice(0, 1) },
  });
  return host;
}

test('the date, sub-event, hashtag and folder filters each narrow the gallery further', async () => {
  const { page } = await openPhone(server, { user: await createHostWithAlbum(), isBrowser: true });
  await openEvent(page);

  for (const [filterName, optionName, expectedCount] of [
    ['Date', '15', 4],
    ['Sub-event', 'Ceremony', 3],
    ['Hashtag', 'cake', 2],
    ['Folder', 'Prints', 1],
  ] as const) {
    await selectFilter(page, filterName, optionName);
    await expect.poll(() => getTiles(page).count()).toBe(expectedCount);
  }
});
