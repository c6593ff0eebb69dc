import type { Event } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { useAreUploadsOpen, useConsentState, useEventConsent } from '@/hooks/use-auto-send';
import { useDevice } from '@/hooks/use-runtime';
import type { Tone } from '@/styles/colors';

import { AutoSendSheet } from './AutoSendSheet';
import { ConsentFlow } from './ConsentFlow';

const APPEARANCES = {
  unavailable: { icon: 'shield-check-outline', tone: 'glass' },
  closed: { icon: 'lock-outline', tone: 'glass' },
  unanswered: { icon: 'cloud-upload-outline', tone: 'accent' },
  disabled: { icon: 'cloud-off-outline', tone: 'neutral' },
  paused: { icon: 'pause', tone: 'warning' },
  noAccess: { icon: 'image-off-outline', tone: 'warning' },
  enabled: { icon: 'cloud-check-outline', tone: 'success' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

function useChipStatus(event: Event): keyof typeof APPEARANCES {
  const { library } = useDevice();
  const { libraryAccess } = useConsentState();
  const { consent, preferences } = useEventConsent(event);
  const areUploadsOpen = useAreUploadsOpen(event);
  if (!areUploadsOpen) return 'closed';
  if (!library) return 'unavailable';
  if (!consent) return 'unanswered';
  if (!preferences.autoSend) return 'disabled';
  if (preferences.paused) return 'paused';
  return libraryAccess === 'none' ? 'noAccess' : 'enabled';
}

/** Always says whether this device is sharing, and opens the controls that change it. */
export function AutoSendChip({ event }: { event: Event }) {
  const { t } = useTranslation('autoSend');
  const status = useChipStatus(event);
  const [openSheet, setOpenSheet] = useState<'consent' | 'controls' | null>(null);
  const [openCount, setOpenCount] = useState(0);
  const chipProps = { ...APPEARANCES[status], label: t(`chip.${status}`) };
  if (status === 'closed' || status === 'unavailable') return <Chip {...chipProps} />;

  function showSheet() {
    setOpenCount(openCount + 1);
    setOpenSheet(status === 'unanswered' || status === 'disabled' ? 'consent' : 'controls');
  }

  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Chip {...chipProps} trailingIcon="chevron-down" onPress={showSheet} />
      <AutoSendSheet event={event} isVisible={openSheet === 'controls'} onDismiss={closeSheet} />
      <ConsentFlow
        key={openCount}
        event={event}
        isVisible={openSheet === 'consent'}
        isEnabledAtFirst
        onClose={closeSheet}
      />
    </>
  );
}
