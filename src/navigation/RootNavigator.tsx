import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useAppStore } from '../hooks/use-runtime';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ThemeProvider } from '../theme/theme';
import { HomeTabs } from './HomeTabs';
import type { RootRoutes } from './routes';
import { ShowNavigator } from './ShowNavigator';
import { STACK_OPTIONS } from './stack-options';

const Stack = createStackNavigator<RootRoutes>();

function renderInDarkTheme({ children }: { children: ReactElement }): ReactElement {
  return <ThemeProvider scheme="dark">{children}</ThemeProvider>;
}

export function RootNavigator(): ReactElement {
  const isShowOpen = useAppStore('document', ({ document }) => document !== null);
  const isInCameraMode = useAppStore('cameraMode', ({ settings }) => settings !== null);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      {isShowOpen && (
        <Stack.Screen name="Show" component={ShowNavigator} layout={renderInDarkTheme} />
      )}
      {isInCameraMode && (
        <Stack.Screen name="CameraMode" component={CameraScreen} layout={renderInDarkTheme} />
      )}
    </Stack.Navigator>
  );
}
