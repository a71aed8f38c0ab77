import { i18n } from '../../i18n';
import type { SourceStatus } from '../../stores/source-store';
import { formatDuration } from '../../utils/format-duration';

/** Returns a text such as `1920×1080 · 29.97 fps`, or null while the source has no picture. */
export function formatSourceInfo(status: SourceStatus | undefined): string | null {
  const info = status?.status === 'ready' || status?.status === 'live' ? status.info : null;
  if (!info) {
    return null;
  }
  const parts = [`${info.width}×${info.height}`];
  if (info.frameRate > 0) {
    parts.push(i18n.t('sources.frameRate', { value: Math.round(info.frameRate * 100) / 100 }));
  }
  const durationUs = status?.status === 'ready' ? (status.info?.durationUs ?? 0) : 0;
  if (durationUs > 0) {
    parts.push(formatDuration(durationUs / 1000, 'short'));
  }
  return parts.join(' · ');
}
