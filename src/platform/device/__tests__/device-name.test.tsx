import { Platform } from 'react-native';
import { getDeviceNameSync } from 'react-native-device-info';
import { getDeviceName } from '../device-name';

jest.mock('react-native-device-info', () => ({
  getDeviceNameSync: jest.fn(),
  getModel: () => 'Model',
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'iPhone', 'Model'],
  ['android', 'Galaxy S23', 'Galaxy S23'],
  ['android', 'unknown', 'Model'],
] as const)('on %s with the system name %s returns %s', (system, systemName, expectedName) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(getDeviceNameSync).mockReturnValue(systemName);
  expect(getDeviceName()).toBe(expectedName);
});
