import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

export type RootRoutes = {
  Home: { screen: 'Camera' } | undefined;
  Show: undefined;
  CameraMode: undefined;
};

export type ShowRoutes = {
  Switcher: undefined;
  Sources: undefined;
  Layouts: undefined;
  Mixer: undefined;
  Outputs: undefined;
  Settings: undefined;
  WebPage: { sourceId: string };
};

export type ShowRouteName = keyof ShowRoutes;

export function useRootNavigation(): StackNavigationProp<RootRoutes> {
  return useNavigation();
}

/** For screens inside a show. Sheets are outside the navigator and take callbacks instead. */
export function useShowNavigation(): StackNavigationProp<ShowRoutes> {
  return useNavigation();
}
