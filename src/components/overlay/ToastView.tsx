import { useEffect, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/use-entrance';
import { useAppStore } from '../../hooks/use-runtime';
import type { Toast } from '../../stores/toast-store';
import { ThemeProvider, useTheme } from '../../theme/theme';
import { Notice } from '../Notice';

const VISIBLE_DURATION_MS = 5000;

/** Takes no touches and sits at the top, so that it never blocks a live control. */
function VisibleToast({ toast }: { toast: Toast }): ReactElement {
  const { tw } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const entranceStyle = useEntrance(-8);
  const dismissToast = useAppStore('toasts', (state) => state.dismissToast);

  useEffect(() => {
    const timer = setTimeout(dismissToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <Animated.View
      style={[
        tw('absolute items-center px-3'),
        { top: top + 8, left, right, pointerEvents: 'none' },
        entranceStyle,
      ]}
    >
      <Notice
        tone={toast.tone}
        message={toast.message}
        classes={`max-w-full border border-${toast.tone}`}
      />
    </Animated.View>
  );
}

export function ToastView(): ReactElement {
  const toast = useAppStore('toasts', (state) => state.toast);
  return <ThemeProvider scheme="dark">{toast && <VisibleToast toast={toast} />}</ThemeProvider>;
}
