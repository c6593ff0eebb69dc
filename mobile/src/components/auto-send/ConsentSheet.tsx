import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConsentState, useEventConsent, useKnownEvents } from '@/hooks/use-auto-send';
import { useFormatters } from '@/hooks/use-formatters';
import { listOverlaps } from '@/services/auto-send/consent/consent-state';
import type {
  ConsentAnswer,
  OverlapChoice,
} from '@/services/auto-send/consent/consent-transitions';
import { toKnownEvent } from '@/services/auto-send/storage/known-events';

import { OverlapPicker } from './OverlapPicker';
import { WifiOnlyRow } from './WifiOnlyRow';

interface ConsentSheetProps {
  event: Event;
  isVisible: boolean;
  isSaving: boolean;
  isEnabledAtFirst: boolean;
  onAnswer: (answer: ConsentAnswer) => void;
  onDismiss: () => void;
}

function getMessageKey({ isPublic, hasWall }: Event) {
  if (isPublic) return 'consent.publicMessage';
  return hasWall ? 'consent.wallMessage' : 'consent.message';
}

export function ConsentSheet(props: ConsentSheetProps) {
  const { event, isVisible, isSaving, isEnabledAtFirst, onAnswer, onDismiss } = props;
  const { t } = useTranslation('autoSend');
  const { formatRange } = useFormatters(event.timeZone);
  const state = useConsentState();
  const { preferences } = useEventConsent(event);
  const overlaps = listOverlaps(state, useKnownEvents(), toKnownEvent(event));
  const [isEnabled, setIsEnabled] = useState(isEnabledAtFirst);
  const [isWifiOnly, setIsWifiOnly] = useState(preferences.wifiOnly);
  const [overlapChoice, setOverlapChoice] = useState<OverlapChoice>('both');

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('consent.title')}
      message={t(getMessageKey(event))}
      footer={
        <>
          <Button
            label={t(isEnabled ? 'consent.confirmEnabled' : 'consent.confirmDisabled')}
            isLoading={isSaving}
            onPress={() => onAnswer({ isEnabled, isWifiOnly, overlapChoice })}
          />
          <Button
            isCompact
            variant="mutedText"
            label={t('consent.decline')}
            isDisabled={isSaving}
            onPress={() => onAnswer({ isEnabled: false, isWifiOnly })}
          />
        </>
      }
    >
      <Banner
        tone="accent"
        icon="shield-check-outline"
        title={formatRange(event)}
        message={t(event.status === 'upcoming' ? 'consent.rangeMessage' : 'consent.startedMessage')}
      />
      {isEnabled && overlaps.length > 0 && (
        <OverlapPicker
          eventTitle={event.title}
          overlaps={overlaps}
          value={overlapChoice}
          onChange={setOverlapChoice}
        />
      )}
      <View>
        <SwitchRow
          icon="cloud-upload-outline"
          title={t('title')}
          description={t(isEnabled ? 'consent.enabledDescription' : 'consent.disabledDescription')}
          value={isEnabled}
          onChange={setIsEnabled}
        />
        <WifiOnlyRow value={isWifiOnly} isForced={state.isWifiOnly} onChange={setIsWifiOnly} />
      </View>
    </Sheet>
  );
}
