import { createPickableJpeg } from '../auto-send/screens';
import { getTestTime } from '../fixtures';
import type { TourDriver } from './tour-driver';
import type { TourScenario } from './tour-scenario';

export async function visitGalleryScreens(driver: TourDriver, scenario: TourScenario) {
  const { phone, pressButton, closeSheet, inspectScreen } = driver;
  await inspectScreen('Gallery', 'Select');
  await pressButton('Taken by');
  await inspectScreen('Filter', scenario.guestName);
  await closeSheet();

  await pressButton(`Photo by ${scenario.guestName}`);
  await inspectScreen('Viewer', '1 / 2');
  await pressButton('Report or ask for removal');
  await inspectScreen('Report', 'Send to the hosts');
  await closeSheet();
  await pressButton('Add to folder');
  await inspectScreen('Folder picker', scenario.folderName);
  await closeSheet();
  await phone.page.keyboard.press('ArrowRight');
  await pressButton('Add hashtags');
  await inspectScreen('Hashtags', 'can search for them');
  await closeSheet();
  await pressButton('Close viewer');

  await pressButton('Search');
  await pressButton('Select');
  await inspectScreen('Search and selection', 'Choose photos');
  await pressButton('Cancel selection');
}

export async function visitConsentScreens(driver: TourDriver, scenario: TourScenario) {
  const { phone, pressButton, answerSheet, inspectScreen } = driver;
  const content = await scenario.createPhoto();
  await phone.takePhoto({ content, capturedAt: getTestTime('14:05') });
  await driver.openEvent(scenario.liveTitle);
  await inspectScreen('Consent', 'Let the album fill itself');
  await answerSheet('Continue');
  await inspectScreen('Review', 'Before they go');
  await pressButton('Keep all private');
  await pressButton('Auto-send on');
  await inspectScreen('Auto-send', 'See what was sent');
  await driver.closeSheet();
}

export async function visitUploadScreens(driver: TourDriver, scenario: TourScenario) {
  const { phone, pressButton, inspectScreen } = driver;
  await pressButton('Open camera');
  await inspectScreen('Camera', 'Goes to');
  await pressButton('Close camera');
  await pressButton('Add photos');
  await inspectScreen('Add photos', 'Pick as many');
  const content = await scenario.createPhoto();
  const files = await Promise.all(
    ['14:30', '09:00'].map((time) => createPickableJpeg(time, content)),
  );
  await phone.pickFiles(files, () => pressButton('Choose photos'));
  await inspectScreen('Picked photos', 'Camera clock was wrong');
  await pressButton('Clear');
  await driver.goBack();

  await driver.goBack();
  await driver.selectTab('Uploads');
  await inspectScreen('Uploads', 'Kept private');
  await pressButton('Kept private');
  await inspectScreen('Upload details', 'Send anyway');
  await driver.closeSheet();
}
