import { WHEEL_TICK_COUNT } from '../../../domain/switcher/wheel-motion';

/** The wheel's paths are drawn about the origin, with a radius of 100. */
export const WHEEL_VIEW_BOX = '-100 -100 200 200';

/** Returns the point at `radius`, `degrees` clockwise from the top. */
export function getWheelPoint(radius: number, degrees: number): { x: number; y: number } {
  const radians = (degrees * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

function formatPoint(radius: number, degrees: number): string {
  const { x, y } = getWheelPoint(radius, degrees);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Path segments, clockwise from the top. */
export const TICK_PATHS = Array.from({ length: WHEEL_TICK_COUNT }, (_, index) => {
  const degrees = (index * 360) / WHEEL_TICK_COUNT;
  return `M${formatPoint(84, degrees)}L${formatPoint(92, degrees)}`;
});

/** Returns the outline of the part of a ring between two angles. */
export function createSectorPath(
  innerRadius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  return [
    `M${formatPoint(100, startDegrees)}`,
    `A100 100 0 0 1 ${formatPoint(100, endDegrees)}`,
    `L${formatPoint(innerRadius, endDegrees)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatPoint(innerRadius, startDegrees)}Z`,
  ].join('');
}
