import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useIsSheetOpen } from './use-is-sheet-open';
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
  const isCovered = useIsSheetOpen();
  useKeyHandlers(handlers, useIsFocused() && !isCovered);
}
