// The parts of react-native that adapters and stand-ins use. Components render as host elements.
import { addNativeListener, createNativeState } from './native-state';

export { Share } from './system-services';

export const Platform = createNativeState(() => ({ OS: 'ios', Version: 34 }));

export const AppState = createNativeState(() => ({
  currentState: 'active',
  listeners: new Set<() => void>(),
  addEventListener(_eventName: 'change', listener: () => void) {
    return addNativeListener(this.listeners, listener);
  },
}));

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const listener of AppState.listeners) listener();
}

export const Appearance = {
  getColorScheme: () => 'light',
  addChangeListener: () => ({ remove() {} }),
};
export const StyleSheet = { create: (styles: object) => styles, absoluteFill: {} };
export const Image = 'Image';
export const Pressable = 'Pressable';
export const Text = 'Text';
export const View = 'View';
