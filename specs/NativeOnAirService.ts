import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Android only. iOS has no equivalent; its engine suspends itself in the background. */
export interface Spec extends TurboModule {
  /**
   * Starts or stops a foreground service that keeps the CPU and JavaScript's timers running.
   * Android refuses a start in the background; it is then repeated when the app returns.
   */
  setOnAir(isOnAir: boolean): void;
}

export default TurboModuleRegistry.get<Spec>('NativeOnAirService');
