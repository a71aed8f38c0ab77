import type { StackNavigationOptions } from '@react-navigation/stack';

/** Screens change at once, and no swipe near a fader or the T-bar can leave one. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  animation: 'none',
  gestureEnabled: false,
  cardStyle: { flex: 1 },
};
