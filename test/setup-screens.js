/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

// The preset reports React Native 1000.0.0, for which libraries use APIs that are now deprecated.
const { Platform, ReactNativeVersion } = require('react-native');
const { major, minor, patch } = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
