import type { KeyCombination, KeyPress } from '../../src/platform/hardware-keyboard';

export function createFakeKeyboard() {
  let capture: { combinations: KeyCombination[]; listener(press: KeyPress): void } | null = null;
  return {
    captureKeys(combinations: KeyCombination[], listener: (press: KeyPress) => void) {
      capture = { combinations, listener };
      return () => void (capture = null);
    },
    pressKey(key: string, { modifier, isRepeat = false }: Partial<KeyPress> = {}) {
      if (capture?.combinations.some((item) => item.key === key && item.modifier === modifier)) {
        capture.listener({ key, modifier, isRepeat });
      }
    },
  };
}
