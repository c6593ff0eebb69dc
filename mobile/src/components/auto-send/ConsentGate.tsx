import type { Event } from '@everyroll/contract/events';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAreUploadsOpen, useConsentState, useEventConsent } from '@/hooks/use-auto-send';
import { useDevice } from '@/hooks/use-runtime';

import { ConsentFlow } from './ConsentFlow';

/** Opens the consent sheet on each visit to an event, until this installation has answered. */
export function ConsentGate({ event }: { event: Event }) {
  const { library } = useDevice();
  const { isEnabledByDefault } = useConsentState();
  const { consent } = useEventConsent(event);
  const areUploadsOpen = useAreUploadsOpen(event);
  const isFocused = useIsFocused();
  const [isClosed, setIsClosed] = useState(false);
  if (!library || !areUploadsOpen) return null;
  return (
    <ConsentFlow
      event={event}
      isVisible={!consent && !isClosed && isFocused}
      isEnabledAtFirst={isEnabledByDefault}
      onClose={() => setIsClosed(true)}
    />
  );
}
