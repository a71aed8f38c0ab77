import type { ClassValue } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from '../theme/theme';
import { useControlLock } from './lock/lock-context';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];
/** The library's 500 ms would ignore a finger that waits on the button for its cue. */
const MAX_PRESS_DURATION_MS = 60_000;

interface LiveButtonProps extends ViewProps {
  label: string;
  onTouchDown?(): void;
  /** In place of `onTouchDown` inside a scroll view, where a touch may become a scroll. */
  onTap?(): void;
  /** For a live picture, which the lock does not dim. */
  isMonitor?: boolean;
  classes?: ClassValue;
  children: ReactNode;
}

/**
 * A button that acts on touch-down, also while another finger is on another control. `Pressable`
 * cannot do that, because React Native has one responder at a time.
 */
export function LiveButton({
  label,
  onTouchDown,
  onTap,
  isMonitor = false,
  classes,
  style,
  ...props
}: LiveButtonProps): ReactElement {
  const { tw } = useTheme();
  const { isLocked, dimClass } = useControlLock();
  const [isPressed, setIsPressed] = useState(false);
  const gesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(!isLocked)
    .maxDuration(MAX_PRESS_DURATION_MS)
    .onBegin(() => {
      onTouchDown?.();
      setIsPressed(true);
    })
    .onStart(() => onTap?.())
    .onFinalize(() => setIsPressed(false));

  return (
    <GestureDetector gesture={gesture} touchAction={onTap ? 'manipulation' : 'none'}>
      <View
        accessible
        role="button"
        aria-label={label}
        aria-disabled={isLocked}
        accessibilityActions={ACTIVATE_ACTIONS}
        onAccessibilityAction={isLocked ? undefined : (onTouchDown ?? onTap)}
        {...props}
        style={[tw(classes, isPressed && 'opacity-80', !isMonitor && dimClass), style]}
      />
    </GestureDetector>
  );
}
