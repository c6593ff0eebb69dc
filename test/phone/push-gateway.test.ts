import { expect, onTestFinished, test, vi } from 'vitest';

import type { LocalNotification } from '@/device/notifications';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startSocketServer } from '../support/phone/recording-server';

const alert: LocalNotification = {
  id: 'alert-1',
  title: 'Beach day',
  body: '3 new photos',
  target: { screen: 'event', eventId: 'event-1' },
};

function createFeed() {
  const listeners = new Set<(alert: LocalNotification) => Promise<void>>();
  return {
    installationId: 'installation-1',
    sessionToken: 'session-token',
    handleLiveUpdate() {},
    subscribe(listener: (alert: LocalNotification) => Promise<void>) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    announceAlert: () => Promise.all([...listeners].map((listener) => listener(alert))),
  };
}

describeContract('createPushGateway', (startPhone) => {
  test.each([
    ['undetermined', 'feed:installation-1'],
    ['denied', null],
  ] as const)('with the permission %s, registers as %s', async (status, expectedToken) => {
    const { createPushGateway, setPermission } = startPhone();
    setPermission('notifications', status);
    expect(await createPushGateway(createFeed()).register()).toBe(expectedToken);
  });

  test('raises a notification before it passes an alert to the handler', async () => {
    const { createPushGateway, countNotifications } = startPhone(await startSocketServer());
    const feed = createFeed();
    const handler = vi.fn(({ id }) => [id, countNotifications().delivered]);
    onTestFinished(createPushGateway(feed).onAlert(handler));
    await feed.announceAlert();
    expect(handler).toHaveReturnedWith([alert.id, 1]);
  });

  test('raises nothing after the subscription ends', async () => {
    const { createPushGateway, countNotifications } = startPhone(await startSocketServer());
    const feed = createFeed();
    const unsubscribe = createPushGateway(feed).onAlert(() => {});
    unsubscribe();
    await feed.announceAlert();
    expect(countNotifications().delivered).toBe(0);
  });
});
