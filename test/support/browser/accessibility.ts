import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Runs axe, and describes each serious or critical finding. Expect an empty list. */
export async function findAccessibilityViolations(
  page: Page,
  options: axe.RunOptions = {},
): Promise<string[]> {
  // Compiling axe costs more than running it, so each page does that once.
  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOptions) => {
    const pageAxe: typeof axe = Reflect.get(window, 'axe');
    return (await pageAxe.run({ resultTypes: ['violations'], ...runOptions })).violations;
  }, options);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
