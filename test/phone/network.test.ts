import NetInfo from '@react-native-community/netinfo';
import { beforeEach, expect, test, vi } from 'vitest';

import { createPhoneNetworkMonitor } from '@/device/phone/network-monitor';

import { createStandInNetwork } from '../../dev/stand-ins/network';
import { createPhoneStore } from '../../dev/stand-ins/phone-state';
import { createStandInLifecycle } from '../../dev/stand-ins/system';

vi.mock('@react-native-community/netinfo', () => ({
  default: { configure: vi.fn(), fetch: vi.fn(), refresh: vi.fn(), addEventListener: vi.fn() },
}));

function createMonitor(store = createPhoneStore()) {
  return createPhoneNetworkMonitor('https://photos.example.com', createStandInLifecycle(store));
}

function createNativeState(
  type: string,
  isInternetReachable: boolean | null,
  isConnectionExpensive = false,
) {
  const hasDetails = type !== 'none' && type !== 'unknown';
  return { type, isInternetReachable, details: hasDetails ? { isConnectionExpensive } : null };
}

beforeEach(() => {
  vi.clearAllMocks();
});

test.each([
  ['wifi', createNativeState('wifi', true)],
  ['wifi', createNativeState('wifi', null)],
  ['wifi-without-internet', createNativeState('wifi', false)],
  ['hotspot', createNativeState('wifi', true, true)],
  ['cellular', createNativeState('cellular', true)],
  ['ethernet', createNativeState('ethernet', true)],
  ['vpn', createNativeState('vpn', true)],
  ['airplane', createNativeState('none', null)],
  ['unknown', createNativeState('unknown', null)],
  ['unknown', createNativeState('bluetooth', true)],
] as const)('the adapter reports the stand-in’s %s state for %j', async (network, nativeState) => {
  vi.mocked(NetInfo.fetch).mockResolvedValue(nativeState);
  const expectedState = await createStandInNetwork(createPhoneStore({ network })).fetchState();
  expect(await createMonitor().fetchState()).toEqual(expectedState);
});

test.each([
  ['the server', 200, '{"status":"ok"}', true],
  ['the proxy of a server that is down', 502, 'Bad Gateway', true],
  ['a captive portal', 200, '<html>Sign in</html>', false],
])('the probe judges a response from %s', async (_source, status, body, expectedResult) => {
  createMonitor();
  const [{ reachabilityTest }] = vi.mocked(NetInfo.configure).mock.lastCall;
  // The library treats a rejection as unreachable.
  expect(await reachabilityTest(new Response(body, { status })).catch(() => false)).toBe(
    expectedResult,
  );
});

test('a subscriber hears only of states that differ', () => {
  const listener = vi.fn();
  createMonitor().subscribe(listener);
  const [emitState] = vi.mocked(NetInfo.addEventListener).mock.lastCall;
  for (const type of ['wifi', 'wifi', 'cellular']) emitState(createNativeState(type, true));
  expect(listener.mock.calls.map(([state]) => state.type)).toEqual(['wifi', 'cellular']);
});

test('the state is read again when the app resumes', () => {
  const store = createPhoneStore({ isForeground: false });
  createMonitor(store);
  store.setState({ isForeground: true });
  expect(NetInfo.refresh).toHaveBeenCalledOnce();
});
