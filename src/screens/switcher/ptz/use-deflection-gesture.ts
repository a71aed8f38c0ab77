import { useEffect, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useControlLock } from '../../../components/lock/lock-context';
import type { PtzMotion } from '../../../domain/ndi/ptz';
import { useRuntime } from '../../../hooks/use-runtime';

interface Point {
  x: number;
  y: number;
}

interface DeflectionOptions {
  action: PtzMotion['action'];
  /** Converts a position in the control to a deflection from its centre, from -1 to 1. */
  getDeflection(position: Point): Point;
  getMotion(deflection: Point): PtzMotion;
}

/** Moves the camera while a finger is on a spring-loaded control. The deflection is null at rest. */
export function useDeflectionGesture({
  action,
  getDeflection,
  getMotion,
}: DeflectionOptions): [PanGesture, Point | null] {
  const { ptz } = useRuntime().services;
  const { isLocked } = useControlLock();
  const [deflection, setDeflection] = useState<Point | null>(null);
  const isTouched = useRef(false);
  useEffect(
    () => () => {
      if (isTouched.current) {
        ptz.endMotion(action);
      }
    },
    [ptz, action],
  );

  function updateDeflection(position: Point): void {
    const nextDeflection = getDeflection(position);
    isTouched.current = true;
    setDeflection(nextDeflection);
    ptz.setMotion(getMotion(nextDeflection));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isLocked)
    .minDistance(0)
    .onBegin(updateDeflection)
    .onUpdate(updateDeflection)
    .onFinalize(() => {
      isTouched.current = false;
      setDeflection(null);
      ptz.endMotion(action);
    });
  return [gesture, deflection];
}
