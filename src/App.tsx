import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { GraphicsHost } from './components/graphics/GraphicsHost';
import { OverlayHost } from './components/overlay/OverlayHost';
import { RuntimeContext } from './hooks/use-runtime';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { SubscriptionOfferListener } from './screens/account/SubscriptionOfferListener';
import type { AppRuntime } from './services/create-app-runtime';

interface AppProps {
  runtime: AppRuntime;
}

export function App({ runtime }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={i18n}>
            <StatusBar barStyle="dark-content" />
            <OverlayHost>
              <ErrorBoundary canLeaveShow>
                <GraphicsHost />
              </ErrorBoundary>
              <ErrorBoundary canLeaveShow>
                <NavigationContainer documentTitle={{ enabled: false }}>
                  <RootNavigator />
                </NavigationContainer>
              </ErrorBoundary>
              <SubscriptionOfferListener />
            </OverlayHost>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
