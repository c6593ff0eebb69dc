import { MEDIA_KINDS, type MediaKind } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useDevice } from '@/hooks/use-runtime';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

interface ModeSwitchProps {
  value: MediaKind;
  isDisabled: boolean;
  onChange: (mode: MediaKind) => void;
}

export function ModeSwitch({ value, isDisabled, onChange }: ModeSwitchProps) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { haptics } = useDevice();

  function selectMode(mode: MediaKind) {
    haptics?.playFeedback('selection');
    onChange(mode);
  }

  return (
    <View role="radiogroup" aria-label={t('modeGroup')} style={styles.modes}>
      {MEDIA_KINDS.map((mode) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === value}
          disabled={isDisabled}
          onPress={() => selectMode(mode)}
          style={[styles.mode, mode === value && styles.selectedMode]}
        >
          <AppText variant="kicker" color="onMedia" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
            {t(`mode.${mode}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  modes: { flexDirection: 'row', justifyContent: 'center', gap: 4 },
  mode: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  selectedMode: { backgroundColor: colors.glassLight },
}));
