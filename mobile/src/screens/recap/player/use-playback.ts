import { useEvent, useEventListener } from 'expo';
import { type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

import { useAutoplay } from '@/hooks/use-autoplay';

const POSITION_INTERVAL_MS = 100;

// expo-video's player is controlled by assigning to it.
function updatePlayer(
  player: VideoPlayer,
  changes: Partial<Pick<VideoPlayer, 'currentTime' | 'muted'>>,
) {
  Object.assign(player, changes);
}

/** The state and controls of the film at `videoPath`. */
export function usePlayback(videoPath: string, durationSec: number) {
  const autoplay = useAutoplay(videoPath);
  const { player } = autoplay;
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const [positionSec, setPositionSec] = useState(0);
  const hasEnded = !isPlaying && positionSec >= durationSec;

  // The browser player never stops the timer of its own `timeUpdate` event.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setPositionSec(player.currentTime), POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, player]);
  useEventListener(player, 'playToEnd', () => setPositionSec(durationSec));

  function seekTo(timeSec: number) {
    updatePlayer(player, { currentTime: timeSec });
    setPositionSec(timeSec);
  }

  function togglePlayback() {
    if (hasEnded) seekTo(0);
    if (isPlaying) player.pause();
    else player.play();
  }

  const toggleSound = () => updatePlayer(player, { muted: !isMuted });
  return {
    ...autoplay,
    isPlaying,
    isMuted,
    hasEnded,
    positionSec,
    durationSec,
    seekTo,
    togglePlayback,
    toggleSound,
  };
}

export type Playback = ReturnType<typeof usePlayback>;
