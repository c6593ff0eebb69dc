import { createStore } from 'zustand/vanilla';

import type { PickResult } from '@/device/picker';

/** Files that were dropped on the gallery and have not yet reached the AddMedia screen. */
export const droppedFilesStore = createStore<{ drop: PickResult | null }>(() => ({ drop: null }));
