// The parts of react-native that adapters use. Tests assign `Platform` and call `setAppState`.
export const Platform = { OS: 'ios', Version: 34 };

const appStateListeners = new Set<() => void>();

export const AppState = {
  currentState: 'active',
  addEventListener(_eventName: 'change', listener: () => void) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener();
}
