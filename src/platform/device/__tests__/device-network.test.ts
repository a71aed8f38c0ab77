import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import NativeMediaEngine from '../../../../specs/NativeMediaEngine';
import { createDeviceNetwork } from '../device-network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('../../../../specs/NativeMediaEngine', () => ({ getInterfaceAddresses: jest.fn() }));

const HOTSPOT_ADDRESSES = { bridge100: '172.20.10.1' };

function setInterfaceAddresses(addresses: Record<string, string>) {
  jest.mocked(NativeMediaEngine.getInterfaceAddresses).mockReturnValue(addresses);
}

function reportState(state: object) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);
}

beforeEach(() => {
  jest.useFakeTimers();
  setInterfaceAddresses({});
});
afterEach(() => jest.useRealTimers());

it('turns off the reachability request', () => {
  createDeviceNetwork();
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: false }, true],
])('reads %j as online: %s', (state, expected) => {
  const network = createDeviceNetwork();
  reportState(state);
  expect(network.isOnline()).toBe(expected);
});

it('has the local address before NetInfo reports', () => {
  setInterfaceAddresses({ en0: '192.168.1.20' });
  expect(createDeviceNetwork().getLocalAddress()).toBe('192.168.1.20');
});

it('reports a hotspot that starts without a NetInfo event', () => {
  const listener = jest.fn();
  createDeviceNetwork().subscribeToLocalAddress(listener);
  setInterfaceAddresses(HOTSPOT_ADDRESSES);
  jest.advanceTimersByTime(10_000);
  expect(listener.mock.calls).toEqual([['172.20.10.1']]);
});

it('is online as a hotspot without an uplink', () => {
  setInterfaceAddresses(HOTSPOT_ADDRESSES);
  const network = createDeviceNetwork();
  reportState({ type: 'none' });
  expect(network.isOnline()).toBe(true);
});
