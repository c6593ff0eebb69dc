import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const SELECTED_COLORS = { background: 'inverse', foreground: 'onInverse' } as const;

interface ChipProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  /** When defined, the chip has the checkbox role. */
  isSelected?: boolean;
  /** Without it, the chip is a static status label. */
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  tone = 'neutral',
  isSelected,
  onPress,
}: ChipProps) {
  const { background, foreground } = isSelected ? SELECTED_COLORS : TONES[tone];
  const pill = (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="label" color={foreground} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={foreground} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: 2,
    justifyContent: 'center',
  },
  pill: {
    minHeight: SIZES.chip,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.banner,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
