import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Returns whether the system reduces performance to cool the device: a `thermalState` of
   * `serious` or above on iOS, and a `getCurrentThermalStatus()` of `THERMAL_STATUS_SEVERE` or
   * above on Android.
   */
  isOverheating(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeThermalState');
