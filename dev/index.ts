import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { PhoneSetup } from './phone/phone-setup';
import { PhoneScreen } from './phone/PhoneScreen';
import { startPhone } from './phone/start-phone';

async function showPhone(setup: PhoneSetup) {
  const phone = await startPhone(setup);
  await new Promise<void>((onReady) => {
    registerRootComponent(() => createElement(PhoneScreen, { phone, onReady }));
  });
  return phone;
}

document.documentElement.style.colorScheme = 'light dark';
if (window.phoneSetup) window.simulatedPhone = showPhone(window.phoneSetup);
