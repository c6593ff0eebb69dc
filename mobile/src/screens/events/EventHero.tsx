import type { Event } from '@everyroll/contract/events';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CoverCard } from '@/components/events/CoverCard';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export function EventHero({ event, onPress }: { event: Event; onPress: () => void }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <Touchable onPress={onPress}>
      <CoverCard event={event} minHeight={clamp(height / 2, 300, 460)}>
        <View style={styles.pill}>
          <AppText variant="label" color="onAccent">
            {t('list.open')}
          </AppText>
        </View>
        <AppText variant="label" color="onMedia">
          {t('itemCount', { count: event.mediaCount })}
        </AppText>
      </CoverCard>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 20,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
