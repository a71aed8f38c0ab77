import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

const TONES = {
  neutral: { container: 'bg-control', color: 'muted' },
  accent: { container: 'bg-accent-soft', color: 'accent' },
  success: { container: 'bg-success-soft', color: 'success' },
  warning: { container: 'bg-warning-soft', color: 'warning' },
  danger: { container: 'bg-danger-soft', color: 'danger' },
  onAir: { container: 'bg-program-fill', color: 'on-fill' },
};

export type PillTone = keyof typeof TONES;

interface StatusPillProps {
  tone: PillTone;
  label: string;
}

export function StatusPill({ tone, label }: StatusPillProps): ReactElement {
  const { tw } = useTheme();
  const { container, color } = TONES[tone];
  return (
    <View style={tw('flex-row items-center gap-1.5 rounded-full px-2.5 py-1', container)}>
      <View style={tw('h-1.5 w-1.5 rounded-full', `bg-${color}`)} />
      <Text font="semibold" classes={`text-xs text-${color}`}>
        {label}
      </Text>
    </View>
  );
}
