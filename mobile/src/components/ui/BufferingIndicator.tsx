import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { Spinner } from './Spinner';

/** A spinner in the centre of its parent, legible over any picture. */
export function BufferingIndicator() {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.disc}>
        <Spinner color="onMedia" />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: { padding: 16, borderRadius: RADII.pill, backgroundColor: colors.glass },
}));
