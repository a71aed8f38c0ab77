import type { HardwareKeyboard, KeyCombination } from '../../src/platform/hardware-keyboard';

function matchesCombination(event: KeyboardEvent, { key, modifier }: KeyCombination): boolean {
  const isLetter = /^[a-z]$/i.test(event.key);
  const pressedKey = isLetter ? event.key.toUpperCase() : event.code.replace(/^(Digit|Arrow)/, '');
  return (
    pressedKey === key &&
    !event.altKey &&
    event.shiftKey === (modifier === 'shift') &&
    (event.ctrlKey || event.metaKey) === (modifier === 'command')
  );
}

export const browserKeyboard: HardwareKeyboard = {
  captureKeys(combinations, listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      const combination = combinations.find((candidate) => matchesCombination(event, candidate));
      if (combination && !document.activeElement?.matches('input, textarea')) {
        event.preventDefault();
        event.stopPropagation();
        listener({ ...combination, isRepeat: event.repeat });
      }
    }
    addEventListener('keydown', handleKeyDown, { capture: true });
    return () => removeEventListener('keydown', handleKeyDown, { capture: true });
  },
};
