import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createRuntime } from '@/services/runtime';

import { createBrowserDevice } from './src/device/browser-device';
import { createLinking } from './src/linking';

const runtime = createRuntime(
  createBrowserDevice({ serverUrl: location.origin, databaseName: 'everyroll' }),
);
const linking = createLinking(() => runtime.sessionStore.getState().status === 'signed-in');

registerRootComponent(() => createElement(App, { runtime, linking }));
