import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

import { acquirePage } from './page-pool';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  largePhone: { width: 430, height: 932 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

/** Fails the current test on an uncaught error in `page`, and calls `releasePage` after it. */
function monitorPage(page: Page, releasePage: () => Promise<void>) {
  const context = page.context();
  const pageErrors: string[] = [];
  const consoleErrors: string[] = [];
  context.on('weberror', (event) => pageErrors.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') consoleErrors.push(message.text());
  });

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      const snapshot = await page.locator('body').ariaSnapshot().catch(String);
      console.error(['The page when the test failed:', snapshot, ...consoleErrors].join('\n'));
      await page.close();
    }
    context.removeAllListeners('weberror').removeAllListeners('console');
    await releasePage();
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  });
}

/**
 * Opens a page with empty storage for the current test, which fails on an uncaught error. Later
 * tests reuse the page unless this one closes it.
 */
export async function openPage(options: BrowserContextOptions = {}): Promise<Page> {
  const { viewport, colorScheme = 'light', ...contextOptions } = options;
  const { page, releasePage } = await acquirePage(contextOptions);
  monitorPage(page, releasePage);
  await page.setViewportSize(viewport ?? VIEWPORTS.phone);
  await page.emulateMedia({ colorScheme });
  return page;
}

/** Runs `script` in each document that `page` loads during the current test. */
export async function addTestScript(page: Page, script: string): Promise<void> {
  const registration = await page.addInitScript(script);
  onTestFinished(() => registration.dispose());
}

type FileSelection = string[] | { name: string; mimeType: string; buffer: Buffer }[];

/** Runs `openPicker`, and answers the file dialog that it opens with `files`. */
export async function pickFiles(page: Page, files: FileSelection, openPicker: () => Promise<void>) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}
