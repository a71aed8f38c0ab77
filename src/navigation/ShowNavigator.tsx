import { usePreventRemove } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useLeaveShow } from '../components/show/use-leave-show';
import { useKeepAwake } from '../hooks/use-keep-awake';
import { useAppStore } from '../hooks/use-runtime';
import { LayoutsScreen } from '../screens/layouts/LayoutsScreen';
import { MixerScreen } from '../screens/mixer/MixerScreen';
import { OutputsScreen } from '../screens/outputs/OutputsScreen';
import { ShowSettingsScreen } from '../screens/settings/SettingsScreen';
import { SourcesScreen } from '../screens/sources/SourcesScreen';
import { SwitcherScreen } from '../screens/switcher/SwitcherScreen';
import { WebPageScreen } from '../screens/web-page/WebPageScreen';
import type { ShowRoutes } from './routes';
import { STACK_OPTIONS } from './stack-options';

const Stack = createStackNavigator<ShowRoutes>();

export function ShowNavigator(): ReactElement | null {
  const isShowOpen = useAppStore('document', ({ document }) => document !== null);
  usePreventRemove(isShowOpen, useLeaveShow());
  useKeepAwake();
  if (!isShowOpen) {
    return null;
  }
  return (
    <>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Switcher" component={SwitcherScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Layouts" component={LayoutsScreen} />
        <Stack.Screen name="Mixer" component={MixerScreen} />
        <Stack.Screen name="Outputs" component={OutputsScreen} />
        <Stack.Screen name="Settings" component={ShowSettingsScreen} />
        <Stack.Screen name="WebPage" component={WebPageScreen} />
      </Stack.Navigator>
    </>
  );
}
