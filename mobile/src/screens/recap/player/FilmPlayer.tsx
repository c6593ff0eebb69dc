import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { BufferingIndicator } from '@/components/ui/BufferingIndicator';
import { IconButton } from '@/components/ui/IconButton';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { StageScreen } from '@/components/ui/StageScreen';
import { useItemRemoval } from '@/hooks/use-recaps';
import { RADII } from '@/styles/metrics';

import { useFilmActions, type FilmProps } from '../use-film-actions';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackProblem } from './PlaybackProblem';
import { usePlayback } from './use-playback';

function FilmActions(props: FilmProps) {
  const { t } = useTranslation('recaps');
  const { save, share } = useFilmActions(props);
  return (
    <>
      {share && (
        <IconButton
          variant="glassLight"
          icon="share-variant-outline"
          label={t(`${props.kind}.share`)}
          isDisabled={share.isPending}
          onPress={share.mutate}
        />
      )}
      <IconButton
        variant="glassLight"
        icon={save.isPending ? 'progress-download' : 'download-outline'}
        label={t(`${props.kind}.save`)}
        isDisabled={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
}

export function FilmPlayer({ event, kind, film, onReload }: FilmProps & { onReload: () => void }) {
  // A rebuild must not restart the film that is being watched, unless one of its items is removed.
  const [playedFilm] = useState(film);
  useItemRemoval(playedFilm.mediaIds, onReload);
  const playback = usePlayback(playedFilm.videoUrl, playedFilm.durationSec);
  const { hasLoaded, hasFailed, isBuffering } = playback;
  return (
    <StageScreen
      title={event.title}
      actions={<FilmActions event={event} kind={kind} film={film} />}
      footer={!hasFailed && <PlaybackControls playback={playback} />}
    >
      <View style={styles.frame}>
        {!hasLoaded && (
          <RemoteImage
            path={playedFilm.posterUrl}
            thumbhash={playedFilm.posterThumbhash}
            style={StyleSheet.absoluteFill}
          />
        )}
        <VideoView
          player={playback.player}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android cannot round the corners of the default surface.
          surfaceType="textureView"
          contentFit="contain"
          style={styles.video}
        />
        {/* A shortcut for touch only: the play button is the accessible control. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={playback.togglePlayback}
          style={styles.overlay}
        >
          {isBuffering && <BufferingIndicator />}
        </Pressable>
      </View>
      {hasFailed && <PlaybackProblem problem="failed" onRetry={onReload} />}
    </StageScreen>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    maxWidth: '100%',
    aspectRatio: 9 / 16,
    borderRadius: RADII.banner,
    overflow: 'hidden',
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  overlay: { flex: 1 },
});
