import { DAY_MS, HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { getUploadDeadline } from '@everyroll/contract/rules/event-window';
import { groupBy, isEqual, omit } from 'es-toolkit';
import { z } from 'zod';

import type { LocalNotification, Notifier } from '@/device/notifications';
import { i18n } from '@/i18n/i18n';
import { openPersistedStore } from '@/services/versioned-storage';

import { getAutoSendRange } from './consent/consent-state';
import type { AutoSendContext } from './context';
import { isQueuedEntry, type QueueEntry } from './queue/queue-entries';
import type { KnownEvent } from './storage/known-events';

/** Gives the queue time to send items that are found after their reminder was due. */
const MIN_LEAD_TIME_MS = 15 * MINUTE_MS;

const scheduleSchema = z.record(
  z.string(),
  z.object({ dueAt: z.number(), scheduledAt: z.number() }),
);

type ReminderKind = 'ended' | 'closing';
type Reminder = LocalNotification & { dueAt: number };

function isUnsent(entry: QueueEntry): boolean {
  return isQueuedEntry(entry) || ['failed', 'paused', 'unreviewed'].includes(entry.status);
}

/** The system may not run a backgrounded app again, so items can be captured that it never sees. */
function canMissItems({ device, getConditions }: AutoSendContext, event: KnownEvent): boolean {
  const { consentState, now } = getConditions();
  if (device.lifecycle.isForeground() || consentState.libraryAccess !== 'full') return false;
  const range = getAutoSendRange(consentState, event);
  return range !== null && now < range.endAt;
}

function getReminderText(kind: ReminderKind, { title }: KnownEvent, unsentEntries: QueueEntry[]) {
  if (unsentEntries.length === 0) {
    return {
      title: i18n.t('uploads:reminder.unscannedTitle', { title }),
      body: i18n.t('uploads:reminder.unscannedBody'),
    };
  }
  const isWaitingForWifi = unsentEntries.some(({ group }) => group === 'wifi');
  return {
    title: i18n.t(`uploads:reminder.${kind}`, { title }),
    body: i18n.t(isWaitingForWifi ? 'uploads:reminder.wifiBody' : 'uploads:reminder.body'),
  };
}

function listReminders(event: KnownEvent, unsentEntries: QueueEntry[], now: number): Reminder[] {
  const deadline = getUploadDeadline(event);
  const periods = [
    { kind: 'ended', dueAt: event.endAt + HOUR_MS, expiresAt: deadline - DAY_MS },
    { kind: 'closing', dueAt: deadline - DAY_MS, expiresAt: deadline },
  ] as const;
  return periods
    .filter(({ expiresAt }) => now + MIN_LEAD_TIME_MS < expiresAt)
    .map(({ kind, dueAt }) => ({
      ...getReminderText(kind, event, unsentEntries),
      id: `unsent-${kind}-${event.id}`,
      dueAt,
      target: { screen: 'uploads', eventId: event.id },
    }));
}

/** Keeps two notifications scheduled while an event may have unsent items. Each is delivered once. */
export async function openReminders(context: AutoSendContext) {
  const { device, eventStore, storage, stopSignal } = context;
  const scheduleStore = await openPersistedStore(storage, 'reminders', scheduleSchema, {});
  // Not persisted, because signing out cancels the scheduled notifications.
  const postedReminders = new Map<string, Reminder>();

  async function postReminder(notifier: Notifier, reminder: Reminder, now: number) {
    const { dueAt, ...notification } = reminder;
    const schedule = scheduleStore.getState()[reminder.id];
    const scheduledAt =
      schedule?.dueAt === dueAt ? schedule.scheduledAt : Math.max(dueAt, now + MIN_LEAD_TIME_MS);
    if (scheduledAt <= now || isEqual(postedReminders.get(reminder.id), reminder)) return;
    if ((await notifier.getPermission()).status !== 'granted' || stopSignal.aborted) return;
    await notifier.postNotification({ ...notification, scheduledAt });
    postedReminders.set(reminder.id, reminder);
    await scheduleStore.updateState((schedules) => ({
      ...schedules,
      [reminder.id]: { dueAt, scheduledAt },
    }));
  }

  async function cancelReminder(notifier: Notifier, id: string) {
    await notifier.cancelNotification(id);
    postedReminders.delete(id);
    await scheduleStore.updateState((schedules) => omit(schedules, [id]));
  }

  return async function updateReminders(entries: QueueEntry[]) {
    const { notifier } = device;
    if (!notifier) return;
    const now = device.clock.getTime();
    const entriesByEventId = groupBy(entries.filter(isUnsent), ({ item }) => item.eventId);
    const reminders = Object.values(eventStore.getState()).flatMap((event) => {
      const unsentEntries = entriesByEventId[event.id] ?? [];
      const mayHaveUnsentItems = unsentEntries.length > 0 || canMissItems(context, event);
      return mayHaveUnsentItems ? listReminders(event, unsentEntries, now) : [];
    });
    for (const [id, { scheduledAt }] of Object.entries(scheduleStore.getState())) {
      const isNeeded = reminders.some((reminder) => reminder.id === id);
      if (!isNeeded && scheduledAt > now) await cancelReminder(notifier, id);
    }
    for (const reminder of reminders) await postReminder(notifier, reminder, now);
  };
}
