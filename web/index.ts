import './src/configure-zod';

import { noop } from 'es-toolkit';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createRuntime } from '@/services/runtime';

import { BrowserApp } from './src/BrowserApp';
import { createBrowserDevice } from './src/device/browser-device';
import { createLinking } from './src/linking';
import { subscribeToFileDrops } from './src/media/file-selection';
import { ignoreCancelledPlayback } from './src/media/playback-errors';
import { requestTabLock } from './src/tab-lock';

const runtime = createRuntime(
  createBrowserDevice({ serverUrl: location.origin, databaseName: 'everyroll' }),
);
const linking = createLinking(() => runtime.sessionStore.getState().status === 'signed-in');
const tabLock = requestTabLock();

// A file dropped on a screen that takes none must not replace the app and end its uploads.
subscribeToFileDrops(noop);
ignoreCancelledPlayback();

registerRootComponent(() => createElement(BrowserApp, { runtime, linking, tabLock }));
