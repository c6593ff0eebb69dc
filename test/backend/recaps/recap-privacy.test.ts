import { users } from '@everyroll/backend/db/schema/accounts';
import { hasPublicRecap } from '@everyroll/backend/services/recaps/public-recap';
import { alertEndpoints } from '@everyroll/contract/alerts';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { leaveEvent } from '../../support/events/requests';
import { createUser, joinEvent } from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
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

  describe('that is ready', () => {
    let personal: Awaited<ReturnType<typeof createPersonalRecap>>;
    beforeEach(async () => {
      personal ??= await createPersonalRecap();
      await advanceClock(server, '20:10');
    });

    test("shows only its owner's items", async () => {
      const film = await downloadFilm(personal.guest, personal.recap);

      expect(await listMarkers(film)).toEqual(['red', 'yellow', 'cyan']);
    });

    test('cannot be fetched even by the host', async () => {
      expect((await personal.host.fetchPath(personal.recap.videoPath)).status).toBe(404);
    });

    test('is announced to its owner only', async () => {
      const { host, guest } = personal;
      const alert = expect.objectContaining({ kind: 'personal-recap-ready' });

      expect((await guest.callEndpoint(alertEndpoints.listAlerts)).items).toContainEqual(alert);
      expect((await host.callEndpoint(alertEndpoints.listAlerts)).items).not.toContainEqual(alert);
    });

    test("shares its segments with another member's, from their third tag", async () => {
      const { event, items } = personal;
      const segmentFiles = await listRecapFiles(server, event, 'segments');
      const member = await createUser(server);
      await joinEvent(member, event);

      await tagItems(member, items.slice(0, 2));
      expect((await getRecaps(member, event)).personal).toEqual({
        status: 'not_enough_photos',
        itemCount: 2,
      });
      await tagItems(member, items.slice(2));
      await waitUntilReady(member, event, 'personal');

      expect(await listRecapFiles(server, event, 'segments')).toEqual(segmentFiles);
    });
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

    await deleteMedia(host, greenItem);

    expect((await requestFilm(host, recap)).status).toBe(404);
    expect(await listMarkers(await downloadFilm(host, await waitUntilReady(host, event)))).toEqual([
      'red',
    ]);
  });

  test('leaves no stored file that shows a deleted item', async () => {
    const { host, event, greenItem, recap } = await createGroupRecap();
    await downloadFilm(host, recap);
    const segmentFiles = await listRecapFiles(server, event, 'segments');

    await deleteMedia(host, greenItem);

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

    await leaveEvent(guest, event);

    expect(await hasPublicRecap(server.context.database, event.id)).toBe(false);
  });
});
