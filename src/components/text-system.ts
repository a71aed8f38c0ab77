import { createContext, useContext, type ComponentType, type RefAttributes } from 'react';
import {
  Text,
  TextInput,
  useWindowDimensions,
  type TextInputProps,
  type TextProps,
} from 'react-native';

const MAX_FONT_SCALE = 1.6;

/** The components that draw text at the size chosen in the system's settings. */
export interface TextSystem {
  Text: ComponentType<TextProps & RefAttributes<Text>>;
  TextInput: ComponentType<TextInputProps>;
  /** Replaces the window's `fontScale`. */
  fontScale?: number;
}

export const TextSystemContext = createContext<TextSystem>({ Text, TextInput });

/** The default `maxFontSizeMultiplier` of the text below. An area that cannot grow lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Returns the factor by which the caller's text is enlarged. */
export function useFontScale(): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  const window = useWindowDimensions();
  const { fontScale = window.fontScale } = useContext(TextSystemContext);
  return Math.min(fontScale, maxFontScale);
}
