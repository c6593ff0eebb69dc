import { DAY_MS, HOUR_MS } from '@everyroll/contract/limits';
import { pendingUploadEndpoints } from '@everyroll/contract/pending-uploads';
import { describe, expect, test } from 'vitest';

import {
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  listStatuses,
  startUnfinishedTransfer,
} from '../../support/auto-send/fixtures';
import { getTestTime } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

async function createGuestWaitingForWifi() {
  const fixture = await createSendingGuest(server, { isWifiOnly: true });
  fixture.phone.setNetwork('cellular');
  const assetId = await fixture.phone.takePhoto();
  await fixture.phone.drainQueue();
  return { ...fixture, assetId };
}

describe('Wi-Fi only', () => {
  test('a drop to cellular stops the transfer and costs no attempt', async () => {
    const { phone } = await createSendingGuest(server, { isWifiOnly: true });
    const transfer = await startUnfinishedTransfer(phone);
    phone.setNetwork('cellular');
    expect(transfer.isAborted()).toBe(true);
    expect(await drainAndListStatuses(phone)).toEqual(['cellular']);
    expect(getEntry(phone, transfer.assetId).item.attempts).toBe(0);
  });

  test.each([
    { network: 'hotspot', status: 'metered' },
    { network: 'wifi-without-internet', status: 'no-internet' },
    { network: 'vpn', status: 'vpn' },
    { network: 'unknown', status: 'unknown-network' },
    { network: 'airplane', status: 'offline' },
    { network: 'ethernet', status: 'sent' },
  ] as const)('on $network an item is $status', async ({ network, status }) => {
    const { phone } = await createGuestWaitingForWifi();
    phone.setNetwork(network);
    expect(await drainAndListStatuses(phone)).toEqual([status]);
  });

  test('joining Wi-Fi starts the queue by itself', async () => {
    const { phone } = await createGuestWaitingForWifi();
    phone.setNetwork('wifi');
    await expect.poll(() => listStatuses(phone)).toEqual(['sent']);
  });

  test('the global setting holds an event that allows cellular', async () => {
    const { phone } = await createSendingGuest(server, { isWifiOnly: false });
    await phone.autoSend.updateSettings({ isWifiOnly: true });
    phone.setNetwork('cellular');
    await phone.takePhoto();
    expect(await drainAndListStatuses(phone)).toEqual(['cellular']);
  });

  test('"Send now" lifts it for the chosen items alone', async () => {
    const { phone, assetId } = await createGuestWaitingForWifi();
    await phone.autoSend.sendItemsNow([getEntry(phone, assetId).key]);
    await phone.takePhoto({ capturedAt: getTestTime('16:00') });
    expect(await drainAndListStatuses(phone)).toEqual(['sent', 'cellular']);
  });

  test('reaches the transfer adapter, except for an item that is sent now', async () => {
    const { phone, assetId } = await createGuestWaitingForWifi();
    await phone.takePhoto();

    await phone.autoSend.sendItemsNow([getEntry(phone, assetId).key]);
    await phone.drainQueue();
    phone.setNetwork('wifi');
    await phone.drainQueue();

    expect(phone.transfers.map(({ isWifiOnly }) => isWifiOnly)).toEqual([false, true]);
  });
});

describe('the pending count', () => {
  test('covers queued items, but not those that stay on the phone', async () => {
    const { phone, host, event } = await createGuestWaitingForWifi();
    const fetchCounts = () =>
      host.callEndpoint(pendingUploadEndpoints.getPendingUploads, { params: { id: event.id } });
    await phone.takePhoto({ origin: 'screenshot' });
    await phone.drainQueue();
    expect(await fetchCounts()).toEqual({ itemCount: 1, deviceCount: 1 });

    await phone.autoSend.pauseSending(event.id);
    await phone.drainQueue();
    expect(await fetchCounts()).toEqual({ itemCount: 0, deviceCount: 0 });
  });
});

describe('reminders', () => {
  test('come after the event and before the cut-off, and offer cellular', async () => {
    const { phone, event } = await createGuestWaitingForWifi();
    const endAt = Date.parse(event.endAt);
    const body = expect.stringContaining('mobile data');
    expect(phone.store.getState().notifications).toMatchObject([
      { scheduledAt: endAt + HOUR_MS, body, target: { screen: 'uploads' } },
      { scheduledAt: endAt + 6 * DAY_MS, body, title: 'Last day to add your photos to Beach day' },
    ]);
  });

  test('are cancelled once everything is sent', async () => {
    const { phone } = await createGuestWaitingForWifi();
    await phone.restartApp();
    phone.setNetwork('wifi');
    await phone.drainQueue();
    expect(phone.store.getState().notifications).toEqual([]);
  });

  async function createBackgroundedGuest() {
    const { phone } = await createSendingGuest(server);
    phone.store.setState({ isForeground: false });
    await phone.drainQueue();
    await phone.killApp();
    return phone;
  }

  test('reach a guest whose app has not run since they took their photos', async () => {
    const phone = await createBackgroundedGuest();
    await phone.takePhoto();
    phone.setTime(getTestTime('19:00'));
    expect(phone.device.notifier.listDelivered()).toMatchObject([
      { title: 'Did you take photos at Beach day?' },
    ]);
  });

  test('are cancelled by a background window that sends everything after the end', async () => {
    const phone = await createBackgroundedGuest();
    await phone.takePhoto();
    phone.setTime(getTestTime('18:30'));
    await phone.restartApp();
    await phone.drainQueue();
    expect(phone.store.getState().notifications).toEqual([]);
  });

  test('are delivered once', async () => {
    const { phone } = await createGuestWaitingForWifi();
    const { notifier } = phone.device;
    phone.setTime(getTestTime('20:00'));
    notifier.tapNotification(notifier.listDelivered()[0]?.id ?? '');
    await phone.restartApp();
    await phone.drainQueue();
    phone.advanceTime(DAY_MS);
    expect(notifier.listDelivered()).toEqual([]);
  });
});
