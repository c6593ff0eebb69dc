import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BufferingIndicator } from '@/components/ui/BufferingIndicator';
import { Button } from '@/components/ui/Button';
import { useAutoplay } from '@/hooks/use-autoplay';
import { SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

function VideoAttempt({ videoPath, onRetry }: { videoPath: string; onRetry: () => void }) {
  const { t } = useTranslation(['gallery', 'common']);
  const styles = useStyles();
  const { player, hasLoaded, hasFailed, isBuffering } = useAutoplay(videoPath);
  const isStarting = isBuffering && !hasLoaded;

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <View style={styles.banner}>
          <Banner tone="glass" icon="alert-circle-outline" message={t('viewer.playbackFailed')}>
            <Button isCompact variant="glass" label={t('common:actions.retry')} onPress={onRetry} />
          </Banner>
        </View>
      </View>
    );
  }
  return (
    <>
      <VideoView
        player={player}
        nativeControls={!isStarting}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {isStarting && <BufferingIndicator />}
    </>
  );
}

/** Plays over the slide's still picture, with the system's own controls. */
export function ViewerVideo({ videoPath }: { videoPath: string }) {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <VideoAttempt
      key={retryCount}
      videoPath={videoPath}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  video: { position: 'absolute', width: '100%', height: '100%' },
  failure: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: SIZES.margin,
    backgroundColor: `${colors.stage}80`,
  },
  banner: { width: '100%', maxWidth: 360, alignSelf: 'center' },
}));
