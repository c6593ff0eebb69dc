import {
  getAlbumsAsync,
  getAssetsAsync,
  type Asset,
  type AssetsOptions,
} from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { AssetQuery, LibraryAsset } from '@/device/library';

import { toFileUri } from '../temporary-files';
import { detectOrigin, isOtherAppName } from './asset-origin';
import { assertGranted, getLibraryPermission } from './permission';

/** Both bounds of the native query are exclusive. */
const QUERY_MARGIN_MS = 1000;
const FILE_SCHEME = 'file://';

function createQueryOptions({ range, pageSize }: AssetQuery): AssetsOptions {
  return {
    first: pageSize,
    mediaType: ['photo', 'video'],
    createdAfter: range.startAt - QUERY_MARGIN_MS,
    createdBefore: range.endAt + QUERY_MARGIN_MS,
    // Oldest first, so that a photo taken during a scan does not shift Android's row offsets.
    sortBy: [['creationTime', true]],
  };
}

/** An iOS asset does not name its albums, so each app's album is queried for the same range. */
async function listOtherAppAssetIds(options: AssetsOptions): Promise<Set<string>> {
  const assetIds = new Set<string>();
  const albums = await getAlbumsAsync();
  for (const album of albums.filter(({ title }) => isOtherAppName(title))) {
    let after: string | undefined;
    do {
      const page = await getAssetsAsync({ ...options, album, after });
      for (const { id } of page.assets) assetIds.add(id);
      after = page.hasNextPage ? page.endCursor : undefined;
    } while (after !== undefined);
  }
  return assetIds;
}

function toLibraryAsset(asset: Asset, isInOtherAppAlbum: boolean): LibraryAsset {
  const { id, uri, mediaType, creationTime, width, height } = asset;
  return {
    id,
    kind: mediaType === 'video' ? 'video' : 'photo',
    // Without a capture time, iOS reports null and Android 0.
    creationTime: creationTime ? Math.floor(creationTime) : null,
    // Android reports -1 for an image that it cannot decode.
    width: Math.max(width, 0),
    height: Math.max(height, 0),
    origin: detectOrigin(asset, isInOtherAppAlbum),
    // Android appends the path to the scheme without escaping it.
    displayUri: uri.startsWith(FILE_SCHEME) ? toFileUri(uri.slice(FILE_SCHEME.length)) : uri,
  };
}

export async function listAssets(query: AssetQuery) {
  const permission = await getLibraryPermission();
  assertGranted(permission);
  const options = createQueryOptions(query);
  const page = await getAssetsAsync({ ...options, after: query.cursor });
  // iOS rejects album queries under limited access.
  const hasAlbums = Platform.OS === 'ios' && !permission.isLimited && page.assets.length > 0;
  const otherAppAssetIds = hasAlbums ? await listOtherAppAssetIds(options) : new Set<string>();
  return {
    assets: page.assets.map((asset) => toLibraryAsset(asset, otherAppAssetIds.has(asset.id))),
    nextCursor: page.hasNextPage ? page.endCursor : null,
  };
}
