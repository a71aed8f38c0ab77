import type { ClassValue } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { FeedId } from '../../domain/engine/scene-protocol';
import type { Tally } from '../../domain/switcher/tally';
import { useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';

const TALLY_BORDERS: Record<Tally, string> = {
  program: 'border-[3px] border-program',
  preview: 'border-[3px] border-preview',
  idle: 'border border-border',
};

interface VideoFrameProps {
  feed: FeedId;
  tally?: Tally;
  classes?: ClassValue;
  /** Labels and states, drawn over the picture. */
  children?: ReactNode;
}

/** A live 16:9 picture with its tally border. */
export function VideoFrame({
  feed,
  tally = 'idle',
  classes,
  children,
}: VideoFrameProps): ReactElement {
  const { tw } = useTheme();
  const { VideoView } = useRuntime().platform;
  return (
    <View style={tw('aspect-video overflow-hidden rounded-video bg-video', classes)}>
      <VideoView feed={feed} />
      {children}
      <View
        testID="tally-border"
        style={[
          tw('absolute inset-0 rounded-video', TALLY_BORDERS[tally]),
          { pointerEvents: 'none' },
        ]}
      />
    </View>
  );
}
