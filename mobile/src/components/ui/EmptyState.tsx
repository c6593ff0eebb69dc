import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconWell icon={icon} tone={tone} size={72} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SIZES.margin,
    paddingVertical: 32,
    gap: 8,
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', marginTop: 16, gap: 12 },
});
