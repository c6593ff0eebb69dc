import { expect, test, vi } from 'vitest';

import { describeContract } from '../support/phone/contract/describe-contract';
import { startNativePhone } from '../support/phone/contract/native-phone';
import {
  createNetInfoState,
  nativeNetwork,
  setNetInfoState,
} from '../support/phone/doubles/netinfo';

describeContract('network', (startPhone) => {
  test.each([
    ['wifi', 'wifi', false, true],
    ['wifi-without-internet', 'wifi', false, false],
    ['hotspot', 'wifi', true, true],
    ['cellular', 'cellular', true, true],
    ['ethernet', 'ethernet', false, true],
    ['vpn', 'vpn', false, true],
    ['airplane', 'none', false, false],
    ['unknown', 'unknown', false, true],
  ] as const)(
    'reports the state of %s',
    async (condition, type, isMetered, isInternetReachable) => {
      const { network, setNetwork } = startPhone();
      setNetwork(condition);
      expect(await network.fetchState()).toEqual({ type, isMetered, isInternetReachable });
    },
  );

  test('reports only states that differ, until the subscription ends', () => {
    const { network, setNetwork } = startPhone();
    const listener = vi.fn();
    const unsubscribe = network.subscribe(listener);
    // A subscriber may first hear of the current state.
    listener.mockClear();
    for (const condition of ['wifi', 'cellular', 'cellular'] as const) setNetwork(condition);
    unsubscribe();
    setNetwork('airplane');
    expect(listener.mock.calls).toMatchObject([[{ type: 'cellular' }]]);
  });
});

test('a connection type that the app does not know is reported as unknown', async () => {
  setNetInfoState(createNetInfoState('bluetooth', true));
  expect((await startNativePhone('android').network.fetchState()).type).toBe('unknown');
});

test.each([
  ['the server', 200, '{"status":"ok"}', true],
  ['the proxy of a server that is down', 502, 'Bad Gateway', true],
  ['a captive portal', 200, '<html>Sign in</html>', false],
])('the probe judges a response from %s', async (_source, status, body, expectedResult) => {
  startNativePhone('ios');
  const verdict = nativeNetwork.configuration.reachabilityTest(new Response(body, { status }));
  // The library treats a rejection as unreachable.
  expect(await verdict.catch(() => false)).toBe(expectedResult);
});

test('a change that the suspended app missed is read when it resumes', async () => {
  const { network, setForeground } = startNativePhone('ios');
  setForeground(false);
  nativeNetwork.systemState = createNetInfoState('cellular', true);
  setForeground(true);
  expect((await network.fetchState()).type).toBe('cellular');
});
