import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { sheetStore } from '@/stores/sheet-store';

import { useDevice } from './use-runtime';

/** By key name, such as `Escape` or `ArrowLeft`. */
type KeyHandlers = Partial<Record<string, () => void>>;

export function useKeyHandlers(handlers: KeyHandlers, isEnabled: boolean) {
  const { keyboard } = useDevice();
  const handleKey = useEffectEvent((keyName: string) => handlers[keyName]?.());
  useEffect(
    () => (isEnabled ? keyboard?.subscribeToKeys((keyName) => handleKey(keyName)) : undefined),
    [isEnabled, keyboard],
  );
}

/** Handles keys while the calling screen is in front and no sheet covers it. */
export function useScreenKeyHandlers(handlers: KeyHandlers) {
  const isCovered = useStore(sheetStore, ({ openIds }) => openIds.length > 0);
  useKeyHandlers(handlers, useIsFocused() && !isCovered);
}
