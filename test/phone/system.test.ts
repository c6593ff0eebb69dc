import { DAY_MS } from '@everyroll/contract/limits';
import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import { setAppState } from '../support/phone/doubles/react-native';

describeContract('clock', (startPhone) => {
  test.each([1000, 40 * DAY_MS])('calls back after exactly %i ms', (delayMs) => {
    vi.useFakeTimers({ now: 0 });
    const { clock } = startPhone();
    const callback = vi.fn(clock.getTime);
    clock.scheduleCallback(delayMs, callback);
    vi.runAllTimers();
    expect(callback.mock.results).toEqual([{ type: 'return', value: delayMs }]);
  });

  test('does not call back after a cancellation', () => {
    vi.useFakeTimers();
    const callback = vi.fn();
    const cancelCallback = startPhone().clock.scheduleCallback(1000, callback);
    cancelCallback();
    vi.runAllTimers();
    expect(callback).not.toHaveBeenCalled();
  });
});

describeContract('locale', (startPhone) => {
  test('reports the system’s time zone', () => {
    vi.stubEnv('TZ', 'Europe/Paris');
    expect(startPhone().locale.timeZone).toBe('Europe/Paris');
  });
});

test('the phone’s time zone is read again when the app resumes', () => {
  const phone = startNativePhone('ios');
  phone.setForeground(false);
  vi.stubEnv('TZ', 'Asia/Tokyo');
  phone.setForeground(true);
  expect(phone.locale.timeZone).toBe('Asia/Tokyo');
});

describeContract('crypto', (startPhone) => {
  test('hashes UTF-8 text to hexadecimal SHA-256', async () => {
    expect(await startPhone().crypto.hashText('é')).toBe(
      '4a99557e4033c3539de2eb65472017cad5f9557f7a0625a09f1c3f6e2ba69c4c',
    );
  });

  test('creates version 4 UUIDs in lower case', () => {
    expect(startPhone().crypto.createUuid()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
  });
});

describeContract('lifecycle', (startPhone) => {
  test('is not in the foreground after the user leaves', () => {
    const { lifecycle, setForeground } = startPhone();
    setForeground(false);
    expect(lifecycle.isForeground()).toBe(false);
  });

  test('reports each change once, until the subscription ends', () => {
    const { lifecycle, setForeground } = startPhone();
    const listener = vi.fn();
    const unsubscribe = lifecycle.subscribe(listener);
    setForeground(false);
    setForeground(true);
    unsubscribe();
    setForeground(false);
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

test('an iOS system prompt over the app does not count as leaving it', () => {
  const listener = vi.fn();
  startNativePhone('ios').lifecycle.subscribe(listener);
  setAppState('inactive');
  setAppState('active');
  expect(listener).not.toHaveBeenCalled();
});

describeContract('biometrics', (startPhone) => {
  test.each(['success', 'failure', 'unavailable'] as const)('resolves to %s', async (result) => {
    const { biometrics, setOwnerCheckResult } = startPhone();
    setOwnerCheckResult(result);
    expect(await biometrics.authenticateOwner('Unlock Find me')).toBe(result);
  });
});

describeContract('openSystemSettings', (startPhone) => {
  test('opens the app’s page in the settings', async () => {
    const { openSystemSettings, listSystemRequests } = startPhone();
    await openSystemSettings();
    expect(listSystemRequests()).toMatchObject([{ type: 'open-settings' }]);
  });
});
