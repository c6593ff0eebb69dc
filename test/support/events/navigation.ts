import type { Page } from 'playwright-core';

/** A page, a frame or a locator that contains the app. */
type AppScope = Pick<Page, 'getByRole'>;
type TabName = 'Gallery' | 'Sub-events' | 'Chat' | 'Recap';

export async function openEventTab(app: AppScope, tabName: TabName): Promise<void> {
  await app.getByRole('tab', { name: tabName }).click();
}

/** Opens an event from the Events list. An unanswered consent sheet covers the tabs. */
export async function openEvent(
  app: AppScope,
  title = 'Beach day',
  tabName?: TabName,
): Promise<void> {
  await app.getByRole('button', { name: title }).click();
  await app.getByRole('tab', { name: 'Gallery' }).waitFor();
  if (tabName) await openEventTab(app, tabName);
}

/** Chooses an item, such as "Folders" or "Members", from Event home's menu. */
export async function selectEventMenuItem(app: AppScope, itemName: string): Promise<void> {
  await app.getByRole('button', { name: 'More', exact: true }).click();
  await app.getByRole('dialog').getByRole('button', { name: itemName }).click();
}
