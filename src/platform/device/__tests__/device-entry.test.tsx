import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';

// jest.config.js runs this file under both platforms. Only native code is replaced.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('../../../../test/fakes/memory-storage').createMemoryStorage(),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({
  getDeviceNameSync: () => 'Name',
  getModel: () => 'Model',
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: async () => undefined,
  readDir: async () => [],
  getFSInfo: async () => ({ freeSpace: 64e9 }),
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  getAllGenericPasswordServices: async () => [],
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('react-native-webview', () => ({}));

const subscribe = () => ({ remove: jest.fn() });

Object.assign(NativeModules, {
  NativeAtomicFile: {},
  NativeAudioDevices: {
    getInputs: () => [],
    hasHeadphones: () => false,
    onInputsChange: subscribe,
    onHeadphonesChange: subscribe,
    stopCapture: jest.fn(),
    stopMonitor: jest.fn(),
  },
  NativeBilling: {},
  NativeBuildSettings: {
    getApiUrl: () => 'http://127.0.0.1:0',
    getTermsUrl: () => 'https://example.com/terms',
    getPrivacyUrl: () => 'https://example.com/privacy',
  },
  NativeExternalDisplay: {
    isAttached: () => false,
    onAttachmentChange: subscribe,
    setFeed: jest.fn(),
  },
  NativeHardwareKeyboard: {},
  NativeMediaEngine: {
    onEvent: subscribe,
    sendCommand: jest.fn(),
    getInterfaceAddresses: () => ({}),
  },
  NativeThermalState: {},
});

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
// Loaded here, so that compiling the app does not count toward the test's timeout.
require('../../../../index');

it(`opens on Documents on ${Platform.OS}`, async () => {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Takedeck')!;
  const Root = getRootComponent();
  render(<Root />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByRole('heading', { name: 'Documents' })).toBeOnTheScreen();
});
