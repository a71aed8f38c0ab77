import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type KeyCombination = {
  /**
   * `1` to `9` by their position in the digit row, whatever character the layout gives them;
   * a capital letter, whatever the state of Caps Lock; `Space`, `Enter`, `Left` or `Right`.
   */
  key: string;
  /** `shift`, or `command` for Ctrl or Cmd. A press matches only if no other modifier is down. */
  modifier?: string;
};

export type KeyPress = {
  /** The fields of the combination that matched. */
  key: string;
  modifier?: string;
  isRepeat: boolean;
};

export interface Spec extends TurboModule {
  /**
   * Replaces the list. A matching press is consumed, so that it activates no focused view, and
   * emits `onKeyPress` on key down. Nothing matches while a text input has focus.
   * iOS: `pressesBegan`. Android: `dispatchKeyEvent`, and in a dialog the keys that no view handles.
   */
  setCombinations(combinations: KeyCombination[]): void;
  readonly onKeyPress: CodegenTypes.EventEmitter<KeyPress>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeHardwareKeyboard');
