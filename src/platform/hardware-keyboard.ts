export interface KeyCombination {
  /** A key of the digit row, a capital letter, `Space`, `Enter`, `Left` or `Right`. */
  key: string;
  /** `command` is Ctrl or Cmd. */
  modifier?: 'shift' | 'command';
}

export interface KeyPress extends KeyCombination {
  /** Whether the system repeats a key that is being held. */
  isRepeat: boolean;
}

export interface HardwareKeyboard {
  /**
   * Takes `combinations` from the system, except while a text field has focus, until the returned
   * function is called. Only one capture is active at a time.
   */
  captureKeys(combinations: KeyCombination[], listener: (press: KeyPress) => void): () => void;
}
