import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '@/i18n/error-messages';

/** `id` changes with every toast, so that a repeated message restarts its timer. */
export const toastStore = createStore(() => ({ id: 0, message: '', isVisible: false }));

export function showToast(message: string) {
  toastStore.setState(({ id }) => ({ id: id + 1, message, isVisible: true }));
}

export function showErrorToast(error: unknown) {
  showToast(getErrorMessage(error));
}

export function hideToast() {
  toastStore.setState({ isVisible: false });
}
