import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';

import { createPhoneNotifier } from '@/device/phone/notifier';
import type { Permission } from '@/device/system';

import { createStandInNotifier } from '../../dev/stand-ins/notifier';
import { createStandInPermissions } from '../../dev/stand-ins/permissions';
import { createPermissions, createPhoneStore } from '../../dev/stand-ins/phone-state';
import {
  nativeNotifications,
  resetNativeNotifications,
  tapNativeNotification,
} from '../support/phone/notifications';
import { Platform } from '../support/phone/react-native';

vi.mock('react-native', () => import('../support/phone/react-native'));
vi.mock('expo-notifications', () => import('../support/phone/notifications'));

const target = { screen: 'event', eventId: 'event-1' } as const;
const alert = { id: 'alert-1', title: 'Beach day', body: '3 new photos', target };
const reminder = { ...alert, id: 'reminder-1', scheduledAt: Date.now() + 3_600_000 };

function createAdapterSubject(platform: string, permission: Permission['status'] = 'granted') {
  Platform.OS = platform;
  resetNativeNotifications();
  nativeNotifications.permission = permission;
  return {
    notifier: createPhoneNotifier(),
    tapNotification: tapNativeNotification,
    countNotifications: () => ({
      delivered: nativeNotifications.delivered.size,
      scheduled: nativeNotifications.scheduled.size,
    }),
  };
}

function createStandInSubject(_name: string, permission: Permission['status'] = 'granted') {
  const store = createPhoneStore({ permissions: createPermissions(permission) });
  const notifier = createStandInNotifier(store, createStandInPermissions(store));
  return {
    notifier,
    tapNotification: notifier.tapNotification,
    countNotifications() {
      const delivered = notifier.listDelivered().length;
      return { delivered, scheduled: store.getState().notifications.length - delivered };
    },
  };
}

describe.each([
  ['ios', createAdapterSubject],
  ['android', createAdapterSubject],
  ['stand-in', createStandInSubject],
])('the %s notifier', (name, createSubject) => {
  test('reports an undetermined permission before the first prompt', async () => {
    const { notifier } = createSubject(name, 'undetermined');
    expect(await notifier.getPermission()).toEqual({ status: 'undetermined', canAskAgain: true });
  });

  test('obtains the permission on request', async () => {
    const { notifier } = createSubject(name, 'undetermined');
    expect((await notifier.requestPermission()).status).toBe('granted');
  });

  test('posts nothing without permission', async () => {
    const { notifier, countNotifications } = createSubject(name, 'denied');
    await notifier.postNotification(alert);
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 0 });
  });

  test('holds a notification until its time', async () => {
    const { notifier, countNotifications } = createSubject(name);
    await notifier.postNotification(reminder);
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 1 });
  });

  test('shows an overdue notification at once, in place of the scheduled one', async () => {
    const { notifier, countNotifications } = createSubject(name);
    await notifier.postNotification(reminder);
    await notifier.postNotification({ ...reminder, scheduledAt: Date.now() - 1 });
    expect(countNotifications()).toEqual({ delivered: 1, scheduled: 0 });
  });

  test('cancels only the named notification', async () => {
    const { notifier, countNotifications } = createSubject(name);
    await Promise.all([alert, reminder].map(notifier.postNotification));
    await notifier.cancelNotification(reminder.id);
    expect(countNotifications()).toEqual({ delivered: 1, scheduled: 0 });
  });

  test('clears delivered and scheduled notifications', async () => {
    const { notifier, countNotifications } = createSubject(name);
    await Promise.all([alert, reminder].map(notifier.postNotification));
    await notifier.clearNotifications();
    expect(countNotifications()).toEqual({ delivered: 0, scheduled: 0 });
  });

  test('reports the tap that launched the app', async () => {
    const { notifier, tapNotification } = createSubject(name);
    const listener = vi.fn();
    await notifier.postNotification(alert);
    tapNotification(alert.id);
    notifier.subscribeToTaps(listener);
    await waitForNextTurn();
    expect(listener).toHaveBeenCalledExactlyOnceWith(target);
  });

  test('does not repeat a tap to a later subscription', async () => {
    const { notifier, tapNotification } = createSubject(name);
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
