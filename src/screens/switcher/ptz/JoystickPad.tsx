import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { Gradient } from '../../../components/Gradient';
import { useControlLock } from '../../../components/lock/lock-context';
import { getPtzSpeed, NUDGE_DEFLECTION, type PtzMotion } from '../../../domain/ndi/ptz';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { useDeflectionGesture } from './use-deflection-gesture';

const KNOB_DIAMETER_FRACTION = 0.34;
const ARROWS_PATH = 'M46 11l4-4 4 4M46 89l4 4 4-4M11 46l-4 4 4 4M89 46l4 4-4 4';
const CROSSHAIR_PATH = 'M50 18v64M18 50h64';
const DIRECTIONS = [
  { name: 'left', x: -NUDGE_DEFLECTION, y: 0 },
  { name: 'right', x: NUDGE_DEFLECTION, y: 0 },
  { name: 'up', x: 0, y: -NUDGE_DEFLECTION },
  { name: 'down', x: 0, y: NUDGE_DEFLECTION },
] as const;

function getMotion({ x, y }: { x: number; y: number }): PtzMotion {
  return { action: 'move', panSpeed: getPtzSpeed(x), tiltSpeed: getPtzSpeed(-y) };
}

interface JoystickPadProps {
  diameter: number;
  /** Marks the pad red, because moving it changes Program. */
  isOnAir: boolean;
}

/** Pans and tilts towards the finger, and faster the farther it is from the centre. */
export function JoystickPad({ diameter, isOnAir }: JoystickPadProps): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { ptz } = useRuntime().services;
  const { dimClass } = useControlLock();
  const radius = diameter / 2;
  const knobDiameter = diameter * KNOB_DIAMETER_FRACTION;
  const travel = radius - knobDiameter / 2;
  const [gesture, deflection] = useDeflectionGesture({
    action: 'move',
    getMotion,
    getDeflection({ x, y }) {
      const distance = Math.max(radius, Math.hypot(x - radius, y - radius));
      return { x: (x - radius) / distance, y: (y - radius) / distance };
    },
  });
  const activeColor = isOnAir ? 'program' : 'accent';

  function nudgeCamera({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const direction = DIRECTIONS.find(({ name }) => name === actionName);
    if (direction) {
      ptz.nudgeCamera(getMotion(direction));
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="group"
        aria-label={t('ndi.ptz.pad')}
        accessibilityActions={DIRECTIONS.map(({ name }) => ({
          name,
          label: t(`ndi.ptz.directions.${name}`),
        }))}
        onAccessibilityAction={nudgeCamera}
        style={[
          tw('items-center justify-center rounded-full border bg-inset', dimClass),
          tw(deflection || isOnAir ? `border-${activeColor}` : 'border-border'),
          { width: diameter, height: diameter },
        ]}
      >
        <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Circle cx={50} cy={50} r={32} fill={colors.control} />
          <Path d={CROSSHAIR_PATH} stroke={colors.inset} strokeWidth={1} />
          <Path
            d={ARROWS_PATH}
            fill="none"
            stroke={deflection ? colors[activeColor] : colors.muted}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View
          style={[
            tw('items-center justify-center overflow-hidden rounded-full'),
            {
              width: knobDiameter,
              height: knobDiameter,
              transform: [
                { translateX: (deflection?.x ?? 0) * travel },
                { translateY: (deflection?.y ?? 0) * travel },
              ],
            },
          ]}
        >
          <Gradient angleDegrees={180} colors={[colors.key, colors['key-shade']]} />
          <View style={tw('h-2.5 w-2.5 rounded-full', `bg-${activeColor}-fill`)} />
        </View>
      </View>
    </GestureDetector>
  );
}
