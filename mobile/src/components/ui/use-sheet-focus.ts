import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useState } from 'react';
import type { View } from 'react-native';
import { useStore } from 'zustand';

import { useKeyHandlers } from '@/hooks/use-key-handlers';
import { useDevice } from '@/hooks/use-runtime';
import { registerOpenSheet, sheetStore } from '@/stores/sheet-store';

/** Keeps the focus within the panel given to `setPanel`, and closes it with its screen. */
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

  // A tapped notification or link can open another screen, which the sheet would still cover.
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onDismiss);
  useEffect(
    () => (isVisible ? navigation?.addListener('blur', () => handleBlur()) : undefined),
    [isVisible, navigation],
  );

  return { setPanel, isTopmost };
}
