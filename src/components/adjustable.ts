import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Returns the props with which a screen reader adjusts a view, one step at a time. The view must
 * have no `role`: it overrides `accessibilityRole`, and iOS maps `slider` to no trait.
 */
export function getAdjustableProps(onAdjust: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
