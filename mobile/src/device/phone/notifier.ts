import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTarget, Notifier } from '@/device/notifications';
import type { Permission } from '@/device/system';
import { i18n } from '@/i18n/i18n';

import { toPermission } from './expo-results';

const CHANNEL_ID = 'alerts';
/** iOS refuses a trigger whose time has passed by the time that it is scheduled. */
const MIN_SCHEDULE_DELAY_MS = 2000;

/** Android drops a notification without a channel, and asks for permission only once one exists. */
async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device:notificationChannel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function createTrigger(scheduledAt = 0): Notifications.NotificationTriggerInput {
  if (scheduledAt < Date.now() + MIN_SCHEDULE_DELAY_MS) return { channelId: CHANNEL_ID };
  const type = Notifications.SchedulableTriggerInputTypes.DATE;
  return { type, date: scheduledAt, channelId: CHANNEL_ID };
}

async function getPermission(): Promise<Permission> {
  const { status, canAskAgain } = toPermission(await Notifications.getPermissionsAsync());
  // Android reports `denied` before it has ever asked.
  return { status: status === 'denied' && canAskAgain ? 'undetermined' : status, canAskAgain };
}

function subscribeToTaps(listener: (target: NotificationTarget) => void) {
  let isSubscribed = true;

  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response || !isSubscribed) return;
    // The library would otherwise report this tap to the next subscriber as well.
    Notifications.clearLastNotificationResponse();
    const target = response.notification.request.content.data?.target;
    if (target) listener(target as NotificationTarget);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  queueMicrotask(() => handleResponse(Notifications.getLastNotificationResponse()));
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}

/** Never request a push token here: that would register the phone with Apple, Google or Expo. */
export function createPhoneNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    async postNotification({ id, title, body, target, scheduledAt }) {
      if ((await getPermission()).status !== 'granted') return;
      await createChannel();
      // On Android, an immediate notification does not replace a scheduled one.
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { target } },
        trigger: createTrigger(scheduledAt),
      });
    },
    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}
