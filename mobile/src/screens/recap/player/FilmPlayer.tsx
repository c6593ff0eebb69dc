import { VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useItemRemoval } from '@/hooks/use-recaps';
import { useServices } from '@/hooks/use-runtime';
import { RADII } from '@/styles/metrics';

import { useFilmActions, type FilmProps } from '../use-film-actions';
import { PlaybackControls } from './PlaybackControls';
import { PlaybackProblem } from './PlaybackProblem';
import { PlayerLayout } from './PlayerLayout';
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
  const playback = usePlayback(
    useServices().api.resolveUrl(playedFilm.videoUrl),
    playedFilm.durationSec,
  );
  const hasFailed = playback.status === 'error';
  return (
    <PlayerLayout
      title={event.title}
      actions={<FilmActions event={event} kind={kind} film={film} />}
      footer={!hasFailed && <PlaybackControls playback={playback} />}
    >
      <View style={styles.frame}>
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
          {playback.status === 'loading' && <Spinner color="onMedia" />}
        </Pressable>
      </View>
      {hasFailed && <PlaybackProblem problem="failed" onRetry={onReload} />}
    </PlayerLayout>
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
  overlay: { flex: 1, justifyContent: 'center' },
});
