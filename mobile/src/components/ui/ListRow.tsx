import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-is-text-large';
import type { Tone } from '@/styles/colors';
import { SIZES } from '@/styles/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  maxDescriptionLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Takes the place of the icon, for an avatar or thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row; pass null for none. */
  trailing?: ReactNode;
  /** A lower row, for menus. */
  isCompact?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  maxDescriptionLineCount,
  icon,
  tone,
  leading,
  trailing,
  isCompact,
  isDisabled,
  onPress,
}: ListRowProps) {
  const isTextLarge = useIsTextLarge();
  const style = [styles.row, isCompact && styles.compact];
  const content = (
    <>
      {!isTextLarge && (leading ?? (icon && <IconWell icon={icon} tone={tone} />))}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {title}
        </AppText>
        {!!description && (
          <AppText
            variant="bodySmall"
            color="textCaption"
            numberOfLines={isTextLarge ? undefined : maxDescriptionLineCount}
          >
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={style}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" color="textCaption" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  compact: { minHeight: SIZES.button },
  text: { flex: 1, gap: 2 },
});
