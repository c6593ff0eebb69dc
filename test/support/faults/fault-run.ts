import { setTimeout as delay } from 'node:timers/promises';

import type { Event } from '@everyroll/contract/events';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { countBy, mapAsync, range, sumBy } from 'es-toolkit';

import { raceWithSignal } from '@/services/tasks';

import { createEvent, createUser } from '../fixtures';
import { queryDatabase } from '../operations/server-state';
import { waitUntil } from '../wait-until';
import { createDeployment, type Deployment } from './deployment';
import { FAULT_INJECTORS } from './fault-injectors';
import { planRounds, type FaultRunOptions, type Round } from './fault-plan';
import { findViolations } from './invariants';
import { startSimulatedGuest, type SimulatedGuest } from './simulated-guest';

const JOIN_CONCURRENCY = 25;
const MAX_CATCH_UP_COUNT = 10;
const PHASE_TIMEOUT_MS = 10 * MINUTE_MS;
const POLL_INTERVAL_MS = 500;

interface RunState {
  deployment: Deployment;
  guests: SimulatedGuest[];
  /** The status of each finished transfer, or `interrupted` if it received none. */
  transferOutcomes: string[];
}

function recordTransfers({ phone }: SimulatedGuest, transferOutcomes: string[]) {
  phone.interceptTransfers((_request, sendRequest) => {
    const response = sendRequest();
    response.then(
      ({ status }) => transferOutcomes.push(String(status)),
      () => transferOutcomes.push('interrupted'),
    );
    return response;
  });
}

/** Resolves when `isReached` returns true, or else when `activity` ends. */
async function waitForProgress(activity: Promise<unknown>, isReached: () => boolean) {
  let hasEnded = false;
  void Promise.allSettled([activity]).then(() => (hasEnded = true));
  await waitUntil('the fault is due', () => hasEnded || isReached(), PHASE_TIMEOUT_MS);
}

/** An API is killed when half of the guests have joined. */
async function joinGuests(state: RunState, event: Event, phoneCount: number) {
  const { deployment, guests } = state;
  async function joinGuest() {
    const guest = await startSimulatedGuest(deployment, event);
    recordTransfers(guest, state.transferOutcomes);
    guests.push(guest);
    return performance.now();
  }
  const startTime = performance.now();
  const joinTimes = mapAsync(range(phoneCount), joinGuest, { concurrency: JOIN_CONCURRENCY });
  await waitForProgress(joinTimes, () => guests.length >= phoneCount / 2);
  await FAULT_INJECTORS['api-kill'](deployment, joinTimes, 0);
  return { joinDurationMs: Math.max(...(await joinTimes)) - startTime };
}

async function runRound({ deployment, guests, transferOutcomes }: RunState, round: Round) {
  const triggerLength = transferOutcomes.length + round.triggerCount;
  const activity = raceWithSignal(
    mapAsync(guests, (guest, index) => guest.performActions(round.actionsByPhone[index] ?? [])),
    AbortSignal.timeout(PHASE_TIMEOUT_MS),
  );
  await waitForProgress(activity, () => transferOutcomes.length >= triggerLength);
  await FAULT_INJECTORS[round.fault](deployment, activity, round.processIndex);
  await activity;
}

/** Reopening the app gives new attempts to items that have used up theirs. */
async function catchUpGuest(guest: SimulatedGuest) {
  for (let count = 0; count < MAX_CATCH_UP_COUNT && guest.hasUnfinishedWork(); count++) {
    await guest.performActions(['restartApp']);
  }
}

async function listUnfinishedWork({ environment }: Deployment): Promise<string[]> {
  const rows = await queryDatabase<{ name: string; count: string }>(
    environment,
    `select name, count(*) from (
       select name from pgboss.job where state < 'completed'
       union all select 'purge' from storage_deletions
       union all select 'score' from media where state = 'visible' and quality_score is null
     ) as work group by name`,
  );
  return rows.map(({ name, count }) => `Unfinished: ${count} of ${name}`);
}

/** Brings every scheduled purge forward. Resolves to the work that is left after `timeoutMs`. */
async function waitForWorkers(deployment: Deployment, timeoutMs: number): Promise<string[]> {
  const deadline = Date.now() + timeoutMs;
  let unfinishedWork;
  do {
    await queryDatabase(
      deployment.environment,
      'update storage_deletions set due_at = now() where due_at > now()',
    );
    await delay(POLL_INTERVAL_MS);
    unfinishedWork = await listUnfinishedWork(deployment);
  } while (unfinishedWork.length > 0 && Date.now() < deadline);
  return unfinishedWork;
}

async function runScenario(state: RunState, options: FaultRunOptions) {
  const { deployment, guests } = state;
  await deployment.startAllProcesses();
  const host = await createUser(deployment);
  const event = await createEvent(host, {
    startAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endAt: new Date(Date.now() + 2 * DAY_MS).toISOString(),
  });
  const { joinDurationMs } = await joinGuests(state, event, options.phoneCount);
  const rounds = planRounds(options);
  for (const round of rounds) await runRound(state, round);
  await Promise.all(guests.map(catchUpGuest));
  const violations = [
    ...(await waitForWorkers(deployment, options.recoveryTimeoutMs)),
    ...(await findViolations({ environment: deployment.environment, host, event, guests })),
  ];
  return { violations, joinDurationMs, faultCount: rounds.length + 1 };
}

/** Runs an event under faults. The three promises hold if the report has no `violations`. */
export async function runFaults(options: FaultRunOptions) {
  const state: RunState = {
    deployment: await createDeployment(),
    guests: [],
    transferOutcomes: [],
  };
  const { deployment, guests, transferOutcomes } = state;
  const result = await runScenario(state, options).finally(async () => {
    await Promise.allSettled(guests.map(({ phone }) => phone.killApp()));
    await deployment.stop();
  });
  const photos = guests.flatMap((guest) => guest.photos);
  const { cutBodyCount, lostResponseCount } = deployment.loadBalancer.state;
  return {
    ...result,
    violations: [
      ...result.violations,
      ...deployment.crashedNames.map((name) => `Process ${name} exited by itself`),
      ...(transferOutcomes.includes('500') ? ['An upload was answered with status 500'] : []),
    ],
    sentCount: photos.length,
    deletedCount: photos.filter((photo) => photo.deletion === 'confirmed').length,
    ineligibleCount: sumBy(guests, (guest) => guest.ineligibleAssetIds.length),
    transferCounts: countBy(transferOutcomes, (outcome) => outcome),
    cutBodyCount,
    lostResponseCount,
  };
}
