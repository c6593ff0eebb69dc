import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';

const target = { screen: 'event', eventId: 'event-1' } as const;
const alert = { id: 'alert-1', title: 'Beach day', body: '3 new photos', target };
const reminder = { ...alert, id: 'reminder-1', scheduledAt: Date.now() + 3_600_000 };

describeContract('notifier', (startPhone) => {
  test('reports an undetermined permission before the first prompt', async () => {
    const { notifier, setPermission } = startPhone();
    setPermission('notifications', 'undetermined');
    expect(await notifier.getPermission()).toEqual({ status: 'undetermined', canAskAgain: true });
  });

  test('obtains the permission on request', async () => {
    const { notifier, setPermission } = startPhone();
    setPermission('notifications', 'undetermined');
    expect((await notifier.requestPermission()).status).toBe('granted');
  });

  test('posts nothing without permission', async () => {
    const { notifier, countNotifications, setPermission } = startPhone();
    setPermission('notifications', 'denied');
    await notifier.postNotification(alert);
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 0 });
  });

  test('holds a notification until its time', async () => {
    const { notifier, countNotifications } = startPhone();
    await notifier.postNotification(reminder);
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 1 });
  });

  test('shows an overdue notification at once, in place of the scheduled one', async () => {
    const { notifier, countNotifications } = startPhone();
    await notifier.postNotification(reminder);
    await notifier.postNotification({ ...reminder, scheduledAt: Date.now() - 1 });
    expect(countNotifications()).toEqual({ delivered: 1, scheduled: 0 });
  });

  test('cancels only the named notification', async () => {
    const { notifier, countNotifications } = startPhone();
    await Promise.all([alert, reminder].map(notifier.postNotification));
    await notifier.cancelNotification(reminder.id);
    expect(countNotifications()).toEqual({ delivered: 1, scheduled: 0 });
  });

  test('clears delivered and scheduled notifications', async () => {
    const { notifier, countNotifications } = startPhone();
    await Promise.all([alert, reminder].map(notifier.postNotification));
    await notifier.clearNotifications();
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 0 });
  });

  test('reports the tap that launched the app', async () => {
    const { notifier, tapNotification } = startPhone();
    const listener = vi.fn();
    await notifier.postNotification(alert);
    tapNotification(alert.id);
    notifier.subscribeToTaps(listener);
    await waitForNextTurn();
    expect(listener).toHaveBeenCalledExactlyOnceWith(target);
  });

  test('does not repeat a tap to a later subscription', async () => {
    const { notifier, tapNotification } = startPhone();
    const listener = vi.fn();
    const unsubscribe = notifier.subscribeToTaps(listener);
    await notifier.postNotification(alert);
    tapNotification(alert.id);
    unsubscribe();
    notifier.subscribeToTaps(listener);
    await waitForNextTurn();
    expect(listener).toHaveBeenCalledExactlyOnceWith(target);
  });
});
