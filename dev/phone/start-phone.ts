import { createBrowserDevice } from '@everyroll/web/device/browser-device';
import { createStore as createDatabase, get, set } from 'idb-keyval';
import { createStore } from 'zustand/vanilla';

import { createRuntime } from '@/services/runtime';
import { writeStoredSession } from '@/services/session/stored-session';

import { createStandInNotifier } from '../stand-ins/notifier';
import { createStandInPermissions } from '../stand-ins/permissions';
import {
  createPhoneStore,
  type PermissionAnswer,
  type PermissionName,
  type PhoneState,
} from '../stand-ins/phone-state';
import { createStandInLinks } from '../stand-ins/system';
import { createPhoneControls } from './phone-controls';
import type { PhoneSetup } from './phone-setup';
import { createSimulatedDevice } from './simulated-device';

interface PermissionPrompt {
  name: PermissionName;
  resolve: (answer: PermissionAnswer) => void;
}

const STATE_KEY = 'state';

/** Starts the app's process on a simulated phone. A page reload kills it and starts it again. */
export async function startPhone(setup: PhoneSetup) {
  const databaseName = `everyroll-phone-${setup.id}`;
  const browser = createBrowserDevice({ serverUrl: setup.serverUrl, databaseName });
  const database = createDatabase(`${databaseName}-state`, 'state');
  const savedState = await get<PhoneState>(STATE_KEY, database);
  if (!savedState && setup.initialSession) await writeStoredSession(browser, setup.initialSession);

  const store = createPhoneStore(savedState ?? setup.initialState);
  const saveState = () => set(STATE_KEY, store.getState(), database);
  store.subscribe(() => void saveState());
  const launch = store.getState().nextLaunch;
  store.setState({ isForeground: !launch.isHeadless, nextLaunch: {}, systemRequests: [] });

  const promptStore = createStore<{ prompts: PermissionPrompt[] }>(() => ({ prompts: [] }));
  const permissions = createStandInPermissions(
    store,
    (name) =>
      new Promise((resolve) =>
        promptStore.setState(({ prompts }) => ({ prompts: [...prompts, { name, resolve }] })),
      ),
  );
  const parts = {
    store,
    browser,
    permissions,
    notifier: createStandInNotifier(store, permissions),
    links: createStandInLinks(store, launch.url),
  };
  const runtime = createRuntime(createSimulatedDevice(parts, setup));
  const controls = { ...createPhoneControls(parts, runtime), saveState };
  if (!savedState && setup.initialCredentials) {
    // The phone starts signed out if the developer has deleted or changed the sample account.
    await controls.signIn(setup.initialCredentials).catch(console.warn);
  }

  async function restartApp() {
    await saveState();
    location.reload();
  }

  return { setup, store, promptStore, runtime, controls, restartApp };
}

export type SimulatedPhone = Awaited<ReturnType<typeof startPhone>>;
