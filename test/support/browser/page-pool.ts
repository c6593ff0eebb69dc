import type { BrowserContextOptions, Page } from 'playwright-core';

import { getBrowser } from './chromium';

const ACTION_TIMEOUT_MS = 45_000;

/**
 * Idle pages by their context's options. A page that has run the app keeps its compiled code,
 * which is most of the cost of a start.
 */
const idlePagesByOptions = new Map<string, Page[]>();

async function createPage(options: BrowserContextOptions): Promise<Page> {
  const browser = await getBrowser();
  const context = await browser.newContext({
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context.newPage();
}

/** Ends the app, and removes its data, its history and the test's tabs, routes and listeners. */
async function resetPage(page: Page) {
  const context = page.context();
  const { origin } = new URL(page.url());
  for (const tab of context.pages()) if (tab !== page) await tab.close();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  for (const eventName of ['request', 'response', 'websocket']) page.removeAllListeners(eventName);
  await context.setOffline(false);
  // A document of the same origin keeps the renderer process.
  await page.goto(`${origin}/health`);
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await session.send('Page.resetNavigationHistory');
  await session.detach();
}

/** Resolves to a page with empty storage that is alone in its context. */
export async function acquirePage(options: BrowserContextOptions) {
  const optionsKey = JSON.stringify(options);
  const idlePages = idlePagesByOptions.get(optionsKey) ?? [];
  idlePagesByOptions.set(optionsKey, idlePages);
  const page = idlePages.pop() ?? (await createPage(options));
  const initialUrl = page.url();

  async function releasePage() {
    // The reset needs the page's server, and that of an earlier test may have stopped.
    const hasRunningServer = page.url() !== initialUrl && page.url().startsWith('http:');
    if (page.isClosed() || !hasRunningServer) return page.context().close();
    await resetPage(page);
    idlePages.push(page);
  }

  return { page, releasePage };
}
