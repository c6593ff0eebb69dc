import { useStore } from 'zustand';

import { sheetStore } from '@/stores/sheet-store';

export function useIsSheetOpen(): boolean {
  return useStore(sheetStore, ({ openIds }) => openIds.length > 0);
}
