import { getBatteryLevel } from 'react-native-device-info';
import { deviceBattery } from '../device-battery';

jest.mock('react-native-device-info', () => ({ getBatteryLevel: jest.fn() }));

it.each([
  [0.639, 64],
  [-1, null],
])('reads the level %d as %s', async (level, expectedPercent) => {
  jest.mocked(getBatteryLevel).mockResolvedValue(level);
  expect(await deviceBattery.getPercent()).toBe(expectedPercent);
});
