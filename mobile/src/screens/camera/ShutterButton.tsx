import type { MediaKind } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface ShutterButtonProps {
  appearance: MediaKind | 'recording';
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ appearance, isDisabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(`shutter.${appearance}`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={styles[appearance]} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: 80,
    height: 80,
    borderWidth: 4,
    borderRadius: RADII.pill,
    borderColor: colors.onMedia,
    alignItems: 'center',
    justifyContent: 'center',
  },
  photo: { width: 64, height: 64, borderRadius: RADII.pill, backgroundColor: colors.onMedia },
  video: { width: 64, height: 64, borderRadius: RADII.pill, backgroundColor: colors.danger },
  recording: { width: 32, height: 32, borderRadius: 8, backgroundColor: colors.danger },
}));
