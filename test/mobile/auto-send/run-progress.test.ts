import { expect, test } from 'vitest';

import { advanceRun, getRunProgress } from '@/services/auto-send/queue/run-progress';

const RUN = { startedAt: 0, initialDoneCount: 80, doneCount: 80, readyCount: 1 };

test('a run keeps its start while items are sent', () => {
  const counts = { readyCount: 3, doneCount: 81 };
  expect(advanceRun(RUN, counts, 5000)).toEqual({ ...RUN, ...counts });
});

test('a run ends when nothing is ready', () => {
  expect(advanceRun(RUN, { readyCount: 0, doneCount: 81 }, 5000)).toBeNull();
});

test("a batch's time left follows from the items sent in this run", () => {
  const progress = getRunProgress({ ...RUN, doneCount: 81, readyCount: 3 }, [], 10_000);
  expect(progress).toEqual({ fraction: 0.25, remainingMs: 30_000 });
});

test("a single item shows its own transfer's progress", () => {
  const transfer = { fraction: 0.6, remainingMs: 90_000 };
  expect(getRunProgress(RUN, [transfer], 2000)).toEqual(transfer);
});
