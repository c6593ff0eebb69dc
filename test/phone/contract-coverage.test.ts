import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createPhoneDevice } from '@/device/phone/phone-device';

import { startSimulatedPhone } from '../support/phone/contract/stand-in-phones';

function listContractCapabilities(): string[] {
  return readdirSync(import.meta.dirname)
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => readFileSync(path.join(import.meta.dirname, fileName), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^describeContract\('(\w+)'/gm)])
    .map(([, capability]) => capability);
}

test('every capability with both an adapter and a stand-in has a contract test', () => {
  const simulator = startSimulatedPhone();
  const capabilities = Object.keys(createPhoneDevice()).filter((name) => name in simulator);
  expect(difference(capabilities, listContractCapabilities())).toEqual(['serverUrl']);
});
