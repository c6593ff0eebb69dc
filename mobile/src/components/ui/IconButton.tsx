import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  secondary: { background: 'placeholder', foreground: 'text' },
  primary: { background: 'accent', foreground: 'onAccent' },
  /** Over photographs. */
  glass: { background: 'glass', foreground: 'onMedia' },
  /** On the black stage of the viewer, camera and player. */
  glassLight: { background: 'glassLight', foreground: 'onMedia' },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconColor?: ColorName;
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  iconColor,
  size = SIZES.touchTarget,
  badgeCount = 0,
  isDisabled,
}: IconButtonProps) {
  const { background, foreground } = VARIANTS[variant];
  const backgroundColor = useColors()[background];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={iconColor ?? foreground} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -4, right: -4 },
});
