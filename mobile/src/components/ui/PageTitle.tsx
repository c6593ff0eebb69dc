import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

export function PageTitle({ title, subtitle, children }: PageTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText role="heading" variant="pageTitle" style={styles.title}>
          {title}
        </AppText>
        {!!children && <View style={styles.actions}>{children}</View>}
      </View>
      {!!subtitle && <AppText color="textSecondary">{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', gap: 8 },
});
