import { parseNumber } from '../../utils/parse-number';
import { cleanPastedText } from '../../utils/pasted-text';

/** Also as a style sheet or source code has it: `#f00;` and `0xFF0000`. */
const HEX_COLOR = /^(?:#|0X)? ?([0-9A-F]{3}|[0-9A-F]{6});?$/;

/** Returns `#RRGGBB` for a typed 3- or 6-digit hex colour, with or without `#`, else null. */
export function parseColor(text: string): string | null {
  const digits = HEX_COLOR.exec(cleanPastedText(text).toUpperCase())?.[1];
  if (!digits) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

/** Returns whole degrees from 0 to 359 for a typed angle of up to 360, else null. */
export function parseGradientAngle(text: string): number | null {
  const angle = parseNumber(text.replace('°', ''));
  return angle !== null && angle >= 0 && angle <= 360 ? Math.round(angle) % 360 : null;
}
