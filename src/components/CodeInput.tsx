import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { CODE_LENGTH, parseCode } from '../utils/parse-code';
import { ErrorText } from './ErrorText';
import { CONSOLE_FONT_SCALE, Text, TextInput } from './Text';

/** UIKit delivers no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_OPACITY = 0.02;

interface CodeInputProps {
  /** Read by screen readers only. */
  label: string;
  value: string;
  errorMessage?: string;
  autoFocus?: boolean;
  /** Receives digits only. */
  onChange(code: string): void;
  /** Called when the sixth digit is typed or pasted. */
  onComplete?(code: string): void;
}

/** Six boxes under one invisible field, so that paste, autofill and screen readers work. */
export function CodeInput({
  label,
  value,
  errorMessage,
  autoFocus,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  const idleBorder = errorMessage ? 'border-danger' : 'border-border';

  function changeText(text: string): void {
    // Typing or pasting after a refused code starts a new one.
    const isRestart =
      errorMessage !== undefined &&
      value.length === CODE_LENGTH &&
      text.startsWith(value) &&
      text !== value;
    const code = parseCode(isRestart ? text.slice(CODE_LENGTH) : text);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={tw('gap-2')}>
      <View>
        <View aria-hidden style={tw('flex-row gap-2')}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={tw(
                'h-14 flex-1 items-center justify-center rounded-control border-2 bg-inset',
                index === activeIndex ? 'border-accent' : idleBorder,
              )}
            >
              <Text font="semibold" maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-xl">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          accessibilityHint={errorMessage}
          value={value}
          autoFocus={autoFocus}
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            tw('absolute inset-0 text-[16px] text-transparent'),
            { opacity: HIDDEN_INPUT_OPACITY },
          ]}
        />
      </View>
      {errorMessage && <ErrorText message={errorMessage} />}
    </View>
  );
}
