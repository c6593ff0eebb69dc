import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import { getQueueTopic, JOB_LEASE_SECONDS } from './job-queue';
import type { JobHandler } from './job-types';

/** Polling finds retries and missed notifications; new jobs are announced on the message bus. */
const POLL_INTERVAL_MS = 1000;
const LEASE_RENEWAL_INTERVAL_MS = (JOB_LEASE_SECONDS * 1000) / 4;

async function runJob(
  context: Context,
  handler: JobHandler,
  job: PgBoss.JobWithMetadata,
  signal: AbortSignal,
) {
  const { jobQueue } = context;
  const { queue } = handler;
  const logger = context.logger.child({ queue: queue.name, jobId: job.id });
  const logQueueError = (error: unknown) => logger.warn({ err: error }, 'Failed to update job');
  const leaseTimer = setInterval(
    () => void jobQueue.renewLease(queue, job.id).catch(logQueueError),
    LEASE_RENEWAL_INTERVAL_MS,
  );
  try {
    await handler.handleJob(context, job.data, { retryCount: job.retryCount, signal });
    await jobQueue.boss.complete(queue.name, job.id);
  } catch (error) {
    logger.warn({ err: error, retryCount: job.retryCount }, 'Job failed');
    await jobQueue.boss.fail(queue.name, job.id).catch(logQueueError);
  } finally {
    clearInterval(leaseTimer);
  }
}

/** Runs a queue's jobs until `signal` aborts, then waits for those that are still running. */
export async function consumeQueue(
  context: Context,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<void> {
  const runningJobs = new Set<Promise<void>>();
  let resolveWakeUp = () => {};
  const wakeConsumer = () => resolveWakeUp();

  const unsubscribe = context.messageBus.subscribeToTopic(
    getQueueTopic(handler.queue),
    wakeConsumer,
  );
  const pollTimer = setInterval(wakeConsumer, POLL_INTERVAL_MS);
  signal.addEventListener('abort', wakeConsumer);

  while (!signal.aborted) {
    // Created before the fetch, so that a notification during the fetch is not lost.
    const wakeUp = new Promise<void>((resolve) => (resolveWakeUp = resolve));
    const batchSize = handler.concurrency - runningJobs.size;
    if (batchSize > 0) {
      const jobs = await context.jobQueue.boss.fetch<object>(handler.queue.name, {
        batchSize,
        includeMetadata: true,
      });
      for (const job of jobs) {
        const runningJob = runJob(context, handler, job, signal).finally(() => {
          runningJobs.delete(runningJob);
          wakeConsumer();
        });
        runningJobs.add(runningJob);
      }
    }
    await wakeUp;
  }

  unsubscribe();
  clearInterval(pollTimer);
  await Promise.all(runningJobs);
}
