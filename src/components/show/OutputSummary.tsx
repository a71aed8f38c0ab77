import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../hooks/use-now';
import { useAppStore, useRuntime, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { formatDuration } from '../../utils/format-duration';
import { Button } from '../Button';
import { Text } from '../Text';

function OnAirPill({ label, startedAtMs }: { label: string; startedAtMs: number }): ReactElement {
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const nowMs = useNow(1000);
  return (
    <View
      role="timer"
      style={tw('h-7 flex-row items-center gap-1.5 rounded-full bg-program-fill px-3')}
    >
      <View style={tw('h-[7px] w-[7px] rounded-full bg-on-fill')} />
      <Text font="semibold" classes="text-xs text-on-fill">
        {label}
      </Text>
      <Text font="mono" classes="text-xs text-on-fill">
        {formatDuration(nowMs - startedAtMs, isPhone ? 'short' : 'long')}
      </Text>
    </View>
  );
}

/** The top bar's "Go live" button, or how long the show has been on air. */
export function OutputSummary(): ReactElement {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const outputs = useShow((document) => document.outputs);
  const statuses = useAppStore('outputs', (state) => state.statuses);

  const liveOutputs = outputs.flatMap(({ id, kind }) => {
    const status = statuses[id];
    return status?.state === 'live' ? { kind, startedAtMs: status.startedAtMs } : [];
  });
  if (liveOutputs.length > 0) {
    const isOnlyRecording = liveOutputs.every(({ kind }) => kind === 'record');
    return (
      <OnAirPill
        label={t(isOnlyRecording ? 'outputs.recordBadge' : 'outputs.liveBadge')}
        startedAtMs={Math.min(...liveOutputs.map(({ startedAtMs }) => startedAtMs))}
      />
    );
  }

  function startEnabledOutputs(): void {
    outputs
      .filter(({ isEnabled }) => isEnabled)
      .forEach(({ id }) => services.outputs.startOutput(id));
  }
  return <Button variant="primary" label={t('outputs.goLive')} onPress={startEnabledOutputs} />;
}
