import type { AudioChannel } from '../../domain/audio/audio-schema';
import { getChannel } from '../../domain/audio/channel-assignment';
import { getChannelCondition, type ChannelCondition } from '../../domain/audio/channel-condition';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { getInputName } from './input-names';

export interface ChannelView {
  channel: AudioChannel;
  name: string;
  isFree: boolean;
  isSoloed: boolean;
  condition: ChannelCondition | null;
}

/** Subscribes to one channel, so that a change to another does not re-render the caller. */
export function useChannel(index: number): ChannelView {
  const channel = useShow(({ audio }) => getChannel(audio, index));
  const devices = useAppStore('audio', (state) => state.devices);
  const captureProblem = useAppStore('audio', (state) => state.captureProblem);
  return {
    channel,
    name: useShow((document) => getInputName(document, channel.inputRef)),
    isFree: channel.inputRef === null,
    isSoloed: useAppStore('audio', ({ soloIndices }) => soloIndices.includes(index)),
    condition: useShow((document) =>
      getChannelCondition(document, channel, { devices, captureProblem }),
    ),
  };
}
