import { useEffect, useEffectEvent } from 'react';

import { useServices } from './use-runtime';

/** Calls `onRemoval` as soon as items leave any of the user's albums. */
export function useMediaRemovals(onRemoval: (removedIds: string[]) => void) {
  const { subscribeToLiveUpdates } = useServices();
  const handleRemoval = useEffectEvent(onRemoval);
  useEffect(
    () =>
      subscribeToLiveUpdates((update) => {
        if (update.type === 'album.changed' && update.removedIds.length > 0) {
          handleRemoval(update.removedIds);
        }
      }),
    [subscribeToLiveUpdates],
  );
}
