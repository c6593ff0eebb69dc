import { createStore } from 'zustand/vanilla';

interface Confirmation {
  title: string;
  /** States what the action removes or changes. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  /** Stays set after the answer, so that the sheet keeps its content while it closes. */
  confirmation: Confirmation | null;
  resolveAnswer: ((isConfirmed: boolean) => void) | null;
}

export const confirmationStore = createStore<ConfirmationState>(() => ({
  confirmation: null,
  resolveAnswer: null,
}));

export function answerConfirmation(isConfirmed: boolean) {
  confirmationStore.getState().resolveAnswer?.(isConfirmed);
  confirmationStore.setState({ resolveAnswer: null });
}

/** Asks the user in a sheet, and resolves to whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolveAnswer) =>
    confirmationStore.setState({ confirmation, resolveAnswer }),
  );
}
