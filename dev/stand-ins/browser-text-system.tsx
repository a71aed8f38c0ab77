import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import type { TextSystem } from '../../src/components/text-system';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** Yoga's defaults. With those of CSS, text would shrink to fit where it overflows on a device. */
const YOGA_STYLE: TextStyle = { flexShrink: 0, minWidth: 0, maxWidth: '100%' };

/** Scales text by the browser's font size setting, as iOS and Android do by the system's. */
export function createBrowserTextSystem(): TextSystem {
  const fontScale =
    parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;

  function scaleStyle(
    props: Pick<TextProps, 'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'>,
  ): TextStyle {
    const { allowFontScaling = true, maxFontSizeMultiplier } = props;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
    const style = StyleSheet.flatten(props.style) ?? {};
    return {
      ...YOGA_STYLE,
      ...style,
      fontSize: style.fontSize && style.fontSize * scale,
      lineHeight: style.lineHeight && style.lineHeight * scale,
    };
  }

  return {
    fontScale,
    Text: (props) => <Text {...props} style={scaleStyle(props)} />,
    TextInput: (props) => <TextInput {...props} style={scaleStyle(props)} />,
  };
}
