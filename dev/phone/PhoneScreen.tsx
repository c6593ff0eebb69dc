import { useEffect, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@/App';

import type { SimulatedPhone } from './start-phone';

const PHONE_INSETS = { top: 54, bottom: 28, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export function PhoneScreen({ phone, onReady }: { phone: SimulatedPhone; onReady: () => void }) {
  const isForeground = useStore(phone.store, (state) => state.isForeground);
  const [isHeadless, setIsHeadless] = useState(!isForeground);
  if (isHeadless && isForeground) setIsHeadless(false);

  useEffect(() => {
    if (isHeadless) onReady();
  }, [isHeadless, onReady]);

  return (
    <SafeAreaInsetsContext value={phone.setup.hasSystemUi ? PHONE_INSETS : NO_INSETS}>
      {!isHeadless && <App runtime={phone.runtime} onReady={onReady} />}
    </SafeAreaInsetsContext>
  );
}
