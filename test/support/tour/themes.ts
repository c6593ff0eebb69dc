import { darkColors, lightColors } from '@everyroll/contract/colors';
import type { Page } from 'playwright-core';

import { findAccessibilityViolations } from '../browser/accessibility';

/** Switches the system to the other theme, and waits until the app has drawn its canvas in it. */
async function toggleTheme(page: Page) {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: wasDark ? 'light' : 'dark' });
  await page.waitForFunction(
    (canvasColor) => {
      const { style: expectedStyle } = document.createElement('div');
      expectedStyle.backgroundColor = canvasColor;
      const canvas = document.querySelector<HTMLElement>('#root [style*="background-color"]');
      return canvas?.style.backgroundColor === expectedStyle.backgroundColor;
    },
    (wasDark ? lightColors : darkColors).canvas,
  );
}

/** The themes differ only in colour. The page stays in the second theme, which saves a render. */
export async function findViolationsInBothThemes(page: Page): Promise<string[]> {
  const violations = await findAccessibilityViolations(page, { preload: false });
  await toggleTheme(page);
  const contrastViolations = await findAccessibilityViolations(page, {
    runOnly: ['color-contrast'],
  });
  return [...violations, ...contrastViolations];
}
