import { MINUTE_MS } from '@everyroll/contract/limits';
import { expect, test, vi } from 'vitest';

import { registerBackgroundTask } from '@/device/phone/background-task';

import {
  BackgroundTaskResult,
  expireRunningTask,
  runRegisteredTask,
} from '../support/phone/doubles/background-task';
import { Platform } from '../support/phone/doubles/react-native';

function runTask(runWindow: (signal: AbortSignal) => Promise<void>) {
  registerBackgroundTask(runWindow);
  return runRegisteredTask();
}

async function waitForAbort(signal: AbortSignal) {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
}

test.each(['ios', 'android'])(
  'on %s, a window ends itself in under ten minutes',
  async (platform) => {
    Platform.OS = platform;
    vi.useFakeTimers();
    const result = runTask(waitForAbort);
    await vi.advanceTimersByTimeAsync(9.5 * MINUTE_MS);
    expect(await result).toBe(BackgroundTaskResult.Success);
  },
);

test('a window ends when iOS reports its expiry', async () => {
  Platform.OS = 'ios';
  const result = runTask(waitForAbort);
  expireRunningTask();
  expect(await result).toBe(BackgroundTaskResult.Success);
});

test('a window that throws is reported to the system as failed', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const result = await runTask(() => Promise.reject(new Error('The keychain is locked')));
  expect(result).toBe(BackgroundTaskResult.Failed);
});
