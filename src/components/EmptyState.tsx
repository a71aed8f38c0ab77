import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useScreenClass } from '../hooks/use-screen-class';
import { useTheme } from '../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconComponent;
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  return (
    <View
      style={tw('grow items-center justify-center gap-7 p-4', isPhone && isLandscape && 'flex-row')}
    >
      {illustration}
      {icon && (
        <View style={tw('h-18 w-18 items-center justify-center rounded-bar bg-accent-soft')}>
          <Icon icon={icon} color="accent" size={32} />
        </View>
      )}
      <View style={tw('w-full max-w-80 shrink gap-2')}>
        <Text role="heading" font="semibold" classes="text-center text-lg">
          {title}
        </Text>
        <Text classes="text-center text-base text-muted">{message}</Text>
        {children && <View style={tw('mt-4 gap-2.5')}>{children}</View>}
      </View>
    </View>
  );
}
