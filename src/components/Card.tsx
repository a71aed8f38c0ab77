import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { ControlGroup } from './lock/ControlGroup';

interface CardProps extends ViewProps {
  classes?: ClassValue;
}

export function Card({ classes, style, ...props }: CardProps): ReactElement {
  const { tw, cardShadow } = useTheme();
  return (
    <ControlGroup
      {...props}
      style={[tw('rounded-card border border-border bg-surface', classes), cardShadow, style]}
    />
  );
}
