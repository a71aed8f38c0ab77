import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createDeviceNetwork } from '../device-network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportState(state: object) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);
}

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

it.each([
  [{ type: 'wifi', details: { ipAddress: '192.168.1.20' } }, '192.168.1.20'],
  [{ type: 'wifi', details: { ipAddress: '0.0.0.0' } }, null],
  [{ type: 'cellular', details: { carrier: null } }, null],
])('reads the local address of %j as %s', (state, expected) => {
  const network = createDeviceNetwork();
  reportState(state);
  expect(network.getLocalAddress()).toBe(expected);
});
