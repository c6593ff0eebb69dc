import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startNativePhone } from '../support/phone/contract/native-phone';
import { nativeHaptics } from '../support/phone/doubles/haptics';

test.each([
  ['selection', 'selection'],
  ['impact', 'impact:medium'],
  ['success', 'notification:success'],
  ['error', 'notification:error'],
] as const)('%s feedback plays the system’s %s pattern', (kind, expectedPattern) => {
  startNativePhone('ios').haptics.playFeedback(kind);
  expect(nativeHaptics.patterns).toEqual([expectedPattern]);
});

test('feedback on a device without haptics causes no unhandled rejection', async () => {
  const listener = vi.fn();
  process.on('unhandledRejection', listener);
  onTestFinished(() => void process.off('unhandledRejection', listener));
  nativeHaptics.isAvailable = false;
  startNativePhone('android').haptics.playFeedback('impact');
  await waitForNextTurn();
  expect(listener).not.toHaveBeenCalled();
});
