import { formatDuration, padTwoDigits } from '../../utils/format-duration';

/** The engine reports the start of a frame within this time. */
const POSITION_TOLERANCE_US = 1000;

/** Returns `HH:MM:SS:FF` in clock time; with `short`, `MM:SS:FF` during the first hour. */
export function formatTimecode(
  positionUs: number,
  frameRate: number,
  style: 'long' | 'short' = 'long',
): string {
  const timeUs = Math.max(0, positionUs) + POSITION_TOLERANCE_US;
  const frameIndex = Math.floor(((timeUs % 1_000_000) * frameRate) / 1_000_000);
  return `${formatDuration(timeUs / 1000, style)}:${padTwoDigits(frameIndex)}`;
}
