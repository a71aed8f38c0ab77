import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenClass } from '../hooks/use-screen-class';
import { PAGE_GRADIENT } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { Gradient } from './Gradient';
import { Icon, type IconComponent } from './Icon';
import { CONSOLE_FONT_SCALE, Text } from './Text';
import { MaxFontScaleContext } from './text-system';

const TAB_BAR_CLEARANCE = 96;

interface HomePageProps {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  /** Shown at the end of the title row. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Returns the padding for a home page's scrolling content, whose children have `childMargin`. */
export function useHomeContentStyle(childMargin = 0): ViewStyle {
  const { isPhone } = useScreenClass();
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    paddingHorizontal: (isPhone ? 20 : 48) - childMargin,
    paddingBottom: bottom + TAB_BAR_CLEARANCE,
  };
}

/** The frame of the screens outside a show: the page gradient and a large title. */
export function HomePage({
  title,
  subtitle,
  icon,
  actions,
  children,
}: HomePageProps): ReactElement {
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const phonePadding = isLandscape ? 'px-5 pt-3 pb-1' : 'px-5 pt-5 pb-3';
  return (
    <View style={tw('flex-1 bg-background')}>
      <Gradient colors={PAGE_GRADIENT} angleDegrees={135} />
      <SafeAreaView edges={['top', 'left', 'right']} style={tw('flex-1')}>
        <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
          <View
            style={tw('flex-row items-center gap-3', isPhone ? phonePadding : 'px-12 pt-11 pb-5')}
          >
            {!isPhone && (
              <View
                style={tw('h-11 w-11 items-center justify-center rounded-control bg-accent-fill')}
              >
                <Icon icon={icon} color="on-fill" size={22} />
              </View>
            )}
            <View style={tw('flex-1')}>
              <Text
                role="heading"
                font="semibold"
                numberOfLines={1}
                classes="text-xl tracking-tight"
              >
                {title}
              </Text>
              {subtitle && (
                <Text numberOfLines={1} classes="text-muted">
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
          </View>
        </MaxFontScaleContext>
        {children}
      </SafeAreaView>
    </View>
  );
}
