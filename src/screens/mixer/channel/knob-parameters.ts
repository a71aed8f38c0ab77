import { MAX_GAIN_DB } from '../../../domain/audio/audio-schema';
import { formatDecibels } from '../../../domain/audio/decibels';
import { MAX_EQUALIZER_GAIN_DB } from '../../../domain/audio/equalizer';
import { i18n } from '../../../i18n';

export type KnobName = 'gainDb' | 'pan' | 'eqLow' | 'eqMid' | 'eqHigh';

export interface KnobParameter {
  /** The range is from `-limit` to `limit`. */
  limit: number;
  stepsPerUnit: number;
  /** Gain does not, because a stray double tap could add 20 dB on air. */
  resetsOnDoubleTap: boolean;
  formatValue(value: number): string;
}

function formatPan(pan: number): string {
  const percent = Math.round(Math.abs(pan) * 100);
  if (percent === 0) {
    return i18n.t('mixer.pan.center');
  }
  return i18n.t(pan < 0 ? 'mixer.pan.left' : 'mixer.pan.right', { percent });
}

const EQUALIZER_BAND: KnobParameter = {
  limit: MAX_EQUALIZER_GAIN_DB,
  stepsPerUnit: 2,
  resetsOnDoubleTap: true,
  formatValue: formatDecibels,
};

export const KNOB_PARAMETERS: Record<KnobName, KnobParameter> = {
  gainDb: {
    limit: MAX_GAIN_DB,
    stepsPerUnit: 2,
    resetsOnDoubleTap: false,
    formatValue: formatDecibels,
  },
  pan: { limit: 1, stepsPerUnit: 20, resetsOnDoubleTap: true, formatValue: formatPan },
  eqLow: EQUALIZER_BAND,
  eqMid: EQUALIZER_BAND,
  eqHigh: EQUALIZER_BAND,
};
