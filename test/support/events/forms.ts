import type { Page } from 'playwright-core';

import { getTestTime } from '../fixtures';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Fills a form's Start and End fields with `HH:mm` times on the test day. */
export async function fillTimeRange(page: Page, startTime: string, endTime: string): Promise<void> {
  const toInputValue = (time: string) => getTestTime(time).slice(0, 'yyyy-MM-ddTHH:mm'.length);
  await page.getByRole('textbox', { name: 'Start', exact: true }).fill(toInputValue(startTime));
  await page.getByRole('textbox', { name: 'End', exact: true }).fill(toInputValue(endTime));
}
