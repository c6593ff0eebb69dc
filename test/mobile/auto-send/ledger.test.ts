import { DAY_MS, MINUTE_MS } from '@everyroll/contract/limits';
import { mediaEndpoints } from '@everyroll/contract/media';
import { range, sumBy } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';

import { addAssets } from '../../../dev/stand-ins/library';
import {
  createSendingGuest,
  drainAndListStatuses,
  getEntry,
  listStatuses,
  listStoredMedia,
  startTestPhone,
} from '../../support/auto-send/fixtures';
import { createJpeg, getTestTime } from '../../support/fixtures';
import type { HeadlessPhone } from '../../support/phone/headless-phone';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

function addAssetsAt(phone: HeadlessPhone, creationTimes: number[]) {
  const file = phone.device.files.addUserFile(new Uint8Array(1));
  addAssets(
    phone.store,
    creationTimes.map((creationTime) => ({ file, creationTime })),
  );
}

describe('size', () => {
  test('every query of a 50,000-asset library has time bounds and a page size', async () => {
    const { phone, event } = await createSendingGuest(server);
    const window = { startAt: Date.parse(event.startAt), endAt: Date.parse(event.endAt) };
    phone.setNetwork('airplane');
    const listAssets = vi.spyOn(phone.device.library, 'listAssets');
    addAssetsAt(phone, [
      ...range(1, 48_801).map((index) => window.startAt - index * MINUTE_MS),
      ...range(1, 1201).map((index) => window.endAt - index * 1000),
    ]);
    await phone.drainQueue();

    expect(phone.listEntries()).toHaveLength(1200);
    for (const [query] of listAssets.mock.calls) {
      expect(query).toMatchObject({ range: window, pageSize: 500 });
    }
  });

  test('a new item writes one small value, however large the ledger is', async () => {
    const { phone, event } = await createSendingGuest(server);
    phone.setNetwork('airplane');
    addAssetsAt(
      phone,
      range(1, 2001).map((index) => Date.parse(event.endAt) - index),
    );
    await phone.drainQueue();

    const setItem = vi.spyOn(phone.device.storage, 'setItem');
    await phone.takePhoto();
    await phone.drainQueue();
    const writes = setItem.mock.calls.filter(([key]) => key.includes('auto-send:'));
    expect(writes).toHaveLength(1);
    expect(sumBy(writes, ([, value]) => value.length)).toBeLessThan(1000);
  });

  test("an event's records are removed two months after its uploads close", async () => {
    const { phone } = await createSendingGuest(server);
    await phone.takePhoto();
    await phone.drainQueue();
    phone.advanceTime(68 * DAY_MS);
    await phone.restartApp();
    expect(await drainAndListStatuses(phone)).toEqual([]);
  });
});

describe('duplicates', () => {
  test('a deleted photo stays deleted after a reinstall, under a new asset id', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    const photo = { content: await createJpeg(), capturedAt: getTestTime('16:00') };
    const assetId = await phone.takePhoto(photo);
    await phone.drainQueue();
    await phone.autoSend.deleteSentItem(String(getEntry(phone, assetId).item.mediaId));

    const newPhone = await startTestPhone(server, guest);
    await newPhone.giveConsent(event);
    await newPhone.takePhoto({ ...photo, id: 'restored' });
    expect(await drainAndListStatuses(newPhone)).toEqual(['deleted']);
    expect(await listStoredMedia(guest, event)).toEqual([]);
  });

  test('the same bytes under a new id make one item', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    const content = await createJpeg();
    await phone.takePhoto({ content });
    await phone.takePhoto({ content });
    expect((await drainAndListStatuses(phone)).sort()).toEqual(['duplicate', 'sent']);
    expect(await listStoredMedia(guest, event)).toHaveLength(1);
  });

  test('an item whose first response was lost learns its media id after the 409', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    phone.interceptTransfers(async (_request, sendRequest) => {
      await sendRequest();
      throw new Error('The response was lost');
    });
    const assetId = await phone.takePhoto();
    await phone.drainQueue();
    phone.interceptTransfers(null);
    phone.advanceTime(MINUTE_MS);
    await phone.drainQueue();
    await phone.drainQueue();

    const [media] = await listStoredMedia(guest, event);
    expect(getEntry(phone, assetId).item.mediaId).toBe(media?.id);
  });

  test('the same id on two phones of one account makes two items', async () => {
    const { phone, guest, event } = await createSendingGuest(server);
    const secondPhone = await startTestPhone(server, guest);
    await secondPhone.giveConsent(event);
    for (const sender of [phone, secondPhone]) {
      await sender.takePhoto({ id: '1001' });
      await sender.drainQueue();
    }
    expect(await listStoredMedia(guest, event)).toHaveLength(2);
  });
});

describe('the receipt follows a sent item that is', () => {
  test('blocked by moderation', async () => {
    const { phone } = await createSendingGuest(server);
    server.moderator.verdict = 'blocked';
    await phone.takePhoto();
    await expect.poll(() => listStatuses(phone)).toEqual(['blocked']);
  });

  test('found to be undecodable', async () => {
    const { phone } = await createSendingGuest(server);
    const jpeg = await createJpeg();
    // The markers at both ends stay intact, so that the upload itself is accepted.
    const content = Buffer.concat([jpeg.subarray(0, -1000), jpeg.subarray(-2)]);
    const assetId = await phone.takePhoto({ content });
    await expect.poll(() => listStatuses(phone)).toEqual(['undecodable']);
    expect(getEntry(phone, assetId).item.failure?.message).toEqual(expect.any(String));
  });

  test('deleted by a host', async () => {
    const { phone, host } = await createSendingGuest(server);
    const assetId = await phone.takePhoto();
    await expect.poll(() => phone.listEntries()[0]?.status).toBe('visible');
    const id = String(getEntry(phone, assetId).item.mediaId);
    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });
    await expect.poll(() => listStatuses(phone)).toEqual(['deleted']);
  });
});
