import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  const { tw } = useTheme();
  const indicator = (
    <View
      style={tw(
        'h-7 w-12 rounded-full p-0.5',
        isOn ? 'items-end bg-accent-fill' : 'bg-muted bg-opacity-40',
      )}
    >
      <View style={tw('h-6 w-6 rounded-full bg-on-fill')} />
    </View>
  );
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={indicator}
    />
  );
}
