import { accountEndpoints } from '@everyroll/contract/accounts';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { describe, expect, test } from 'vitest';

import { deleteAsset } from '../../../dev/stand-ins/library';
import {
  answerTransfersWith,
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  listStatuses,
  listStoredMedia,
  rejectOnAbort,
  startUnfinishedTransfer,
} from '../../support/auto-send/fixtures';
import { getTestTime } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';
import { waitUntil } from '../../support/wait-until';

const server = await startSuiteServer();

describe('interruptions', () => {
  test('after a background window ends and the app is killed, each item arrives once', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    await phone.killApp();
    for (let index = 0; index < 5; index++) await phone.takePhoto();
    phone.store.setState({ isForeground: false });
    await phone.restartApp();
    const backgroundWindow = new AbortController();
    phone.interceptTransfers(async (request, sendRequest) => {
      await sendRequest();
      backgroundWindow.abort();
      return rejectOnAbort(request);
    });
    await phone.getRuntime().runBackgroundWindow(backgroundWindow.signal);
    expect(phone.transfers).toHaveLength(3);

    phone.interceptTransfers(null);
    await phone.restartApp();
    await phone.drainQueue();
    expect(await listStoredMedia(guest, event)).toHaveLength(5);
    expect(phone.listEntries().map(({ group }) => group)).toEqual(Array(5).fill('sent'));
  });

  test('an asset that never yields its bytes times out, and the others go', async () => {
    const { phone } = await createSendingGuest(server);
    await phone.takePhoto({ isUnavailable: true });
    await phone.takePhoto({ capturedAt: getTestTime('16:00') });
    await expect.poll(() => listStatuses(phone)).toEqual(['ready', 'sent']);
    phone.advanceTime(2 * MINUTE_MS);
    expect(await drainAndListStatuses(phone)).toEqual(['backoff', 'sent']);
  });

  test('another account on the same phone sends nothing of the first queue', async () => {
    const { phone, host } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone);
    await phone.getRuntime().startSession(host.session);
    expect(transfer.isAborted()).toBe(true);
    expect(await drainAndListStatuses(phone)).toEqual([]);
    expect(phone.transfers).toHaveLength(1);
  });

  test('a 401 keeps the queue for the next sign-in', async () => {
    const { phone, guest } = await createSendingGuest(server);
    const { sessionStore, startSession } = phone.getRuntime();
    answerTransfersWith(phone, 401, { code: 'unauthorized', message: 'Please sign in.' });
    await phone.takePhoto({ capturedAt: getTestTime('15:30') });
    phone.setTime(getTestTime('16:00'));
    await waitUntil('the session ends', () => sessionStore.getState().status === 'signed-out');

    phone.interceptTransfers(null);
    const body = { email: guest.email, password: guest.password };
    await startSession(await guest.callEndpoint(accountEndpoints.logIn, { body }));
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test('a photo that is deleted from the library leaves the queue', async () => {
    const { phone } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone);
    deleteAsset(phone.store, transfer.assetId);
    expect(await drainAndListStatuses(phone)).toEqual([]);
  });
});

describe('order', () => {
  test('photos go before videos', async () => {
    const { phone } = await createSendingGuest(server);
    await phone.killApp();
    for (const kind of ['video', 'photo', 'photo', 'video', 'photo', 'photo'] as const) {
      await phone.takePhoto({ kind });
    }
    answerTransfersWith(phone, 409, { code: 'duplicate_media', message: 'Already sent.' });
    await phone.restartApp();
    await phone.drainQueue();
    const kinds = phone.transfers.map(({ fields }) => fields?.kind);
    expect(kinds).toEqual(['photo', 'photo', 'photo', 'photo', 'video', 'video']);
  });

  test('long videos never hold up a new photo', async () => {
    const { phone } = await createSendingGuest(server);
    phone.interceptTransfers((request, sendRequest) =>
      request.fields?.kind === 'video' ? rejectOnAbort(request) : sendRequest(),
    );
    for (let index = 0; index < 3; index++) await phone.takePhoto({ kind: 'video' });
    await phone.takePhoto({ capturedAt: getTestTime('16:00') });
    await expect.poll(() => listStatuses(phone)).toEqual(['ready', 'ready', 'ready', 'sent']);
  });
});

describe('failures', () => {
  test.each([
    { status: 408, body: { code: 'timeout', message: 'Too slow.' } },
    { status: 429, body: { code: 'rate_limited', message: 'Too fast.' } },
    { status: 507, body: { code: 'storage_full', message: 'No space.' } },
    { status: 200, body: '<html>Sign in to this network</html>' },
    { status: 409, body: '<html>Conflict at the proxy</html>' },
  ])('HTTP $status with $body backs off', async ({ status, body }) => {
    const { phone } = await createSendingGuest(server);
    answerTransfersWith(phone, status, body);
    await phone.takePhoto();
    expect(await drainAndListStatuses(phone)).toEqual(['backoff']);
  });

  test('a transfer that stalls times out and backs off', async () => {
    const { phone } = await createSendingGuest(server);
    await startUnfinishedTransfer(phone);

    phone.advanceTime(2 * MINUTE_MS);

    expect(await drainAndListStatuses(phone)).toEqual(['backoff']);
  });

  async function exhaustAttempts() {
    const { phone } = await createSendingGuest(server);
    answerTransfersWith(phone, 502, 'Bad gateway');
    const assetId = await phone.takePhoto();
    const delayMinutes = [];
    while ((await drainAndListStatuses(phone))[0] === 'backoff') {
      const retryAt = Number(getEntry(phone, assetId).item.retryAt);
      delayMinutes.push(Math.ceil((retryAt - phone.device.clock.getTime()) / MINUTE_MS));
      phone.setTime(retryAt);
    }
    phone.interceptTransfers(null);
    return { phone, delayMinutes };
  }

  test('the delay doubles from 1 to 30 minutes, and the eighth attempt fails the item', async () => {
    const { phone, delayMinutes } = await exhaustAttempts();
    expect(delayMinutes).toEqual([1, 2, 4, 8, 16, 30, 30]);
    expect(phone.transfers).toHaveLength(8);
    expect(listStatuses(phone)).toEqual(['failed']);
  });

  test('an item that ran out of attempts gets a fresh cycle when the app opens', async () => {
    const { phone } = await exhaustAttempts();
    await phone.restartApp();
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test('the end of a backoff starts the next attempt by itself', async () => {
    const { phone } = await createSendingGuest(server);
    answerTransfersWith(phone, 502, 'Bad gateway');
    await phone.takePhoto();
    await phone.drainQueue();
    phone.interceptTransfers(null);
    phone.advanceTime(MINUTE_MS);
    await expect.poll(() => listStatuses(phone)).toEqual(['sent']);
  });

  test("a refused file keeps the server's reason and is sent again only on Retry", async () => {
    const { phone } = await createSendingGuest(server);
    const assetId = await phone.takePhoto({ content: Buffer.from('This is not a photo.') });
    await phone.drainQueue();
    await phone.restartApp();
    await phone.drainQueue();
    const { key, item } = getEntry(phone, assetId);
    expect(item.failure).toEqual({ kind: 'refused', message: expect.stringContaining('photo') });
    expect(phone.transfers).toHaveLength(1);

    await phone.autoSend.retryItems([key]);
    await phone.drainQueue();
    expect(phone.transfers).toHaveLength(2);
  });
});
