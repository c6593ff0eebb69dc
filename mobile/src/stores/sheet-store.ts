import { without } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

/** The ids of the open sheets, topmost last. */
export const sheetStore = createStore<{ openIds: string[] }>(() => ({ openIds: [] }));

/** Returns a function that unregisters the sheet. */
export function registerOpenSheet(id: string): () => void {
  sheetStore.setState(({ openIds }) => ({ openIds: [...openIds, id] }));
  return () => sheetStore.setState(({ openIds }) => ({ openIds: without(openIds, id) }));
}
