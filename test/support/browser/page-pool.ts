import type { BrowserContextOptions, Page } from 'playwright-core';
import { inject } from 'vitest';

import { createPage, monitorPage, VIEWPORTS } from './page';

/** A page that has run the app keeps its compiled code, which is most of the cost of a start. */
const idlePages: Page[] = [];

/** Ends the app, and removes its data and the test's routes and network listeners. */
async function resetPage(page: Page) {
  const origin = inject('devAppUrl');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  for (const eventName of ['request', 'response', 'websocket']) page.removeAllListeners(eventName);
  await page.goto(`${origin}/blank`);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.detach();
}

/** Loads the dev app with empty storage, in a page that serves the current test alone. */
export async function openDevApp(initScript: string, options: BrowserContextOptions) {
  const { viewport, colorScheme = 'light', ...fixedOptions } = options;
  const isReusable = Object.keys(fixedOptions).length === 0;
  const page = (isReusable && idlePages.pop()) || (await createPage(options));
  const script = await page.addInitScript(initScript);
  monitorPage(page, async (hasTestFailed) => {
    if (!isReusable || hasTestFailed || page.isClosed()) return page.context().close();
    await script.dispose();
    await resetPage(page);
    idlePages.push(page);
  });
  await page.setViewportSize(viewport ?? VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme });
  await page.goto(inject('devAppUrl'));
  return page;
}
