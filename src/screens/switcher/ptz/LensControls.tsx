import Mountain from 'lucide-react-native/icons/mountain';
import UserRound from 'lucide-react-native/icons/user-round';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { Icon } from '../../../components/Icon';
import { LiveButton } from '../../../components/LiveButton';
import { useControlLock } from '../../../components/lock/lock-context';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { getPtzSpeed, NUDGE_DEFLECTION } from '../../../domain/ndi/ptz';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { useDeflectionGesture } from './use-deflection-gesture';

/** The icons of the negative and the positive end. */
const END_ICONS = { zoom: [ZoomOut, ZoomIn], focus: [Mountain, UserRound] } as const;

interface RockerProps {
  action: 'zoom' | 'focus';
  isOnAir: boolean;
}

/** Runs while it is held, and faster towards its ends. */
function Rocker({ action, isOnAir }: RockerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { ptz } = useRuntime().services;
  const { dimClass } = useControlLock();
  const [{ width }, onLayout] = useMeasuredSize();
  const [gesture, deflection] = useDeflectionGesture({
    action,
    getDeflection: ({ x }) => ({ x: clamp((2 * x) / Math.max(1, width) - 1, -1, 1), y: 0 }),
    getMotion: ({ x }) => ({ action, speed: getPtzSpeed(x) }),
  });
  const offset = ((deflection?.x ?? 0) * width) / 2;
  const pressedClass = isOnAir ? 'bg-danger-soft' : 'bg-accent-soft';
  const [negativeIcon, positiveIcon] = END_ICONS[action];

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t(`ndi.ptz.${action}`)}
        {...getAdjustableProps((direction) =>
          ptz.nudgeCamera({ action, speed: getPtzSpeed(direction * NUDGE_DEFLECTION) }),
        )}
        onLayout={onLayout}
        style={tw(
          'flex-1 flex-row items-center justify-between overflow-hidden rounded-control px-3',
          deflection ? pressedClass : 'bg-control',
          dimClass,
        )}
      >
        <View
          style={[
            tw('absolute bottom-0 h-1', isOnAir ? 'bg-program' : 'bg-accent'),
            { left: width / 2 + Math.min(0, offset), width: Math.abs(offset) },
          ]}
        />
        <Icon icon={negativeIcon} />
        <Text
          font="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
          classes={['shrink text-xs', !deflection && 'text-muted']}
        >
          {t(`ndi.ptz.${action}`)}
        </Text>
        <Icon icon={positiveIcon} />
      </View>
    </GestureDetector>
  );
}

/** The zoom and focus rockers, and auto focus. */
export function LensControls({ isOnAir }: Pick<RockerProps, 'isOnAir'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { ptz } = useRuntime().services;
  return (
    <View style={tw('flex-1 justify-center gap-1.5')}>
      <View style={tw('max-h-24 min-h-11 flex-1 flex-row')}>
        <Rocker action="zoom" isOnAir={isOnAir} />
      </View>
      <View style={tw('max-h-24 min-h-11 flex-1 flex-row gap-1.5')}>
        <Rocker action="focus" isOnAir={isOnAir} />
        <LiveButton
          label={t('ndi.ptz.autoFocus')}
          onTouchDown={ptz.enableAutoFocus}
          classes="w-11 items-center justify-center rounded-control bg-control"
        >
          <Text font="semibold" maxFontSizeMultiplier={CONSOLE_FONT_SCALE}>
            {t('ndi.ptz.autoFocusShort')}
          </Text>
        </LiveButton>
      </View>
    </View>
  );
}
