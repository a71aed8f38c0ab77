import type { ClassValue } from 'clsx';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { convertGainToDb, formatDecibels } from '../../domain/audio/decibels';
import type { Loudness } from '../../domain/engine/audio-protocol';
import { getChannelPeak, type LevelState } from '../../stores/level-store';
import { useLevelReadout } from './use-level-readout';

export function PeakReadout({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const peakDb = useLevelReadout(
    useCallback((levels: LevelState) => convertGainToDb(getChannelPeak(levels, index)), [index]),
  );
  return (
    <Text font="mono" classes={['text-xs', peakDb >= 0 ? 'text-danger' : 'text-muted']}>
      {t('mixer.peak', { level: formatDecibels(peakDb) })}
    </Text>
  );
}

interface LoudnessReadoutProps {
  measure: keyof Loudness;
  hasUnit?: boolean;
  classes?: ClassValue;
}

export function LoudnessReadout({
  measure,
  hasUnit = false,
  classes,
}: LoudnessReadoutProps): ReactElement {
  const { t } = useTranslation();
  const level = formatDecibels(
    useLevelReadout(
      useCallback(({ loudness }: LevelState) => loudness?.[measure] ?? -Infinity, [measure]),
    ),
  );
  return (
    <Text font="mono" numberOfLines={1} allowFontScaling={false} classes={classes}>
      {hasUnit ? t('mixer.loudness.value', { level }) : level}
    </Text>
  );
}
