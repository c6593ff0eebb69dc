const resetFunctions: (() => void)[] = [];

/** Holds what a native module keeps outside JavaScript. Tests read and assign it. */
export function createNativeState<State extends object>(createInitialState: () => State): State {
  const state = createInitialState();
  resetFunctions.push(() => Object.assign(state, createInitialState()));
  return state;
}

export function resetNativeState() {
  for (const resetState of resetFunctions) resetState();
}

/** Expo derives `code` from the name of the native exception's class. */
export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function addNativeListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}
