import { ignoreCancelledPlayback } from '@everyroll/web/media/playback-errors';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { SimulatorPage } from './panel/SimulatorPage';
import type { PhoneSetup } from './phone/phone-setup';
import { PhoneScreen } from './phone/PhoneScreen';
import { enablePseudoLocale } from './phone/pseudo-locale';
import { startPhone, type SimulatedPhone } from './phone/start-phone';

declare global {
  interface Window {
    /** Set by a test, to run one phone without the panel. */
    phoneSetup?: PhoneSetup;
    /** Set by a test, to run the panel against its own control server. */
    controlUrl?: string;
    /** Resolves once the app shows its first screen. */
    simulatedPhone?: Promise<SimulatedPhone>;
  }
}

/** The panel runs each phone in an iframe of this same page, so that phones share no state. */
function findPhoneSetup(): PhoneSetup | undefined {
  const serializedSetup = window.frameElement?.getAttribute('data-phone-setup');
  return serializedSetup ? (JSON.parse(serializedSetup) as PhoneSetup) : window.phoneSetup;
}

async function showPhone(setup: PhoneSetup) {
  document.body.classList.add('phone');
  ignoreCancelledPlayback();
  if (setup.hasPseudoLocale) enablePseudoLocale();
  const phone = await startPhone(setup);
  await new Promise<void>((onReady) => {
    registerRootComponent(() => createElement(PhoneScreen, { phone, onReady }));
  });
  return phone;
}

const setup = findPhoneSetup();
if (setup) {
  window.simulatedPhone = showPhone(setup);
} else {
  const controlUrl = window.controlUrl ?? String(process.env.EXPO_PUBLIC_CONTROL_URL);
  registerRootComponent(() => createElement(SimulatorPage, { controlUrl }));
}
