import { once } from 'node:events';

import { DAY_MS } from '@everyroll/contract/limits';
import { expect, test, vi } from 'vitest';

import { createStandInClock, setPhoneTime } from '../../dev/stand-ins/clock';
import { runWhileOnline } from '../../dev/stand-ins/network';
import { createPhoneStore } from '../../dev/stand-ins/phone-state';

test('moving the clock fires only the callbacks that have become due', async () => {
  const store = createPhoneStore();
  const clock = createStandInClock(store);
  const firedDays: number[] = [];
  const cancellations = [1, 60].map((days) =>
    clock.scheduleCallback(days * DAY_MS, () => firedDays.push(days)),
  );

  setPhoneTime(store, clock.getTime() + 2 * DAY_MS);

  await expect.poll(() => firedDays).toEqual([1]);
  for (const cancelCallback of cancellations) cancelCallback();
});

test('no request starts in airplane mode', async () => {
  const sendRequest = vi.fn();
  const request = runWhileOnline(createPhoneStore({ network: 'airplane' }), undefined, sendRequest);

  await expect(request).rejects.toThrow('offline');
  expect(sendRequest).not.toHaveBeenCalled();
});

test('airplane mode aborts a request under way', async () => {
  const store = createPhoneStore();
  const request = runWhileOnline(store, undefined, async (signal) => {
    await once(signal, 'abort');
    throw signal.reason;
  });

  store.setState({ network: 'airplane' });

  await expect(request).rejects.toThrow('offline');
});
