import { readFileSync } from 'node:fs';

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { PermissionDeniedError } from '@/device/files';
import type { PhotoLibrary } from '@/device/library';
import { createPhoneLibrary } from '@/device/phone/library/photo-library';

import { addAssets, createStandInLibrary } from '../../dev/stand-ins/library';
import { createStandInPermissions, setPermission } from '../../dev/stand-ins/permissions';
import { createPhoneStore } from '../../dev/stand-ins/phone-state';
import { mountFileSystem, writeCacheFile, writeUserFile } from '../support/phone/file-system';
import {
  addNativeAsset,
  nativeLibrary,
  resetNativeLibrary,
  type LibraryAccess,
} from '../support/phone/media-library';
import { Platform } from '../support/phone/react-native';

vi.mock('react-native', () => import('../support/phone/react-native'));
vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-device', () => ({ modelName: 'iPhone 15 Pro' }));
vi.mock('expo-file-system', () => import('../support/phone/file-system'));
vi.mock('expo-file-system/legacy', () => import('../support/phone/media-library'));
vi.mock('expo-media-library', () => import('../support/phone/media-library'));
vi.mock('expo-media-library/legacy', () => import('../support/phone/media-library'));

interface Subject {
  library: PhotoLibrary;
  setAccess: (access: LibraryAccess) => void;
  addAsset: (
    fields?: { creationTime?: number; isSelected?: boolean },
    kind?: 'photo' | 'video',
  ) => string;
}

function createAdapterSubject(platform: string): Subject {
  Platform.OS = platform;
  resetNativeLibrary();
  return {
    library: createPhoneLibrary(),
    setAccess: (access) => Object.assign(nativeLibrary, { access }),
    addAsset: (fields, mediaType = 'photo') => addNativeAsset({ ...fields, mediaType }),
  };
}

function createStandInSubject(): Subject {
  const store = createPhoneStore();
  const file = writeUserFile('photo.jpg', 'photo');
  return {
    library: createStandInLibrary(store, createStandInPermissions(store)),
    setAccess: (access) => setPermission(store, 'library', access),
    addAsset: (fields, kind = 'photo') => addAssets(store, [{ ...fields, kind, file }])[0],
  };
}

const range = { startAt: Date.now() - 3_600_000, endAt: Date.now() + 3_600_000 };

beforeEach(mountFileSystem);
afterEach(() => vi.useRealTimers());

describe.each([
  ['ios', createAdapterSubject],
  ['android', createAdapterSubject],
  ['stand-in', createStandInSubject],
])('the %s photo library', (name, createSubject) => {
  test('lists an asset taken exactly at the start of the range', async () => {
    const { library, addAsset } = createSubject(name);
    const id = addAsset({ creationTime: range.startAt });
    const { assets } = await library.listAssets({ range, pageSize: 10 });
    expect(assets).toMatchObject([{ id, creationTime: range.startAt, origin: 'camera' }]);
  });

  test('does not list assets far outside the range', async () => {
    const { library, addAsset } = createSubject(name);
    addAsset({ creationTime: range.startAt - 60_000 });
    addAsset({ creationTime: range.endAt + 60_000 });
    expect(await library.listAssets({ range, pageSize: 10 })).toEqual({
      assets: [],
      nextCursor: null,
    });
  });

  test('lists videos', async () => {
    const { library, addAsset } = createSubject(name);
    addAsset({}, 'video');
    const { assets } = await library.listAssets({ range, pageSize: 10 });
    expect(assets).toMatchObject([{ kind: 'video' }]);
  });

  test('lists each asset once across pages', async () => {
    const { library, addAsset } = createSubject(name);
    const expectedIds = Array.from({ length: 50 }, () => addAsset());
    const firstPage = await library.listAssets({ range, pageSize: 25 });
    const lastPage = await library.listAssets({
      range,
      pageSize: 25,
      cursor: firstPage.nextCursor ?? undefined,
    });
    expect([...firstPage.assets, ...lastPage.assets].map(({ id }) => id).sort()).toEqual(
      expectedIds,
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test('reports limited access as granted and limited', async () => {
    const { library, setAccess } = createSubject(name);
    setAccess('limited');
    expect(await library.getPermission()).toEqual({
      status: 'granted',
      canAskAgain: true,
      isLimited: true,
    });
  });

  test('lists only the selected assets under limited access', async () => {
    const { library, addAsset, setAccess } = createSubject(name);
    setAccess('limited');
    addAsset();
    const id = addAsset({ isSelected: true });
    expect((await library.listAssets({ range, pageSize: 10 })).assets).toMatchObject([{ id }]);
  });

  test('opens an asset as a readable file', async () => {
    const { library, addAsset } = createSubject(name);
    const file = await library.openAsset(addAsset());
    expect([readFileSync(new URL(file.uri), 'utf8'), file.bytes]).toEqual(['photo', 5]);
  });

  test('resolves to null for an asset that is gone', async () => {
    expect(await createSubject(name).library.openAsset('404')).toBeNull();
  });

  test('refuses to open an asset after the permission is withdrawn', async () => {
    const { library, addAsset, setAccess } = createSubject(name);
    setAccess('denied');
    await expect(library.openAsset(addAsset())).rejects.toThrow(PermissionDeniedError);
  });

  test('lists a saved file under the id that the save returned', async () => {
    const { library } = createSubject(name);
    const id = await library.saveFile(writeCacheFile('Camera/shot.jpg', 'shot'));
    expect((await library.listAssets({ range, pageSize: 10 })).assets).toMatchObject([{ id }]);
  });

  test('signals a change to a subscriber that preceded the permission', async () => {
    const { library, addAsset, setAccess } = createSubject(name);
    const listener = vi.fn();
    setAccess('undetermined');
    library.subscribe(listener);
    await library.requestPermission();
    vi.useFakeTimers();
    addAsset();
    vi.runAllTimers();
    expect(listener).toHaveBeenCalledOnce();
  });
});
