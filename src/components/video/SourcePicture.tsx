import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { findSource } from '../../domain/source/source-edits';
import { useTally } from '../../hooks/use-composition';
import { useShow } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { CONSOLE_FONT_SCALE, Text } from '../Text';
import { PhoneWarning } from './PhoneWarning';
import { useSourceCondition } from './use-source-condition';
import { VideoFrame } from './VideoFrame';

interface SourcePictureProps {
  sourceId: string;
  isCompact?: boolean;
  children?: ReactNode;
}

/** A source's live picture and tally, or the fault that keeps it from having a picture. */
export function SourcePicture({
  sourceId,
  isCompact = false,
  children,
}: SourcePictureProps): ReactElement {
  const { tw } = useTheme();
  const { label, tone, faultIcon } = useSourceCondition(sourceId);
  const source = useShow((document) => findSource(document, sourceId));
  const color = tone === 'warning' ? 'warning' : 'video-muted';
  return (
    <VideoFrame feed={sourceId} tally={useTally(sourceId)}>
      {faultIcon && (
        <View
          style={tw(
            'absolute inset-0 items-center justify-center gap-1 bg-video px-2',
            !isCompact && 'pb-5',
          )}
        >
          {!isCompact && <Icon icon={faultIcon} color={color} />}
          <Text
            font="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
            classes={[`text-${color}`, isCompact && 'text-xs']}
          >
            {label}
          </Text>
        </View>
      )}
      {source?.kind === 'camera' && <PhoneWarning source={source} isCompact={isCompact} />}
      {children}
    </VideoFrame>
  );
}
