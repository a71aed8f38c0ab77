import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { BusSelector } from './BusSelector';

/** The name of the source that a panel controls, and the choice of its bus. */
export function PanelHeader({ title }: { title: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-2')}>
      <Text font="semibold" numberOfLines={1} classes="flex-1 pl-0.5">
        {title}
      </Text>
      <BusSelector />
    </View>
  );
}
