import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CoverArt } from '@/components/events/CoverArt';
import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

/** `children` are the buttons. */
export function EmptyEventList({ children }: { children: ReactNode }) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && (
        <View style={styles.art}>
          <CoverArt seed="" />
        </View>
      )}
      <View style={styles.group}>
        <AppText role="heading" variant="pageTitle">
          {t('list.emptyTitle')}
        </AppText>
        <AppText color="textSecondary">{t('list.emptyMessage')}</AppText>
      </View>
      <View style={styles.group}>{children}</View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  art: {
    flexGrow: 1,
    maxHeight: 420,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  group: { gap: 10 },
}));
