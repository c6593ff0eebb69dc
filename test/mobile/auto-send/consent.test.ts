import { DAY_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { membershipEndpoints } from '@everyroll/contract/memberships';
import { noop } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { hasUnansweredTime } from '@/services/auto-send/consent/consent-state';
import { toKnownEvent } from '@/services/auto-send/storage/known-events';

import { createMemorySecretStore } from '../../../dev/stand-ins/storage';
import {
  createGuestPhone,
  createSendingGuest,
  drainAndListStatuses,
  editWindow,
  listStatuses,
  listStoredMedia,
  startUnfinishedTransfer,
} from '../../support/auto-send/fixtures';
import { createEvent, getTestTime, joinEvent } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

describe('the consented range', () => {
  test('a new photo is sent on the library change alone', async () => {
    const { phone } = await createSendingGuest(server);
    await phone.takePhoto();
    await expect.poll(() => phone.listEntries()[0]?.status).toBe('visible');
  });

  test('a guest who joined before the start and opens the app after the end needs no tap', async () => {
    const { phone, event } = await createGuestPhone(server, { time: getTestTime('13:00') });
    await phone.giveConsent(event);
    await phone.killApp();
    await phone.takePhoto({ capturedAt: getTestTime('15:00') });
    await phone.takePhoto({ capturedAt: getTestTime('19:00') });
    phone.setTime(getTestTime('19:30'));
    await phone.restartApp();
    await expect.poll(() => listStatuses(phone)).toEqual(['sent']);
  });

  test('a photo whose library change went unreported is sent when the app resumes', async () => {
    const { phone } = await createSendingGuest(server);
    phone.store.setState({ isForeground: false });
    vi.spyOn(phone.device.library, 'subscribe').mockReturnValue(noop);
    await phone.restartApp();
    await phone.takePhoto();

    phone.store.setState({ isForeground: true });

    await expect.poll(() => listStatuses(phone)).toEqual(['sent']);
  });

  test('the window includes its start and excludes its end', async () => {
    const { phone, guest, event } = await createGuestPhone(server, { time: getTestTime('13:00') });
    await phone.giveConsent(event);
    for (const time of ['13:59:59.999', '14:00', '17:59:59.999', '18:00']) {
      await phone.takePhoto({ capturedAt: getTestTime(time) });
    }
    await phone.drainQueue();

    const captureTimes = (await listStoredMedia(guest, event)).map((item) => item.capturedAt);
    expect(captureTimes.sort()).toEqual([getTestTime('14:00'), getTestTime('17:59:59.999')]);
    expect(phone.transfers).toHaveLength(2);
  });

  test('a listed asset without a capture time is skipped', async () => {
    const { phone } = await createSendingGuest(server);
    const { listAssets } = phone.device.library;
    vi.spyOn(phone.device.library, 'listAssets').mockImplementation(async (query) => {
      const page = await listAssets(query);
      return { ...page, assets: page.assets.map((asset) => ({ ...asset, creationTime: null })) };
    });

    await phone.takePhoto();

    expect(await drainAndListStatuses(phone)).toEqual([]);
  });

  test('a backup that is restored to a new phone brings no consent', async () => {
    const { phone, guest } = await createSendingGuest(server);
    await phone.killApp();
    Object.assign(phone.device, { secrets: createMemorySecretStore() });
    await phone.restartApp();
    await phone.getRuntime().startSession(guest.session);

    await phone.takePhoto();

    expect(await drainAndListStatuses(phone)).toEqual([]);
  });

  test('an installation that has not answered sends nothing, whatever the membership says', async () => {
    const { phone } = await createGuestPhone(server);
    await phone.takePhoto();
    expect(await drainAndListStatuses(phone)).toEqual([]);
  });

  test("neither a wider window nor a wider range on the server widens the phone's", async () => {
    const { phone, host, guest, event } = await createSendingGuest(server);
    const { startAt, endAt } = await editWindow(host, event, '10:00', '22:00');
    await guest.callEndpoint(membershipEndpoints.updateConsent, {
      params: { id: event.id },
      body: { startAt, endAt },
    });
    await phone.takePhoto({ capturedAt: getTestTime('11:00') });
    await phone.takePhoto({ capturedAt: getTestTime('19:00') });
    expect(await drainAndListStatuses(phone)).toEqual([]);
  });

  test('accepting added time sends its future, and puts its past under review', async () => {
    const { phone, host, event } = await createSendingGuest(server);
    phone.setTime(getTestTime('19:00'));
    await phone.takePhoto({ capturedAt: getTestTime('18:30') });
    await phone.autoSend.acceptWindow(await editWindow(host, event, '14:00', '22:00'));
    await phone.takePhoto({ capturedAt: getTestTime('19:30') });
    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed', 'sent']);
  });

  test('declined time is not offered again, but time added after it is', async () => {
    const { phone, host, event } = await createSendingGuest(server);
    const declinedEvent = await editWindow(host, event, '14:00', '20:00');
    const widerEvent = await editWindow(host, event, '14:00', '22:00');

    await phone.autoSend.declineWindow(declinedEvent);

    const consent = phone.autoSend.consentStore.getState().events[event.id];
    expect(consent && hasUnansweredTime(consent, toKnownEvent(declinedEvent))).toBe(false);
    expect(consent && hasUnansweredTime(consent, toKnownEvent(widerEvent))).toBe(true);
  });

  test('a window that was narrowed while the phone was offline is applied before sending', async () => {
    const { phone, host, event } = await createSendingGuest(server);
    phone.setNetwork('airplane');
    await phone.takePhoto({ capturedAt: getTestTime('17:00') });
    await editWindow(host, event, '14:00', '16:00');
    phone.setNetwork('wifi');
    expect(await drainAndListStatuses(phone)).toEqual(['outside_window']);
    expect(phone.transfers).toEqual([]);
  });

  test.each([
    { offsetMs: -MINUTE_MS, status: 'sent' },
    { offsetMs: 0, status: 'uploads_closed' },
  ])(
    '$offsetMs ms from the seven-day cut-off, an item is $status',
    async ({ offsetMs, status }) => {
      const { phone, event } = await createSendingGuest(server);
      phone.setNetwork('airplane');
      await phone.takePhoto();
      await phone.drainQueue();
      phone.setTime(Date.parse(event.endAt) + 7 * DAY_MS + offsetMs);
      phone.setNetwork('wifi');
      expect(await drainAndListStatuses(phone)).toEqual([status]);
    },
  );

  test('joining again needs a new answer', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    await guest.callEndpoint(membershipEndpoints.leaveEvent, { params: { id: event.id } });
    await joinEvent(guest, event);
    await phone.drainQueue();
    await phone.takePhoto();
    expect(await drainAndListStatuses(phone)).toEqual([]);
  });

  test.each([
    { overlapChoice: 'both', counts: [1, 1] },
    { overlapChoice: 'this', counts: [0, 1] },
    { overlapChoice: 'other', counts: [1, 0] },
  ] as const)(
    'hours shared by two events go to: $overlapChoice',
    async ({ overlapChoice, counts }) => {
      const { phone, host, guest, event } = await createSendingGuest(server);
      const party = await createEvent(host, { title: 'Party', startAt: getTestTime('16:00') });
      await joinEvent(guest, party);
      await phone.giveConsent(party, { overlapChoice });
      await phone.takePhoto({ capturedAt: getTestTime('17:00') });
      await phone.drainQueue();

      const albums = await Promise.all(
        [event, party].map((album) => listStoredMedia(guest, album)),
      );
      expect(albums.map((items) => items.length)).toEqual(counts);
    },
  );
});

describe('a transfer under way stops', () => {
  test('when auto-send is switched off', async () => {
    const { phone, event } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone);
    await phone.autoSend.disableAutoSend(event.id);
    expect(transfer.isAborted()).toBe(true);
    expect(listStatuses(phone)).toEqual(['auto-send-off']);
  });

  test('when the host narrows the window', async () => {
    const { phone, host, event } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone, { capturedAt: getTestTime('17:00') });
    await editWindow(host, event, '14:00', '16:00');
    await expect.poll(transfer.isAborted).toBe(true);
  });

  test('when the member is removed', async () => {
    const { phone, host, guest, event } = await createSendingGuest(server);
    const transfer = await startUnfinishedTransfer(phone);
    await host.callEndpoint(membershipEndpoints.removeMember, {
      params: { id: event.id, userId: guest.id },
    });
    await expect.poll(transfer.isAborted).toBe(true);
    expect(await drainAndListStatuses(phone)).toEqual(['not-member']);
  });
});
