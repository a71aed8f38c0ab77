import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import User from 'lucide-react-native/icons/user';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabBar } from '../components/TabBar';
import { useAppStore } from '../hooks/use-runtime';
import { useScreenClass } from '../hooks/use-screen-class';
import { AccountScreen } from '../screens/account/AccountScreen';
import { JoinScreen } from '../screens/camera/JoinScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { HomeSettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/theme';
import { useRootNavigation } from './routes';

const Tabs = createBottomTabNavigator();

const HOME_TABS = [
  { name: 'Documents', labelKey: 'documents.title', icon: LayoutGrid, component: DocumentsScreen },
  { name: 'Camera', labelKey: 'camera.tab', icon: Camera, component: JoinScreen },
  { name: 'Account', labelKey: 'account.title', icon: User, component: AccountScreen },
  { name: 'Settings', labelKey: 'settings.title', icon: Settings, component: HomeSettingsScreen },
] as const;

const TAB_WIDTHS = { above: 112, beside: 136 };
const MIN_BOTTOM_MARGIN = 16;

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const iconPosition = isPhone && isLandscape ? 'beside' : 'above';
  const rootNavigation = useRootNavigation();
  const isShowOpen = useAppStore('document', ({ document }) => document !== null);
  const isInCameraMode = useAppStore('cameraMode', ({ settings }) => settings !== null);
  const tabs = HOME_TABS.map((tab) => ({ ...tab, label: t(tab.labelKey) }));

  // Whatever opens a show, navigation follows the store. Closing it removes the route.
  useEffect(() => {
    if (isShowOpen) {
      rootNavigation.navigate('Show');
    } else if (isInCameraMode) {
      // Leaving then returns to the Camera tab, which says why, also after a restart.
      rootNavigation.navigate('Home', { screen: 'Camera' });
      rootNavigation.navigate('CameraMode');
    }
  }, [isShowOpen, isInCameraMode, rootNavigation]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation, insets }) => (
        <View
          style={[
            tw('absolute inset-x-3 items-center'),
            { bottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN), pointerEvents: 'box-none' },
          ]}
        >
          <TabBar
            state={state}
            navigation={navigation}
            tabs={tabs}
            iconPosition={iconPosition}
            classes={`w-full max-w-[${tabs.length * TAB_WIDTHS[iconPosition]}px]`}
          />
        </View>
      )}
    >
      {HOME_TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
