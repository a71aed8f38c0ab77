/** These colours are part of the picture on air, so they do not follow the app's theme. */
export const WHITE = '#FFFFFF';
export const INK = '#0E1522';
export const SLATE = '#4A5568';

/** Above this relative luminance, white large text has a contrast below 3. */
const MAX_LUMINANCE_FOR_WHITE_TEXT = 0.3;

function parseChannels(color: string): [number, number, number] {
  const readChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [readChannel(1), readChannel(3), readChannel(5)];
}

/** Returns the colour that is `fraction` of the way from `fromColor` to `toColor`. */
export function mixColors(fromColor: string, toColor: string, fraction: number): string {
  const toChannels = parseChannels(toColor);
  const channels = parseChannels(fromColor).map((value, index) =>
    Math.round(value + ((toChannels[index] ?? value) - value) * fraction),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Returns white or ink, whichever is legible on `backgroundColor`. */
export function getTextColor(backgroundColor: string): string {
  const [red, green, blue] = parseChannels(backgroundColor);
  const linearize = (value: number): number => (value / 255) ** 2.2;
  const luminance = 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
  return luminance > MAX_LUMINANCE_FOR_WHITE_TEXT ? INK : WHITE;
}
