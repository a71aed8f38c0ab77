import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Icon, type IconComponent } from './Icon';
import { CONSOLE_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

export interface TabItem {
  name: string;
  label: string;
  icon: IconComponent;
}

interface TabListProps {
  tabs: readonly TabItem[];
  selectedName: string | undefined;
  onSelect(name: string): void;
  isVertical?: boolean;
  iconPosition?: 'above' | 'beside' | 'none';
  classes?: ClassValue;
}

export function TabList({
  tabs,
  selectedName,
  onSelect,
  isVertical = false,
  iconPosition = 'above',
  classes,
}: TabListProps): ReactElement {
  const { tw, scheme, cardShadow } = useTheme();
  const isLight = scheme === 'light';
  const isStacked = iconPosition === 'above';
  const isLarge = isLight && isStacked;
  return (
    <View
      role="tablist"
      style={[
        tw(
          'border bg-tab-bar',
          isLarge ? 'rounded-bar border-surface p-1.5' : 'rounded-card border-border p-1',
          !isVertical && 'flex-row',
          classes,
        ),
        cardShadow,
      ]}
    >
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const selectedText = isLarge ? 'text-text' : 'text-accent';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={isSelected && isLarge ? cardShadow : undefined}
            classes={[
              'flex-1 items-center justify-center',
              isStacked ? 'gap-1' : 'flex-row gap-2',
              isLarge ? 'min-h-13 rounded-card' : 'min-h-11 rounded-[14px]',
              isSelected && (isLarge ? 'bg-surface' : 'bg-accent-soft'),
            ]}
          >
            {iconPosition !== 'none' && (
              <Icon icon={icon} color={isSelected ? 'accent' : 'muted'} size={isLarge ? 21 : 19} />
            )}
            <Text
              font={isLight ? 'semibold' : 'medium'}
              numberOfLines={1}
              maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
              classes={[isStacked && 'text-xs', isSelected ? selectedText : 'text-muted']}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface TabBarProps
  extends
    Pick<BottomTabBarProps, 'state' | 'navigation'>,
    Pick<TabListProps, 'tabs' | 'isVertical' | 'iconPosition' | 'classes'> {}

/** The `tabBar` of a bottom-tab navigator whose routes are named like `tabs`. */
export function TabBar({ state, navigation, ...props }: TabBarProps): ReactElement {
  return (
    <TabList
      {...props}
      selectedName={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}
