import { omit } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/device/system';

const MIN_ESTIMATE_DURATION_MS = 1000;

export interface TransferProgress {
  fraction: number;
  /** Null until the transfer has run long enough to estimate it. */
  remainingMs: number | null;
}

/** Holds the progress of each transfer under way, by item key, in the order of their start. */
export function createProgressTracker(clock: Clock) {
  const transferStore = createStore<Record<string, TransferProgress>>(() => ({}));

  function trackTransfer(key: string) {
    // A resumed transfer starts at an offset, so the rate is measured from the first sample.
    let firstSample: { time: number; fraction: number } | undefined;
    let isFinished = false;
    transferStore.setState({ [key]: { fraction: 0, remainingMs: null } });

    function reportFraction(fraction: number) {
      if (isFinished) return;
      firstSample ??= { time: clock.getTime(), fraction };
      const elapsedMs = clock.getTime() - firstSample.time;
      const gainedFraction = fraction - firstSample.fraction;
      const canEstimate = elapsedMs >= MIN_ESTIMATE_DURATION_MS && gainedFraction > 0;
      const remainingMs = canEstimate ? (elapsedMs * (1 - fraction)) / gainedFraction : null;
      transferStore.setState({ [key]: { fraction, remainingMs } });
    }

    function finish() {
      isFinished = true;
      transferStore.setState((transfers) => omit(transfers, [key]), true);
    }

    return { reportFraction, finish };
  }

  return { transferStore, trackTransfer };
}
