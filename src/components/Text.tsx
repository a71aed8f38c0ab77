import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, useTheme } from '../theme/theme';

const MAX_FONT_SCALE = 1.6;

/** For text on the console, which never scrolls. */
export const CONSOLE_FONT_SCALE = 1.15;

export interface TextProps extends NativeTextProps {
  font?: keyof typeof FONT_FAMILIES;
  /** Added to the defaults `text-sm text-text`. */
  classes?: ClassValue;
}

export function Text({ font = 'regular', classes, style, ...props }: TextProps): ReactElement {
  const { tw } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[tw('text-sm text-text'), tw(classes), { fontFamily: FONT_FAMILIES[font] }, style]}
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
