import type { Event } from '@everyroll/contract/events';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConsentState, useEventConsent, useQueueEntries } from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';

import { ResumeChoices } from './ResumeChoices';
import { useOpenUploads } from './use-open-uploads';
import { useReceiptSummary } from './use-receipt-summary';
import { WifiOnlyRow } from './WifiOnlyRow';

interface AutoSendSheetProps {
  event: Event;
  isVisible: boolean;
  onDismiss: () => void;
}

/** The controls of an event for which auto-send is on. */
export function AutoSendSheet({ event, isVisible, onDismiss }: AutoSendSheetProps) {
  const { t } = useTranslation('autoSend');
  const { autoSend, device } = useServices();
  const { formatRange } = useFormatters(event.timeZone);
  const openUploads = useOpenUploads();
  const state = useConsentState();
  const { preferences, autoSendRange } = useEventConsent(event);
  const summary = useReceiptSummary(useQueueEntries(event.id));
  const isGloballyPaused = state.pausedAt !== null;

  function getMessage(): string {
    if (isGloballyPaused) return t('sheet.globallyPausedMessage');
    if (preferences.paused) return t('sheet.pausedMessage');
    if (!autoSendRange) return t('sheet.noRangeMessage');
    return t('sheet.enabledMessage', { range: formatRange(autoSendRange) });
  }

  function pauseSending() {
    device.haptics?.playFeedback('impact');
    autoSend.pauseSending(event.id).catch(showErrorToast);
    onDismiss();
  }

  function disableAutoSend() {
    autoSend.disableAutoSend(event.id).catch(showErrorToast);
    onDismiss();
  }

  function openReceipt() {
    onDismiss();
    openUploads();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('title')}
      message={getMessage()}
      footer={
        !preferences.paused && (
          <Button variant="inverse" icon="pause" label={t('sheet.pause')} onPress={pauseSending} />
        )
      }
    >
      {preferences.paused && (
        <ResumeChoices eventId={isGloballyPaused ? null : event.id} onResumed={onDismiss} />
      )}
      <View>
        <SwitchRow
          icon="cloud-upload-outline"
          title={t('title')}
          description={t('sheet.switchDescription')}
          value={preferences.autoSend}
          onChange={disableAutoSend}
        />
        <WifiOnlyRow
          value={preferences.wifiOnly}
          isForced={state.isWifiOnly}
          onChange={(value) =>
            void autoSend.setEventWifiOnly(event.id, value).catch(showErrorToast)
          }
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('sheet.receipt')}
          description={summary}
          onPress={openReceipt}
        />
      </View>
    </Sheet>
  );
}
