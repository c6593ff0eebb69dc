import type { AutoSendContext } from '../context';
import { getItemKey, NEW_RETRY_CYCLE, type UploadItem } from '../storage/upload-item';

/** The member's decisions about items in the receipt. Each ignores items that are already sent. */
export function createItemActions({ ledger }: AutoSendContext) {
  function updateUnsentItems(keys: string[], changes: Partial<UploadItem>) {
    return ledger.updateItems(
      keys.filter((key) => ledger.getItem(key)?.state !== 'done'),
      changes,
    );
  }

  function retryItems(keys: string[]) {
    return updateUnsentItems(
      keys.filter((key) => ledger.getItem(key)?.state !== 'private'),
      NEW_RETRY_CYCLE,
    );
  }

  /** Also holds the same assets back from any overlapping event. */
  function keepItemsPrivate(keys: string[]) {
    const assetIds = new Set(keys.map((key) => ledger.getItem(key)?.assetId));
    const items = ledger.listItems().filter(({ assetId }) => assetIds.has(assetId));
    return updateUnsentItems(items.map(getItemKey), { state: 'private' });
  }

  return {
    retryItems,
    keepItemsPrivate,
    /** Turns an item that was held back into a manual upload. */
    sendItemAnyway: (key: string) =>
      updateUnsentItems([key], { ...NEW_RETRY_CYCLE, source: 'manual', resumableUpload: null }),
    /** Lifts "Wi-Fi only" for these items alone. */
    sendItemsNow: (keys: string[]) =>
      updateUnsentItems(keys, { ignoresWifiOnly: true, retryAt: null }),
  };
}
