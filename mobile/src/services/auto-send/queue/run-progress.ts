import { sumBy } from 'es-toolkit';

import type { TransferProgress } from '../transfer/transfer-progress';

interface QueueCounts {
  readyCount: number;
  doneCount: number;
}

/** A stretch of time in which the queue has had ready items without a break. */
export interface QueueRun extends QueueCounts {
  startedAt: number;
  initialDoneCount: number;
}

export function advanceRun(
  run: QueueRun | null,
  counts: QueueCounts,
  now: number,
): QueueRun | null {
  if (counts.readyCount === 0) return null;
  return { startedAt: now, initialDoneCount: counts.doneCount, ...run, ...counts };
}

/** Counts items, not bytes, because a library asset's size is unknown until it is opened. */
export function getRunProgress(
  run: QueueRun,
  transfers: TransferProgress[],
  now: number,
): TransferProgress {
  const sentCount = run.doneCount - run.initialDoneCount;
  const partialCount = sumBy(transfers, ({ fraction }) => fraction);
  const fraction = Math.min((sentCount + partialCount) / (sentCount + run.readyCount), 1);
  const estimatesMs = transfers.flatMap(({ remainingMs }) => remainingMs ?? []);
  if (run.readyCount > 1 && sentCount > 0) {
    estimatesMs.push(((now - run.startedAt) * (1 - fraction)) / fraction);
  }
  return { fraction, remainingMs: estimatesMs.length > 0 ? Math.max(...estimatesMs) : null };
}
