// A double of expo-media-library, after MediaLibraryModule.swift and MediaLibraryModule.kt.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { AssetsOptions } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import { writeUserFile } from './file-system';
import { addNativeListener, createCodedError, createNativeState } from './native-state';

type LibraryAccess = 'undetermined' | 'granted' | 'limited' | 'denied';

interface NativeAsset {
  id: string;
  /** Relative to the Android volume. iOS reports only the file name. */
  filePath: string;
  mediaType: 'photo' | 'video';
  creationTime: number;
  content: Uint8Array | string;
  /** Whether limited access covers this asset. */
  isSelected: boolean;
  mediaSubtypes?: string[];
  albumTitle?: string;
  /** The user's own file, which is written when Android first asks for it. */
  fileUri?: string;
}

export const nativeLibrary = createNativeState(() => ({
  access: 'granted' as LibraryAccess,
  promptCount: 0,
  assets: [] as NativeAsset[],
  listeners: new Set<() => void>(),
}));

function notifyListeners() {
  for (const listener of nativeLibrary.listeners) listener();
}

export function addNativeAsset(fields: Partial<NativeAsset> = {}): string {
  const assetNumber = 1001 + nativeLibrary.assets.length;
  const id = Platform.OS === 'ios' ? `${assetNumber}/L0/001` : String(assetNumber);
  nativeLibrary.assets.push({
    id,
    filePath: `DCIM/Camera/IMG_${assetNumber}.jpg`,
    mediaType: 'photo',
    creationTime: Date.now(),
    content: 'photo',
    isSelected: false,
    ...fields,
  });
  notifyListeners();
  return id;
}

function listAccessibleAssets(): NativeAsset[] {
  const { access, assets } = nativeLibrary;
  if (access !== 'granted' && access !== 'limited') throw createCodedError('ERR_PERMISSIONS');
  return assets.filter((asset) => access === 'granted' || asset.isSelected);
}

function findAsset(assetId: string, missingAssetCode: string): NativeAsset {
  const asset = listAccessibleAssets().find(({ id }) => id === assetId);
  if (!asset) throw createCodedError(missingAssetCode);
  return asset;
}

function exportAsset({ id, filePath, mediaType, creationTime, mediaSubtypes = [] }: NativeAsset) {
  const fields = {
    id,
    mediaType,
    creationTime,
    filename: path.basename(filePath),
    width: 4,
    height: 3,
  };
  return Platform.OS === 'ios'
    ? { ...fields, uri: `ph://${id}`, mediaSubtypes }
    : { ...fields, uri: `file:///storage/emulated/0/${filePath}` };
}

export async function getPermissionsAsync() {
  const { access } = nativeLibrary;
  const privileges = { granted: 'all', limited: 'limited', denied: 'none', undetermined: 'none' };
  return {
    status: access === 'limited' ? 'granted' : access,
    canAskAgain: access !== 'denied',
    accessPrivileges: privileges[access],
  };
}

export async function requestPermissionsAsync() {
  if (nativeLibrary.access === 'limited' && Platform.OS === 'android')
    nativeLibrary.promptCount += 1;
  if (nativeLibrary.access === 'undetermined') {
    nativeLibrary.promptCount += 1;
    nativeLibrary.access = 'granted';
  }
  return getPermissionsAsync();
}

function selectAllAssets() {
  for (const asset of nativeLibrary.assets) asset.isSelected = true;
}

/** Android resolves after the selection. iOS resolves as the picker opens, and emits a change later. */
export async function presentPermissionsPickerAsync() {
  if (Platform.OS === 'android') return selectAllAssets();
  setTimeout(() => {
    selectAllAssets();
    notifyListeners();
  });
}

export async function getAlbumsAsync() {
  if (nativeLibrary.access !== 'granted') throw createCodedError('E_NO_PERMISSIONS');
  const titles = new Set(nativeLibrary.assets.flatMap(({ albumTitle }) => albumTitle ?? []));
  return [...titles].map((title) => ({ id: title, title }));
}

/** Both bounds are exclusive. The cursor is an asset id on iOS and a row offset on Android. */
export async function getAssetsAsync(options: AssetsOptions & { album?: { id: string } }) {
  const { first = 20, after, album, mediaType = ['photo'], createdAfter, createdBefore } = options;
  const direction = String(options.sortBy) === 'creationTime,true' ? 1 : -1;
  const matches = listAccessibleAssets()
    .filter((asset) => mediaType.includes(asset.mediaType))
    .filter((asset) => !album || asset.albumTitle === album.id)
    .filter(
      ({ creationTime }) =>
        creationTime > Number(createdAfter) && creationTime < Number(createdBefore),
    )
    .sort((left, right) => direction * (left.creationTime - right.creationTime));
  const isIos = Platform.OS === 'ios';
  const offset = isIos ? matches.findIndex(({ id }) => id === after) + 1 : Number(after ?? 0);
  const assets = matches.slice(offset, offset + first).map(exportAsset);
  return {
    assets,
    endCursor: isIos ? assets.at(-1)?.id : String(offset + assets.length),
    hasNextPage: offset + first < matches.length,
  };
}

export async function createAssetAsync(uri: string) {
  const filePath = fileURLToPath(uri);
  if (!path.extname(filePath)) throw createCodedError('ERR_EMPTY_FILE_EXTENSION');
  const fields = { filePath: `DCIM/${path.basename(filePath)}`, content: readFileSync(filePath) };
  return { id: addNativeAsset({ ...fields, isSelected: true }) };
}

export function addListener(listener: () => void) {
  // The native observer fetches all assets, and a fetch makes iOS ask for permission.
  if (nativeLibrary.access === 'undetermined') nativeLibrary.promptCount += 1;
  return addNativeListener(nativeLibrary.listeners, listener);
}

export async function getAssetContentUriAsync(assetId: string) {
  return `content://media/external/images/media/${findAsset(assetId, 'ERR_ASSET_NOT_FOUND').id}`;
}

export class Asset {
  constructor(private readonly contentUri: string) {}

  async getUri() {
    const asset = findAsset(path.basename(this.contentUri), 'ERR_ASSET_PROPERTY_NOT_FOUND');
    asset.fileUri ??= writeUserFile(asset.filePath, asset.content).uri;
    return asset.fileUri;
  }
}

/** `copyAsync` of expo-file-system/legacy, for a `ph://` source. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  if (nativeLibrary.access === 'denied') await new Promise<never>(() => {});
  const asset = findAsset(from.replace('ph://', ''), 'ERR_FAILED_TO_FIND_ASSET');
  writeFileSync(fileURLToPath(to), asset.content, { flag: 'wx' });
}
