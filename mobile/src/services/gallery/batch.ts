import { chunk } from 'es-toolkit';

import { PermissionDeniedError } from '@/device/files';
import { NetworkError } from '@/services/api/api-error';

interface BatchStep {
  signal: AbortSignal;
  /** Reports the progress of this step, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface BatchOperation<Item> {
  /** The number of items that one call of `processItems` takes. */
  chunkSize: number;
  /** Rejects if all of `items` failed; otherwise resolves to the ones that did, if any. */
  processItems: (items: Item[], step: BatchStep) => Promise<Item[] | void>;
}

interface BatchResult<Item> {
  /** The items that failed or, after a cancellation or a fatal error, were not reached. */
  remainingItems: Item[];
  error: unknown;
}

/** These errors would repeat for every remaining item. */
function isFatalError(error: unknown): boolean {
  return error instanceof NetworkError || error instanceof PermissionDeniedError;
}

/** Processes `items` in order. One failed item does not stop the others. */
export async function runBatch<Item>(
  items: Item[],
  operation: BatchOperation<Item>,
  { signal, onProgress }: BatchStep,
): Promise<BatchResult<Item>> {
  const result: BatchResult<Item> = { remainingItems: [], error: null };
  const chunks = chunk(items, operation.chunkSize);
  for (const [index, chunkItems] of chunks.entries()) {
    if (signal.aborted || isFatalError(result.error)) {
      result.remainingItems.push(...chunkItems);
      continue;
    }
    const reportProgress = (fraction: number) => onProgress((index + fraction) / chunks.length);
    try {
      const step = { signal, onProgress: reportProgress };
      result.remainingItems.push(...((await operation.processItems(chunkItems, step)) ?? []));
    } catch (error) {
      result.remainingItems.push(...chunkItems);
      if (!signal.aborted) result.error = error;
    }
    reportProgress(1);
  }
  return result;
}
