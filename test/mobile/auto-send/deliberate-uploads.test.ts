import { eventEndpoints } from '@everyroll/contract/events';
import { DAY_MS, HOUR_MS } from '@everyroll/contract/limits';
import { mediaEndpoints } from '@everyroll/contract/media';
import { describe, expect, test } from 'vitest';

import { planBatch, type DatedFile } from '@/services/auto-send/sources/batch-plan';

import { setPermission } from '../../../dev/stand-ins/permissions';
import {
  createGuestPhone,
  createSendingGuest,
  drainAndListStatuses,
  editWindow,
  getEntry,
  listStatuses,
} from '../../support/auto-send/fixtures';
import { createJpeg, getTestTime } from '../../support/fixtures';
import type { HeadlessPhone } from '../../support/phone/headless-phone';
import { startSuiteServer } from '../../support/suite-server';

const server = await startSuiteServer();

function describeFile(timeOfDay: string): DatedFile {
  const capturedAt = Date.parse(getTestTime(timeOfDay));
  return { id: timeOfDay, uri: '', bytes: 0, kind: 'photo', width: 0, height: 0, capturedAt };
}

async function createFile(phone: HeadlessPhone, timeOfDay: string): Promise<DatedFile> {
  return { ...describeFile(timeOfDay), ...phone.device.files.addUserFile(await createJpeg()) };
}

describe('a camera shot', () => {
  test('is saved to the library, and the scanner does not send it again', async () => {
    const { phone, event } = await createSendingGuest(server);
    const shot = await createFile(phone, '15:30');
    await phone.autoSend.addCameraShot(event, shot, shot.capturedAt);
    await phone.drainQueue();
    expect(phone.store.getState().assets).toHaveLength(1);
    expect(phone.transfers.map(({ fields }) => fields?.source)).toEqual(['camera']);
  });

  test('is sent while paused and without library access, and its only copy is kept', async () => {
    const { phone, event } = await createGuestPhone(server);
    setPermission(phone.store, 'library', 'denied');
    await phone.autoSend.pauseSending(null);
    const shot = await createFile(phone, '15:30');
    await phone.autoSend.addCameraShot(event, shot, shot.capturedAt);
    await expect.poll(() => phone.listEntries()[0]?.status).toBe('visible');
    expect(phone.device.files.countAppFiles()).toBe(1);
  });

  test('waits for Wi-Fi when Wi-Fi only is on', async () => {
    const { phone, event } = await createSendingGuest(server, {
      isEnabled: false,
      isWifiOnly: true,
    });
    phone.setNetwork('cellular');
    const shot = await createFile(phone, '15:30');
    await phone.autoSend.addCameraShot(event, shot, shot.capturedAt);
    expect(await drainAndListStatuses(phone)).toEqual(['cellular']);
  });

  test('taken outside the window stays, even after the window is widened', async () => {
    const { phone, host, event } = await createSendingGuest(server);
    const shot = await createFile(phone, '19:00');
    await phone.autoSend.addCameraShot(event, shot, shot.capturedAt);
    await editWindow(host, event, '14:00', '22:00');
    expect(await drainAndListStatuses(phone)).toEqual(['private']);
  });
});

describe('the only copy of a sent camera shot', () => {
  async function sendOnlyCopy() {
    const { phone, host, event } = await createGuestPhone(server);
    setPermission(phone.store, 'library', 'denied');
    const shot = await createFile(phone, '15:30');
    await phone.autoSend.addCameraShot(event, shot, shot.capturedAt);
    await expect.poll(() => phone.listEntries()[0]?.status).toBe('visible');
    return { phone, host, event, id: String(phone.listEntries()[0]?.item.mediaId) };
  }

  async function expireReceipt(phone: HeadlessPhone) {
    phone.advanceTime(68 * DAY_MS);
    await phone.restartApp();
    await phone.drainQueue();
  }

  test('stays on the phone when a host deletes the item, also after the receipt expires', async () => {
    const { phone, host, id } = await sendOnlyCopy();

    await host.callEndpoint(mediaEndpoints.deleteMedia, { params: { id } });
    await expect.poll(() => listStatuses(phone)).toEqual(['deleted']);
    await expireReceipt(phone);

    expect(phone.device.files.countAppFiles()).toBe(1);
  });

  test('stays on the phone when the event is deleted, also after the receipt expires', async () => {
    const { phone, host, event } = await sendOnlyCopy();

    await host.callEndpoint(eventEndpoints.deleteEvent, { params: { id: event.id } });
    await expireReceipt(phone);

    expect(phone.device.files.countAppFiles()).toBe(1);
  });

  test('stays on the phone when its owner deletes the item in the gallery', async () => {
    const { phone, id } = await sendOnlyCopy();

    await phone.getServices().gallery.deleteItem(id);
    await expect.poll(() => listStatuses(phone)).toEqual(['deleted']);
    await phone.drainQueue();

    expect(phone.device.files.countAppFiles()).toBe(1);
  });

  test('is deleted when its owner deletes the item in the receipt', async () => {
    const { phone, id } = await sendOnlyCopy();

    await phone.autoSend.deleteSentItem(id);

    await expect.poll(phone.device.files.countAppFiles).toBe(0);
  });
});

