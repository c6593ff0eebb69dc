import { galleryEndpoints } from '@everyroll/contract/gallery';
import { hashtagEndpoints } from '@everyroll/contract/hashtags';
import { beforeEach, expect, test } from 'vitest';

import { fetchMedia } from '../support/events/requests';
import { createEventWithGuest, uploadMedia, type TestUser } from '../support/fixtures';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';
import { uploadScoredMedia, waitUntilScored } from '../support/tagging/fixtures';

const server = await startSuiteServer();
const { host, guest, event } = await createEventWithGuest(server);

beforeEach(() => {
  server.tagger.labels = { hashtags: ['dog'], personCount: 0 };
});

function setHashtags(user: TestUser, item: { id: string }, text: string) {
  return user.callEndpoint(hashtagEndpoints.setHashtags, {
    params: { id: item.id },
    body: { text },
  });
}

test("an uploader's edit replaces the suggested hashtags for everyone", async () => {
  const item = await uploadScoredMedia(guest, event);

  await setHashtags(guest, item, '#Cake, first dance');

  expect((await fetchMedia(host, item)).hashtags).toEqual(['cake', 'firstdance']);
});

test('the gallery filter finds an edited hashtag', async () => {
  const item = await uploadScoredMedia(guest, event);
  await setHashtags(guest, item, 'Speeches');

  const page = await host.callEndpoint(galleryEndpoints.listMedia, {
    params: { id: event.id },
    query: { hashtag: 'speeches' },
  });

  expect(page.items.map(({ id }) => id)).toEqual([item.id]);
});

test.each([
  ['#toast', ['toast']],
  ['', []],
])('later suggestions do not overwrite the edit %j', async (text, expectedHashtags) => {
  server.moderator.verdict = 'unavailable';
  const item = await uploadMedia(guest, event);

  await setHashtags(guest, item, text);
  server.moderator.verdict = 'ok';

  expect((await waitUntilScored(guest, item)).hashtags).toEqual(expectedHashtags);
});

test('a refused edit keeps the previous hashtags', async () => {
  const item = await uploadScoredMedia(guest, event);

  await expect(setHashtags(guest, item, 'a, b, c, d, e, f')).rejects.toMatchObject({
    status: 422,
    message: 'Use 5 hashtags or fewer.',
  });

  expect((await fetchMedia(guest, item)).hashtags).toEqual(['dog']);
});

test("the host cannot edit a guest's hashtags", async () => {
  const item = await uploadScoredMedia(guest, event);

  await expect(setHashtags(host, item, 'cake')).rejects.toMatchObject({ status: 403 });
});

test('a deleted item cannot be given hashtags', async () => {
  const item = await uploadScoredMedia(guest, event);
  await deleteMedia(guest, item);

  await expect(setHashtags(guest, item, 'cake')).rejects.toMatchObject({ status: 404 });
});
