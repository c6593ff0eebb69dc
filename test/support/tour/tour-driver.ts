import { escapeRegExp } from 'es-toolkit';
import type { Page } from 'playwright-core';

import type { TestPhone } from '../browser/phone';

type Role = Parameters<Page['getByRole']>[0];

/** Moves through the app, with or without the pseudo-locale, and inspects each screen. */
export function createTourDriver(
  phone: TestPhone,
  inspectPage: (screenName: string) => Promise<void>,
) {
  const { page } = phone;
  const sheet = page.getByRole('dialog');

  /** Presses the first control whose name starts with `namePrefix`, in the sheet if one is open. */
  async function pressControl(role: Role, namePrefix: string) {
    const scope = (await sheet.count()) > 0 ? sheet : page;
    const name = new RegExp(`^⟦?${escapeRegExp(namePrefix)}`);
    await scope.getByRole(role, { name }).first().click();
  }

  const pressButton = (namePrefix: string) => pressControl('button', namePrefix);

  async function answerSheet(buttonNamePrefix: string) {
    await pressButton(buttonNamePrefix);
    await sheet.waitFor({ state: 'detached' });
  }

  return {
    phone,
    pressButton,
    answerSheet,
    selectTab: (namePrefix: string) => pressControl('tab', namePrefix),
    goBack: () => pressButton('Back'),
    openEvent: (title: string) => page.getByRole('button', { name: title }).click(),
    async selectMenuItem(namePrefix: string) {
      await pressButton('More');
      await sheet.waitFor();
      await answerSheet(namePrefix);
    },
    async closeSheet() {
      await sheet.press('Escape');
      await sheet.waitFor({ state: 'detached' });
    },
    /** Inspects the screen once it shows `expectedText`. */
    async inspectScreen(screenName: string, expectedText: string) {
      await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
      await inspectPage(screenName);
    },
  };
}

export type TourDriver = ReturnType<typeof createTourDriver>;
