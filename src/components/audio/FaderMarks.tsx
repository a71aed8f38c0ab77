import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { formatDecibels } from '../../domain/audio/decibels';
import { getFaderPosition } from '../../domain/audio/fader-taper';
import { useTheme } from '../../theme/theme';
import { Text } from '../Text';

const MARK_LEVELS_DB = [10, 5, 0, -5, -10, -20, -30, -50];
/** With less travel than `MIN_FULL_SCALE_TRAVEL`, only these marks have a label. */
const MAIN_MARK_LEVELS_DB = [10, 0, -10, -30];
const MIN_FULL_SCALE_TRAVEL = 140;
const LABEL_HEIGHT = 12;

interface FaderMarksProps {
  isVertical: boolean;
  /** For a vertical fader. The labels are left of the track. */
  hasLabels: boolean;
  /** From the start of the track to minus infinity, in points. */
  startOffset: number;
  travel: number;
}

/** The dB marks along a fader's track. A drag does not re-render them. */
export const FaderMarks = memo(function FaderMarksView({
  isVertical,
  hasLabels,
  startOffset,
  travel,
}: FaderMarksProps): ReactElement {
  const { tw } = useTheme();
  const labelledLevelsDb = travel < MIN_FULL_SCALE_TRAVEL ? MAIN_MARK_LEVELS_DB : MARK_LEVELS_DB;
  const getOffset = (levelDb: number): number => startOffset + getFaderPosition(levelDb) * travel;

  function getMarkStyle(levelDb: number): ViewStyle {
    const length = levelDb === 0 ? 26 : 14;
    return isVertical
      ? { bottom: getOffset(levelDb), width: length, height: 1 }
      : { left: getOffset(levelDb), width: 1, height: length };
  }

  return (
    <>
      {MARK_LEVELS_DB.map((levelDb) => (
        <View
          key={levelDb}
          style={[
            tw('absolute bg-muted', levelDb === 0 ? 'opacity-60' : 'opacity-20'),
            getMarkStyle(levelDb),
          ]}
        />
      ))}
      {hasLabels &&
        labelledLevelsDb.map((levelDb) => (
          <Text
            key={levelDb}
            font="mono"
            allowFontScaling={false}
            classes="absolute right-7.5 w-6 text-right text-[10px] text-muted"
            style={{ bottom: getOffset(levelDb) - LABEL_HEIGHT / 2, lineHeight: LABEL_HEIGHT }}
          >
            {formatDecibels(levelDb).replace('.0', '')}
          </Text>
        ))}
    </>
  );
});
