import { users } from '@everyroll/backend/db/schema/accounts';
import { hasPublicRecap } from '@everyroll/backend/services/recaps/public-recap';
import { accountEndpoints } from '@everyroll/contract/accounts';
import { alertEndpoints } from '@everyroll/contract/alerts';
import { blockEndpoints } from '@everyroll/contract/blocks';
import { personTagEndpoints } from '@everyroll/contract/person-tags';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { leaveEvent, updateEvent } from '../../support/events/requests';
import { createUser, joinEvent, type TestUser } from '../../support/fixtures';
import { deleteMedia } from '../../support/media/requests';
import { listMarkers } from '../../support/recaps/film-inspection';
import {
  downloadFilm,
  getRecaps,
  requestFilm,
  tagItems,
  uploadMarkedPhoto,
  waitUntilReady,
} from '../../support/recaps/recap-fixtures';
import {
  advanceClock,
  createMarkedEvent,
  listRecapFiles,
  RECAP_SERVER_OPTIONS,
} from '../../support/recaps/recap-server';
import { excludeOwnItems } from '../../support/sharing/requests';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer(RECAP_SERVER_OPTIONS);

async function listFilesAfterPurge(event: { id: string }, collection: 'segments' | 'films') {
  await server.runSweeps();
  return listRecapFiles(server, event, collection);
}

function blockUser(user: TestUser, { id }: TestUser) {
  return user.callEndpoint(blockEndpoints.blockUser, { params: { id } });
}

describe('a personal recap', () => {
  /** The guest is tagged in every photo but the green one. */
  async function createPersonalRecap() {
    const { host, guest, event, items } = await createMarkedEvent(server, [
      'red',
      'yellow',
      'cyan',
    ]);
    const greenItem = await uploadMarkedPhoto(host, event, 'green');
    await tagItems(guest, items);
    await advanceClock(server, '20:00');
    const recap = await waitUntilReady(guest, event, 'personal');
    return { host, guest, event, items, greenItem, recap };
  }

  async function createRecapWithLateTag() {
    const { host, guest, event, greenItem, recap: firstRecap } = await createPersonalRecap();
    await tagItems(guest, [greenItem]);
    await server.runSweeps();
    await advanceClock(server, '20:10');
    await expect.poll(async () => (await getRecaps(guest, event)).personal).not.toEqual(firstRecap);
    const recap = await waitUntilReady(guest, event, 'personal');
    return { host, guest, event, greenItem, firstRecap, recap };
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
      await server.runSweeps();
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

  test('is rebuilt with an item that is tagged later', async () => {
    const { greenItem, recap } = await createRecapWithLateTag();

    expect(recap.mediaIds).toContain(greenItem.id);
  });

  test('is withdrawn at once when its owner blocks an uploader, and rebuilt without them', async () => {
    const { host, guest, event, firstRecap, recap } = await createRecapWithLateTag();

    await blockUser(guest, host);

    expect((await requestFilm(guest, recap)).status).toBe(404);
    await server.runSweeps();
    expect((await waitUntilReady(guest, event, 'personal')).mediaIds).toEqual(firstRecap.mediaIds);
  });

  test('is purged with its account', async () => {
    const { guest, event, recap } = await createPersonalRecap();
    await downloadFilm(guest, recap);

    await guest.callEndpoint(accountEndpoints.deleteAccount);

    await expect.poll(() => listFilesAfterPurge(event, 'films')).toEqual([]);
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
    await server.runSweeps();
    expect(await listMarkers(await downloadFilm(host, await waitUntilReady(host, event)))).toEqual([
      'red',
    ]);
  });

  test('is withdrawn at once when a narrower window hides an item', async () => {
    const { host, event, greenItem, recap } = await createGroupRecap();

    await updateEvent(host, event, { startAt: greenItem.capturedAt });

    expect((await requestFilm(host, recap)).status).toBe(404);
  });

  test('has a poster that each member can see, whomever they have blocked', async () => {
    const { host, guest, event, recap } = await createGroupRecap();
    await Promise.all([blockUser(guest, host), blockUser(host, guest)]);

    const recaps = await Promise.all([guest, host].map((user) => waitUntilReady(user, event)));

    expect(recaps.map(({ posterUrl }) => posterUrl)).toEqual(
      recap.mediaIds.map((ownItemId) => expect.stringContaining(ownItemId)),
    );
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

    await excludeOwnItems(guest, event);

    expect(await hasPublicRecap(server.context.database, event.id)).toBe(false);
  });

  test('is not public once an uploader has left', async () => {
    const { guest, event } = await createGroupRecap();

    await leaveEvent(guest, event);

    expect(await hasPublicRecap(server.context.database, event.id)).toBe(false);
  });
});
