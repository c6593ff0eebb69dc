import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsWindowShort } from '@/hooks/use-is-window-short';
import type { Tone } from '@/styles/colors';
import { SIZES } from '@/styles/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Centres itself in the height that its parent has left. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const isWindowShort = useIsWindowShort();
  return (
    <View style={[styles.container, isWindowShort && styles.compact]}>
      <IconWell icon={icon} tone={tone} size={isWindowShort ? 52 : 72} />
      <AppText role="heading" variant="title" isCentered style={!isWindowShort && styles.title}>
        {title}
      </AppText>
      <AppText variant={isWindowShort ? 'bodySmall' : 'body'} color="textSecondary" isCentered>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SIZES.margin,
    paddingVertical: 32,
    gap: 8,
  },
  compact: { paddingVertical: 12 },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', marginTop: 16, gap: 12 },
});
