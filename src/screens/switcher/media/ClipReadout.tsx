import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { SourcePicture } from '../../../components/video/SourcePicture';
import { FRAME_ASPECT_RATIO } from '../../../domain/document/video-settings';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { useClipTime } from './use-clip-time';

function ClipTimes({ clipId }: { clipId: string }): ReactElement {
  const { tw } = useTheme();
  const { timecode, remainingTimecode } = useClipTime(clipId);
  return (
    <View style={tw('items-end')}>
      <Text font="mono" allowFontScaling={false} classes="text-[23px] leading-8">
        {timecode}
      </Text>
      <Text font="mono" allowFontScaling={false} classes="text-base text-muted">
        {remainingTimecode}
      </Text>
    </View>
  );
}

/** The clip's picture beside its timecode and remaining time. */
export function ClipReadout({ clipId }: { clipId: string }): ReactElement {
  const { tw } = useTheme();
  const [size, onLayout] = useMeasuredSize();
  const pictureWidth = Math.min(size.width, size.height * FRAME_ASPECT_RATIO);
  return (
    <View style={tw('flex-1 flex-row items-center gap-3')}>
      <View onLayout={onLayout} style={tw('flex-1 justify-center self-stretch')}>
        <View style={[tw('absolute'), { width: pictureWidth }]}>
          <SourcePicture sourceId={clipId} isCompact />
        </View>
      </View>
      <ClipTimes clipId={clipId} />
    </View>
  );
}
