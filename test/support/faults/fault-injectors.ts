import { setTimeout as delay } from 'node:timers/promises';

import { waitUntil } from '../wait-until';
import { API_NAMES, WORKER_NAMES, type Deployment } from './deployment';
import type { FaultFlag } from './server-entry';

/** A fault outlasts the phones' requests by this time, so that it also hits their jobs. */
const MINIMUM_DURATION_MS = 1000;
/** No write stalls if the round's last job has already finished. */
const STALL_TIMEOUT_MS = 15_000;

/** Keeps a fault active while `activity` runs, then restores the deployment. */
type FaultInjector = (
  deployment: Deployment,
  activity: Promise<unknown>,
  processIndex: 0 | 1,
) => Promise<void>;

function createFlagInjector(flag: FaultFlag): FaultInjector {
  return async (deployment, activity) => {
    await deployment.setFlag(flag, true);
    await activity;
    await delay(MINIMUM_DURATION_MS);
    await deployment.setFlag(flag, false);
  };
}

export const FAULT_INJECTORS = {
  async 'api-kill'(deployment, _activity, processIndex) {
    await deployment.killProcess(API_NAMES[processIndex]);
    await deployment.startProcess(API_NAMES[processIndex]);
  },
  async 'worker-kill'(deployment, _activity, processIndex) {
    await deployment.killProcess(WORKER_NAMES[processIndex]);
    await deployment.startProcess(WORKER_NAMES[processIndex]);
  },
  async 'worker-kill-during-write'(deployment, _activity, processIndex) {
    await deployment.setFlag('stalled-writes', true, WORKER_NAMES);
    const name = await waitUntil(
      'a worker has stalled in a write',
      () => WORKER_NAMES.find((workerName) => deployment.isFlagSet('has-stalled', workerName)),
      STALL_TIMEOUT_MS,
    ).catch(() => WORKER_NAMES[processIndex]);
    await deployment.killProcess(name);
    await deployment.setFlag('stalled-writes', false);
    await deployment.startProcess(name);
    await deployment.setFlag('has-stalled', false);
  },
  async 'database-crash'({ cluster }, activity) {
    await cluster.crashServer();
    await Promise.race([activity, delay(MINIMUM_DURATION_MS)]);
    await cluster.startServer();
  },
  async 'connection-drops'({ loadBalancer }, activity) {
    loadBalancer.state.isDroppingConnections = true;
    await activity;
    loadBalancer.state.isDroppingConnections = false;
  },
  'disk-full': createFlagInjector('disk-full'),
  'moderation-outage': createFlagInjector('moderation-outage'),
} satisfies Record<string, FaultInjector>;

export type FaultName = keyof typeof FAULT_INJECTORS;
