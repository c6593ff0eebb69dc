import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/styles/colors';
import { SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { FONT_FAMILIES, MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

interface SelectionActionProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  isDisabled: boolean;
  onPress: () => void;
}

/** An icon over a label, so that four actions fit on the narrowest phone. */
export function SelectionAction({
  icon,
  label,
  accessibilityLabel = label,
  color = 'onMedia',
  isDisabled,
  onPress,
}: SelectionActionProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  action: {
    flex: 1,
    minHeight: SIZES.button,
    paddingVertical: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: 20,
    backgroundColor: colors.glassLight,
  },
  label: { fontFamily: FONT_FAMILIES.bold, letterSpacing: -0.2 },
}));
