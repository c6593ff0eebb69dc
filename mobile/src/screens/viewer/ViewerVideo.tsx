import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/use-runtime';
import { SIZES } from '@/styles/metrics';

/** Plays at once, with the system's own controls. */
export function ViewerVideo({ videoPath }: { videoPath: string }) {
  const { t } = useTranslation(['gallery', 'common']);
  const url = useServices().api.resolveUrl(videoPath);
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [isFocused, player]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {status === 'error' && (
        <View style={[StyleSheet.absoluteFill, styles.failure]}>
          <Banner tone="glass" icon="alert-circle-outline" message={t('viewer.playbackFailed')}>
            <Button
              isCompact
              variant="glass"
              label={t('common:actions.retry')}
              onPress={() => void player.replaceAsync(url).then(() => player.play())}
            />
          </Banner>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
  failure: { justifyContent: 'center', padding: SIZES.margin },
});
