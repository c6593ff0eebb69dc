// A double of expo-notifications on Android 13 and on iOS. It has no push token functions.
import type { NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { addNativeListener, createNativeState } from './native-state';

type Response = { notification: { request: NotificationRequestInput } };

export const nativeNotifications = createNativeState(() => ({
  permission: 'granted' as 'granted' | 'denied' | 'undetermined',
  channelIds: new Set<string>(),
  scheduled: new Map<string | undefined, NotificationRequestInput>(),
  delivered: new Map<string | undefined, NotificationRequestInput>(),
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),
}));

export function tapNativeNotification(identifier: string) {
  const request = nativeNotifications.delivered.get(identifier);
  if (!request) throw new Error(`No delivered notification has identifier ${identifier}`);
  const response = { notification: { request } };
  nativeNotifications.lastResponse = response;
  for (const listener of nativeNotifications.listeners) listener(response);
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export function setNotificationHandler() {}

export async function setNotificationChannelAsync(channelId: string) {
  nativeNotifications.channelIds.add(channelId);
}

export async function getPermissionsAsync() {
  const { permission } = nativeNotifications;
  const isDisabled = Platform.OS === 'android' && permission !== 'granted';
  return { status: isDisabled ? 'denied' : permission, canAskAgain: permission !== 'denied' };
}

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || nativeNotifications.channelIds.size > 0;
  if (canPrompt && nativeNotifications.permission === 'undetermined') {
    nativeNotifications.permission = 'granted';
  }
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  const date = request.trigger && 'date' in request.trigger ? Number(request.trigger.date) : null;
  if (date !== null && date <= Date.now()) throw new Error('time interval must be greater than 0');
  nativeNotifications[date === null ? 'delivered' : 'scheduled'].set(request.identifier, request);
}

export function addNotificationResponseReceivedListener(listener: (response: Response) => void) {
  return addNativeListener(nativeNotifications.listeners, listener);
}

export function clearLastNotificationResponse() {
  nativeNotifications.lastResponse = null;
}

export const getLastNotificationResponse = () => nativeNotifications.lastResponse;
export const cancelScheduledNotificationAsync = async (id: string) =>
  nativeNotifications.scheduled.delete(id);
export const dismissNotificationAsync = async (id: string) =>
  nativeNotifications.delivered.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
  nativeNotifications.scheduled.clear();
export const dismissAllNotificationsAsync = async () => nativeNotifications.delivered.clear();
