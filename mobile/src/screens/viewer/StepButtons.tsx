import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SIZES } from '@/styles/metrics';

import type { ViewerPosition } from './ViewerPager';

export function StepButtons({ previousItem, nextItem, onMove }: ViewerPosition) {
  const { t } = useTranslation('gallery');
  return (
    <View style={styles.row}>
      <IconButton
        variant="glass"
        size={SIZES.button}
        icon="chevron-left"
        label={t('viewer.previous')}
        isDisabled={!previousItem}
        onPress={() => onMove(-1)}
      />
      <IconButton
        variant="glass"
        size={SIZES.button}
        icon="chevron-right"
        label={t('viewer.next')}
        isDisabled={!nextItem}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SIZES.margin,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
