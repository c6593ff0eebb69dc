// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { registerBackgroundTask } from '@/device/phone/background-task';
import { createPhoneDevice } from '@/device/phone/phone-device';
import { deleteAbandonedFiles } from '@/device/phone/temporary-files';
import { createRuntime } from '@/services/runtime';

void preventAutoHideAsync();
deleteAbandonedFiles();

const runtime = createRuntime(createPhoneDevice());

// The system can start the app for a background window without mounting any component.
registerBackgroundTask(runtime.runBackgroundWindow);
registerRootComponent(() => createElement(App, { runtime, onReady: hideSplashScreen }));
