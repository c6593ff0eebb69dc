import { MINUTE_MS } from '@everyroll/contract/limits';
import type { MediaKind } from '@everyroll/contract/media';
import { describe, expect, test, vi } from 'vitest';

import type { MediaSaver } from '@/device/files';

import {
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  listStoredMedia,
} from '../../support/auto-send/fixtures';
import type { HeadlessPhone } from '../../support/phone/headless-phone';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

describe('origins', () => {
  test.each(['screenshot', 'screen-recording', 'other-app'] as const)(
    'an asset with origin %s stays until it is sent anyway',
    async (origin) => {
      const { phone } = await createSendingGuest(server);
      const assetId = await phone.takePhoto({ origin });
      expect(await drainAndListStatuses(phone)).toEqual([origin]);

      await phone.autoSend.sendItemAnyway(getEntry(phone, assetId).key);
      expect(await drainAndListStatuses(phone)).toEqual(['sent']);
    },
  );

  test('an asset whose bytes are from another camera stays until it is sent anyway', async () => {
    const { phone } = await createSendingGuest(server);
    const assetId = await phone.takePhoto({ isImported: true });
    expect(await drainAndListStatuses(phone)).toEqual(['other-app']);
    expect(phone.transfers).toEqual([]);

    await phone.autoSend.sendItemAnyway(getEntry(phone, assetId).key);

    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test("a queued asset that appears in another app's album stays from then on", async () => {
    const { phone } = await createSendingGuest(server);
    phone.setNetwork('airplane');
    await phone.takePhoto();
    for (const origin of ['other-app', 'camera'] as const) {
      await phone.autoSend.scanLibrary();
      phone.store.setState(({ assets }) => ({
        assets: assets.map((asset) => ({ ...asset, origin })),
      }));
    }
    phone.setNetwork('wifi');
    expect(await drainAndListStatuses(phone)).toEqual(['other-app']);
  });
});

describe('downloads', () => {
  /** Saves a download through a library that lists it like a camera shot of this moment. */
  function saveDownload(
    phone: HeadlessPhone,
    kind: MediaKind,
    onAssetAdded: () => Promise<unknown>,
  ) {
    vi.spyOn<MediaSaver, 'saveRemoteMedia'>(
      phone.device.saver,
      'saveRemoteMedia',
    ).mockImplementation(async () => {
      const assetId = await phone.takePhoto({ kind });
      await onAssetAdded();
      return assetId;
    });
    return phone.autoSend.saveDownload({ url: `${server.url}/download`, fileName: 'download' });
  }

  test.each([
    { name: 'an original', kind: 'photo' },
    { name: 'a recap film', kind: 'video' },
  ] as const)('$name that is saved during an event is never auto-sent', async ({ kind }) => {
    const { phone, guest, event } = await createSendingGuest(server);

    // A request gives the scanner time to list the asset before its id is known.
    await saveDownload(phone, kind, () => listStoredMedia(guest, event));
    await phone.drainQueue();
    await phone.restartApp();

    expect(phone.store.getState().assets).toMatchObject([{ kind, origin: 'camera' }]);
    expect(await drainAndListStatuses(phone)).toEqual([]);
    expect(phone.transfers).toEqual([]);
  });

  test('one whose save was cut short by a kill waits for review', async () => {
    const { phone } = await createSendingGuest(server);
    await saveDownload(phone, 'photo', phone.killApp);

    phone.advanceTime(MINUTE_MS);
    await phone.restartApp();

    expect(await drainAndListStatuses(phone)).toEqual(['unreviewed']);
  });
});
