import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { CONSOLE_FONT_SCALE, Text, type TextProps } from '../Text';

const TONES = {
  plain: { container: 'bg-scrim', text: 'text-on-fill' },
  program: { container: 'bg-program-fill', text: 'text-on-fill uppercase tracking-wide' },
  preview: { container: 'bg-preview', text: 'text-on-key uppercase tracking-wide' },
};

interface VideoLabelProps extends Pick<TextProps, 'font'> {
  label: string;
  tone?: keyof typeof TONES;
  edge?: 'top' | 'bottom';
  /** On the right, it leaves the left of the picture to a lower third or another badge. */
  side?: 'left' | 'right';
  isCompact?: boolean;
  /** Shown before the label. */
  children?: ReactNode;
}

/** A badge in a corner of a picture. */
export function VideoLabel({
  label,
  tone = 'plain',
  edge = 'bottom',
  side = 'left',
  font = 'semibold',
  isCompact = false,
  children,
}: VideoLabelProps): ReactElement {
  const { tw } = useTheme();
  const margin = isCompact ? '1.5' : '2';
  return (
    <View
      style={[
        tw(
          'absolute flex-row',
          `right-${margin} ${edge}-${margin}`,
          side === 'left' ? `left-${margin}` : 'left-[42%] justify-end',
        ),
        { pointerEvents: 'none' },
      ]}
    >
      <View
        style={tw(
          'shrink flex-row items-center gap-1 rounded-badge',
          isCompact ? 'px-1.5 py-0.5' : 'px-2 py-1',
          TONES[tone].container,
        )}
      >
        {children}
        <Text
          font={font}
          numberOfLines={1}
          maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
          classes={['shrink text-xs', TONES[tone].text]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
