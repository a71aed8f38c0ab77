import { useContext, useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, TextInput, type Text as NativeText } from 'react-native';
import { MOTION_DURATION_MS } from '../../theme/theme';
import { Text } from '../Text';
import { IsTopOverlayContext } from './overlay-context';

/**
 * Takes the screen reader's focus whenever its sheet comes to the top, unless a field has it. All
 * sheets share one modal, so the system moves the focus only into the first.
 */
export function SheetTitle({ title }: { title: string }): ReactElement {
  const textRef = useRef<NativeText>(null);
  const isTopOverlay = useContext(IsTopOverlayContext);

  useEffect(() => {
    if (!isTopOverlay) {
      return undefined;
    }
    const timer = setTimeout(() => {
      if (textRef.current && !TextInput.State.currentlyFocusedInput()) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTopOverlay]);

  return (
    <Text ref={textRef} role="heading" font="semibold" numberOfLines={3} classes="flex-1 text-lg">
      {title}
    </Text>
  );
}
