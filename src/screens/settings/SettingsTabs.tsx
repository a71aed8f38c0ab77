import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { TabBar } from '../../components/TabBar';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { AboutTab } from './about/AboutTab';
import { ControlsTab } from './ControlsTab';
import { SettingsSidebar } from './SettingsSidebar';
import { ShortcutsTab } from './ShortcutsTab';
import { VideoTab } from './VideoTab';

const Tabs = createBottomTabNavigator();

const SETTINGS_TABS = [
  { name: 'Video', labelKey: 'settings.tabs.video', icon: MonitorPlay, component: VideoTab },
  { name: 'Controls', labelKey: 'settings.tabs.controls', icon: CircleDot, component: ControlsTab },
  {
    name: 'Shortcuts',
    labelKey: 'settings.tabs.shortcuts',
    icon: Keyboard,
    component: ShortcutsTab,
  },
  { name: 'About', labelKey: 'settings.tabs.about', icon: Info, component: AboutTab },
] as const;

interface SettingsTabsProps {
  /** The room to leave below the last row, in points. */
  bottomPadding: number;
}

function TabPage({ bottomPadding, children }: PropsWithChildren<SettingsTabsProps>): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  // The scenes are transparent, so one that is not selected would show through.
  const isFocused = useIsFocused();
  return (
    <ScrollView
      style={tw(!isFocused && 'hidden')}
      contentContainerStyle={[
        tw('gap-6 pt-5', isPhone ? 'px-4' : 'pl-8 pr-12'),
        { paddingBottom: bottomPadding },
      ]}
    >
      {children}
    </ScrollView>
  );
}

export function SettingsTabs({ bottomPadding }: SettingsTabsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const hasSidebar = !isPhone || isLandscape;
  const tabs = SETTINGS_TABS.map((tab) => ({ ...tab, label: t(tab.labelKey) }));

  return (
    <View style={tw('flex-1', hasSidebar && (isPhone ? 'pl-5' : 'pl-12'))}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={{
          headerShown: false,
          tabBarPosition: hasSidebar ? 'left' : 'top',
          sceneStyle: tw('bg-transparent'),
        }}
        screenLayout={({ children }) => <TabPage bottomPadding={bottomPadding}>{children}</TabPage>}
        tabBar={({ state, navigation }) =>
          hasSidebar ? (
            <SettingsSidebar state={state} navigation={navigation} tabs={tabs} />
          ) : (
            <TabBar
              state={state}
              navigation={navigation}
              tabs={tabs}
              iconPosition="none"
              classes="mx-4"
            />
          )
        }
      >
        {SETTINGS_TABS.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
    </View>
  );
}
