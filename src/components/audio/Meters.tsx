import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { getChannelPeak, type LevelState } from '../../stores/level-store';
import { useTheme } from '../../theme/theme';
import { LevelMeter } from '../LevelMeter';

const selectLeftPeak = ({ master }: LevelState): number => master.left;
const selectRightPeak = ({ master }: LevelState): number => master.right;
/** The master meter follows the limiter, so it never reaches full scale itself. */
const selectIsLimiting = ({ limiterGain = 1 }: LevelState): boolean => limiterGain < 1;

interface MeterProps {
  isVertical?: boolean;
}

export function ChannelMeter({ index, isVertical }: MeterProps & { index: number }): ReactElement {
  const selectPeak = useCallback((levels: LevelState) => getChannelPeak(levels, index), [index]);
  const selectIsClipping = useCallback(
    (levels: LevelState) => selectPeak(levels) >= 1,
    [selectPeak],
  );
  return (
    <LevelMeter
      selectPeak={selectPeak}
      selectIsClipping={selectIsClipping}
      isVertical={isVertical}
    />
  );
}

export function MasterMeters({ isVertical = true }: MeterProps): ReactElement {
  const { tw } = useTheme();
  const props = { isVertical, selectIsClipping: selectIsLimiting };
  return (
    <View style={tw(isVertical ? 'flex-row gap-[3px]' : 'gap-px')}>
      <LevelMeter selectPeak={selectLeftPeak} {...props} />
      <LevelMeter selectPeak={selectRightPeak} {...props} />
    </View>
  );
}
