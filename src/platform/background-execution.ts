export interface BackgroundExecution {
  /** While true, the process and its timers keep running off screen, where the system allows it. */
  setOnAir(isOnAir: boolean): void;
}
