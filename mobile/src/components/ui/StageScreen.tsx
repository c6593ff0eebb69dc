import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useScreenKeyHandlers } from '@/hooks/use-key-handlers';
import { useRootNavigation } from '@/navigation/root-stack';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LightStatusBar } from './LightStatusBar';

interface StageScreenProps {
  title?: string;
  /** Buttons at the top right. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** A black screen with a close button, which centres `children`. */
export function StageScreen({ title, actions, footer, children }: StageScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const closeScreen = () => navigation.goBack();
  useScreenKeyHandlers({ Escape: closeScreen });
  return (
    <SafeAreaView style={styles.screen}>
      <LightStatusBar />
      <View style={styles.header}>
        <IconButton
          variant="glassLight"
          icon="close"
          label={t('actions.close')}
          onPress={closeScreen}
        />
        <View style={styles.titleArea}>
          {!!title && (
            <View style={styles.titlePill}>
              <AppText
                role="heading"
                variant="label"
                color="onMedia"
                maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
                numberOfLines={1}
              >
                {title}
              </AppText>
            </View>
          )}
        </View>
        {actions}
      </View>
      <View style={styles.stage}>{children}</View>
      {footer}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  titleArea: { flex: 1, flexDirection: 'row' },
  titlePill: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.glassLight,
  },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
