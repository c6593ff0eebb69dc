import { useEffect, useId, useState } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { useKeyHandlers } from '@/hooks/use-key-handlers';
import { useDevice } from '@/hooks/use-runtime';
import { registerOpenSheet, sheetStore } from '@/stores/sheet-store';

/** Keeps the keyboard within the open sheet whose panel is given to `setPanel`. */
export function useSheetFocus(isVisible: boolean, onDismiss: () => void) {
  const id = useId();
  const { keyboard } = useDevice();
  const [panel, setPanel] = useState<View | null>(null);
  const isTopmost = useStore(sheetStore, ({ openIds }) => openIds.at(-1) === id);

  useEffect(() => (isVisible ? registerOpenSheet(id) : undefined), [id, isVisible]);
  // Cleanups run in this order, so the trap is released before the focus is restored.
  useEffect(
    () => (isVisible && panel ? keyboard?.trapFocus(panel) : undefined),
    [isVisible, keyboard, panel],
  );
  useEffect(() => (isVisible ? keyboard?.saveFocus() : undefined), [isVisible, keyboard]);
  useKeyHandlers({ Escape: onDismiss }, isTopmost);

  return { setPanel, isTopmost };
}
