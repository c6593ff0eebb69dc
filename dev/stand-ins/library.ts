import { omit } from 'es-toolkit';

import { PermissionDeniedError, type LocalFile } from '@/device/files';
import type { AssetQuery, PhotoLibrary } from '@/device/library';
import type { Permission } from '@/device/system';

import { getPhoneTime } from './clock';
import type { StandInPermissions } from './permissions';
import { subscribeToField, type PhoneStore, type RollAsset } from './phone-state';

/** The native query's bounds are both exclusive, so an adapter has to query a wider range. */
const QUERY_MARGIN_MS = 1000;

export type NewAsset = Pick<RollAsset, 'file'> & Partial<RollAsset>;

/** Adds assets to the camera roll, by default as camera photos taken now. Returns their ids. */
export function addAssets(store: PhoneStore, newAssets: NewAsset[]): string[] {
  const { assets, nextAssetNumber } = store.getState();
  const addedAssets = newAssets.map((asset, index): RollAsset => ({
    id: String(nextAssetNumber + index),
    kind: 'photo',
    creationTime: getPhoneTime(store),
    width: 0,
    height: 0,
    origin: 'camera',
    displayUri: asset.file.uri,
    isSelected: false,
    isUnavailable: false,
    ...asset,
  }));
  store.setState({
    assets: assets.concat(addedAssets),
    nextAssetNumber: nextAssetNumber + addedAssets.length,
  });
  return addedAssets.map((asset) => asset.id);
}

export function deleteAsset(store: PhoneStore, assetId: string) {
  store.setState(({ assets }) => ({ assets: assets.filter((asset) => asset.id !== assetId) }));
}

/** `importFile` copies a file that the app saves, since the app may delete its own afterwards. */
export function createStandInLibrary(
  store: PhoneStore,
  permissions: StandInPermissions,
  importFile: (file: LocalFile) => Promise<NewAsset> = (file) => Promise.resolve({ file }),
): PhotoLibrary {
  function addAccessLevel(permission: Permission) {
    return { ...permission, isLimited: store.getState().permissions.library === 'limited' };
  }

  async function getPermission() {
    return addAccessLevel(await permissions.getPermission('library'));
  }

  async function listAccessibleAssets(): Promise<RollAsset[]> {
    const { status, isLimited } = await getPermission();
    if (status !== 'granted') throw new PermissionDeniedError(`Library permission is ${status}`);
    const { assets } = store.getState();
    return isLimited ? assets.filter((asset) => asset.isSelected) : assets;
  }

  /** The cursor is a row offset, as on Android, so a change between two pages shifts the rows. */
  async function listAssets({ range, pageSize, cursor = '0' }: AssetQuery) {
    const matches = (await listAccessibleAssets())
      .filter(
        ({ creationTime }) =>
          creationTime !== null &&
          creationTime > range.startAt - QUERY_MARGIN_MS &&
          creationTime < range.endAt + QUERY_MARGIN_MS,
      )
      .sort((first, second) => Number(first.creationTime) - Number(second.creationTime));
    const endIndex = Number(cursor) + pageSize;
    return {
      assets: matches
        .slice(Number(cursor), endIndex)
        .map((asset) => omit(asset, ['file', 'isSelected', 'isUnavailable'])),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
    };
  }

  return {
    getPermission,
    requestPermission: async () => addAccessLevel(await permissions.requestPermission('library')),
    // The simulated user selects everything that is in the roll at this moment.
    presentLimitedPicker() {
      store.setState(({ assets }) => ({
        assets: assets.map((asset) => ({ ...asset, isSelected: true })),
      }));
      return Promise.resolve();
    },
    listAssets,
    async openAsset(assetId) {
      const asset = (await listAccessibleAssets()).find(({ id }) => id === assetId);
      if (asset?.isUnavailable) return new Promise<never>(() => {});
      return asset?.file ?? null;
    },
    async saveFile(file) {
      const { status } = await permissions.requestPermission('library');
      if (status !== 'granted') throw new PermissionDeniedError(`Library permission is ${status}`);
      const asset = await importFile(file);
      // A library does not say which app saved an asset, so the app has to remember the id.
      const [assetId = null] = addAssets(store, [{ ...asset, isSelected: true }]);
      return assetId;
    },
    subscribe: (listener) => subscribeToField(store, 'assets', () => listener()),
  };
}
