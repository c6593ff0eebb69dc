import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

import { addTestScript, openPage, VIEWPORTS } from '../browser/page';

/** Each size has its own theme, so that axe checks both themes. */
export const DEVICES: [string, BrowserContextOptions][] = [
  ['phone', { viewport: VIEWPORTS.phone, hasTouch: true, colorScheme: 'dark' }],
  ['desktop', { viewport: VIEWPORTS.desktop }],
];

/** The test fails if the page requests another origin or violates its content security policy. */
export async function openStrictPage(url: string, options?: BrowserContextOptions): Promise<Page> {
  const page = await openPage(options);
  const violations: string[] = [];
  page.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== new URL(url).origin) violations.push(request.url());
  });
  const binding = await page.exposeFunction('reportViolation', (text: string) =>
    violations.push(text),
  );
  onTestFinished(() => binding.dispose());
  await addTestScript(
    page,
    `addEventListener('securitypolicyviolation', (event) =>
    reportViolation(event.violatedDirective + ' ' + event.blockedURI))`,
  );
  onTestFinished(() => expect(violations, 'foreign requests and policy violations').toEqual([]));
  await page.goto(url);
  return page;
}
