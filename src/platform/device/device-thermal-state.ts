import NativeThermalState from '../../../specs/NativeThermalState';
import type { ThermalState } from '../thermal-state';

export const deviceThermalState: ThermalState = {
  isOverheating: () => NativeThermalState.isOverheating(),
};
