import { users } from '@everyroll/backend/db/schema/accounts';
import { hasPublicRecap } from '@everyroll/backend/services/recaps/public-recap';
import { mediaEndpoints } from '@everyroll/contract/media';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { listMarkers } from '../../support/recaps/film-inspection';
import {
  downloadFilm,
  getRecaps,
  requestFilm,
  SMALL_FILM_VARIABLES,
  tagItems,
  uploadMarkedPhoto,
  waitUntilReady,
} from '../../support/recaps/recap-fixtures';
import { advanceClock, createMarkedEvent, listRecapFiles } from '../../support/recaps/recap-server';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer({ variables: SMALL_FILM_VARIABLES });

async function listFilesAfterPurge(event: { id: string }, collection: 'segments' | 'films') {
  await server.runSweeps();
  return listRecapFiles(server, event, collection);
}

describe('a personal recap', () => {
  /** The guest is tagged in every photo but the green one. */
  async function createPersonalRecap() {
    const { host, guest, event, items } = await createMarkedEvent(server, [
      'red',
      'yellow',
      'cyan',
    ]);
    await uploadMarkedPhoto(host, event, 'green');
    await tagItems(guest, items);
    await advanceClock(server, '20:00');
    return { host, guest, event, items, recap: await waitUntilReady(guest, event, 'personal') };
  }

  test("shows only its owner's items, and only to its owner", async () => {
    const { host, guest, recap } = await createPersonalRecap();

    expect(await listMarkers(await downloadFilm(guest, recap))).toEqual(['red', 'yellow', 'cyan']);
    expect((await host.fetchPath(recap.videoPath)).status).toBe(404);
  });

  test('needs three tagged items, and then reuses the stored segments', async () => {
    const { host, event, items } = await createPersonalRecap();
    const segmentFiles = await listRecapFiles(server, event, 'segments');

    await tagItems(host, items.slice(0, 2));
    expect((await getRecaps(host, event)).personal).toEqual({
      status: 'not_enough_photos',
      itemCount: 2,
    });
    await tagItems(host, items.slice(2));
    await waitUntilReady(host, event, 'personal');

    expect(await listRecapFiles(server, event, 'segments')).toEqual(segmentFiles);
  });

  test('is withdrawn at once when a tag is removed', async () => {
    const { guest, recap } = await createPersonalRecap();

    await guest.callEndpoint(personTagEndpoints.removeOwnTag, {
      params: { id: recap.mediaIds[0] ?? '' },
    });

    expect((await requestFilm(guest, recap)).status).toBe(404);
  });

  test('is erased with face data', async () => {
    const { guest, event, recap } = await createPersonalRecap();
    await downloadFilm(guest, recap);

    await guest.callEndpoint(personTagEndpoints.eraseFaceData);

    expect((await requestFilm(guest, recap)).status).toBe(404);
    await expect.poll(() => listFilesAfterPurge(event, 'films')).toEqual([]);
  });
});

describe('the group recap', () => {
  /** The red photo is the guest's, and the green one the host's. */
  async function createGroupRecap() {
    const { host, guest, event } = await createMarkedEvent(server, ['red']);
    const greenItem = await uploadMarkedPhoto(host, event, 'green');
    await advanceClock(server, '20:00');
    return { host, guest, event, greenItem, recap: await waitUntilReady(host, event) };
  }

  test('is withdrawn at once when an item is deleted, and rebuilt without it', async () => {
    const { host, event, greenItem, recap } = await createGroupRecap();
    expect(await listMarkers(await downloadFilm(host, recap))).toEqual(['red', 'green']);

    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: greenItem.id } });

    expect((await requestFilm(host, recap)).status).toBe(404);
    expect(await listMarkers(await downloadFilm(host, await waitUntilReady(host, event)))).toEqual([
      'red',
    ]);
  });

  test('leaves no stored file that shows a deleted item', async () => {
    const { host, event, greenItem, recap } = await createGroupRecap();
    await downloadFilm(host, recap);
    const segmentFiles = await listRecapFiles(server, event, 'segments');

    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id: greenItem.id } });

    await expect.poll(() => listFilesAfterPurge(event, 'films')).toEqual([]);
    // The item's scene, and the soundtrack of the longer film.
    await expect
      .poll(async () => difference(segmentFiles, await listFilesAfterPurge(event, 'segments')))
      .toHaveLength(2);
  });

  test("is withdrawn when an item's row is deleted with its uploader", async () => {
    const { host, guest, recap } = await createGroupRecap();

    await server.context.database.delete(users).where(eq(users.id, guest.id));

    expect((await requestFilm(host, recap)).status).toBe(404);
  });

  test('is not public once an uploader keeps their items out', async () => {
    const { guest, event } = await createGroupRecap();
    expect(await hasPublicRecap(server.context.database, event.id)).toBe(true);

    await guest.callEndpoint(membershipEndpoints.updateMembership, {
      params: { id: event.id },
      body: { excludedFromPublic: true },
    });

    expect(await hasPublicRecap(server.context.database, event.id)).toBe(false);
  });

  test('is not public once an uploader has left', async () => {
    const { guest, event } = await createGroupRecap();

    await guest.callEndpoint(membershipEndpoints.leaveEvent, { params: { id: event.id } });

    expect(await hasPublicRecap(server.context.database, event.id)).toBe(false);
  });
});
