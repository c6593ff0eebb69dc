import type { Logger } from 'pino';

import { startApi } from './api/api';
import { startMetricsListener } from './api/metrics';
import type { Context } from './context';
import { connectDatabase } from './db/database';
import { connectMessageBus } from './db/message-bus';
import { runMigrations, withMigrationLock } from './db/migrations';
import { closeIntegrations, type Integrations } from './integrations/integrations';
import { startJobQueue } from './jobs/job-queue';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { loadSigningKey } from './services/signed-links';
import { assertStorageWritable } from './services/storage-check/write-check';
import type { Settings } from './settings/settings';
import { localSweeps } from './tasks/maintenance';
import { jobHandlers, sweeps } from './tasks/tasks';

export interface RunningServer {
  context: Context;
  /** Gives requests and jobs SHUTDOWN_GRACE_SECONDS to finish. */
  stop: () => Promise<void>;
}

/** Migrates the database, then starts the API, the worker or both, as PROCESS_ROLE specifies. */
export async function startServer(
  settings: Settings,
  integrations: Integrations,
  logger: Logger = createLogger(settings),
): Promise<RunningServer> {
  const database = await connectDatabase(settings, logger);
  // Jobs have a pool of their own, so that a request never waits behind them for a connection.
  const jobDatabase = await connectDatabase(settings, logger);
  const jobQueue = await withMigrationLock(database, async () => {
    await runMigrations(database);
    return startJobQueue(
      jobDatabase,
      logger,
      jobHandlers.map((handler) => handler.queue),
    );
  });
  const messageBus = await connectMessageBus(settings.DATABASE_URL, logger);
  const signingKey = await loadSigningKey(database);
  const context = { ...integrations, settings, logger, database, messageBus, jobQueue, signingKey };
  await assertStorageWritable(context);

  const metrics = await startMetricsListener(context);
  const api = settings.PROCESS_ROLE === 'worker' ? null : await startApi(context, metrics);
  // Last, so that a process that cannot listen has claimed no job.
  const worker =
    settings.PROCESS_ROLE === 'api'
      ? startWorker(context, [], localSweeps)
      : startWorker({ ...context, database: jobDatabase }, jobHandlers, [
          ...sweeps,
          ...localSweeps,
        ]);

  async function stop() {
    await Promise.all([api?.stop(), worker.stop(), metrics?.stop()]);
    await Promise.all([jobQueue.stop(), messageBus.close(), closeIntegrations(integrations)]);
    await Promise.all([database.$client.end(), jobDatabase.$client.end()]);
  }

  return { context, stop };
}
