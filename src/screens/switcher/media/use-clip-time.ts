import { formatTimecode } from '../../../domain/source/timecode';
import { useAppStore } from '../../../hooks/use-runtime';

export interface ClipTime {
  positionUs: number;
  /** 0 until the clip has opened. */
  durationUs: number;
  /** The share of the clip that has played. */
  fraction: number;
  timecode: string;
  remainingTimecode: string;
}

/** Re-renders on every frame while the clip plays, so only leaf components call it. */
export function useClipTime(clipId: string): ClipTime {
  const status = useAppStore('sources', ({ statuses }) => statuses[clipId]);
  const positionUs = useAppStore(
    'sources',
    (state) => state.mediaPositions[clipId]?.positionUs ?? 0,
  );
  const { durationUs = 0, frameRate = 0 } = (status?.status === 'ready' && status.info) || {};
  return {
    positionUs,
    durationUs,
    fraction: durationUs > 0 ? Math.min(1, positionUs / durationUs) : 0,
    timecode: formatTimecode(positionUs, frameRate),
    remainingTimecode: `−${formatTimecode(durationUs - positionUs, frameRate, 'short')}`,
  };
}
