export interface BackgroundExecution {
  /** Prompts once per installation, where the "On air" notification needs a permission. */
  requestOnAirNotification(): Promise<void>;
  /** While true, the process and its timers keep running off screen, where the system allows it. */
  setOnAir(isOnAir: boolean): void;
}
