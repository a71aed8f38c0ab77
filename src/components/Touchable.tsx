import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme';
import { useControlLock } from './lock/lock-context';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  classes?: ClassValue;
  style?: ViewStyle;
}

/** A pressable area with the app's pressed and disabled looks. */
export function Touchable({ classes, style, disabled, ...props }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  const { isLocked, dimClass } = useControlLock();
  return (
    <Pressable
      role="button"
      disabled={disabled || isLocked}
      {...props}
      style={({ pressed }) => [
        tw(classes, pressed && 'opacity-70', disabled && 'opacity-40', dimClass),
        style,
      ]}
    />
  );
}
