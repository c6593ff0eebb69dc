import type { TourDriver } from './tour-driver';
import type { TourScenario } from './tour-scenario';

export async function visitEventListScreens(driver: TourDriver, scenario: TourScenario) {
  const { phone, pressButton, goBack, inspectScreen } = driver;
  await inspectScreen('Events', 'Open album');
  for (const [buttonName, expectedText] of [
    ['Alerts', 'The highlight film is ready'],
    ['Scan QR', 'Point at the QR code'],
  ] as const) {
    await pressButton(buttonName);
    await inspectScreen(buttonName, expectedText);
    await goBack();
  }

  await pressButton('Create event');
  await inspectScreen('New event', 'Add a cover');
  await pressButton('Time zone');
  // The list of cities is data that exists only in English.
  await phone.page.getByPlaceholder('Search by city').fill(scenario.message);
  await inspectScreen('Time zone', 'No time zone matches');
  await driver.closeSheet();
  await pressButton('Cancel');

  await driver.selectTab('Uploads');
  await inspectScreen('Empty uploads', 'Nothing sent yet');
  await driver.selectTab('Events');

  await phone.setNetwork('airplane');
  await phone.openLink(scenario.inviteUrl);
  await inspectScreen('Offline', 'No connection');
  await phone.setNetwork('wifi');
  await inspectScreen('Invite to an upcoming event', 'Starts in');
  await goBack();
}

export async function visitEventHomeScreens(driver: TourDriver, scenario: TourScenario) {
  const { pressButton, selectTab, closeSheet, inspectScreen } = driver;
  await pressButton('Invite');
  await inspectScreen('Invite', 'Copy link');
  await closeSheet();

  await selectTab('Sub-events');
  await inspectScreen('Sub-events', scenario.subEventName);
  await pressButton('Edit');
  await inspectScreen('Sub-event form', 'Delete sub-event');
  await pressButton('Cancel');
  await selectTab('Recap');
  await inspectScreen('Expected recap', 'Highlight film');

  await selectTab('Chat');
  await inspectScreen('Chat', scenario.message);
  await pressButton(scenario.guestName);
  await inspectScreen('Message menu', 'Report to the hosts');
  await closeSheet();
  await selectTab('Gallery');
}

export async function visitRecapScreens(driver: TourDriver, scenario: TourScenario) {
  const { pressButton, selectTab, closeSheet, inspectScreen } = driver;
  await driver.openEvent(scenario.endedTitle);
  await closeSheet();
  await selectTab('Recap');
  await inspectScreen('Ready recap', 'Ready to watch');
  await pressButton('Play the highlight film');
  await driver.phone.page.getByRole('slider').waitFor();
  await inspectScreen('Recap player', scenario.endedTitle);
  await pressButton('Close');
  await driver.goBack();
}

export async function visitEventMenuScreens(driver: TourDriver, scenario: TourScenario) {
  const { pressButton, selectMenuItem, closeSheet, inspectScreen } = driver;
  await pressButton('More');
  await inspectScreen('Event menu', 'Mute alerts');
  await closeSheet();
  for (const [itemName, expectedText] of [
    ['Inbox', 'Review request'],
    ['Folders', scenario.folderName],
    ['Share album', 'Live wall'],
    ['Download album', scenario.subEventName],
  ] as const) {
    await selectMenuItem(itemName);
    await inspectScreen(itemName, expectedText);
    await driver.goBack();
  }

  await selectMenuItem('Members');
  await inspectScreen('Members', scenario.guestName);
  await pressButton(scenario.guestName);
  await inspectScreen('Member menu', 'Make co-host');
  await closeSheet();
  await driver.goBack();
}
