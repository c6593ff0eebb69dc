import { scheduleStorageDeletion } from '@everyroll/backend/services/storage-deletions';
import { MINUTE_MS } from '@everyroll/contract/limits';
import { expect, test } from 'vitest';

import { createEventWithGuest, uploadMedia } from '../../support/fixtures';
import { findFreePort } from '../../support/free-port';
import { startSuiteServer } from '../../support/suite-server';

const metricsPort = await findFreePort();
// Without a worker, jobs and purges stay waiting.
const server = await startSuiteServer({
  variables: { PROCESS_ROLE: 'api', METRICS_PORT: String(metricsPort) },
});

async function fetchMetric(series: string): Promise<number> {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  const lines = (await response.text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length));
}

test('an unprocessed photo shows in the queue depth and in the moderation backlog', async () => {
  const queueSeries = 'everyroll_queue_jobs{queue="process-photo",state="created"}';
  expect(await fetchMetric(queueSeries)).toBe(0);
  const { guest, event } = await createEventWithGuest(server);
  await uploadMedia(guest, event);
  server.clock.advanceTime(10 * MINUTE_MS);

  expect(await fetchMetric(queueSeries)).toBe(1);
  expect(await fetchMetric('everyroll_moderation_backlog_items')).toBe(1);
  expect(await fetchMetric('everyroll_moderation_backlog_age_seconds')).toBeGreaterThanOrEqual(600);
});

test('a purge that is due counts as overdue', async () => {
  await scheduleStorageDeletion(server.context.database, ['media/1'], server.clock.getDate());
  expect(await fetchMetric('everyroll_overdue_storage_deletions')).toBe(1);
});

test('request durations are labelled with the route pattern instead of the URL', async () => {
  await Promise.all(['first', 'second'].map((slug) => fetch(`${server.url}/p/${slug}`)));
  const series =
    'everyroll_http_request_duration_seconds_count{method="GET",route="/p/:slug",status="404"}';
  await expect.poll(() => fetchMetric(series)).toBe(2);
});

test('the public port serves no metrics', async () => {
  expect(await fetch(`${server.url}/metrics`)).toMatchObject({ status: 404 });
});
