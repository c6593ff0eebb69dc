import type { Event } from '@everyroll/contract/events';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useConsentState } from '@/hooks/use-auto-send';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import type { ConsentAnswer } from '@/services/auto-send/consent/consent-transitions';
import { showErrorToast } from '@/stores/toast-store';

import { ConsentSheet } from './ConsentSheet';
import { LibraryAccessButtons } from './LibraryAccessButtons';

interface ConsentFlowProps {
  event: Event;
  isVisible: boolean;
  isEnabledAtFirst: boolean;
  onClose: () => void;
}

/** Asks for consent, then for library access, then opens the review. Remount it to ask again. */
export function ConsentFlow({ event, isVisible, isEnabledAtFirst, onClose }: ConsentFlowProps) {
  const { t } = useTranslation(['autoSend', 'common']);
  const navigation = useRootNavigation();
  const { alerts, autoSend, device } = useServices();
  const { libraryAccess } = useConsentState();
  const [isExplainingAccess, setIsExplainingAccess] = useState(false);
  // A host's edit must not change the hours while the member is reading them.
  const [shownWindow] = useState({ startAt: event.startAt, endAt: event.endAt });
  const shownEvent = { ...event, ...shownWindow };

  const submission = useMutation({
    async mutationFn(answer: ConsentAnswer) {
      await autoSend.answerConsent(shownEvent, answer);
      if (!answer.isEnabled) return;
      await device.library?.requestPermission();
      await autoSend.scanLibrary();
    },
    onSuccess(_result, { isEnabled }) {
      onClose();
      // Alerts and reminders need the notification permission, which follows the library's.
      alerts.registerDevice().catch(showErrorToast);
      if (!isEnabled) return;
      device.haptics?.playFeedback('success');
      if (autoSend.needsReview(event.id)) navigation.navigate('ReviewItems', { eventId: event.id });
      else setIsExplainingAccess(autoSend.consentStore.getState().libraryAccess !== 'full');
    },
  });

  const closeExplanation = () => setIsExplainingAccess(false);
  return (
    <>
      <ConsentSheet
        event={shownEvent}
        isVisible={isVisible || submission.isPending}
        isSaving={submission.isPending}
        isEnabledAtFirst={isEnabledAtFirst}
        onAnswer={submission.mutate}
        onDismiss={onClose}
      />
      {libraryAccess !== 'full' && (
        <Sheet
          isVisible={isExplainingAccess}
          onDismiss={closeExplanation}
          title={t(`access.${libraryAccess}.title`)}
          message={t(`access.${libraryAccess}.message`)}
          footer={
            <>
              <LibraryAccessButtons
                eventId={event.id}
                access={libraryAccess}
                onNavigate={closeExplanation}
              />
              <Button
                isCompact
                variant="mutedText"
                label={t('common:actions.done')}
                onPress={closeExplanation}
              />
            </>
          }
        />
      )}
    </>
  );
}
