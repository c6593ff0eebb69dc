import { afterAll, expect, onTestFinished, test } from 'vitest';

import { openAuthSession, startIdentityProvider } from '../support/accounts/identity-provider';
import { openPhone } from '../support/browser/phone';
import { getButton } from '../support/events/forms';
import { createUser } from '../support/fixtures';
import { startSuiteServer } from '../support/suite-server';

const identityProvider = await startIdentityProvider();
const server = await startSuiteServer({ variables: identityProvider.variables });
afterAll(() => identityProvider.stop());

/** The simulated phone has no platform sign-in, so it gets one before the first screen mounts. */
async function openWelcomeScreen() {
  const { page } = await openPhone(server, { user: await createUser(server) });
  const { requestAppleCredential } = identityProvider;
  for (const [name, callback] of Object.entries({ requestAppleCredential, openAuthSession })) {
    const binding = await page.exposeFunction(name, callback);
    onTestFinished(() => binding.dispose());
  }
  await page.evaluate(`simulatedPhone.then(({ runtime }) => {
    runtime.device.platformSignIn = { requestAppleCredential, openAuthSession };
  })`);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  return page;
}

test.each([
  ['Continue with Apple', 'Anna Apple'],
  ['Continue with Google', 'Gita Google'],
])('"%s" signs in as %s', async (buttonName, displayName) => {
  const page = await openWelcomeScreen();

  await getButton(page, buttonName).click();

  await getButton(page, 'Create event').waitFor();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect.poll(() => page.getByText(displayName).count()).toBe(1);
});
