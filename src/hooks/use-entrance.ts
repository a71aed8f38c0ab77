import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type ViewStyle } from 'react-native';
import { MOTION_DURATION_MS } from '../theme/theme';

/** Returns a style that fades in and rises by `distance` on mount, or appears with reduced motion. */
export function useEntrance(distance: number): Animated.WithAnimatedObject<ViewStyle> {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      const duration = isReduced ? 0 : MOTION_DURATION_MS;
      Animated.timing(progress, { toValue: 1, duration, useNativeDriver: false }).start();
    });
  }, [progress]);
  return {
    opacity: progress,
    transform: [
      { translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] }) },
    ],
  };
}
