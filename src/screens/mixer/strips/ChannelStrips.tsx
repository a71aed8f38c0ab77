import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';
import { CHANNEL_COUNT } from '../../../domain/audio/audio-schema';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { ChannelStrip, type StripOptions } from './ChannelStrip';

const CHANNEL_INDICES = Array.from({ length: CHANNEL_COUNT }, (_, offset) => offset + 1);
const MIN_FITTED_WIDTH = 48;
const MIN_SCROLLED_WIDTH = 54;

/** Fits all strips, or else cuts the last visible one in half to show that the row scrolls. */
function getStripWidth(rowWidth: number): number {
  if (rowWidth >= CHANNEL_COUNT * MIN_FITTED_WIDTH) {
    return rowWidth / CHANNEL_COUNT;
  }
  return rowWidth / (Math.floor(rowWidth / MIN_SCROLLED_WIDTH - 0.5) + 0.5);
}

interface ChannelStripsProps extends StripOptions {
  selectedIndex: number;
}

export function ChannelStrips({ selectedIndex, ...options }: ChannelStripsProps): ReactElement {
  const [size, onLayout] = useMeasuredSize();
  const stripWidth = size.width > 0 ? getStripWidth(size.width) : MIN_SCROLLED_WIDTH;
  return (
    <ScrollView horizontal alwaysBounceHorizontal={false} onLayout={onLayout}>
      {CHANNEL_INDICES.map((index) => (
        <ChannelStrip
          key={index}
          index={index}
          width={stripWidth}
          isSelected={index === selectedIndex}
          {...options}
        />
      ))}
    </ScrollView>
  );
}
