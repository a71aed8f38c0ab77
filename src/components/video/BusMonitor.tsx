import type { ClassValue } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompositionName } from '../../hooks/use-composition';
import { useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { SilenceBadge } from '../audio/SilenceBadge';
import { VideoFrame } from './VideoFrame';
import { VideoLabel } from './VideoLabel';

interface BusMonitorProps {
  bus: 'program' | 'preview';
  /** Leaves out the source's name. */
  isCompact?: boolean;
  classes?: ClassValue;
  children?: ReactNode;
}

export function BusMonitor({
  bus,
  isCompact = false,
  classes,
  children,
}: BusMonitorProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const name = useCompositionName(useShow((document) => document[`${bus}SourceId`]));
  const busName = t(`common.${bus}`);
  return (
    <View role="img" aria-label={t('switcher.monitor', { bus: busName, name })} style={tw(classes)}>
      <VideoFrame feed={bus} tally={bus}>
        {children}
        <VideoLabel
          tone={bus}
          label={busName}
          edge={isCompact ? 'bottom' : 'top'}
          isCompact={isCompact || isPhone}
        />
        {!isCompact &&
          (isPhone ? (
            <VideoLabel isCompact label={name} edge="top" side="right" />
          ) : (
            <VideoLabel label={name} />
          ))}
        {bus === 'program' && <SilenceBadge />}
      </VideoFrame>
    </View>
  );
}
