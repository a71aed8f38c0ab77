import { deviceThermalState } from '../device-thermal-state';

const mockIsOverheating = jest.fn();

jest.mock('react-native', () => ({
  TurboModuleRegistry: { getEnforcing: () => ({ isOverheating: () => mockIsOverheating() }) },
}));

it('reads the current state on each call', () => {
  mockIsOverheating.mockReturnValueOnce(false).mockReturnValueOnce(true);
  expect(deviceThermalState.isOverheating()).toBe(false);
  expect(deviceThermalState.isOverheating()).toBe(true);
});
