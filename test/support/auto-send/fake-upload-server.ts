import { randomUUID } from 'node:crypto';
import { setImmediate as waitForTick } from 'node:timers/promises';

import type { Session } from '@everyroll/contract/accounts';
import type { Event } from '@everyroll/contract/events';
import type { Media } from '@everyroll/contract/media';
import { containsInstant, type TimeRange } from '@everyroll/contract/rules/time-range';

import type { FileTransfer } from '@/device/files';
import type { SocketListeners } from '@/device/network';

import type { Transports } from '../phone/node-transports';

const TRANSFER_TICK_COUNT = 3;

export const TRANSFER_FAULTS = [
  'server-error',
  'captive-portal',
  'reset',
  'lost-response',
] as const;

/** Records from the real server, so that the responses match the contract. */
export interface ResponseTemplate {
  session: Session;
  event: Event;
  media: Media;
}

function createResponse(status: number, body: unknown) {
  return { status, headers: {}, body: JSON.stringify(body) };
}

/**
 * An in-memory server for one event, whose latency is a fixed number of event loop ticks, so that
 * a seed replays exactly. It enforces no consent rule: `onBytes` sees whatever the phone sends.
 */
export function createFakeUploadServer(
  template: ResponseTemplate,
  onBytes: (assetId: string, phase: 'first' | 'last') => void,
) {
  const event = structuredClone(template.event);
  const sockets = new Set<SocketListeners>();
  const storedIds = new Set<string>();
  const acknowledgedIds = new Set<string>();
  const pendingFaults: (typeof TRANSFER_FAULTS)[number][] = [];

  function answerRequest(url: string) {
    const { pathname } = new URL(url);
    if (pathname === '/events') return createResponse(200, { items: [event] });
    if (pathname.includes('/membership')) return createResponse(200, event.membership);
    return createResponse(502, 'This route is not part of the fake server');
  }

  const uploadMultipart: FileTransfer['uploadMultipart'] = async ({ fields, signal }) => {
    const assetId = fields.deviceAssetId?.split(':')[1] ?? '';
    signal?.throwIfAborted();
    onBytes(assetId, 'first');
    for (let tick = 0; tick < TRANSFER_TICK_COUNT; tick++) await waitForTick();
    signal?.throwIfAborted();
    onBytes(assetId, 'last');

    const fault = pendingFaults.shift();
    if (fault === 'reset') throw new Error('The connection was reset');
    if (fault === 'captive-portal') return createResponse(200, 'Sign in to this network');
    if (fault === 'server-error') return createResponse(500, { code: 'error', message: 'Failed.' });
    if (!containsInstant(event, fields.capturedAt ?? '')) {
      return createResponse(422, { code: 'outside_window', message: 'Outside the event.' });
    }
    const isDuplicate = storedIds.has(assetId);
    storedIds.add(assetId);
    if (fault === 'lost-response') throw new Error('The response was lost');
    acknowledgedIds.add(assetId);
    return isDuplicate
      ? createResponse(409, { code: 'duplicate_media', message: 'Already sent.' })
      : createResponse(201, { ...template.media, id: randomUUID() });
  };

  const transports: Transports = {
    async httpAdapter(config) {
      const { status, body } = answerRequest(config.url ?? '');
      await waitForTick();
      return { config, status, statusText: '', headers: {}, data: body };
    },
    openSocket(_url, _token, listeners) {
      sockets.add(listeners);
      queueMicrotask(listeners.onOpen);
      return { sendText() {}, close: () => void sockets.delete(listeners) };
    },
    transfer: {
      uploadMultipart,
      uploadChunk: () => Promise.reject(new Error('The fake server takes only multipart uploads')),
    },
  };

  function setWindow(window: TimeRange<string>) {
    Object.assign(event, window);
    const update = { type: 'resource.changed', eventId: event.id, resource: 'details' };
    for (const socket of sockets) socket.onText(JSON.stringify(update));
  }

  return { event, transports, storedIds, acknowledgedIds, pendingFaults, setWindow };
}
