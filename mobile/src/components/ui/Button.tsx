import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  inverse: { background: 'inverse', foreground: 'onInverse' },
  secondary: { background: 'placeholder', foreground: 'text' },
  /** A secondary button on a card or banner. */
  canvas: { background: 'canvas', foreground: 'text' },
  danger: TONES.danger,
  glass: { background: 'glassLight', foreground: 'onMedia' },
  text: { background: null, foreground: 'accentText' },
  mutedText: { background: null, foreground: 'textSecondary' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` as the accessible name, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {/* The content keeps its space while loading, so that the button keeps its size. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <AppText
          variant={isCompact ? 'label' : 'rowTitle'}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && (
        <View style={styles.spinner}>
          <Spinner color={foreground} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 16 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
