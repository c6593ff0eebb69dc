import type { Locator, Page } from 'playwright-core';

/** A page, a frame or a locator that contains the app. */
type AppScope = Pick<Page, 'getByRole'>;

export function getConsentSheet(app: AppScope): Locator {
  return app.getByRole('dialog', { name: 'Let the album fill itself' });
}

/** Answers the open consent sheet with auto-send on. */
export async function acceptAutoSend(app: AppScope, { isWifiOnly = false } = {}): Promise<void> {
  const sheet = getConsentSheet(app);
  if (isWifiOnly) await sheet.getByRole('switch', { name: 'Wi-Fi only' }).click();
  await sheet.getByRole('button', { name: 'Continue' }).click();
  await sheet.waitFor({ state: 'hidden' });
}

/** On Event home, answers the consent sheet with "Not now" if this installation is being asked. */
export async function declineAutoSendIfAsked(app: AppScope): Promise<void> {
  await app.getByRole('tab', { name: 'Gallery' }).waitFor();
  const chip = app.getByRole('button', { name: 'Set up auto-send', includeHidden: true });
  const sheet = getConsentSheet(app);
  if ((await chip.or(sheet).count()) === 0) return;
  await sheet.getByRole('button', { name: 'Not now' }).click();
  await sheet.waitFor({ state: 'hidden' });
}
