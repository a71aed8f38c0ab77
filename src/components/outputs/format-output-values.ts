import { i18n } from '../../i18n';

export function formatBitrate(bitrateKbps: number): string {
  return i18n.t('outputs.units.bitrate', { value: (bitrateKbps / 1000).toFixed(1) });
}

export function formatByteCount(byteCount: number): string {
  const isGigabytes = byteCount >= 999.5e6;
  const value = byteCount / (isGigabytes ? 1e9 : 1e6);
  return i18n.t(isGigabytes ? 'outputs.units.gigabytes' : 'outputs.units.megabytes', {
    value: value.toFixed(value < 10 ? 1 : 0),
  });
}

/** Rounds down, to minutes below two hours. */
export function formatTimeLeft(durationMs: number): string {
  const minutes = Math.floor(durationMs / 60_000);
  return minutes < 120
    ? i18n.t('outputs.units.minutesLeft', { value: minutes })
    : i18n.t('outputs.units.hoursLeft', { value: Math.floor(minutes / 60) });
}
