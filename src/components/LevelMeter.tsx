import type { ClassValue } from 'clsx';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { getMeterFraction } from '../domain/audio/meter-scale';
import { convertGainToDb } from '../domain/audio/decibels';
import { useRuntime } from '../hooks/use-runtime';
import type { LevelState } from '../stores/level-store';
import { useTheme } from '../theme/theme';

/** The fraction of the scale that the bar may fall per report. */
const FALL_STEP = 0.04;
const CAUTION_FRACTION = getMeterFraction(-9);
const DANGER_FRACTION = getMeterFraction(-3);

interface LevelMeterProps {
  /** Returns a linear peak. Keep its identity stable. */
  selectPeak(levels: LevelState): number;
  classes?: ClassValue;
}

/** A vertical peak meter that moves without re-rendering. */
export function LevelMeter({ selectPeak, classes }: LevelMeterProps): ReactElement {
  const { tw } = useTheme();
  const { levels } = useRuntime().stores;
  const [coverScale] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let fraction = 0;
    return levels.subscribe((state) => {
      const nextFraction = Math.max(
        getMeterFraction(convertGainToDb(selectPeak(state))),
        fraction - FALL_STEP,
      );
      if (nextFraction !== fraction) {
        fraction = nextFraction;
        coverScale.setValue(1 - fraction);
      }
    });
  }, [levels, selectPeak, coverScale]);

  return (
    <View style={tw('w-1.5 overflow-hidden rounded-sm', classes)}>
      <View style={[tw('bg-program'), { flex: 1 - DANGER_FRACTION }]} />
      <View style={[tw('bg-caution'), { flex: DANGER_FRACTION - CAUTION_FRACTION }]} />
      <View style={[tw('bg-preview'), { flex: CAUTION_FRACTION }]} />
      <Animated.View
        style={[
          tw('absolute -inset-px bg-border'),
          { transformOrigin: 'top', transform: [{ scaleY: coverScale }] },
        ]}
      />
    </View>
  );
}
