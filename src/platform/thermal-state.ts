export interface ThermalState {
  /** Whether the system reduces performance to cool the device. */
  isOverheating(): boolean;
}
