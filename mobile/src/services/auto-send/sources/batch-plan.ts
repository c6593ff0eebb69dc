import { containsInstant, type TimeRange } from '@everyroll/contract/rules/time-range';

import type { PickedFile } from '@/device/picker';

export type DatedFile = PickedFile & { capturedAt: number };

export interface BatchTiming {
  /** Added to each file's own capture time, to correct a camera's clock. */
  clockShiftMs: number;
  /** When the files without a capture time were taken; null until the sender says. */
  undatedCapturedAt: number | null;
}

/** Splits picked files by whether their corrected capture time is in `window`, oldest first. */
export function planBatch(files: PickedFile[], window: TimeRange, timing: BatchTiming) {
  const datedFiles = files
    .flatMap((file): DatedFile[] => {
      const capturedAt =
        file.capturedAt === null ? timing.undatedCapturedAt : file.capturedAt + timing.clockShiftMs;
      return capturedAt === null ? [] : [{ ...file, capturedAt }];
    })
    .sort((first, second) => first.capturedAt - second.capturedAt);
  const includedFiles = datedFiles.filter((file) => containsInstant(window, file.capturedAt));
  return { datedFiles, includedFiles, outsideCount: datedFiles.length - includedFiles.length };
}
