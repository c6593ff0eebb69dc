import type { Session } from '@everyroll/contract/accounts';
import type { Instant } from '@everyroll/contract/rules/time-range';
import type { BrowserContextOptions, Page } from 'playwright-core';

import type { CaptureOptions } from '../../../dev/phone/phone-controls';
import type { PhoneSetup } from '../../../dev/phone/phone-setup';
import type { SimulatedPhone } from '../../../dev/phone/start-phone';
import {
  createPermissions,
  type NetworkCondition,
  type PhoneState,
} from '../../../dev/stand-ins/phone-state';
import { createJpeg } from '../fixtures';
import type { TestServer } from '../test-server';
import { openDevApp } from './dev-app';
import { pickFiles } from './page';

type Controls = SimulatedPhone['controls'];
type PhoneServer = Pick<TestServer, 'url' | 'clock'>;
type AssetOptions = Omit<CaptureOptions, 'content'> & { content?: Uint8Array };

export interface PhoneOptions extends Omit<BrowserContextOptions, 'permissions'> {
  /** A fixture user to start signed in as. */
  user?: { session: Session };
  timeZone?: string;
  /** Permissions that are not named are granted. */
  permissions?: Partial<PhoneState['permissions']>;
  /** The link that launches the app. */
  launchUrl?: string;
  /** Draws the status bar, home bar and banners, and applies safe-area insets. */
  hasSystemUi?: boolean;
  /** Offers only the capabilities of the browser app. */
  isBrowser?: boolean;
  /** Wraps every translated text in ⟦ and ⟧. */
  hasPseudoLocale?: boolean;
  state?: Partial<PhoneState>;
}

/** Returns a function that runs the phone control `name` within the page. */
function bindControl<Name extends keyof Controls>(page: Page, name: Name) {
  return (...values: Parameters<Controls[Name]>) =>
    page.evaluate(
      async (call) => {
        const phone = await window.simulatedPhone;
        if (!phone) throw new Error('The dev app failed to load');
        return Reflect.apply(phone.controls[call.name], undefined, call.values);
      },
      { name: name as keyof Controls, values: values as unknown[] },
    ) as Promise<Awaited<ReturnType<Controls[Name]>>>;
}

function getClockOffsetMs(server: PhoneServer): number {
  return server.clock.getDate().getTime() - Date.now();
}

function createPhoneDriver(server: PhoneServer, page: Page) {
  const getState = bindControl(page, 'getState');
  const setState = bindControl(page, 'setState');
  const syncClock = () => setState({ clockOffsetMs: getClockOffsetMs(server) });

  function captureAsset({ content, ...options }: AssetOptions) {
    return bindControl(
      page,
      'captureAsset',
    )({ ...options, content: content && new Uint8Array(content) });
  }

  async function takePhoto(options: AssetOptions = {}) {
    return captureAsset({ ...options, content: options.content ?? (await createJpeg()) });
  }

  return {
    page,
    getState,
    setState,
    /** Each capture adds an asset to the camera roll and resolves to its id. */
    takePhoto,
    takeScreenshot: (options?: AssetOptions) => takePhoto({ ...options, origin: 'screenshot' }),
    takeVideo: (options?: AssetOptions) => captureAsset({ ...options, kind: 'video' }),
    deleteAsset: bindControl(page, 'deleteAsset'),
    listLibrary: async () => (await getState()).assets,
    setNetwork: (network: NetworkCondition) => setState({ network }),
    setPermission: bindControl(page, 'setPermission'),
    sendToBackground: () => setState({ isForeground: false }),
    resume: () => setState({ isForeground: true }),
    runBackgroundWindow: bindControl(page, 'runBackgroundWindow'),
    /** Kills the app without warning and starts it again. */
    async restartApp(nextLaunch: PhoneState['nextLaunch'] = {}) {
      await setState({ nextLaunch });
      await bindControl(page, 'saveState')();
      await page.reload();
      await getState();
    },
    /** Moves the server's clock and this phone's. Other phones follow with `syncClock`. */
    async setTime(instant: Instant) {
      server.clock.setTime(instant);
      await syncClock();
    },
    syncClock,
    openLink: bindControl(page, 'openLink'),
    setCameraImage: (content: Uint8Array) =>
      bindControl(page, 'setCameraImage')(new Uint8Array(content)),
    showQrCode: (qrCodeText: string | null) => setState({ qrCodeText }),
    pickFiles: pickFiles.bind(null, page),
    listNotifications: bindControl(page, 'listNotifications'),
    tapNotification: bindControl(page, 'tapNotification'),
    /** Lists what the app has copied, shared and opened since it started. */
    listSystemRequests: async () => (await getState()).systemRequests,
    readAppStorage: bindControl(page, 'readAppStorage'),
    readSecret: bindControl(page, 'readSecret'),
    saveScreenshot: (path: string) => page.screenshot({ path }),
  };
}

export type TestPhone = ReturnType<typeof createPhoneDriver>;

/** Opens the app on a new simulated phone, and resolves once its first screen is mounted. */
export async function openPhone(server: PhoneServer, options: PhoneOptions = {}) {
  const {
    user,
    timeZone,
    permissions,
    launchUrl,
    hasSystemUi = false,
    isBrowser,
    hasPseudoLocale,
    state,
    ...contextOptions
  } = options;
  const setup: PhoneSetup = {
    id: 'test',
    serverUrl: server.url,
    hasSystemUi,
    isBrowser,
    hasPseudoLocale,
    initialSession: user?.session,
    initialState: {
      clockOffsetMs: getClockOffsetMs(server),
      network: isBrowser ? 'unknown' : 'wifi',
      permissions: { ...createPermissions('granted'), ...permissions },
      nextLaunch: { url: launchUrl },
      ...state,
    },
  };
  const page = await openDevApp(`window.phoneSetup = ${JSON.stringify(setup)}`, {
    ...contextOptions,
    ...(timeZone && { timezoneId: timeZone }),
  });
  const phone = createPhoneDriver(server, page);
  await phone.getState();
  return phone;
}
