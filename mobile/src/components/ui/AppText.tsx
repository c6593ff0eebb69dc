import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';
import { TEXT_STYLES, type TextVariant } from '@/styles/typography';

/** Headlines are already large; scaling them past this size only breaks words apart. */
const MAX_SCALED_FONT_SIZE = 48;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textStyle.fontSize}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
