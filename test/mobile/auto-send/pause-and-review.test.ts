import { eventEndpoints } from '@everyroll/contract/events';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { describe, expect, test } from 'vitest';

import { setPermission } from '../../../dev/stand-ins/permissions';
import {
  createGuestPhone,
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  rejectOnAbort,
  startUnfinishedTransfer,
} from '../../support/auto-send/fixtures';
import { getTestTime } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

describe('pause', () => {
  test('stops a transfer at once, and resuming sends the item', async () => {
    const { phone, event } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone);
    void phone.autoSend.pauseSending(event.id);
    expect(transfer.isAborted()).toBe(true);
    expect(await drainAndListStatuses(phone)).toEqual(['paused']);

    await phone.autoSend.resumeSending(event.id);
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test('made offline survives a kill and then reaches the membership', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    phone.setNetwork('airplane');
    await phone.autoSend.pauseSending(event.id);
    await phone.takePhoto();
    await phone.restartApp();
    phone.setNetwork('wifi');

    expect(await drainAndListStatuses(phone)).toEqual(['paused']);
    const params = { id: event.id };
    const { membership } = await guest.callEndpoint(eventEndpoints.getEvent, { params });
    expect(membership).toMatchObject({ paused: true, lastScanAt: expect.any(String) });
  });

  test.each(['event', 'global'])('holds after only the %s pause has ended', async (scope) => {
    const { phone, event } = await createSendingGuest(server);
    await phone.autoSend.pauseSending(null);
    await phone.autoSend.pauseSending(event.id);
    await phone.takePhoto();
    await phone.autoSend.resumeSending(scope === 'event' ? event.id : null);
    expect(await drainAndListStatuses(phone)).toEqual(['paused']);
  });

  test('kept private also covers an item of that time that surfaces later', async () => {
    const { phone, event } = await createSendingGuest(server);
    await phone.autoSend.pauseSending(event.id);
    await phone.takePhoto({ capturedAt: getTestTime('15:10') });
    phone.setTime(getTestTime('15:30'));
    await phone.autoSend.resumeSending(event.id, { keepsPrivate: true });
    await phone.takePhoto({ capturedAt: getTestTime('15:20') });
    await phone.takePhoto({ capturedAt: getTestTime('15:40') });
    expect(await drainAndListStatuses(phone)).toEqual(['private', 'private', 'sent']);
  });

  test('that comes after the last byte leaves the item listed as sent', async () => {
    const { phone, event } = await createSendingGuest(server);
    phone.interceptTransfers(async (request, sendRequest) => {
      await sendRequest();
      await phone.autoSend.pauseSending(event.id);
      return rejectOnAbort(request);
    });
    await phone.takePhoto();
    await phone.drainQueue();
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });
});

describe('review', () => {
  async function createLateGuest() {
    const { phone, event } = await createGuestPhone(server);
    await phone.takePhoto({ capturedAt: getTestTime('14:10') });
    await phone.takePhoto({ capturedAt: getTestTime('14:20') });
    await phone.giveConsent(event);
    return {
      phone,
      event,
      keys: phone
        .listEntries()
        .map(({ key }) => key)
        .reverse(),
    };
  }

  test('a late join sends only the earlier items that the member approves', async () => {
    const { phone, event, keys } = await createLateGuest();
    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed', 'unreviewed']);

    const decision = { approvedKeys: keys.slice(0, 1), excludedKeys: keys.slice(1) };
    await phone.autoSend.submitReview(event.id, decision);
    expect(await drainAndListStatuses(phone)).toEqual(['sent', 'private']);
  });

  test('a pending review does not hold up a new photo', async () => {
    const { phone } = await createLateGuest();
    await phone.takePhoto();
    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed', 'unreviewed', 'sent']);
  });

  test('an earlier item that surfaces after the review gets its own', async () => {
    const { phone, event, keys } = await createLateGuest();
    await phone.autoSend.submitReview(event.id, { approvedKeys: keys, excludedKeys: [] });
    await phone.takePhoto({ capturedAt: getTestTime('14:30') });
    expect(await drainAndListStatuses(phone)).toEqual(['sent', 'sent', 'unreviewed']);
  });

  test('time that was kept private stays private after a new answer', async () => {
    const { phone, event, keys } = await createLateGuest();
    await phone.autoSend.submitReview(event.id, { approvedKeys: [], excludedKeys: keys });
    await phone.giveConsent(event);
    await phone.takePhoto({ capturedAt: getTestTime('14:30') });
    expect(await drainAndListStatuses(phone)).toEqual(['private', 'private', 'private']);
  });

  test('switching auto-send back on reviews what was taken while it was off', async () => {
    const { phone, event } = await createSendingGuest(server);
    await phone.autoSend.disableAutoSend(event.id);
    await phone.takePhoto();
    phone.advanceTime(MINUTE_MS);
    await phone.giveConsent(event);
    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed']);
  });

  test.each(['signed-out', 'session-expired'] as const)(
    'signing in reviews what was taken since the session ended as %s',
    async (reason) => {
      const { phone, guest } = await createSendingGuest(server);
      await phone.getRuntime().endSession(reason);
      await phone.takePhoto();
      phone.advanceTime(MINUTE_MS);
      await phone.getRuntime().startSession(guest.session);
      expect(await drainAndListStatuses(phone)).toEqual(['unreviewed']);
    },
  );

  test.each(['denied', 'limited'] as const)(
    'access that widens from %s reviews what it reveals',
    async (status) => {
      const { phone, event } = await createGuestPhone(server);
      setPermission(phone.store, 'library', status);
      await phone.giveConsent(event);
      await phone.takePhoto();
      expect(await drainAndListStatuses(phone)).toEqual([]);

      phone.advanceTime(MINUTE_MS);
      setPermission(phone.store, 'library', 'granted');
      expect(await drainAndListStatuses(phone)).toEqual(['unreviewed']);
    },
  );

  test('limited access sends the selected assets only', async () => {
    const { phone, event } = await createGuestPhone(server);
    setPermission(phone.store, 'library', 'limited');
    await phone.giveConsent(event);
    await phone.takePhoto({ isSelected: true });
    await phone.takePhoto({ isSelected: false });
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test('an item whose record is damaged is reviewed again instead of being sent', async () => {
    const { phone } = await createSendingGuest(server);
    const { assetId } = await startUnfinishedTransfer(phone);
    await phone.autoSend.scanLibrary();
    await phone.autoSend.keepItemsPrivate([getEntry(phone, assetId).key]);
    await phone.killApp();
    const { storage } = phone.device;
    for (const key of await storage.listKeys('')) {
      if (key.endsWith(`:${assetId}`)) await storage.setItem(key, '{"version":');
    }
    phone.advanceTime(MINUTE_MS);
    await phone.restartApp();
    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed']);
  });
});
