import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Output } from '../../domain/output/output-schema';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { getMatrixSourceName } from '../../services/output/matrix-source-name';
import { useTheme } from '../../theme/theme';
import { IconBox } from '../Icon';
import type { PillTone } from '../StatusPill';
import { Text } from '../Text';
import { formatBitrate } from './format-output-values';
import { OUTPUT_ICONS } from './output-icons';
import { StartStopButton } from './OutputButtons';
import { useOutputCondition } from './use-output-condition';
import { useRetryCountdown } from './use-retry-countdown';

const TONE_CLASSES: Partial<Record<PillTone, string>> = {
  accent: 'text-accent',
  onAir: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

/** An output with its state, the cause of any fault, and Start or Stop. */
export function OutputRow({ output }: { output: Output }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { status, label, tone, message } = useOutputCondition(output);
  const sourceName = useShow((document) => getMatrixSourceName(document, output.matrixSource));
  const bitrateKbps = useAppStore(
    'outputs',
    ({ health }) => health[output.id]?.bitrateKbps ?? null,
  );
  const seconds = useRetryCountdown(status.state === 'reconnecting' ? status.retryAtMs : null);

  function getDetail(): string {
    if (seconds !== null) {
      return t('outputs.retryCountdown', { seconds });
    }
    return status.state === 'live' && bitrateKbps !== null
      ? formatBitrate(bitrateKbps)
      : sourceName;
  }

  return (
    <View role="group" aria-label={output.name} style={tw('flex-row items-center gap-3 py-1.5')}>
      <IconBox icon={OUTPUT_ICONS[output.kind]} color="text" />
      <View style={tw('flex-1')}>
        <Text font="semibold" numberOfLines={1}>
          {output.name}
        </Text>
        <Text numberOfLines={1} classes="text-muted">
          <Text classes={TONE_CLASSES[tone] ?? 'text-muted'}>{label}</Text>
          {` · ${getDetail()}`}
        </Text>
        {message && (
          <Text
            classes={['text-xs', status.state === 'reconnecting' ? 'text-muted' : 'text-danger']}
          >
            {message}
          </Text>
        )}
      </View>
      <StartStopButton output={output} classes="min-w-16 px-3" />
    </View>
  );
}
