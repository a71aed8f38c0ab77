import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatBitrate, formatByteCount } from '../../components/outputs/format-output-values';
import { Text } from '../../components/Text';
import { formatVideoSettings, type VideoSettings } from '../../domain/document/video-settings';
import { AUDIO_BITRATE_KBPS, getVideoBitrateKbps } from '../../domain/output/bitrate';
import { isEncodedOutput, isStreamOutput, type Output } from '../../domain/output/output-schema';
import { isCongested } from '../../domain/output/output-status';
import { useNow } from '../../hooks/use-now';
import { useAppStore } from '../../hooks/use-runtime';
import { getOutputStatus, isOutputActive } from '../../stores/output-store';
import { useTheme } from '../../theme/theme';
import { formatDuration } from '../../utils/format-duration';
import { Sparkline } from './Sparkline';
import { useShowVideoSettings } from './use-show-video-settings';

interface MetricProps {
  label: string;
  /** Without one it shows a dash. */
  value: string | undefined;
  isWarning?: boolean;
}

function Metric({ label, value, isWarning = false }: MetricProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View accessible style={tw('shrink grow gap-0.5')}>
      <Text numberOfLines={1} classes="text-xs text-muted">
        {label}
      </Text>
      <Text
        font="mono"
        numberOfLines={1}
        classes={[value === undefined && 'text-muted', isWarning && 'text-warning']}
      >
        {value ?? t('outputs.health.none')}
      </Text>
    </View>
  );
}

function ElapsedTime({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow(1000);
  return <Metric label={t('outputs.health.elapsed')} value={formatDuration(nowMs - startedAtMs)} />;
}

function getTargetBitrateKbps(output: Output, videoSettings: VideoSettings): number {
  return getVideoBitrateKbps(output, videoSettings) + AUDIO_BITRATE_KBPS;
}

/** Elapsed time and, for an encoded output, its bitrate, dropped frames and congestion or size. */
export function OutputHealthView({ output }: { output: Output }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const videoSettings = useShowVideoSettings();
  const status = useAppStore('outputs', (state) => getOutputStatus(state, output.id));
  const lastHealth = useAppStore('outputs', (state) => state.health[output.id]);
  const health = isOutputActive(status) ? lastHealth : undefined;
  const bitrateKbps = status.state === 'live' ? (health?.bitrateKbps ?? null) : null;
  const hasLinkStats = bitrateKbps !== null;
  const isSlow = hasLinkStats && isCongested(health?.congestion ?? 0);
  const linkColor = isSlow ? 'warning' : 'success';
  const isEncoded = isEncodedOutput(output);

  return (
    <View style={tw('gap-1.5 rounded-control bg-inset px-3 py-2.5')}>
      <View style={tw('flex-row gap-2')}>
        {'startedAtMs' in status ? (
          <ElapsedTime startedAtMs={status.startedAtMs} />
        ) : (
          <Metric label={t('outputs.health.elapsed')} value={undefined} />
        )}
        {isEncoded ? (
          <>
            <Metric
              label={t('outputs.health.bitrate')}
              value={hasLinkStats ? formatBitrate(bitrateKbps) : undefined}
            />
            <Metric
              label={t('outputs.health.dropped')}
              value={health && String(health.droppedFrameCount)}
              isWarning={Boolean(health?.droppedFrameCount)}
            />
          </>
        ) : (
          <Metric label={t('outputs.health.format')} value={formatVideoSettings(videoSettings)} />
        )}
        {isStreamOutput(output) && (
          <Metric
            label={t('outputs.health.link')}
            value={hasLinkStats ? t(`outputs.health.${isSlow ? 'congested' : 'good'}`) : undefined}
            isWarning={isSlow}
          />
        )}
        {output.kind === 'record' && (
          <Metric
            label={t('outputs.health.size')}
            value={health && formatByteCount(health.writtenByteCount)}
          />
        )}
      </View>
      {isEncoded && (
        <Sparkline
          label={t('outputs.health.chart')}
          values={health?.bitrateHistoryKbps ?? []}
          targetValue={getTargetBitrateKbps(output, videoSettings)}
          color={hasLinkStats ? linkColor : 'muted'}
        />
      )}
    </View>
  );
}
