import type { Event } from '@everyroll/contract/events';
import { useMutation } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickResult } from '@/device/picker';
import { useFileDrops } from '@/hooks/use-file-drops';
import { useServices } from '@/hooks/use-runtime';
import { planBatch, type BatchTiming } from '@/services/auto-send/sources/batch-plan';
import { droppedFilesStore } from '@/stores/dropped-files-store';
import { showToast } from '@/stores/toast-store';

const EMPTY_SELECTION: PickResult = { files: [], unsupportedCount: 0 };
const UNCHANGED_TIMING: BatchTiming = { clockShiftMs: 0, undatedCapturedAt: null };

/** The files that the member has picked or dropped, from selection until they are queued. */
export function useBatch(event: Event) {
  const { t } = useTranslation('uploads');
  const { autoSend, device } = useServices();
  const [selection, setSelection] = useState(droppedFilesStore.getState().drop ?? EMPTY_SELECTION);
  const [timing, setTiming] = useState(UNCHANGED_TIMING);
  // Whole percentages, so that thousands of files cause at most a hundred renders.
  const [percentage, setPercentage] = useState<number | null>(null);
  useEffect(() => droppedFilesStore.setState({ drop: null }), []);

  const { id: eventId, startAt, endAt } = event;
  const plan = useMemo(() => {
    const { includedFiles, ...rest } = planBatch(selection.files, { startAt, endAt }, timing);
    const newFiles = includedFiles.filter((file) => !autoSend.isAlreadySent(eventId, file.id));
    return { ...rest, newFiles, alreadySentCount: includedFiles.length - newFiles.length };
  }, [autoSend, eventId, startAt, endAt, selection, timing]);

  const showProgress = (fraction: number) => setPercentage(Math.floor(fraction * 100));
  const hideProgress = () => setPercentage(null);
  const pickOptions = {
    timeZone: event.timeZone,
    onProgress: (readCount: number, totalCount: number) => showProgress(readCount / totalCount),
  };

  function addFiles({ files, unsupportedCount }: PickResult) {
    hideProgress();
    setSelection((previous) => ({
      files: uniqBy([...files, ...previous.files], ({ id }) => id),
      unsupportedCount: previous.unsupportedCount + unsupportedCount,
    }));
  }

  function clearSelection() {
    setSelection(EMPTY_SELECTION);
    setTiming(UNCHANGED_TIMING);
  }

  useFileDrops(pickOptions, addFiles);
  const picking = useMutation({
    mutationFn: () => device.picker.pickMedia(pickOptions),
    onSuccess: addFiles,
    onError: hideProgress,
  });
  const submission = useMutation({
    async mutationFn() {
      const submittedIds = new Set(selection.files.map(({ id }) => id));
      const failedFiles = await autoSend.addPickedFiles(event, plan.newFiles, showProgress);
      for (const { id } of failedFiles) submittedIds.delete(id);
      // Files that failed, or were dropped meanwhile, stay selected.
      setSelection(({ files }) => ({
        files: files.filter(({ id }) => !submittedIds.has(id)),
        unsupportedCount: 0,
      }));
      if (failedFiles.length > 0) showToast(t('add.notStored', { count: failedFiles.length }));
      else setTiming(UNCHANGED_TIMING);
    },
    onSettled: hideProgress,
  });

  return {
    selection,
    plan,
    timing,
    setTiming,
    progressFraction: percentage === null ? null : percentage / 100,
    isSubmitting: submission.isPending,
    pickFiles: () => picking.mutate(),
    submitFiles: () => submission.mutate(),
    clearSelection,
  };
}

export type Batch = ReturnType<typeof useBatch>;
