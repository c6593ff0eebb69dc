import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { READABLE_COLUMN } from '@/styles/metrics';

import { Scrubber } from './Scrubber';
import type { Playback } from './use-playback';

function getMainAction({ isPlaying, hasEnded }: Playback) {
  if (hasEnded) return 'replay';
  return isPlaying ? 'pause' : 'play';
}

export function PlaybackControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation('recaps');
  const mainAction = getMainAction(playback);
  return (
    <View style={styles.controls}>
      <IconButton
        variant="glassLight"
        icon={mainAction}
        label={t(`player.${mainAction}`)}
        onPress={playback.togglePlayback}
      />
      <Scrubber
        positionSec={playback.positionSec}
        durationSec={playback.durationSec}
        onSeek={playback.seekTo}
      />
      <IconButton
        variant="glassLight"
        icon={playback.isMuted ? 'volume-off' : 'volume-high'}
        label={t(playback.isMuted ? 'player.unmute' : 'player.mute')}
        onPress={playback.toggleSound}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...READABLE_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
