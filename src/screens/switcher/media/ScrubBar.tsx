import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { useTally } from '../../../hooks/use-composition';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useRuntime } from '../../../hooks/use-runtime';
import { controlSelectedClip } from '../../../services/source/clip-control';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { useClipTime } from './use-clip-time';

const HANDLE_SIZE = 20;
const MIN_DRAG_DISTANCE = 2;
const ACCESSIBILITY_STEP = 0.05;

/** Moves the selected clip by dragging. A touch alone changes nothing, as on a fader. */
export function ScrubBar({ clipId }: { clipId: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const runtime = useRuntime();
  const { fraction, durationUs, timecode } = useClipTime(clipId);
  const isOnAir = useTally(clipId) === 'program';
  const [size, onLayout] = useMeasuredSize();
  const travel = Math.max(1, size.width - HANDLE_SIZE);
  const startFraction = useRef(0);

  function seekToFraction(targetFraction: number): void {
    const positionUs = Math.round(clamp(targetFraction, 0, 1) * durationUs);
    controlSelectedClip(runtime, { action: 'seek', positionUs });
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => (startFraction.current = fraction))
    .onUpdate(({ translationX }) => seekToFraction(startFraction.current + translationX / travel));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t('switcher.media.position')}
        aria-valuetext={timecode}
        {...getAdjustableProps((direction) =>
          seekToFraction(fraction + direction * ACCESSIBILITY_STEP),
        )}
        onLayout={onLayout}
        style={tw('h-11 justify-center')}
      >
        <View style={tw('h-1.5 overflow-hidden rounded-full bg-border')}>
          <View
            style={[
              tw('absolute inset-0', isOnAir ? 'bg-program' : 'bg-accent'),
              { transformOrigin: 'left', transform: [{ scaleX: fraction }] },
            ]}
          />
        </View>
        <View
          style={[
            tw('absolute left-0 rounded-full bg-key'),
            {
              width: HANDLE_SIZE,
              height: HANDLE_SIZE,
              transform: [{ translateX: fraction * travel }],
            },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
