import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { WheelActionId } from '../../../domain/switcher/action-ids';
import { useAction } from '../../../hooks/use-action';
import { useTheme } from '../../../theme/theme';
import { ActionButton, getActionColors } from '../ActionButton';
import { createSectorPath, getWheelPoint, WHEEL_VIEW_BOX } from './wheel-geometry';
import { DialDiameterContext } from './WheelDial';

const SECTOR_DEGREES = 60;
/** Shares of the wheel's diameter. */
const DIAL_FRACTION = 0.54;
const RING_INNER_FRACTION = 0.56;
const BUTTON_FRACTION = 0.24;

function Sector({ actionId, index }: { actionId: WheelActionId; index: number }): ReactElement {
  const { colors } = useTheme();
  const startDegrees = index * SECTOR_DEGREES;
  return (
    <Path
      d={createSectorPath(100 * RING_INNER_FRACTION, startDegrees, startDegrees + SECTOR_DEGREES)}
      fill={colors[getActionColors(useAction(actionId)).fill]}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}

interface WheelRingProps {
  diameter: number;
  actionIds: readonly WheelActionId[];
  /** The dial. */
  children: ReactNode;
}

/** Six buttons as sectors of a ring around the dial. */
export function WheelRing({ diameter, actionIds, children }: WheelRingProps): ReactElement {
  const { tw } = useTheme();
  const buttonSize = diameter * BUTTON_FRACTION;
  const buttonRadius = (diameter * (1 + RING_INNER_FRACTION)) / 4;
  return (
    <View style={[tw('items-center justify-center'), { width: diameter, height: diameter }]}>
      <Svg viewBox={WHEEL_VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {actionIds.map((actionId, index) => (
          <Sector key={index} actionId={actionId} index={index} />
        ))}
      </Svg>
      <DialDiameterContext value={diameter * DIAL_FRACTION}>{children}</DialDiameterContext>
      {actionIds.map((actionId, index) => {
        const { x, y } = getWheelPoint(buttonRadius, (index + 0.5) * SECTOR_DEGREES);
        const offset = (diameter - buttonSize) / 2;
        return (
          <ActionButton
            key={index}
            actionId={actionId}
            classes="absolute bg-transparent"
            style={{ left: offset + x, top: offset + y, width: buttonSize, height: buttonSize }}
          />
        );
      })}
    </View>
  );
}
