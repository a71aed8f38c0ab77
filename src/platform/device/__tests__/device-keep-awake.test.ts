import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { deviceKeepAwake } from '../device-keep-awake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('lets the screen sleep only after the last holder releases it', () => {
  const releaseFirst = deviceKeepAwake.acquire();
  const releaseSecond = deviceKeepAwake.acquire();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
