import type { Media } from '@everyroll/contract/media';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSaveErrorMessage } from '@/i18n/error-messages';
import { runBatch, type BatchOperation } from '@/services/gallery/batch';
import { showToast } from '@/stores/toast-store';

import { useDevice } from './use-runtime';

type BatchType = 'download' | 'delete' | 'addToFolder' | 'removeFromFolder';

export interface BatchProgress {
  type: BatchType;
  itemCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** Runs one batch at a time, with progress and cancellation, and reports its result in a toast. */
export function useMediaBatch() {
  const { t } = useTranslation('gallery');
  const { haptics } = useDevice();
  const [progress, setProgress] = useState<BatchProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  /** Resolves to the items that were not completed. */
  async function startBatch(type: BatchType, items: Media[], operation: BatchOperation<Media>) {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const onProgress = (fraction: number) =>
      setProgress({ type, itemCount: items.length, fraction });
    onProgress(0);
    const { remainingItems, error } = await runBatch(items, operation, { signal, onProgress });
    setProgress(null);

    const completedCount = items.length - remainingItems.length;
    const summary = t(`result.${type}`, { count: completedCount });
    const hasFailed = remainingItems.length > 0 && !signal.aborted;
    haptics?.playFeedback(hasFailed ? 'error' : 'success');
    if (hasFailed) {
      const reason = error ? getSaveErrorMessage(error) : t('result.unavailable');
      const count = remainingItems.length;
      showToast(completedCount > 0 ? t('result.partial', { summary, count, reason }) : reason);
    } else if (completedCount > 0) {
      showToast(summary);
    }
    return remainingItems;
  }

  return { progress, startBatch, cancelBatch: () => abortController.current?.abort() };
}
