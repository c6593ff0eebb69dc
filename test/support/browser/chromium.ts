import { once } from 'es-toolkit';
import { chromium } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const DISABLED_FEATURES = [
  // Each of these starts a renderer process for every new context.
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats what keeps a page steady and the browser silent.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export async function findChromium(): Promise<string> {
  const { CHROMIUM_PATH } = process.env;
  for (const command of CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES) {
    const executablePath = await which(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable.');
}

export async function launchBrowser() {
  return chromium.launch({
    executablePath: await findChromium(),
    // Playwright itself disables background networking, component updates and sync.
    args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join(',')}`],
    // Playwright's handler would keep the worker alive after Vitest's SIGTERM.
    handleSIGTERM: false,
  });
}

/** Launches one browser for this worker process. It exits when the process does. */
export const getBrowser = once(launchBrowser);
