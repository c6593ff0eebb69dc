import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

import { getBrowser } from './chromium';

const ACTION_TIMEOUT_MS = 45_000;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  largePhone: { width: 430, height: 932 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

export async function createPage(options: BrowserContextOptions): Promise<Page> {
  const browser = await getBrowser();
  const context = await browser.newContext({
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  return context.newPage();
}

/** Fails the current test on an uncaught error in `page`, and calls `releasePage` after it. */
export function monitorPage(page: Page, releasePage: (hasTestFailed: boolean) => Promise<void>) {
  const context = page.context();
  const pageErrors: string[] = [];
  const consoleErrors: string[] = [];
  context.on('weberror', (event) => pageErrors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });

  onTestFinished(async ({ task }) => {
    const hasTestFailed = task.result?.state === 'fail';
    if (hasTestFailed && !page.isClosed()) {
      const snapshot = await page.locator('body').ariaSnapshot().catch(String);
      console.error(['The page when the test failed:', snapshot, ...consoleErrors].join('\n'));
    }
    context.removeAllListeners('weberror').removeAllListeners('console');
    await releasePage(hasTestFailed);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  });
}

/** Opens a page in a new context. It closes after the test, which fails on an uncaught error. */
export async function openPage(options: BrowserContextOptions = {}): Promise<Page> {
  const page = await createPage(options);
  monitorPage(page, () => page.context().close());
  return page;
}

type FileSelection = string[] | { name: string; mimeType: string; buffer: Buffer }[];

/** Runs `openPicker`, and answers the file dialog that it opens with `files`. */
export async function pickFiles(page: Page, files: FileSelection, openPicker: () => Promise<void>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}
