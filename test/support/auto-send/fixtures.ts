import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { eventEndpoints, type Event } from '@everyroll/contract/events';
import { galleryEndpoints } from '@everyroll/contract/gallery';
import { onTestFinished } from 'vitest';

import type { ConsentAnswer } from '@/services/auto-send/consent/consent-transitions';
import type { QueueEntry } from '@/services/auto-send/queue/queue-entries';

import { createEventWithGuest, createJpeg, getTestTime, type TestUser } from '../fixtures';
import {
  startHeadlessPhone,
  type HeadlessPhone,
  type HeadlessPhoneOptions,
  type RecordedTransfer,
} from '../phone/headless-phone';
import type { TestServer } from '../test-server';
import { waitUntil } from '../wait-until';

/** Starts a phone at the server's time, and ends it with the test. */
export async function startTestPhone(
  server: TestServer,
  user: TestUser,
  options: Partial<HeadlessPhoneOptions> = {},
) {
  const phone = await startHeadlessPhone({
    serverUrl: server.url,
    session: user.session,
    time: server.clock.getDate(),
    ...options,
  });
  onTestFinished(phone.killApp);
  return phone;
}

/** A guest of "Beach day" (14:00 to 18:00) whose phone has not answered the consent sheet. */
export async function createGuestPhone(
  server: TestServer,
  options?: Partial<HeadlessPhoneOptions>,
) {
  const { host, guest, event: hostedEvent } = await createEventWithGuest(server);
  const params = { id: hostedEvent.id };
  const event = await guest.callEndpoint(eventEndpoints.getEvent, { params });
  return { host, guest, event, phone: await startTestPhone(server, guest, options) };
}

/** The same guest, after switching auto-send on at 15:00. */
export async function createSendingGuest(server: TestServer, answer?: Partial<ConsentAnswer>) {
  const fixture = await createGuestPhone(server);
  await fixture.phone.giveConsent(fixture.event, answer);
  await fixture.phone.drainQueue();
  return fixture;
}

export async function drainAndListStatuses(phone: HeadlessPhone): Promise<string[]> {
  await phone.drainQueue();
  return listStatuses(phone);
}

/** Oldest item first. `sent` stands for both `processing` and `visible`. */
export function listStatuses(phone: HeadlessPhone): string[] {
  return phone
    .listEntries()
    .map(({ status }) => (status === 'processing' || status === 'visible' ? 'sent' : status))
    .reverse();
}

export function getEntry(phone: HeadlessPhone, assetId: string): QueueEntry {
  const entry = phone.listEntries().find(({ item }) => item.assetId === assetId);
  if (!entry) throw new Error(`The ledger has no item with assetId ${assetId}`);
  return entry;
}

export async function listStoredMedia(user: TestUser, event: Event) {
  const query = { eventId: event.id };
  return (await user.callEndpoint(galleryEndpoints.listOwnMedia, { query })).items;
}

export function editWindow(host: TestUser, event: Event, startTime: string, endTime: string) {
  return host.callEndpoint(eventEndpoints.updateEvent, {
    params: { id: event.id },
    body: { startAt: getTestTime(startTime), endAt: getTestTime(endTime) },
  });
}

/** Stands for a transfer that is still under way when the app aborts it. */
export async function rejectOnAbort({ signal }: RecordedTransfer): Promise<never> {
  if (signal && !signal.aborted) await once(signal, 'abort');
  throw new Error('The transfer was aborted');
}

/** Takes a photo whose first transfer never finishes, and resolves once that has started. */
export async function startUnfinishedTransfer(
  phone: HeadlessPhone,
  options?: Parameters<HeadlessPhone['takePhoto']>[0],
) {
  const transferIndex = phone.transfers.length;
  phone.interceptTransfers(rejectOnAbort);
  const assetId = await phone.takePhoto(options);
  const { signal } = await waitUntil('a transfer starts', () => phone.transfers[transferIndex]);
  phone.interceptTransfers(null);
  return { assetId, isAborted: () => signal?.aborted === true };
}

export function answerTransfersWith(phone: HeadlessPhone, status: number, body: object | string) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  phone.interceptTransfers(async () => ({ status, headers: {}, body: text }));
}

/** A valid JPEG, padded after its end marker to `byteCount` bytes. */
export async function createLargeJpeg(byteCount: number): Promise<Buffer> {
  const jpeg = await createJpeg({ width: 64, height: 48 });
  return Buffer.concat([jpeg, randomBytes(byteCount - jpeg.length)]);
}
