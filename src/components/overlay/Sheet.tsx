import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/use-entrance';
import { useIsKeyboardVisible } from '../../hooks/use-is-keyboard-visible';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useSuspendedShortcuts } from '../../hooks/use-suspended-shortcuts';
import { useTheme } from '../../theme/theme';
import { Backdrop } from '../Backdrop';
import { IconButton } from '../Button';
import { FormScrollView } from '../FormScrollView';
import { useOverlayControls } from './overlay-context';
import { SheetTitle } from './SheetTitle';

const EDGE_MARGIN = 12;
const MAX_WIDTHS = { regular: 460, wide: 760 };

export interface SheetProps {
  title: string;
  width?: keyof typeof MAX_WIDTHS;
  /** Called in place of closing when the operator dismisses the sheet. */
  onDismiss?(): void;
  /** Stays visible above the footer. */
  notice?: ReactNode;
  /** A row of buttons that stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Centred on a tablet, and from the bottom on a phone. Show it with `useOpenOverlay`. */
export function Sheet({
  title,
  width = 'regular',
  onDismiss,
  notice,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const entranceStyle = useEntrance(isPhone ? 48 : 12);
  const { closeOverlay, setDismissHandler } = useOverlayControls();
  const dismiss = onDismiss ?? closeOverlay;
  useEffect(() => setDismissHandler(dismiss), [setDismissHandler, dismiss]);
  useSuspendedShortcuts();

  // The keyboard of a phone in landscape leaves about 180 points, so the footer scrolls too.
  const isFooterFixed = !(isPhone && isLandscape && isKeyboardVisible);
  const footerView = footer && (
    <View style={tw('gap-3', isFooterFixed && 'px-5 pb-5 pt-2')}>
      {notice}
      <View style={tw('flex-row gap-2.5')}>{footer}</View>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={tw('flex-1 bg-backdrop')}>
      <View
        style={[
          tw('flex-1 items-center', isPhone ? 'justify-end' : 'justify-center'),
          {
            paddingTop: insets.top + EDGE_MARGIN,
            paddingBottom: isPhone ? 0 : insets.bottom + EDGE_MARGIN,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Backdrop onPress={isKeyboardVisible ? Keyboard.dismiss : dismiss} />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[
            tw(
              'w-full shrink border border-border bg-surface',
              isPhone ? 'rounded-t-bar border-b-0' : 'rounded-bar',
            ),
            {
              maxWidth: MAX_WIDTHS[width],
              paddingBottom: isPhone && !isKeyboardVisible ? insets.bottom : 0,
            },
            entranceStyle,
          ]}
        >
          <View style={tw('flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3')}>
            <SheetTitle title={title} />
            <IconButton icon={X} label={t('common.close')} onPress={dismiss} />
          </View>
          <FormScrollView
            style={tw('grow-0')}
            contentContainerStyle={tw('gap-4 px-5 pt-1', footer ? 'pb-3' : 'pb-5')}
          >
            {children}
            {!isFooterFixed && footerView}
          </FormScrollView>
          {isFooterFixed && footerView}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}
