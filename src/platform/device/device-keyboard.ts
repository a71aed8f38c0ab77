import NativeHardwareKeyboard from '../../../specs/NativeHardwareKeyboard';
import type { HardwareKeyboard, KeyPress } from '../hardware-keyboard';

export const deviceKeyboard: HardwareKeyboard = {
  captureKeys(combinations, listener) {
    const subscription = NativeHardwareKeyboard.onKeyPress((press) => listener(press as KeyPress));
    NativeHardwareKeyboard.setCombinations(combinations);
    return () => {
      subscription.remove();
      NativeHardwareKeyboard.setCombinations([]);
    };
  },
};
