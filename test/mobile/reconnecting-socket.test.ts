import { MINUTE_MS } from '@everyroll/contract/limits';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import type { SocketFactory } from '@/device/network';
import { openReconnectingSocket } from '@/services/api/reconnecting-socket';

import { createStandInNetwork } from '../../dev/stand-ins/network';
import { createPhoneStore } from '../../dev/stand-ins/phone-state';
import { createStandInLifecycle } from '../../dev/stand-ins/system';

const INTERNAL_ERROR_CLOSE_CODE = 1011;

test('the delay grows while the server accepts each connection and then drops it', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const openSocket = vi.fn<SocketFactory>((_url, _token, listeners) => {
    setTimeout(() => {
      listeners.onOpen();
      listeners.onClose(INTERNAL_ERROR_CLOSE_CODE);
    });
    return { sendText: noop, close: noop };
  });
  const store = createPhoneStore();
  const device = {
    serverUrl: 'http://server.invalid',
    network: createStandInNetwork(store),
    lifecycle: createStandInLifecycle(store),
    openSocket,
  };

  const socket = openReconnectingSocket({ device, path: '/live', token: 'token', onFrame: noop });
  vi.advanceTimersByTime(MINUTE_MS);
  socket.close();
  expect(openSocket.mock.calls.length).toBeLessThan(15);
});
