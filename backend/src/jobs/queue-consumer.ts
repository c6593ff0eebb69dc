import type PgBoss from 'pg-boss';

import type { Context } from '../context';
import { waitWithinGracePeriod } from '../grace-period';
import { getQueueTopic, JOB_LEASE_SECONDS } from './job-queue';
import type { JobHandler, Queue } from './job-types';

/** Polling finds retries and missed notifications; new jobs are announced on the message bus. */
const POLL_INTERVAL_MS = 1000;
const LEASE_RENEWAL_INTERVAL_MS = (JOB_LEASE_SECONDS * 1000) / 4;

/** If this fails, the job is retried when its lease expires. */
async function releaseJob({ jobQueue, logger }: Context, queue: Queue, jobId: string) {
  await jobQueue.releaseJob(queue, jobId).catch((error: unknown) => {
    logger.warn({ err: error, queue: queue.name, jobId }, 'Failed to release job');
  });
}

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
    if (signal.aborted) return await releaseJob(context, queue, job.id);
    logger.warn({ err: error, retryCount: job.retryCount }, 'Job failed');
    await jobQueue.boss.fail(queue.name, job.id).catch(logQueueError);
  } finally {
    clearInterval(leaseTimer);
  }
}

/** Runs a queue's jobs until `signal` aborts, then releases those that do not finish in time. */
export async function consumeQueue(
  context: Context,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<void> {
  const runningJobs = new Map<string, Promise<void>>();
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
      // After a database outage, a job whose lease expired may still be running here.
      for (const job of jobs.filter(({ id }) => !runningJobs.has(id))) {
        const runningJob = runJob(context, handler, job, signal).finally(() => {
          runningJobs.delete(job.id);
          wakeConsumer();
        });
        runningJobs.set(job.id, runningJob);
      }
    }
    await wakeUp;
  }

  unsubscribe();
  clearInterval(pollTimer);
  await waitWithinGracePeriod(context.settings, runningJobs.values());
  for (const jobId of runningJobs.keys()) await releaseJob(context, handler.queue, jobId);
}
