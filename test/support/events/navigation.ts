import type { Page } from 'playwright-core';

import { declineAutoSendIfAsked } from '../auto-send/consent-sheet';

/** A page, a frame or a locator that contains the app. */
type AppScope = Pick<Page, 'getByRole'>;
type TabName = 'Gallery' | 'Sub-events' | 'Chat' | 'Recap';

export async function openEventTab(app: AppScope, tabName: TabName): Promise<void> {
  await app.getByRole('tab', { name: tabName }).click();
}

/** Opens an event from the Events list. Declines auto-send if the consent sheet opens. */
export async function openEvent(
  app: AppScope,
  title = 'Beach day',
  tabName?: TabName,
): Promise<void> {
  await app.getByRole('button', { name: title }).click();
  await declineAutoSendIfAsked(app);
  if (tabName) await openEventTab(app, tabName);
}

/** Chooses an item, such as "Folders" or "Members", from Event home's menu. */
export async function selectEventMenuItem(app: AppScope, itemName: string): Promise<void> {
  await app.getByRole('button', { name: 'More', exact: true }).click();
  await app.getByRole('dialog').getByRole('button', { name: itemName }).click();
}
