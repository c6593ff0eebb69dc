import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { Touchable } from '@/components/ui/Touchable';
import { formatPlaybackTime } from '@/i18n/formatters';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { useFilmActions, type FilmProps } from './use-film-actions';

const SCRIM_COLORS = ['rgba(2, 6, 23, 0)', 'rgba(2, 6, 23, 0.62)', 'rgba(2, 6, 23, 0.85)'] as const;

export function FilmCard({ event, kind, film }: FilmProps) {
  const { t } = useTranslation(['recaps', 'common']);
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { save, share } = useFilmActions({ event, kind, film });
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t(`${kind}.play`)}
        onPress={() => navigation.navigate('RecapPlayer', { eventId: event.id, kind })}
        style={styles.poster}
      >
        <RemoteImage
          path={film.posterUrl}
          thumbhash={film.posterThumbhash}
          contentPosition={{ left: '50%', top: '20%' }}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.42, 1]} style={styles.caption}>
          <View style={styles.text}>
            <AppText variant="kicker" color="onMediaSecondary">
              {t(`ready.${kind}`)}
            </AppText>
            <AppText variant="title" color="onMedia">
              {t(`${kind}.title`)}
            </AppText>
            <AppText variant="bodySmall" color="onMediaSecondary">
              {t('ready.summary', {
                count: film.mediaIds.length,
                duration: formatPlaybackTime(film.durationSec),
              })}
            </AppText>
          </View>
          <View style={styles.playBadge}>
            <Icon name="play" size={30} color="onAccent" />
          </View>
        </LinearGradient>
      </Touchable>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('common:actions.save')}
          accessibilityLabel={t(`${kind}.save`)}
          isLoading={save.isPending}
          onPress={save.mutate}
          style={styles.action}
        />
        {share && (
          <Button
            isCompact
            variant="secondary"
            icon="share-variant-outline"
            label={t('common:actions.share')}
            accessibilityLabel={t(`${kind}.share`)}
            isLoading={share.isPending}
            onPress={share.mutate}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: 10 },
  poster: {
    minHeight: 280,
    justifyContent: 'flex-end',
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.actionBar,
  },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, padding: 22, paddingTop: 80 },
  text: { flex: 1, gap: 2 },
  playBadge: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, minWidth: 120 },
}));
