import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MAX_RUN_COUNT = 4;
const FADE_DURATION_MS = 400;

async function runAxe(page: Page, options: axe.RunOptions): Promise<string[]> {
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

/**
 * Describes each serious or critical axe finding. Expect an empty list. A sheet that is fading has
 * too little contrast, so only findings that outlast a fade are reported.
 */
export async function findAccessibilityViolations(
  page: Page,
  options: axe.RunOptions = {},
): Promise<string[]> {
  let violations = await runAxe(page, options);
  for (let runCount = 1; violations.length > 0 && runCount < MAX_RUN_COUNT; runCount++) {
    await page.waitForTimeout(FADE_DURATION_MS);
    violations = await runAxe(page, options);
  }
  return violations;
}
