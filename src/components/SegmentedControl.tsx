import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Button } from './Button';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw('flex-row gap-2')}>
      {options.map((option) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          variant={option.value === value ? 'selected' : 'secondary'}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          classes="flex-1 px-2"
        />
      ))}
    </View>
  );
}
