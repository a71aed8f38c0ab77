import type { ClassValue } from 'clsx';
import { useContext, type ReactElement, type Ref } from 'react';
import type {
  Text as NativeText,
  TextInputProps,
  TextProps as NativeTextProps,
} from 'react-native';
import { FONT_FAMILIES, useTheme } from '../theme/theme';
import { MaxFontScaleContext, TextSystemContext } from './text-system';

/** For text on the console, which never scrolls. */
export const CONSOLE_FONT_SCALE = 1.15;

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  font?: keyof typeof FONT_FAMILIES;
  /** Added to the defaults `text-sm text-text`. */
  classes?: ClassValue;
}

export function Text({ font = 'regular', classes, style, ...props }: TextProps): ReactElement {
  const { tw } = useTheme();
  const system = useContext(TextSystemContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <system.Text
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[tw('text-sm text-text'), tw(classes), { fontFamily: FONT_FAMILIES[font] }, style]}
    />
  );
}

/** A bare input with the app's font limit and keyboard. Forms use `Field`. */
export function TextInput(props: TextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const system = useContext(TextSystemContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <system.TextInput
      disableFullscreenUI
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      {...props}
    />
  );
}

/** The small capitals above a card or a group of rows. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      font="semibold"
      classes="text-xs text-muted uppercase tracking-wide"
      numberOfLines={1}
    >
      {children}
    </Text>
  );
}
