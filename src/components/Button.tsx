import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { CONSOLE_FONT_SCALE, Text } from './Text';
import { useFontScale } from './text-system';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { container: 'bg-accent-fill', color: 'on-fill' },
  secondary: { container: 'bg-control', color: 'text' },
  outline: { container: 'bg-surface border border-border', color: 'accent' },
  ghost: { container: '', color: 'muted' },
  link: { container: '', color: 'accent' },
  selected: { container: 'bg-accent-soft border border-accent', color: 'accent' },
  danger: { container: 'bg-program-fill', color: 'on-fill' },
} satisfies Record<string, { container: string; color: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'secondary',
  size = 'regular',
  isBusy = false,
  disabled,
  classes,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { container, color } = VARIANTS[variant];
  const canWrap = useFontScale() > CONSOLE_FONT_SCALE && label.includes(' ');
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      disabled={disabled || isBusy}
      classes={[
        'flex-row items-center justify-center gap-2 rounded-control px-4',
        isLarge ? 'min-h-[50px]' : 'min-h-11',
        container,
        classes,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        font="semibold"
        numberOfLines={canWrap ? 2 : 1}
        classes={['shrink text-center', `text-${color}`, isLarge && 'text-base']}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Omit<ButtonProps, 'size' | 'isBusy'> {
  icon: IconComponent;
}

/** `label` is read by screen readers only. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  classes,
  ...props
}: IconButtonProps): ReactElement {
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      classes={['h-11 w-11 items-center justify-center rounded-control', container, classes]}
    >
      <Icon icon={icon} color={color} size={20} />
    </Touchable>
  );
}
