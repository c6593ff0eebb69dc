import { getRecapDueDate } from '@everyroll/contract/rules/recaps';
import { isEqual, partition, uniq, uniqBy } from 'es-toolkit';

import type { Context } from '../../context';
import { getBuildStartTime, getScoreCheckTime } from './build-timing';
import { publishFilm } from './film-publication';
import { loadRecapSources, planRecaps, type RecapSources, type Segment } from './recap-plans';
import { hasFailed, reconcileRecaps, recordFailures, type RecapBuild } from './recap-records';
import { enqueueRecapBuild, markChangesApplied, scheduleRecapBuild } from './recap-schedule';
import { encodeSegmentBatch } from './segment-batch';
import { findSegmentKeys } from './segment-cache';

const RETRY_DELAY_MS = 5000;
const LOCK_RETRY_DELAY_MS = 1000;

/** The timestamps that a step returns to have the next step run at once, or never. */
const IMMEDIATELY = 0;
const NEVER = Infinity;

type PendingBuild = RecapBuild & { missingSegments: Segment[] };

function isUpToDate({ recap, missingSegments }: PendingBuild): boolean {
  return (
    missingSegments.length === 0 && isEqual(recap.film?.segmentHashes, recap.plannedSegmentHashes)
  );
}

async function listPendingBuilds(
  context: Context,
  eventId: string,
  builds: RecapBuild[],
): Promise<PendingBuild[]> {
  const hashes = uniq(builds.flatMap(({ plan }) => plan.film.segmentHashes));
  const storedKeys = await findSegmentKeys(context.database, eventId, hashes);
  return builds
    .map((build) => ({
      ...build,
      missingSegments: build.plan.segments.filter(({ hash }) => !storedKeys.has(hash)),
    }))
    .filter((build) => !hasFailed(build.recap) && !isUpToDate(build));
}

async function encodeMissingSegments(
  context: Context,
  eventId: string,
  builds: PendingBuild[],
  signal: AbortSignal,
) {
  const groupBuild = builds.find(({ recap }) => recap.userId === null);
  const segments = groupBuild?.missingSegments ?? builds.flatMap((build) => build.missingSegments);
  const uniqueSegments = uniqBy(segments, ({ hash }) => hash);
  const failedHashes = await encodeSegmentBatch(context, eventId, uniqueSegments, signal);
  if (failedHashes.size === 0) return IMMEDIATELY;
  await recordFailures(
    context.database,
    builds.filter((build) => build.missingSegments.some(({ hash }) => failedHashes.has(hash))),
  );
  return context.clock.getDate().getTime() + RETRY_DELAY_MS;
}

/**
 * Plans from the current state, then either publishes films or encodes one batch of segments, so
 * that a film is only ever published from a fresh plan. Resolves to the time of the next step.
 */
async function runBuildStep(
  context: Context,
  sources: RecapSources,
  signal: AbortSignal,
): Promise<number> {
  const { event } = sources;
  const now = context.clock.getDate().getTime();
  if (now < event.endAt.getTime()) {
    await reconcileRecaps(context, event, []);
    return event.endAt.getTime();
  }

  const builds = await reconcileRecaps(context, event, planRecaps(sources));
  const [startedBuilds, delayedBuilds] = partition(
    await listPendingBuilds(context, event.id, builds),
    ({ recap }) => getBuildStartTime(sources, recap) <= now,
  );
  const [completeBuilds, incompleteBuilds] = partition(
    startedBuilds,
    (build) => build.missingSegments.length === 0,
  );

  const publicationTime = completeBuilds.length > 0 ? getRecapDueDate(event).getTime() : NEVER;
  if (publicationTime <= now) {
    for (const build of completeBuilds) await publishFilm(context, event, build);
    return IMMEDIATELY;
  }
  if (incompleteBuilds.length > 0)
    return encodeMissingSegments(context, event.id, incompleteBuilds, signal);

  if (delayedBuilds.length === 0) await markChangesApplied(context.database, sources.schedule);
  const startTimes = delayedBuilds.map(({ recap }) => getBuildStartTime(sources, recap));
  return Math.min(publicationTime, getScoreCheckTime(sources, now), ...startTimes);
}

/** The session lock lets one worker at a time build an event's recaps, and ends if it crashes. */
async function runExclusiveBuildStep(context: Context, eventId: string, signal: AbortSignal) {
  const client = await context.database.$client.connect();
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_lock(hashtextextended($1, 0)) as "isAcquired"',
      [`recaps:${eventId}`],
    );
    if (!rows[0]?.isAcquired) return context.clock.getDate().getTime() + LOCK_RETRY_DELAY_MS;
    const sources = await loadRecapSources(context, eventId);
    return sources ? await runBuildStep(context, sources, signal) : NEVER;
  } finally {
    await client.query('select pg_advisory_unlock_all()').then(
      () => client.release(),
      () => client.release(true),
    );
  }
}

/** Runs one step towards the event's planned films, and schedules the next. */
export async function buildRecaps(
  context: Context,
  eventId: string,
  signal: AbortSignal,
): Promise<void> {
  const nextStepTime = await runExclusiveBuildStep(context, eventId, signal);
  if (nextStepTime === IMMEDIATELY) await enqueueRecapBuild(context, context.database, eventId);
  else if (nextStepTime !== NEVER)
    await scheduleRecapBuild(context.database, eventId, new Date(nextStepTime));
}
