import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { noop } from 'es-toolkit';

import type { Context } from '../context';
import { isTransientDatabaseError } from '../db/database-errors';
import { waitWithinGracePeriod } from '../grace-period';
import type { JobHandler, Sweep } from './job-types';
import { consumeQueue } from './queue-consumer';

async function repeatSweep(context: Context, sweep: Sweep, signal: AbortSignal) {
  while (!signal.aborted) {
    try {
      await sweep.runSweep(context);
    } catch (error) {
      const level = isTransientDatabaseError(error) ? 'warn' : 'error';
      context.logger[level]({ err: error, sweep: sweep.name }, 'Sweep failed');
    }
    await delay(sweep.intervalMs, undefined, { signal }).catch(noop);
  }
}

export function startWorker(context: Context, jobHandlers: JobHandler[], sweeps: Sweep[]) {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  const consumers = jobHandlers.map((handler) => consumeQueue(context, handler, controller.signal));
  const sweepLoops = sweeps.map((sweep) => repeatSweep(context, sweep, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all([...consumers, waitWithinGracePeriod(context.settings, sweepLoops)]);
    },
  };
}
