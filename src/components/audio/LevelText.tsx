import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChannelCondition } from '../../domain/audio/channel-condition';
import { formatDecibels } from '../../domain/audio/decibels';
import { Text } from '../Text';

interface LevelTextProps {
  levelDb: number | null;
  /** A device's problem replaces the level. A channel that is off Program only dims. */
  condition?: ChannelCondition | null;
  classes?: ClassValue;
}

/** A fader's level in dB. */
export function LevelText({ levelDb, condition, classes }: LevelTextProps): ReactElement {
  const { t } = useTranslation();
  const problem = condition === 'offProgram' ? null : condition;
  return (
    <Text
      font={problem ? 'semibold' : 'mono'}
      numberOfLines={1}
      classes={['text-xs', condition && (problem ? 'text-warning' : 'text-muted'), classes]}
    >
      {problem ? t(`mixer.deviceProblems.${problem}`) : formatDecibels(levelDb)}
    </Text>
  );
}
