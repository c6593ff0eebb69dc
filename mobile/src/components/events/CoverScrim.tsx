import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

const COLORS = [
  'rgba(2, 6, 23, 0)',
  'rgba(2, 6, 23, 0.12)',
  'rgba(2, 6, 23, 0.52)',
  'rgba(2, 6, 23, 0.78)',
] as const;
const LOCATIONS = [0, 0.16, 0.46, 1] as const;

/** Darkens the cover behind its parent, so that white text stays legible on a bright photo. */
export function CoverScrim() {
  return <LinearGradient colors={COLORS} locations={LOCATIONS} style={styles.scrim} />;
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: -88, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
