import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

const POSITION_INTERVAL_MS = 100;

// expo-video's player is controlled by assigning to it.
function updatePlayer(
  player: VideoPlayer,
  changes: Partial<Pick<VideoPlayer, 'currentTime' | 'muted'>>,
) {
  Object.assign(player, changes);
}

/** Plays `url` while the screen is focused. */
export function usePlayback(url: string, durationSec: number) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { muted: isMuted } = useEvent(player, 'mutedChange', { muted: player.muted });
  const [positionSec, setPositionSec] = useState(0);
  const isFocused = useIsFocused();
  const hasEnded = !isPlaying && positionSec >= durationSec;

  useEffect(() => (isFocused ? player.play() : player.pause()), [isFocused, player]);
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
    player,
    status,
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
