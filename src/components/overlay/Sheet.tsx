import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../hooks/use-entrance';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useSuspendedShortcuts } from '../../hooks/use-suspended-shortcuts';
import { useTheme } from '../../theme/theme';
import { Backdrop } from '../Backdrop';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { useOverlayControls } from './overlay-context';

const EDGE_MARGIN = 12;
const MAX_WIDTHS = { regular: 460, wide: 760 };

export interface SheetProps {
  title: string;
  width?: keyof typeof MAX_WIDTHS;
  /** Called in place of closing when the operator dismisses the sheet. */
  onDismiss?(): void;
  /** A row of buttons that stays visible below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Centred on a tablet, and from the bottom on a phone. Show it with `useOpenOverlay`. */
export function Sheet({
  title,
  width = 'regular',
  onDismiss,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntrance(isPhone ? 48 : 12);
  const { closeOverlay, setDismissHandler } = useOverlayControls();
  const dismiss = onDismiss ?? closeOverlay;
  useEffect(() => setDismissHandler(dismiss), [setDismissHandler, dismiss]);
  useSuspendedShortcuts();

  return (
    <KeyboardAvoidingView behavior="padding" style={tw('flex-1 bg-backdrop')}>
      <View
        style={[
          tw('flex-1 items-center', isPhone ? 'justify-end' : 'justify-center pb-3'),
          { paddingTop: insets.top + EDGE_MARGIN },
        ]}
      >
        <Backdrop onPress={dismiss} />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            tw(
              'w-full shrink border border-border bg-surface',
              isPhone ? 'rounded-t-bar border-b-0' : 'rounded-bar',
            ),
            { maxWidth: MAX_WIDTHS[width], paddingBottom: isPhone ? insets.bottom : 0 },
            entranceStyle,
          ]}
        >
          <View style={tw('flex-row items-center gap-2 pb-1 pl-5 pr-2 pt-3')}>
            <Text role="heading" font="semibold" numberOfLines={3} classes="flex-1 text-lg">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={dismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={tw('grow-0')}
            contentContainerStyle={tw('gap-4 px-5 pb-5 pt-1')}
          >
            {children}
          </ScrollView>
          {footer && <View style={tw('flex-row gap-2.5 px-5 pb-5')}>{footer}</View>}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}
