import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useIsSheetOpen } from '@/hooks/use-is-sheet-open';

/** Shows sheets over `children`. Android has no `aria-modal`, so TalkBack is kept out here. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useIsSheetOpen();
  return (
    <Portal.Host>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
