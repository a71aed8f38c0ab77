import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { TabItem } from '../../components/TabBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/theme';

interface SettingsSidebarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  tabs: readonly TabItem[];
}

export function SettingsSidebar({ tabs, state, navigation }: SettingsSidebarProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="tablist" style={tw('min-w-44 gap-1 pt-3')}>
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === state.routes[state.index]?.name;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            classes={[
              'min-h-12 flex-row items-center gap-3 rounded-control px-3.5',
              isSelected && 'bg-accent-fill',
            ]}
          >
            <Icon icon={icon} color={isSelected ? 'on-fill' : 'muted'} size={20} />
            <Text
              font="medium"
              numberOfLines={1}
              classes={['shrink text-base', isSelected && 'text-on-fill']}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
