import type { Locator, Page } from 'playwright-core';

/** A page, a frame or a locator that contains the app. */
type AppScope = Pick<Page, 'getByRole' | 'getByText'>;
type FilterName = 'Person' | 'Sub-event' | 'Date' | 'Hashtag' | 'Folder' | 'Taken by';

const ITEM_NAME_PATTERN = /^(Photo|Video) by /;

export function getTiles(app: AppScope): Locator {
  return app.getByRole('button', { name: ITEM_NAME_PATTERN });
}

/** The tiles while the gallery is in selection mode. */
export function getSelectableTiles(app: AppScope): Locator {
  return app.getByRole('checkbox', { name: ITEM_NAME_PATTERN });
}

export function getViewerPicture(app: AppScope): Locator {
  return app.getByRole('img', { name: ITEM_NAME_PATTERN });
}

export async function openViewer(app: AppScope, index = 0): Promise<void> {
  await getTiles(app).nth(index).click();
  await app.getByRole('button', { name: 'Close viewer' }).waitFor();
}

export async function closeViewer(app: AppScope): Promise<void> {
  await app.getByRole('button', { name: 'Close viewer' }).click();
}

export async function confirmDeletion(app: AppScope): Promise<void> {
  const dialog = app.getByRole('dialog', { name: /^Delete / });
  await dialog.getByRole('button', { name: 'Delete', exact: true }).click();
  await dialog.waitFor({ state: 'hidden' });
}

/** Deletes the item that a viewer opened from the gallery shows, and returns to the gallery. */
export async function deleteItemInViewer(app: AppScope): Promise<void> {
  const isLastItem = await app.getByText('1 / 1', { exact: true }).isVisible();
  await app.getByRole('button', { name: 'Delete', exact: true }).click();
  await Promise.all([app.getByText('Deleted 1 from the album').waitFor(), confirmDeletion(app)]);
  if (!isLastItem) await closeViewer(app);
}

export async function selectFilter(app: AppScope, filterName: FilterName, optionName: string) {
  await app.getByRole('button', { name: filterName, exact: true }).click();
  const dialog = app.getByRole('dialog', { name: filterName });
  await dialog.getByRole('button', { name: optionName }).click();
  await dialog.waitFor({ state: 'hidden' });
}
