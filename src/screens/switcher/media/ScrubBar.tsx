import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { useTally } from '../../../hooks/use-composition';
import { useDragGesture } from '../../../hooks/use-drag-gesture';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useRuntime } from '../../../hooks/use-runtime';
import { controlSelectedClip } from '../../../services/source/clip-control';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { useClipTime } from './use-clip-time';

const HANDLE_SIZE = 20;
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

  function seekToFraction(targetFraction: number): void {
    const positionUs = Math.round(clamp(targetFraction, 0, 1) * durationUs);
    controlSelectedClip(runtime, { action: 'seek', positionUs });
  }

  const [gesture, isTouched] = useDragGesture({
    isVertical: false,
    position: fraction,
    travel,
    onMove: seekToFraction,
  });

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
            tw('absolute left-0 rounded-full bg-key', isTouched && 'border-2 border-accent'),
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
