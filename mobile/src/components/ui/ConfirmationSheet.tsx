import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { answerConfirmation, confirmationStore } from '@/stores/confirmation-store';

import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows the question that `confirmAction` asks. Mounted once, by <App>. */
export function ConfirmationSheet() {
  const { t } = useTranslation();
  const { confirmation, resolveAnswer } = useStore(confirmationStore);
  if (!confirmation) return null;
  return (
    <Sheet
      isVisible={resolveAnswer !== null}
      onDismiss={() => answerConfirmation(false)}
      title={confirmation.title}
      message={confirmation.message}
      footer={
        <>
          <Button
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            label={confirmation.confirmLabel}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            variant="secondary"
            label={confirmation.cancelLabel ?? t('actions.cancel')}
            onPress={() => answerConfirmation(false)}
          />
        </>
      }
    />
  );
}
