import { expect, test } from 'vitest';

import { findAccessibilityViolations } from '../support/browser/accessibility';
import { openPage } from '../support/browser/page';
import { openPhone } from '../support/browser/phone';
import { createJpeg, type TestUser } from '../support/fixtures';
import { SMALL_FILM_VARIABLES } from '../support/recaps/recap-fixtures';
import { startSuiteServer } from '../support/suite-server';
import { visitSettingsScreens, visitSignInScreens } from '../support/tour/account-tours';
import {
  visitEventHomeScreens,
  visitEventListScreens,
  visitEventMenuScreens,
  visitRecapScreens,
} from '../support/tour/event-tours';
import { findHardCodedText } from '../support/tour/hard-coded-text';
import {
  visitConsentScreens,
  visitGalleryScreens,
  visitUploadScreens,
} from '../support/tour/media-tours';
import { findViolationsInBothThemes } from '../support/tour/themes';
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

/** Starting the app costs as much as several screens, so each test visits many with one start. */
const TOUR_OPTIONS = { timeout: 300_000 };

async function startTour(user?: TestUser) {
  const phone = await openPhone(server, { user, locale: 'el-GR', hasPseudoLocale: true });
  return createTourDriver(phone, async (screenName) => {
    expect.soft(await findViolationsInBothThemes(phone.page), screenName).toEqual([]);
    expect.soft(await findHardCodedText(phone.page), screenName).toEqual([]);
  });
}

test(
  'the signed-out screens pass axe in light and dark, and have no hard-coded text',
  TOUR_OPTIONS,
  async () => {
    await visitSignInScreens(await startTour(), scenario);
  },
);

test(
  'the signed-in screens pass axe in light and dark, and have no hard-coded text',
  TOUR_OPTIONS,
  async () => {
    const driver = await startTour(scenario.host);
    // Each tour starts on the screen where the previous one ends.
    await visitEventListScreens(driver, scenario);
    await visitRecapScreens(driver, scenario);
    await visitConsentScreens(driver, scenario);
    await visitEventMenuScreens(driver, scenario);
    await visitEventHomeScreens(driver, scenario);
    await visitGalleryScreens(driver, scenario);
    await visitUploadScreens(driver, scenario);
    await visitSettingsScreens(driver, scenario);
  },
);

test('text that the pseudo-locale has not marked is reported as hard-coded', async () => {
  const page = await openPage();
  await page.setContent('<div id="root"><p>⟦Sign in⟧</p><p aria-label="Close">Save</p></div>');
  expect(await findHardCodedText(page)).toEqual(['Save', 'Close']);
});

test('a button without a name is reported by axe', async () => {
  const page = await openPage();
  await page.setContent('<button></button>');
  expect(await findAccessibilityViolations(page)).toContainEqual(
    expect.stringContaining('button-name'),
  );
});
