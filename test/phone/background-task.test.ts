import { addExpirationListener, BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { afterEach, expect, test, vi } from 'vitest';

import { registerBackgroundTask } from '@/device/phone/background-task';

import { Platform } from '../support/phone/react-native';

vi.mock('react-native', () => import('../support/phone/react-native'));
vi.mock('@react-native-community/netinfo', () => ({ default: { refresh: async () => {} } }));
vi.mock('expo-task-manager', () => ({ defineTask: vi.fn() }));
vi.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async () => {},
  addExpirationListener: vi.fn(() => ({ remove() {} })),
}));

function runTask(runWindow: (signal: AbortSignal) => Promise<void>) {
  registerBackgroundTask(runWindow);
  const [, executeTask] = vi.mocked(defineTask).mock.lastCall;
  return executeTask();
}

async function waitForAbort(signal: AbortSignal) {
  if (!signal.aborted) await new Promise((resolve) => signal.addEventListener('abort', resolve));
}

afterEach(() => vi.useRealTimers());

test.each(['ios', 'android'])(
  'on %s, a window ends itself in under ten minutes',
  async (platform) => {
    Platform.OS = platform;
    vi.useFakeTimers();
    const result = runTask(waitForAbort);
    await vi.advanceTimersByTimeAsync(9.5 * 60_000);
    expect(await result).toBe(BackgroundTaskResult.Success);
  },
);

test('a window ends when iOS reports its expiry', async () => {
  Platform.OS = 'ios';
  const result = runTask(waitForAbort);
  const [reportExpiry] = vi.mocked(addExpirationListener).mock.lastCall;
  reportExpiry();
  expect(await result).toBe(BackgroundTaskResult.Success);
});

test('a window that throws is reported to the system as failed', async () => {
  vi.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const result = await runTask(() => Promise.reject(new Error('The keychain is locked')));
  expect(result).toBe(BackgroundTaskResult.Failed);
});
