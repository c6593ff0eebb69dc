import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { openPage } from '../support/browser/page';
import { openPhone } from '../support/browser/phone';
import { createJpeg } from '../support/fixtures';
import { SMALL_FILM_VARIABLES } from '../support/recaps/recap-fixtures';
import { startSuiteServer } from '../support/suite-server';
import { visitSettingsScreens, visitSignInScreens } from '../support/tour/account-tours';
import {
  visitEventHomeScreens,
  visitEventListScreens,
  visitEventMenuScreens,
} from '../support/tour/event-tours';
import { findHardCodedText } from '../support/tour/hard-coded-text';
import { visitGalleryScreens, visitUploadScreens } from '../support/tour/media-tours';
import { createTourDriver } from '../support/tour/tour-driver';
import { createTourScenario } from '../support/tour/tour-scenario';

const server = await startSuiteServer({ variables: SMALL_FILM_VARIABLES });
// With Greek dates and content, every Latin letter on a screen is the app's own text.
const scenario = await createTourScenario(server, {
  hostName: 'Ελένη',
  guestName: 'Νίκος',
  liveTitle: 'Γάμος',
  endedTitle: 'Εκδρομή',
  subEventName: 'Τελετή',
  folderName: 'Αγαπημένα',
  message: 'Καλησπέρα',
  createPhoto: createJpeg,
});
const { host } = scenario;

async function findScreenDefects(page: Page): Promise<string[]> {
  const lightViolations = await findAccessibilityViolations(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForRender(page);
  const darkViolations = await findAccessibilityViolations(page, { runOnly: ['color-contrast'] });
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForRender(page);
  return [...lightViolations, ...darkViolations, ...(await findHardCodedText(page))];
}

/** A media query change is delivered in the next frame, and rendered before the one after it. */
function waitForRender(page: Page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

test.each([
  ['sign-in', visitSignInScreens, undefined],
  ['settings', visitSettingsScreens, host],
  ['event list', visitEventListScreens, host],
  ['event home', visitEventHomeScreens, host],
  ['event menu', visitEventMenuScreens, host],
  ['gallery', visitGalleryScreens, host],
  ['upload', visitUploadScreens, host],
])(
  'the %s screens pass axe in light and dark, and have no hard-coded text',
  async (_groupName, visitScreens, user) => {
    const phone = await openPhone(server, { user, locale: 'el-GR', hasPseudoLocale: true });
    const driver = createTourDriver(phone, async (screenName) => {
      expect.soft(await findScreenDefects(phone.page), screenName).toEqual([]);
    });
    await visitScreens(driver, scenario);
  },
);

test('text that the pseudo-locale has not marked is reported as hard-coded', async () => {
  const { page } = await openPhone(server);
  expect(await findHardCodedText(page)).toContain('Create account');
});

test('a button without a name is reported by axe', async () => {
  const page = await openPage();
  await page.setContent('<button></button>');
  expect(await findAccessibilityViolations(page)).toContainEqual(
    expect.stringContaining('button-name'),
  );
});
