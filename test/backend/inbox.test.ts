import type { Event } from '@everyroll/contract/events';
import { inboxEndpoints, type ReviewDecision } from '@everyroll/contract/inbox';
import type { Media } from '@everyroll/contract/media';
import { beforeEach, describe, expect, test } from 'vitest';

import { listAlerts } from '../support/alerts/alert-feed';
import { postMessage } from '../support/chat/chat-client';
import { fetchMedia } from '../support/events/requests';
import { createEventWithGuest, uploadProcessedMedia, type TestUser } from '../support/fixtures';
import { deleteMedia } from '../support/media/requests';
import { startSuiteServer } from '../support/suite-server';
import { openLiveSocket } from '../support/test-socket';

const server = await startSuiteServer();
let host: TestUser, guest: TestUser, event: Event, item: Media;

beforeEach(async () => {
  ({ host, guest, event } = await createEventWithGuest(server));
});

const getInbox = () => host.callEndpoint(inboxEndpoints.getInbox, { params: { id: event.id } });

describe('review of a blocked item', () => {
  beforeEach(async () => {
    server.moderator.verdict = 'blocked';
    item = await uploadProcessedMedia(guest, event);
  });

  const requestReview = () =>
    guest.callEndpoint(inboxEndpoints.requestReview, { params: { id: item.id } });
  const decideReview = (user: TestUser, decision: ReviewDecision) =>
    user.callEndpoint(inboxEndpoints.decideReview, { params: { id: item.id }, body: { decision } });

  test('before a request, the host learns only a count', async () => {
    expect(await getInbox()).toMatchObject({ heldCount: 1, reviews: [] });
    expect((await host.fetchPath(item.thumbPath)).status).toBe(404);
  });

  test('before a request, the host cannot allow it', async () => {
    await expect(decideReview(host, 'allowed')).rejects.toMatchObject({ status: 404 });
  });

  test('a request lets the host see it', async () => {
    await requestReview();

    expect((await getInbox()).reviews).toMatchObject([{ id: item.id }]);
    expect((await host.fetchPath(item.thumbPath)).status).toBe(200);
  });

  test('its uploader cannot allow it', async () => {
    await requestReview();

    await expect(decideReview(guest, 'allowed')).rejects.toMatchObject({ status: 403 });
  });

  test('allowing makes it visible', async () => {
    await requestReview();

    await decideReview(host, 'allowed');

    expect(await fetchMedia(host, item)).toMatchObject({ state: 'visible', moderation: 'ok' });
  });

  test("deleting it updates the hosts' inbox", async () => {
    await requestReview();
    const socket = await openLiveSocket(host);

    await deleteMedia(guest, item);

    expect(await socket.waitForFrame('resource.changed')).toMatchObject({ resource: 'inbox' });
  });

  test('a rejection is final', async () => {
    await requestReview();
    await decideReview(host, 'rejected');

    await requestReview();

    expect(await fetchMedia(guest, item)).toMatchObject({ state: 'hidden', review: 'rejected' });
  });

  test('its uploader is told the decision', async () => {
    await requestReview();

    await decideReview(host, 'rejected');

    expect(await listAlerts(guest, 'review-rejected')).toHaveLength(1);
  });
});

describe('reports', () => {
  const reportItem = () =>
    guest.callEndpoint(inboxEndpoints.reportMedia, {
      params: { id: item.id },
      body: { reason: 'shows-me', note: 'Eyes closed' },
    });

  beforeEach(async () => {
    item = await uploadProcessedMedia(host, event);
    await reportItem();
  });

  test('a removal request shows who asked and why', async () => {
    expect((await getInbox()).mediaReports).toMatchObject([
      { reason: 'shows-me', note: 'Eyes closed', reporterName: 'Gil Guest', item: { id: item.id } },
    ]);
  });

  test('reporting twice alerts the hosts once', async () => {
    await reportItem();

    expect(await listAlerts(host, 'report-received')).toHaveLength(1);
  });

  test('dismissing closes the report', async () => {
    const reportId = (await getInbox()).mediaReports[0]?.id ?? '';

    await host.callEndpoint(inboxEndpoints.dismissReport, { params: { id: event.id, reportId } });

    expect((await getInbox()).mediaReports).toEqual([]);
  });

  test('deleting the item closes the report', async () => {
    await deleteMedia(host, item);

    expect((await getInbox()).mediaReports).toEqual([]);
  });

  test('a reported message appears with its text', async () => {
    const messageId = await postMessage(host, event, 'Rude');

    await guest.callEndpoint(inboxEndpoints.reportMessage, {
      params: { id: event.id, messageId },
      body: {},
    });

    expect((await getInbox()).messageReports).toMatchObject([{ message: { text: 'Rude' } }]);
  });
});
