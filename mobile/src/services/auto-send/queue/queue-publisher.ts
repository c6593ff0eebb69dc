import { createStore } from 'zustand/vanilla';

import { createCoalescedTask, createDeferredCall } from '@/services/tasks';

import type { AutoSendContext } from '../context';
import { openReminders } from '../reminders';
import { openPendingReporter } from '../server/pending-reporter';
import { listQueueEntries } from './queue-entries';
import { advanceRun, type QueueRun } from './run-progress';

const MIN_PUBLISH_DELAY_MS = 30;
/** A snapshot costs time in proportion to the ledger, so a larger one is published less often. */
const PUBLISH_DELAY_PER_ITEM_MS = 0.2;
/** An item that is sent within this time causes no report and no reminder. */
const REPORT_DELAY_MS = 5000;

function createSnapshot(context: AutoSendContext, previousRun: QueueRun | null) {
  const entries = listQueueEntries(context);
  const counts = {
    readyCount: entries.filter(({ status }) => status === 'ready').length,
    doneCount: entries.filter(({ item }) => item.state === 'done').length,
  };
  return { entries, run: advanceRun(previousRun, counts, context.device.clock.getTime()) };
}

/** Publishes the state of the queue to the screens, the server and the scheduled reminders. */
export async function startQueuePublisher(context: AutoSendContext) {
  const { ledger, stopSignal } = context;
  const queueStore = createStore(() => createSnapshot(context, null));
  const updateReminders = await openReminders(context);
  const reportPendingCounts = await openPendingReporter(context);

  const reportTask = createCoalescedTask('Reporting the queue', stopSignal, async () => {
    const entries = listQueueEntries(context);
    await Promise.all([updateReminders(entries), reportPendingCounts(entries)]);
  });
  const scheduleReport = createDeferredCall(stopSignal, () => void reportTask.requestRun());

  function publishEntries() {
    queueStore.setState(({ run }) => createSnapshot(context, run));
    scheduleReport(REPORT_DELAY_MS);
  }

  const schedulePublication = createDeferredCall(stopSignal, publishEntries);
  const subscriptions = [
    context.subscribeToConditions(publishEntries),
    ledger.subscribe(() =>
      schedulePublication(MIN_PUBLISH_DELAY_MS + ledger.countItems() * PUBLISH_DELAY_PER_ITEM_MS),
    ),
  ];
  return {
    queueStore,
    publishEntries,
    sendReports: reportTask.requestRun,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
