import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook, useColors } from '@/styles/theme';
import { FONT_FAMILIES } from '@/styles/typography';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A lower, rounder box, for search and chat. */
  isCompact?: boolean;
  isInvalid?: boolean;
}

/** A borderless text input without a visible label. Forms use TextField. */
export function TextBox({
  label,
  leading,
  trailing,
  isCompact,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isCompact && styles.compact,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textCaption}
        cursorColor={colors.accent}
        style={styles.input}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZES.button,
    paddingLeft: 14,
    paddingRight: 4,
    gap: 8,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.block,
  },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.banner },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    alignSelf: 'stretch',
    paddingVertical: 10,
    paddingRight: 8,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
