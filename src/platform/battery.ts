export interface Battery {
  /** Resolves to an integer from 0 to 100, or to null if the device does not report it. */
  getPercent(): Promise<number | null>;
}
