import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. `role="alert"` does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return;
    }
    if (Platform.OS === 'ios') {
      // Without `queue`, it would interrupt the label of the control that was just activated.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
