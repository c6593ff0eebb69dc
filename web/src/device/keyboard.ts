import { createFocusTrap } from 'focus-trap';

import type { HardwareKeyboard } from '@/device/keyboard';

export const browserKeyboard: HardwareKeyboard = {
  subscribeToKeys(listener) {
    function handleKeyDown({ key, altKey, ctrlKey, metaKey, isComposing }: KeyboardEvent) {
      if (!altKey && !ctrlKey && !metaKey && !isComposing) listener(key);
    }
    // Text inputs stop their key events from bubbling.
    const options = { capture: true };
    document.addEventListener('keydown', handleKeyDown, options);
    return () => document.removeEventListener('keydown', handleKeyDown, options);
  },

  trapFocus(container: unknown) {
    if (!(container instanceof HTMLElement)) throw new TypeError('container is not an HTMLElement');
    const trap = createFocusTrap(container, {
      // An input with `autoFocus` keeps the focus that it has already taken.
      initialFocus: () => !container.contains(document.activeElement) && container,
      fallbackFocus: container,
      allowOutsideClick: true,
      delayInitialFocus: false,
      escapeDeactivates: false,
      returnFocusOnDeactivate: false,
      preventScroll: true,
    }).activate();
    return () => void trap.deactivate();
  },

  saveFocus() {
    const { activeElement } = document;
    return () => {
      if (activeElement instanceof HTMLElement) activeElement.focus({ preventScroll: true });
    };
  },
};
