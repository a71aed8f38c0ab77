import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  classes?: ClassValue;
  style?: ViewStyle;
}

/** A pressable area with the app's pressed and disabled looks. */
export function Touchable({ classes, style, disabled, ...props }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        tw(classes, pressed && 'opacity-70', disabled && 'opacity-40'),
        style,
      ]}
    />
  );
}
