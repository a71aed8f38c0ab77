import type { ClassValue } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View, type ViewStyle } from 'react-native';
import { advanceMeter, SILENT_METER } from '../domain/audio/meter-ballistics';
import { getMeterFraction } from '../domain/audio/meter-scale';
import { useMeasuredSize } from '../hooks/use-measured-size';
import { useRuntime } from '../hooks/use-runtime';
import type { LevelState } from '../stores/level-store';
import { useTheme } from '../theme/theme';

const CAUTION_FRACTION = getMeterFraction(-9);
const DANGER_FRACTION = getMeterFraction(-3);
/** A natively driven value reaches its view without a commit of the shadow tree. */
const VALUE_CONFIG = { useNativeDriver: Platform.select({ native: true, default: false }) };

interface LevelMeterProps {
  /** Returns a linear peak. Keep its identity stable. */
  selectPeak(levels: LevelState): number;
  /** Adds a clip light. Keep its identity stable. */
  selectIsClipping?(levels: LevelState): boolean;
  isVertical?: boolean;
  classes?: ClassValue;
}

/** A peak meter with hold that moves without re-rendering. */
export function LevelMeter({
  selectPeak,
  selectIsClipping,
  isVertical = true,
  classes,
}: LevelMeterProps): ReactElement {
  const { tw } = useTheme();
  const { levels } = useRuntime().stores;
  const [size, onLayout] = useMeasuredSize();
  const [values] = useState(() => ({
    barOffset: new Animated.Value(0, VALUE_CONFIG),
    holdOffset: new Animated.Value(0, VALUE_CONFIG),
    clipOpacity: new Animated.Value(0, VALUE_CONFIG),
  }));
  const fullScaleOffset = isVertical ? -size.height : size.width;

  useEffect(() => {
    let meter = SILENT_METER;
    Object.values(values).forEach((value) => value.setValue(0));
    return levels.subscribe((state) => {
      const previous = meter;
      meter = advanceMeter(previous, selectPeak(state), selectIsClipping?.(state) ?? false);
      if (meter.fraction !== previous.fraction) {
        values.barOffset.setValue(meter.fraction * fullScaleOffset);
      }
      if (meter.heldFraction !== previous.heldFraction) {
        values.holdOffset.setValue(meter.heldFraction * fullScaleOffset);
      }
      if (meter.clipCountdown !== previous.clipCountdown) {
        values.clipOpacity.setValue(Math.min(meter.clipCountdown, 1));
      }
    });
  }, [levels, selectPeak, selectIsClipping, values, fullScaleOffset]);

  const direction = isVertical ? 'flex-col-reverse' : 'flex-row';
  const translate = (offset: Animated.Value): Animated.WithAnimatedObject<ViewStyle> => ({
    transform: [isVertical ? { translateY: offset } : { translateX: offset }],
  });

  return (
    <View style={tw('gap-0.5', direction, isVertical ? 'w-1.5' : 'h-1', classes)}>
      <View onLayout={onLayout} style={tw('flex-1 overflow-hidden rounded-sm', direction)}>
        <View style={[tw('bg-preview'), { flex: CAUTION_FRACTION }]} />
        <View style={[tw('bg-caution'), { flex: DANGER_FRACTION - CAUTION_FRACTION }]} />
        <View style={[tw('bg-program'), { flex: 1 - DANGER_FRACTION }]} />
        <Animated.View
          testID="meter-cover"
          style={[tw('absolute -inset-px bg-border'), translate(values.barOffset)]}
        />
        <Animated.View
          style={[
            tw(
              'absolute bg-key',
              isVertical ? 'inset-x-0 top-full h-0.5' : 'inset-y-0 right-full w-0.5',
            ),
            translate(values.holdOffset),
          ]}
        />
      </View>
      {selectIsClipping && (
        <View style={tw('overflow-hidden rounded-sm bg-border', isVertical ? 'h-2' : 'w-2')}>
          <Animated.View
            testID="clip-light"
            style={[tw('flex-1 bg-program'), { opacity: values.clipOpacity }]}
          />
        </View>
      )}
    </View>
  );
}
