import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { SourcePicture } from '../../../components/video/SourcePicture';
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
  return (
    <View style={tw('flex-row items-center justify-between gap-3')}>
      <View style={tw('max-w-36 flex-1')}>
        <SourcePicture sourceId={clipId} isCompact />
      </View>
      <ClipTimes clipId={clipId} />
    </View>
  );
}
