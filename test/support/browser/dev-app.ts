import type { BrowserContextOptions } from 'playwright-core';
import { inject } from 'vitest';

import { addTestScript, openPage } from './page';

/** Loads the dev app with empty storage. `setupScript` runs before it. */
export async function openDevApp(setupScript: string, options: BrowserContextOptions) {
  const page = await openPage(options);
  await addTestScript(page, setupScript);
  await page.goto(inject('devAppUrl'));
  return page;
}
