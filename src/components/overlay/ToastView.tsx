import { use, useEffect, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/use-entrance';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import type { Toast } from '../../stores/toast-store';
import { ThemeProvider, useTheme } from '../../theme/theme';
import { Notice } from '../Notice';
import { CONSOLE_FONT_SCALE } from '../Text';
import { MaxFontScaleContext } from '../text-system';
import { getToastPosition } from './toast-position';

const VISIBLE_DURATION_MS = 5000;

/** Takes no touches, so that it never blocks a live control. */
function VisibleToast({ toast }: { toast: Toast }): ReactElement {
  const { tw } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const screenClass = useScreenClass();
  const maxFontScale = use(MaxFontScaleContext);
  const isShowOpen = useAppStore('document', ({ document }) => document !== null);
  const entranceStyle = useEntrance(8);
  const dismissToast = useAppStore('toasts', (state) => state.dismissToast);

  useEffect(() => {
    const timer = setTimeout(dismissToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <Animated.View
      style={[tw('absolute px-2.5'), { top, left, right, pointerEvents: 'none' }, entranceStyle]}
    >
      <View testID="toast" style={getToastPosition(isShowOpen, screenClass)}>
        <MaxFontScaleContext value={isShowOpen ? CONSOLE_FONT_SCALE : maxFontScale}>
          <Notice
            tone={toast.tone}
            message={toast.message}
            classes={`border border-${toast.tone}`}
          />
        </MaxFontScaleContext>
      </View>
    </Animated.View>
  );
}

export function ToastView(): ReactElement {
  const toast = useAppStore('toasts', (state) => state.toast);
  return <ThemeProvider scheme="dark">{toast && <VisibleToast toast={toast} />}</ThemeProvider>;
}
