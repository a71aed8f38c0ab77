import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  getAngleDelta,
  splitIntoSteps,
  type WheelTurn,
} from '../../../domain/switcher/wheel-motion';

/** Nearer to the centre than this share of the radius, a small move would be a large angle. */
const DEAD_ZONE_FRACTION = 0.25;

interface WheelGestureOptions {
  radius: number;
  onTurn(turn: WheelTurn): void;
  onRelease?(): void;
}

/** Turns a finger's circling into steps. Also returns whether a finger is on the wheel. */
export function useWheelGesture({
  radius,
  onTurn,
  onRelease,
}: WheelGestureOptions): [PanGesture, boolean] {
  const [isTouched, setIsTouched] = useState(false);
  const drag = useRef({ lastDegrees: null as number | null, remainderDegrees: 0 });
  const pendingRelease = useRef<(() => void) | undefined>(undefined);
  useEffect(() => () => pendingRelease.current?.(), []);

  function getDegrees(x: number, y: number): number | null {
    return Math.hypot(x - radius, y - radius) < radius * DEAD_ZONE_FRACTION
      ? null
      : (Math.atan2(y - radius, x - radius) * 180) / Math.PI;
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(1)
    .onBegin(({ x, y }) => {
      drag.current = { lastDegrees: getDegrees(x, y), remainderDegrees: 0 };
      pendingRelease.current = onRelease;
      setIsTouched(true);
    })
    .onUpdate(({ x, y, velocityX, velocityY }) => {
      const { lastDegrees, remainderDegrees } = drag.current;
      const degrees = getDegrees(x, y);
      const delta =
        lastDegrees === null || degrees === null ? 0 : getAngleDelta(lastDegrees, degrees);
      const { stepCount, ...remainder } = splitIntoSteps(remainderDegrees + delta);
      drag.current = { lastDegrees: degrees, ...remainder };
      if (stepCount !== 0) {
        const radiansPerSecond =
          Math.hypot(velocityX, velocityY) / Math.hypot(x - radius, y - radius);
        onTurn({ stepCount, degreesPerSecond: (radiansPerSecond * 180) / Math.PI });
      }
    })
    .onFinalize(() => {
      pendingRelease.current = undefined;
      onRelease?.();
      setIsTouched(false);
    });
  return [gesture, isTouched];
}
