import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTally } from '../../hooks/use-composition';
import { useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { CONSOLE_FONT_SCALE, Text } from '../Text';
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
  const { label, faultIcon } = useSourceCondition(sourceId);
  return (
    <VideoFrame feed={sourceId} tally={useTally(sourceId)}>
      {faultIcon && (
        <View style={tw('absolute inset-0 items-center justify-center gap-1 bg-video px-2 pb-5')}>
          {!isCompact && <Icon icon={faultIcon} color="warning" />}
          <Text
            font="semibold"
            numberOfLines={1}
            maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
            classes={['text-warning', isCompact && 'text-xs']}
          >
            {label}
          </Text>
        </View>
      )}
      {children}
    </VideoFrame>
  );
}
