import { expect, test, vi } from 'vitest';

import { PermissionDeniedError } from '@/device/files';

import { describeContract } from '../support/phone/contract/describe-contract';

const range = { startAt: Date.now() - 3_600_000, endAt: Date.now() + 3_600_000 };

describeContract('library', (startPhone) => {
  test('lists an asset taken exactly at the start of the range', async () => {
    const { library, addAsset } = startPhone();
    const id = addAsset({ creationTime: range.startAt });
    const { assets } = await library.listAssets({ range, pageSize: 10 });
    expect(assets).toMatchObject([{ id, creationTime: range.startAt, origin: 'camera' }]);
  });

  test('does not list assets far outside the range', async () => {
    const { library, addAsset } = startPhone();
    addAsset({ creationTime: range.startAt - 60_000 });
    addAsset({ creationTime: range.endAt + 60_000 });
    expect(await library.listAssets({ range, pageSize: 10 })).toEqual({
      assets: [],
      nextCursor: null,
    });
  });

  test('lists videos', async () => {
    const { library, addAsset } = startPhone();
    addAsset({ kind: 'video' });
    const { assets } = await library.listAssets({ range, pageSize: 10 });
    expect(assets).toMatchObject([{ kind: 'video' }]);
  });

  test('lists each asset once across pages', async () => {
    const { library, addAsset } = startPhone();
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
    const { library, setPermission } = startPhone();
    setPermission('library', 'limited');
    expect(await library.getPermission()).toEqual({
      status: 'granted',
      canAskAgain: true,
      isLimited: true,
    });
  });

  test('lists only the selected assets under limited access', async () => {
    const { library, addAsset, setPermission } = startPhone();
    setPermission('library', 'limited');
    addAsset();
    const id = addAsset({ isSelected: true });
    expect((await library.listAssets({ range, pageSize: 10 })).assets).toMatchObject([{ id }]);
  });

  test('opens an asset as a readable file', async () => {
    const { library, addAsset, readFile } = startPhone();
    const file = await library.openAsset(addAsset());
    expect([String(await readFile(file)), file.bytes]).toEqual(['photo', 5]);
  });

  test('resolves to null for an asset that is gone', async () => {
    expect(await startPhone().library.openAsset('404')).toBeNull();
  });

  test('refuses to open an asset after the permission is withdrawn', async () => {
    const { library, addAsset, setPermission } = startPhone();
    setPermission('library', 'denied');
    await expect(library.openAsset(addAsset())).rejects.toThrow(PermissionDeniedError);
  });

  test('lists a saved file under the id that the save returned', async () => {
    const { library, addCapturedFile } = startPhone();
    const id = await library.saveFile(await addCapturedFile(new File(['shot'], 'shot.jpg')));
    expect((await library.listAssets({ range, pageSize: 10 })).assets).toMatchObject([{ id }]);
  });

  test('signals a change to a subscriber that preceded the permission', async () => {
    const { library, addAsset, setPermission } = startPhone();
    const listener = vi.fn();
    setPermission('library', 'undetermined');
    library.subscribe(listener);
    await library.requestPermission();
    vi.useFakeTimers();
    addAsset();
    vi.runAllTimers();
    expect(listener).toHaveBeenCalledOnce();
  });

  test('lists a photo that is taken between two pages', async () => {
    const { library, addAsset } = startPhone();
    const [secondId] = [2, 1].map((offsetMs) =>
      addAsset({ creationTime: range.startAt + offsetMs }),
    );
    const { nextCursor } = await library.listAssets({ range, pageSize: 1 });
    const thirdId = addAsset();
    const { assets } = await library.listAssets({ range, pageSize: 10, cursor: nextCursor });
    expect(assets).toMatchObject([{ id: secondId }, { id: thirdId }]);
  });

  test('keeps an asset when its opened file is deleted', async () => {
    const { library, files, addAsset, readFile } = startPhone();
    const id = addAsset();
    await files.deleteFile(await library.openAsset(id));
    expect(String(await readFile(await library.openAsset(id)))).toBe('photo');
  });

  test('lists a new limited selection once the picker resolves or a change is signalled', async () => {
    const { library, addAsset, setPermission } = startPhone();
    const listAssets = vi.fn(() => library.listAssets({ range, pageSize: 10 }));
    setPermission('library', 'limited');
    const id = addAsset();
    library.subscribe(listAssets);
    vi.useFakeTimers();
    await library.presentLimitedPicker().then(listAssets);
    await vi.runAllTimersAsync();
    expect(listAssets.mock.settledResults.at(-1).value.assets).toMatchObject([{ id }]);
  });
});
