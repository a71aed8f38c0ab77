export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Several callers may hold it. */
  acquire(): () => void;
}
