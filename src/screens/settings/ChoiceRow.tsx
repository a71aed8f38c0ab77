import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useTheme } from '../../theme/theme';

interface ChoiceRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  /** The control. It moves below the title if the row is too narrow for both. */
  children: ReactNode;
}

export function ChoiceRow({ children, ...props }: ChoiceRowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row flex-wrap items-center gap-x-4')}>
      <View style={[tw('w-64'), { flexGrow: 100 }]}>
        <ListRow {...props} />
      </View>
      <View style={tw('w-72 max-w-full grow py-2')}>{children}</View>
    </View>
  );
}
