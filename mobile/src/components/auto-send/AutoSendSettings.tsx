import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConsentState } from '@/hooks/use-auto-send';
import { useServices } from '@/hooks/use-runtime';
import { selectResumableEntries } from '@/services/auto-send/queue/queue-entries';
import { showErrorToast } from '@/stores/toast-store';

import { ResumeChoices } from './ResumeChoices';
import { WifiOnlyRow } from './WifiOnlyRow';

export function AutoSendSettings() {
  const { t } = useTranslation('autoSend');
  const { autoSend, device } = useServices();
  const state = useConsentState();
  const [isResuming, setIsResuming] = useState(false);
  if (!device.library) return null;

  async function setPaused(isPaused: boolean) {
    if (isPaused) return autoSend.pauseSending(null);
    await autoSend.scanLibrary();
    const { entries } = autoSend.queueStore.getState();
    if (selectResumableEntries(entries, state, null).length > 0) setIsResuming(true);
    else await autoSend.resumeSending(null);
  }

  function updateSettings(changes: Parameters<typeof autoSend.updateSettings>[0]) {
    autoSend.updateSettings(changes).catch(showErrorToast);
  }

  const closeSheet = () => setIsResuming(false);
  return (
    <Section title={t('title')}>
      <SwitchRow
        icon="pause"
        title={t('settings.pause')}
        description={t('settings.pauseDescription')}
        value={state.pausedAt !== null}
        onChange={(isPaused) => void setPaused(isPaused).catch(showErrorToast)}
      />
      <WifiOnlyRow
        value={state.isWifiOnly}
        onChange={(isWifiOnly) => updateSettings({ isWifiOnly })}
      />
      <SwitchRow
        icon="cloud-upload-outline"
        title={t('settings.default')}
        description={t('settings.defaultDescription')}
        value={state.isEnabledByDefault}
        onChange={(isEnabledByDefault) => updateSettings({ isEnabledByDefault })}
      />
      <Sheet isVisible={isResuming} onDismiss={closeSheet} title={t('resume.title')}>
        <ResumeChoices eventId={null} onResumed={closeSheet} />
      </Sheet>
    </Section>
  );
}
