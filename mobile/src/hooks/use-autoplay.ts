import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useServices } from './use-runtime';

/** Plays the video at `initialPath` while the screen is focused. Remount to load it again. */
export function useAutoplay(initialPath: string) {
  const { api } = useServices();
  // A renewed signature changes the path, which must not restart the video.
  const [url] = useState(() => api.resolveUrl(initialPath));
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  const [hasLoaded, setHasLoaded] = useState(false);
  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);

  // Does not wait for `readyToPlay`, because a browser may load nothing until `play()` is called.
  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [isFocused, player]);

  return { player, hasLoaded, hasFailed: status === 'error', isBuffering: status === 'loading' };
}
