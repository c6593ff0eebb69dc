import type { View } from 'react-native';

import type { Unsubscribe } from './system';

/** Navigation by hardware keys, on a platform that leaves it to the app. */
export interface HardwareKeyboard {
  /** Reports each key that is pressed without a modifier, by its W3C name, such as `Escape`. */
  subscribeToKeys: (listener: (keyName: string) => void) => Unsubscribe;
  /** Moves the focus into `container`, and keeps it there until the result is called. */
  trapFocus: (container: View) => () => void;
  /** Returns a function that moves the focus back to where it is now. */
  saveFocus: () => () => void;
}
