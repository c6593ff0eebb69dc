import { useEffect, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { App } from '@/App';

import type { SimulatedPhone } from './start-phone';
import { HomeScreen } from './system-ui/HomeScreen';
import { PermissionDialog } from './system-ui/PermissionDialog';
import { SystemBanners } from './system-ui/SystemBanners';
import { PHONE_INSETS, SystemBars } from './system-ui/SystemBars';

const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

export function PhoneScreen({ phone, onReady }: { phone: SimulatedPhone; onReady: () => void }) {
  const { hasSystemUi } = phone.setup;
  const isForeground = useStore(phone.store, (state) => state.isForeground);
  const [isHeadless, setIsHeadless] = useState(!isForeground);
  if (isHeadless && isForeground) setIsHeadless(false);

  useEffect(() => {
    if (isHeadless) onReady();
  }, [isHeadless, onReady]);

  return (
    <SafeAreaInsetsContext value={hasSystemUi ? PHONE_INSETS : NO_INSETS}>
      {!isHeadless && <App runtime={phone.runtime} onReady={onReady} />}
      {hasSystemUi && (
        <>
          {!isForeground && <HomeScreen phone={phone} />}
          <PermissionDialog phone={phone} />
          <SystemBanners phone={phone} />
          <SystemBars store={phone.store} />
        </>
      )}
    </SafeAreaInsetsContext>
  );
}
