import { describe } from 'vitest';

import type { Device } from '@/device/device';

import { PLATFORMS, startNativePhone } from './native-phone';
import { startHeadlessDevice, startSimulatedPhone } from './stand-in-phones';
import type { LaunchOptions, TestPhone } from './test-phone';

/** For the other capabilities, the headless device uses the simulator's stand-in or has none. */
const HEADLESS_CAPABILITIES: (keyof Device)[] = [
  'crypto',
  'files',
  'httpAdapter',
  'openSocket',
  'secrets',
  'storage',
  'transfer',
];

/** Runs the same tests on a capability's adapter, for each platform, and on its stand-ins. */
export function describeContract(
  capability: keyof Device,
  defineTests: (startPhone: (options?: LaunchOptions) => TestPhone) => void,
) {
  for (const platform of PLATFORMS) {
    describe(`${capability} on ${platform}`, () =>
      defineTests((options) => startNativePhone(platform, options)));
  }
  describe(`${capability} in the simulator`, () => defineTests(startSimulatedPhone));
  if (HEADLESS_CAPABILITIES.includes(capability)) {
    describe(`${capability} on the headless device`, () => defineTests(startHeadlessDevice));
  }
}
