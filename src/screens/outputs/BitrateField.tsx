import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../../components/Field';
import { getVideoBitrateKbps } from '../../domain/output/bitrate';
import { VIDEO_BITRATE_RANGE_KBPS, type Output } from '../../domain/output/output-schema';
import { i18n } from '../../i18n';
import { parseNumber } from '../../utils/parse-number';
import { useShowVideoSettings } from './use-show-video-settings';

export function formatBitrateInput({ videoBitrateKbps }: Output): string {
  return videoBitrateKbps === null ? '' : String(videoBitrateKbps / 1000);
}

/** Converts Mb/s to kb/s. Returns null, which follows the show's format, for an empty field. */
export function parseBitrateInput(text: string): number | null {
  const bitrateMbps = parseNumber(text);
  return bitrateMbps === null ? null : Math.round(bitrateMbps * 1000);
}

export function validateBitrateInput(text: string): string | undefined {
  const { min, max } = VIDEO_BITRATE_RANGE_KBPS;
  const bitrateKbps = parseBitrateInput(text) ?? 0;
  return text.trim() === '' || (bitrateKbps >= min && bitrateKbps <= max)
    ? undefined
    : i18n.t('outputs.errors.bitrateRange', { min: min / 1000, max: max / 1000 });
}

interface BitrateFieldProps extends Omit<FieldProps, 'label'> {
  output: Output;
}

export function BitrateField({ output, ...props }: BitrateFieldProps): ReactElement {
  const { t } = useTranslation();
  const videoSettings = useShowVideoSettings();
  const defaultKbps = getVideoBitrateKbps({ ...output, videoBitrateKbps: null }, videoSettings);
  return (
    <Field
      {...props}
      inputMode="decimal"
      label={t('outputs.form.bitrate')}
      placeholder={t('outputs.form.automaticBitrate', { value: defaultKbps / 1000 })}
    />
  );
}
