import NativeHardwareKeyboard from '../../../../specs/NativeHardwareKeyboard';
import { deviceKeyboard } from '../device-keyboard';

jest.mock('react-native', () => ({
  TurboModuleRegistry: {
    getEnforcing: () => ({ setCombinations: jest.fn(), onKeyPress: () => ({ remove: jest.fn() }) }),
  },
}));

it('returns every key to the system on release', () => {
  const releaseKeys = deviceKeyboard.captureKeys([{ key: 'Space' }], jest.fn());
  expect(NativeHardwareKeyboard.setCombinations).toHaveBeenLastCalledWith([{ key: 'Space' }]);
  releaseKeys();
  expect(NativeHardwareKeyboard.setCombinations).toHaveBeenLastCalledWith([]);
});
