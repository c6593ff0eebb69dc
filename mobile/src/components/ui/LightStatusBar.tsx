import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Makes the status bar's icons white while a screen with a dark top is in front. */
export function LightStatusBar() {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle="light-content" /> : null;
}
