import { accountEndpoints } from '@everyroll/contract/accounts';
import { expect, test, vi } from 'vitest';

import { createFeedPushGateway } from '@/device/feed-push-gateway';
import type { AlertFeed } from '@/device/push-gateway';

import { createLocalPushGateway } from '../../dev/push/local-push-gateway';
import { createGuestPhone } from '../support/auto-send/fixtures';
import { uploadProcessedMedia } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const server = await startSuiteServer();

async function raiseAlertInBackground(gatewayName: 'shipped' | 'local') {
  const { phone, host, guest, event } = await createGuestPhone(server, {
    state: { isForeground: false },
  });
  const { device } = phone;
  const postNotification = vi.spyOn(device.notifier, 'postNotification');
  Object.assign(device, {
    createPushGateway: (feed: AlertFeed) =>
      gatewayName === 'local'
        ? createLocalPushGateway(device, device.notifier, feed)
        : createFeedPushGateway(device.notifier, feed),
  });
  await phone.restartApp();
  await uploadProcessedMedia(host, event);
  await server.runSweeps();
  return { phone, guest, postNotification };
}

test('the shipped gateway raises an alert in the next background window, and in no later one', async () => {
  const { phone, postNotification } = await raiseAlertInBackground('shipped');
  await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
  expect(postNotification).toHaveBeenCalledOnce();

  await phone.restartApp();
  await phone.getRuntime().runBackgroundWindow(new AbortController().signal);
  expect(postNotification).toHaveBeenCalledOnce();
});

test('no notification is raised once they are switched off in Settings', async () => {
  const { phone, postNotification } = await raiseAlertInBackground('shipped');
  await phone.getServices().alerts.setEnabled(false);

  await phone.restartApp();
  await phone.getRuntime().runBackgroundWindow(new AbortController().signal);

  expect(postNotification).not.toHaveBeenCalled();
});

test("registering stores the gateway's token on the account", async () => {
  const { phone, guest } = await raiseAlertInBackground('shipped');
  const { alerts, installationId } = phone.getServices();

  await alerts.registerDevice();

  await expect
    .poll(() => guest.callEndpoint(accountEndpoints.getAccount))
    .toMatchObject({ pushToken: `feed:${installationId}` });
});

test("the local gateway raises an alert on the backend's event alone", async () => {
  const { phone } = await raiseAlertInBackground('local');
  await expect
    .poll(phone.device.notifier.listDelivered)
    .toMatchObject([{ title: 'Beach day', target: { screen: 'event' } }]);
});
