import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { TONES, type Tone } from '@/styles/colors';
import { RADII } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: Tone;
  /** Makes the whole banner a button. Use either this or buttons as `children`. */
  onPress?: () => void;
  children?: ReactNode;
}

export function Banner({ icon, title, message, tone = 'neutral', onPress, children }: BannerProps) {
  const { background, foreground } = TONES[tone];
  const style = [styles.banner, { backgroundColor: useColors()[background] }];
  const isTextLarge = useIsTextLarge();
  const content = (
    <>
      <View style={styles.row}>
        {!isTextLarge && (
          <Icon name={icon} color={tone === 'neutral' ? 'accentText' : foreground} />
        )}
        <View style={styles.text}>
          {!!title && (
            <AppText variant="rowTitle" color={foreground}>
              {title}
            </AppText>
          )}
          {!!message && (
            <AppText variant="bodySmall" color={tone === 'neutral' ? 'textSecondary' : foreground}>
              {message}
            </AppText>
          )}
        </View>
        {onPress && <Icon name="chevron-right" color={foreground} />}
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </>
  );
  if (onPress)
    return (
      <Touchable onPress={() => onPress()} style={style}>
        {content}
      </Touchable>
    );
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 16, gap: 12, borderRadius: RADII.banner },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
