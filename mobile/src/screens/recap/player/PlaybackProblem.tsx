import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface PlaybackProblemProps {
  problem: 'failed' | 'unavailable';
  onRetry: () => void;
}

export function PlaybackProblem({ problem, onRetry }: PlaybackProblemProps) {
  const { t } = useTranslation(['recaps', 'common']);
  return (
    <View role="alert" style={useStyles().container}>
      <Icon name="movie-off-outline" size={40} color="onMediaSecondary" />
      <AppText variant="title" color="onMedia" isCentered>
        {t(`player.${problem}Title`)}
      </AppText>
      <AppText color="onMediaSecondary" isCentered>
        {t(`player.${problem}Message`)}
      </AppText>
      <Button variant="glass" label={t('common:actions.retry')} onPress={onRetry} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: SIZES.margin,
    backgroundColor: colors.stage,
  },
}));
