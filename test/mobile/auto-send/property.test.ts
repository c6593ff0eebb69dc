import fc from 'fast-check';
import { expect, test } from 'vitest';

import { TRANSFER_FAULTS } from '../../support/auto-send/fake-upload-server';
import { startSimulation, type SimulationActions } from '../../support/auto-send/simulation';
import { createEvent, createUser, uploadMedia } from '../../support/fixtures';
import { startSuiteServer } from '../../support/suite-server';

const SEED = 20300615;
const RUN_COUNT = 80;

const server = await startSuiteServer();

function defineStep<Name extends keyof SimulationActions>(
  name: Name,
  weight: number,
  ...parameters: fc.Arbitrary<Parameters<SimulationActions[Name]>[number]>[]
) {
  const arbitrary = fc.record({
    name: fc.constant<keyof SimulationActions>(name),
    values: fc.tuple<unknown[]>(...parameters),
    tickCount: fc.nat(6),
  });
  return { weight, arbitrary };
}

const stepArbitrary = fc.oneof(
  defineStep('takePhoto', 14, fc.constant(0), fc.constant('camera')),
  defineStep('takePhoto', 6, fc.option(fc.nat(20)), fc.constant('camera')),
  defineStep(
    'takePhoto',
    2,
    fc.constant(0),
    fc.constantFrom('screenshot', 'other-app', 'everyroll'),
  ),
  defineStep('pauseSending', 2, fc.constantFrom('event', 'global')),
  defineStep('resumeSending', 5, fc.boolean()),
  defineStep('disableAutoSend', 1),
  defineStep('enableAutoSend', 4),
  defineStep('editWindow', 3, fc.nat(20), fc.integer({ min: 1, max: 70 })),
  defineStep('acceptWindow', 2),
  defineStep('reviewItems', 3, fc.nat(15)),
  defineStep('setWifiOnly', 2, fc.boolean()),
  defineStep('setNetwork', 3, fc.constantFrom('wifi', 'ethernet')),
  defineStep('setNetwork', 2, fc.constantFrom('cellular', 'hotspot', 'vpn', 'unknown')),
  defineStep('setNetwork', 1, fc.constantFrom('airplane', 'wifi-without-internet')),
  defineStep('addFault', 3, fc.constantFrom(...TRANSFER_FAULTS)),
  defineStep('killAndRestart', 2),
  defineStep('signOutAndIn', 1),
);

test('nothing ineligible ever leaves the phone, and everything eligible arrives once', async () => {
  const user = await createUser(server);
  const event = await createEvent(user);
  const template = { session: user.session, event, media: await uploadMedia(user, event) };
  let storedCount = 0;

  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 70, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await startSimulation(template);
    try {
      for (const { name, values, tickCount } of steps) {
        const runAction = () => Reflect.apply(simulation.actions[name], undefined, values);
        await simulation.runStep(runAction, tickCount);
      }
      const missingIds = await simulation.finishSending();

      expect(simulation.violations).toEqual([]);
      expect(missingIds).toEqual([]);
      storedCount += simulation.server.storedIds.size;
    } finally {
      await simulation.stop();
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  expect(storedCount).toBeGreaterThan(RUN_COUNT);
});
