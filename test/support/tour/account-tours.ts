import type { TourDriver } from './tour-driver';
import type { TourScenario } from './tour-scenario';

export async function visitSignInScreens(driver: TourDriver, scenario: TourScenario) {
  const { phone, pressButton, goBack, inspectScreen } = driver;
  await inspectScreen('Welcome', 'The album that fills itself');
  await pressButton('Create account');
  await phone.page.getByText('One account for all').waitFor();
  await pressButton('Create account');
  await phone.page.getByRole('alert').first().waitFor();
  await inspectScreen('Sign up with errors', 'Your name');
  await goBack();

  await pressButton('Sign in');
  await inspectScreen('Sign in', 'Welcome back');
  await phone.page.getByRole('textbox', { name: 'E-mail' }).fill(scenario.host.email);
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await inspectScreen('Reset password', 'Check your e-mail');

  await goBack();
  await goBack();
  await phone.openLink(scenario.inviteUrl);
  await inspectScreen('Invite while signed out', 'Hosted by');
}

export async function visitSettingsScreens(driver: TourDriver, scenario: TourScenario) {
  const { pressButton, selectTab, goBack, inspectScreen } = driver;
  await selectTab('Settings');
  await inspectScreen('Settings', 'Pause everywhere');
  await pressButton('Edit profile');
  await inspectScreen('Edit profile', 'Add a photo');
  await pressButton('Cancel');
  for (const [buttonName, expectedText] of [
    ['E-mail address', 'Send code'],
    ['My photos', scenario.endedTitle],
    ['Blocked people', 'Nobody is blocked'],
  ] as const) {
    await pressButton(buttonName);
    await inspectScreen(buttonName, expectedText);
    await goBack();
  }

  await pressButton('Delete account');
  await inspectScreen('Confirmation', 'Delete everything');
  await driver.closeSheet();

  await pressButton('Find me');
  await inspectScreen('Face settings', 'Set up Find me');
  await pressButton('Set up Find me');
  await inspectScreen('Face consent', 'Agree and continue');
  await pressButton('Agree and continue');
  await inspectScreen('Selfie', 'Look at the camera');
}