describe('picked files', () => {
  test('are queued only if they lie in the window', async () => {
    const { phone, event } = await createGuestPhone(server);
    const files = [await createFile(phone, '13:00'), await createFile(phone, '14:30')];
    await phone.autoSend.addPickedFiles(event, files);
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test('continue after a restart, and picking them again sends nothing twice', async () => {
    const { phone, event } = await createGuestPhone(server, { state: { network: 'airplane' } });
    const files = [await createFile(phone, '14:10'), await createFile(phone, '14:20')];
    await phone.autoSend.addPickedFiles(event, files);
    await phone.restartApp();
    phone.setNetwork('wifi');
    await phone.drainQueue();
    await phone.autoSend.addPickedFiles(event, files);
    expect(await drainAndListStatuses(phone)).toEqual(['sent', 'sent']);
    expect(phone.transfers).toHaveLength(2);
  });

  test('that a kill kept from being copied are listed as missing', async () => {
    const { phone, event } = await createGuestPhone(server);
    const files = [await createFile(phone, '14:10'), await createFile(phone, '14:20')];
    await phone.autoSend.addPickedFiles(event, files, () => void phone.killApp());
    await phone.restartApp();
    expect(await drainAndListStatuses(phone)).toEqual(['sent', 'failed']);
    expect(getEntry(phone, '14:20').item.failure?.kind).toBe('missing');
  });

  test('whose copy was lost are sent once they are picked again', async () => {
    const { phone, event } = await createGuestPhone(server, { state: { network: 'airplane' } });
    const file = await createFile(phone, '14:10');
    await phone.autoSend.addPickedFiles(event, [file]);
    await phone.drainQueue();
    await phone.device.files.deleteFile(getEntry(phone, file.id).item.file ?? file);
    phone.setNetwork('wifi');
    expect(await drainAndListStatuses(phone)).toEqual(['failed']);

    await phone.autoSend.addPickedFiles(event, [file]);
    expect(await drainAndListStatuses(phone)).toEqual(['sent']);
  });

  test("leave no copy in the app's storage once they are visible", async () => {
    const { phone, event } = await createGuestPhone(server);
    await phone.autoSend.addPickedFiles(event, [await createFile(phone, '14:10')]);
    expect(phone.device.files.countAppFiles()).toBe(1);
    await expect.poll(phone.device.files.countAppFiles).toBe(0);
  });

  test('are deleted with the account', async () => {
    const { phone, event } = await createGuestPhone(server, { state: { network: 'airplane' } });
    await phone.autoSend.addPickedFiles(event, [await createFile(phone, '14:10')]);
    await phone.getRuntime().endSession('account-deleted');
    expect(phone.device.files.countAppFiles()).toBe(0);
  });
});

describe('a batch plan', () => {
  const window = { startAt: getTestTime('14:00'), endAt: getTestTime('18:00') };
  const undatedFile = { ...describeFile('00:00'), capturedAt: null };

  test('applies the clock shift before the window', () => {
    const files = [describeFile('13:30'), describeFile('17:30')];
    const plan = planBatch(files, window, { clockShiftMs: HOUR_MS, undatedCapturedAt: null });
    expect(plan).toMatchObject({
      includedFiles: [{ id: '13:30', capturedAt: Date.parse(getTestTime('14:30')) }],
      outsideCount: 1,
    });
  });

  test('leaves out a file without a capture time until the sender gives one', () => {
    const plan = planBatch([undatedFile], window, { clockShiftMs: 0, undatedCapturedAt: null });
    expect(plan.includedFiles).toEqual([]);
  });

  test('does not shift the time that the sender gave', () => {
    const undatedCapturedAt = Date.parse(getTestTime('15:00'));
    const plan = planBatch([undatedFile], window, { clockShiftMs: HOUR_MS, undatedCapturedAt });
    expect(plan.includedFiles).toMatchObject([{ capturedAt: undatedCapturedAt }]);
  });
});
