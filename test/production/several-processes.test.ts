import { accountEndpoints } from '@everyroll/contract/accounts';
import { MEDIA_ID_HEADER } from '@everyroll/contract/uploads';
import { countBy, range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { listAlerts } from '../support/alerts/alert-feed';
import type { ApiResponseError } from '../support/api-client';
import { openChat } from '../support/chat/chat-client';
import { fetchEvent, updateEvent } from '../support/events/requests';
import {
  createEventWithGuest,
  createJpeg,
  uploadMedia,
  uploadProcessedMedia,
  waitUntilProcessed,
} from '../support/fixtures';
import { downloadFile, getUploadOffset, sendChunk, startUpload } from '../support/media/requests';
import { hasS3Store, s3Variables } from '../support/media/s3-variables';
import { queryDatabase } from '../support/operations/server-state';
import { connectUser } from '../support/operations/user-connections';
import { startProductionServer, type ProductionServer } from '../support/production-server';
import { listMarkers } from '../support/recaps/film-inspection';
import {
  downloadFilm,
  getRelativeTime,
  SMALL_FILM_VARIABLES,
  uploadMarkedPhoto,
  waitUntilReady,
} from '../support/recaps/recap-fixtures';
import { createServerEnvironment, type ServerEnvironment } from '../support/server-environment';
import { openTestSocket } from '../support/test-socket';

const STORAGES = [
  { name: 'disk', variables: {}, isAvailable: true },
  { name: 'S3', variables: s3Variables, isAvailable: hasS3Store },
];

async function countOutcomes(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return countBy(results, (result) =>
    result.status === 'fulfilled' ? 'accepted' : (result.reason as ApiResponseError).status,
  );
}

for (const { name, variables, isAvailable } of STORAGES) {
  describe.skipIf(!isAvailable)(`two APIs and two workers on ${name}`, () => {
    const capturedAt = getRelativeTime(-4);
    let environment: ServerEnvironment;
    let servers: [ProductionServer, ProductionServer, ...ProductionServer[]];

    beforeAll(async () => {
      environment = await createServerEnvironment();
      const startProcess = (role: string) =>
        startProductionServer({
          environment,
          // Small pools leave enough of PostgreSQL's connections to the other test files.
          variables: {
            ...variables,
            ...SMALL_FILM_VARIABLES,
            PROCESS_ROLE: role,
            DATABASE_POOL_SIZE: '4',
          },
        });
      servers = await Promise.all([
        startProcess('api'),
        startProcess('api'),
        startProcess('worker'),
        startProcess('worker'),
      ]);
    });

    afterAll(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await environment.remove();
    });

    /** `host` and `guest` use the first API, and `secondGuest` is the guest on the second. */
    async function createMembers() {
      const window = { startAt: getRelativeTime(-5), endAt: getRelativeTime(1) };
      const members = await createEventWithGuest(servers[0], window);
      return { ...members, secondGuest: connectUser(members.guest, servers[1]) };
    }

    test('an upload to one API is announced by the other, which serves its files', async () => {
      const { host, guest, secondGuest, event } = await createMembers();
      const socket = await openTestSocket(host, '/me/live');
      await socket.waitForFrame('ready');
      const content = await createJpeg();
      const item = await uploadMedia(secondGuest, event, { content, capturedAt });

      expect(await socket.waitForFrame('album.changed')).toMatchObject({ addedIds: [item.id] });
      expect(await downloadFile(guest, item.storagePath)).toEqual(content);
      expect(await fetch(new URL(item.thumbUrl, servers[0].url))).toMatchObject({ status: 200 });
    });

    test('a photo sent to both APIs at once is stored once', async () => {
      const { guest, secondGuest, event } = await createMembers();
      const options = { content: await createJpeg(), deviceAssetId: 'phone:1', capturedAt };
      const uploads = [guest, secondGuest].map((user) => uploadMedia(user, event, options));
      expect(await countOutcomes(uploads)).toEqual({ accepted: 1, 409: 1 });
    });

    test('an upload that began on one API resumes on the other', async () => {
      const { guest, secondGuest, event } = await createMembers();
      const content = await createJpeg();
      const uploadPath = await startUpload(guest, event, content.length, { capturedAt });
      await sendChunk(guest, uploadPath, 0, content.subarray(0, 1000));

      expect(await getUploadOffset(secondGuest, uploadPath)).toBe(1000);
      const headers = await sendChunk(secondGuest, uploadPath, 1000, content.subarray(1000));
      const item = await waitUntilProcessed(guest, headers.get(MEDIA_ID_HEADER) ?? '');
      expect(await downloadFile(guest, item.storagePath)).toEqual(content);
    });

    test('members on different APIs see the same chat in the same order', async () => {
      const { host, secondGuest, event } = await createMembers();
      const hostChat = await openChat(host, event);
      const guestChat = await openChat(secondGuest, event);
      await Promise.all(
        range(10).map((index) => (index % 2 ? hostChat : guestChat).sendMessage(`Text ${index}`)),
      );
      await hostChat.sendMessage('Last');

      const hostTexts = await hostChat.waitForText('Last');
      expect(hostTexts).toHaveLength(11);
      expect(await guestChat.waitForText('Last')).toEqual(hostTexts);
    });

    test('a rate limit counts the requests to both APIs', async () => {
      const { guest, secondGuest } = await createMembers();
      const requests = range(10).map((index) =>
        (index % 2 ? guest : secondGuest).callEndpoint(accountEndpoints.requestCode, {
          body: { email: guest.email, purpose: 'sign-in' },
        }),
      );
      expect(await countOutcomes(requests)).toEqual({ accepted: 6, 429: 4 });
    });

    test('a batch of photos raises one alert', async () => {
      const { host, guest, secondGuest, event } = await createMembers();
      const uploaders = [guest, secondGuest, guest, secondGuest];
      await Promise.all(uploaders.map((user) => uploadProcessedMedia(user, event, { capturedAt })));
      await expect.poll(() => listAlerts(host, 'new-media')).not.toEqual([]);

      // Photos that became visible after the alert wait for the next batch.
      const waitingItems = await queryDatabase(
        environment,
        `select from media_arrivals where event_id = '${event.id}'`,
      );
      expect(await listAlerts(host, 'new-media')).toMatchObject([
        { itemCount: uploaders.length - waitingItems.length },
      ]);
      expect(await fetchEvent(host, event)).toMatchObject({ mediaCount: uploaders.length });
    });

    test('an ended event gets one recap, which both APIs serve', async () => {
      const { host, guest, secondGuest, event } = await createMembers();
      await uploadMarkedPhoto(guest, event, 'red');
      await uploadMarkedPhoto(secondGuest, event, 'green');
      await updateEvent(host, event, { endAt: getRelativeTime(-3) });

      const recap = await waitUntilReady(guest, event);
      const [film, secondFilm] = await Promise.all([
        downloadFilm(guest, recap),
        downloadFilm(secondGuest, recap),
      ]);
      expect(await listMarkers(film)).toEqual(['red', 'green']);
      expect(secondFilm.equals(film)).toBe(true);
      expect(await listAlerts(guest, 'recap-ready')).toHaveLength(1);
    });
  });
}
