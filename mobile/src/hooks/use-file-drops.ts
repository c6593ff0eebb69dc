import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { PickOptions, PickResult } from '@/device/picker';

import { useDevice } from './use-runtime';

/** Receives the files that are dropped on the app while the calling screen is focused. */
export function useFileDrops(options: PickOptions, onDrop: (result: PickResult) => void) {
  const { picker } = useDevice();
  const isFocused = useIsFocused();
  const { timeZone } = options;
  const handleDrop = useEffectEvent(onDrop);
  const handleProgress = useEffectEvent((readCount: number, totalCount: number) =>
    options.onProgress?.(readCount, totalCount),
  );
  useEffect(() => {
    if (!isFocused) return undefined;
    return picker.subscribeToDrops?.(
      { timeZone, onProgress: (readCount, totalCount) => handleProgress(readCount, totalCount) },
      (result) => handleDrop(result),
    );
  }, [picker, isFocused, timeZone]);
}
