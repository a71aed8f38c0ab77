import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LayoutPicture } from '../../../components/layout/LayoutPicture';
import { useLayoutActions } from '../../../components/layout/use-layout-actions';
import { Text } from '../../../components/Text';
import { VideoLabel } from '../../../components/video/VideoLabel';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useTally } from '../../../hooks/use-composition';
import { useTheme } from '../../../theme/theme';
import { useSwitchOnTap } from '../use-switch-on-tap';

const MAX_TAP_DISTANCE = 10;

interface LayoutButtonProps {
  layout: Layout;
  /** Without it, the name is a label on the picture. */
  hasCaption: boolean;
}

/**
 * Switches like a tile, but when the finger lifts: the buttons scroll, and two quick swipes must
 * not take a layout to Program. A long press opens its menu.
 */
export function LayoutButton({ layout, hasCaption }: LayoutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { openLayoutMenu } = useLayoutActions();
  const tally = useTally(layout.id);
  const handleTap = useSwitchOnTap(layout.id);
  const [isPressed, setIsPressed] = useState(false);

  const gesture = Gesture.Race(
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onBegin(() => setIsPressed(true))
      .onStart(handleTap)
      .onFinalize(() => setIsPressed(false)),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart(() => openLayoutMenu(layout)),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t(`switcher.tile.${tally}`, { name: layout.name })}
        aria-selected={tally !== 'idle'}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'longpress', label: t('layouts.options') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'activate' ? handleTap() : openLayoutMenu(layout)
        }
        style={tw('gap-1', isPressed && 'opacity-80')}
      >
        <LayoutPicture layout={layout} />
        {hasCaption ? (
          <Text
            font="medium"
            numberOfLines={1}
            classes={['text-center text-xs', tally === 'idle' && 'text-muted']}
          >
            {layout.name}
          </Text>
        ) : (
          <VideoLabel isCompact label={layout.name} />
        )}
      </View>
    </GestureDetector>
  );
}
