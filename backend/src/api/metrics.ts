import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from '../context';
import { countOverdueDeletions, getModerationBacklog } from '../services/backlogs';
import { startListener } from './listener';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10, 60];

interface CompletedRequest {
  method: string;
  /** The route's pattern, such as `/events/:id`. */
  route: string;
  statusCode: number;
  durationMs: number;
}

export interface Metrics {
  recordRequest: (request: CompletedRequest) => void;
  stop: () => Promise<void>;
}

/** Returns a function that reads the gauges' values, which are the same in every process. */
function registerBacklogGauges(context: Context, registry: Registry): () => Promise<void> {
  const createGauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const queueDepth = createGauge('everyroll_queue_jobs', 'Unfinished jobs.', ['queue', 'state']);
  const backlogSize = createGauge(
    'everyroll_moderation_backlog_items',
    'Acknowledged items that have no moderation verdict yet.',
  );
  const backlogAge = createGauge(
    'everyroll_moderation_backlog_age_seconds',
    'Time since the oldest item without a verdict was acknowledged.',
  );
  const overdueDeletions = createGauge(
    'everyroll_overdue_storage_deletions',
    'Storage prefixes whose purge is due but not done.',
  );

  return async () => {
    for (const { queue, state, jobCount } of await context.jobQueue.countUnfinishedJobs()) {
      queueDepth.set({ queue, state }, jobCount);
    }
    const { itemCount, ageSeconds } = await getModerationBacklog(context);
    backlogSize.set(itemCount);
    backlogAge.set(ageSeconds);
    overdueDeletions.set(await countOverdueDeletions(context));
  };
}

/** Serves Prometheus metrics on a listener of their own. Resolves to null without METRICS_PORT. */
export async function startMetricsListener(context: Context): Promise<Metrics | null> {
  const { settings, logger } = context;
  const { METRICS_HOST: host, METRICS_PORT: port } = settings;
  if (port === undefined) return null;

  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const updateGauges = registerBacklogGauges(context, registry);
  const requestDurations = new Histogram({
    name: 'everyroll_http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response.',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });

  const app = Fastify();
  app.get('/metrics', async (_request, reply) => {
    await updateGauges();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  app.setErrorHandler((error, _request, reply) => {
    logger.warn({ err: error }, 'Failed to collect metrics');
    return reply.code(503).send();
  });
  return {
    recordRequest: ({ method, route, statusCode, durationMs }) =>
      requestDurations.observe({ method, route, status: statusCode }, durationMs / 1000),
    stop: await startListener(app, settings, { host, port, settingPrefix: 'METRICS_' }),
  };
}
