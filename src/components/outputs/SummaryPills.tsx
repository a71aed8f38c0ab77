import type { ClassValue } from 'clsx';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCongested } from '../../domain/output/output-status';
import { useNow } from '../../hooks/use-now';
import type { OutputAlert, OutputSummaryState } from '../../services/output/output-summary';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { formatDuration } from '../../utils/format-duration';
import { Icon } from '../Icon';
import { CONSOLE_FONT_SCALE, Text } from '../Text';
import { formatBitrate } from './format-output-values';
import { useRecordingTimeLeft } from './use-recording-time-left';
import { useRetryCountdown } from './use-retry-countdown';

const SIGNAL_BAR_HEIGHTS = [3, 6, 9, 12];
const PHASE_STYLES = {
  live: { container: 'bg-program-fill', color: 'on-fill' },
  recording: { container: 'bg-program-fill', color: 'on-fill' },
  ndi: { container: 'bg-program-fill', color: 'on-fill' },
  hdmi: { container: 'bg-program-fill', color: 'on-fill' },
  starting: { container: 'bg-accent-soft', color: 'accent' },
  reconnecting: { container: 'bg-caution', color: 'on-key' },
  error: { container: 'border border-danger bg-danger-soft', color: 'danger' },
} as const;

function Pill({ classes, children }: { classes: ClassValue; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('h-7 flex-row items-center gap-1.5 rounded-full px-2.5', classes)}>
      {children}
    </View>
  );
}

interface PillTextProps {
  font: 'semibold' | 'mono';
  color: ColorName;
  children: string;
}

function PillText({ font, color, children }: PillTextProps): ReactElement {
  return (
    <Text
      font={font}
      numberOfLines={1}
      maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
      classes={`text-xs text-${color}`}
    >
      {children}
    </Text>
  );
}

function Dot({ color }: { color: ColorName }): ReactElement {
  return <View style={useTheme().tw('h-[7px] w-[7px] rounded-full', `bg-${color}`)} />;
}

interface PhasePillProps extends Pick<OutputSummaryState, 'startedAtMs' | 'retryAtMs'> {
  phase: keyof typeof PHASE_STYLES;
  /** With `none`, it has neither the elapsed time nor the countdown. */
  timeStyle: 'long' | 'short' | 'none';
}

export function PhasePill({
  phase,
  startedAtMs,
  retryAtMs,
  timeStyle,
}: PhasePillProps): ReactElement {
  const { t } = useTranslation();
  const { container, color } = PHASE_STYLES[phase];
  const nowMs = useNow(1000);
  const seconds = useRetryCountdown(retryAtMs);
  const isOnAir = startedAtMs !== null;
  return (
    <Pill classes={container}>
      {isOnAir && <Dot color={color} />}
      {phase === 'error' && <Icon icon={TriangleAlert} color={color} size={13} />}
      <PillText font="semibold" color={color}>
        {t(`outputs.summary.${phase}`)}
      </PillText>
      {timeStyle !== 'none' && isOnAir && (
        <PillText font="mono" color={color}>
          {formatDuration(nowMs - startedAtMs, timeStyle)}
        </PillText>
      )}
      {timeStyle !== 'none' && phase === 'reconnecting' && seconds !== null && (
        <PillText font="mono" color={color}>
          {t('outputs.summary.countdown', { seconds })}
        </PillText>
      )}
    </Pill>
  );
}

export function AlertPill({
  alert,
  hasLabel,
}: {
  alert: OutputAlert;
  hasLabel: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Pill classes={['bg-caution', !hasLabel && 'w-7 justify-center px-0']}>
      <Icon icon={TriangleAlert} color="on-key" size={14} />
      {hasLabel && (
        <PillText font="semibold" color="on-key">
          {t(`outputs.summary.alerts.${alert}`)}
        </PillText>
      )}
    </Pill>
  );
}

/** The bars fall as the most congested stream's queue fills. */
export function BitratePill({
  bitrateKbps,
  congestion,
}: Pick<OutputSummaryState, 'bitrateKbps' | 'congestion'>): ReactElement {
  const { tw } = useTheme();
  const litBarCount = Math.max(1, Math.round((1 - congestion) * SIGNAL_BAR_HEIGHTS.length));
  const litClass = isCongested(congestion) ? 'bg-warning' : 'bg-success';
  return (
    <Pill classes="bg-control">
      <View style={tw('flex-row items-end gap-[1.5px]')}>
        {SIGNAL_BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              tw('w-0.5 rounded-full', index < litBarCount ? litClass : 'bg-muted opacity-40'),
              { height },
            ]}
          />
        ))}
      </View>
      <PillText font="mono" color="text">
        {formatBitrate(bitrateKbps)}
      </PillText>
    </Pill>
  );
}

/** Without `hasLabel` it follows a pill that already says REC. */
export function RecordingPill({ hasLabel }: { hasLabel: boolean }): ReactElement {
  const { t } = useTranslation();
  const timeLeft = useRecordingTimeLeft();
  return (
    <Pill classes="bg-control">
      {hasLabel && (
        <>
          <Dot color="program" />
          <PillText font="semibold" color="text">
            {t('outputs.summary.recording')}
          </PillText>
        </>
      )}
      <PillText font="mono" color="muted">
        {timeLeft ?? t('outputs.health.none')}
      </PillText>
    </Pill>
  );
}
