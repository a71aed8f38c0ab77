import { getVisibleSourceIds } from '../../domain/switcher/tally';
import type { Stores } from '../../stores/create-stores';
import { isClip } from './clip-control';

/**
 * Returns the seconds, rounded up, until the first playing clip on the Program bus ends, or null
 * if there is none. A looping clip never ends.
 */
export function getProgramCountdownSeconds(stores: Stores): number | null {
  const { document } = stores.document.getState();
  if (!document) {
    return null;
  }
  const { statuses, mediaPositions } = stores.sources.getState();
  const visibleIds = getVisibleSourceIds(document, document.programSourceId);
  const remainingTimesUs = document.sources
    .filter((source) => isClip(source) && !source.loop && visibleIds.includes(source.id))
    .flatMap(({ id }) => {
      const [status, position] = [statuses[id], mediaPositions[id]];
      const durationUs = status?.status === 'ready' ? status.info?.durationUs : undefined;
      return durationUs && position?.isPlaying ? durationUs - position.positionUs : [];
    });
  return remainingTimesUs.length > 0 ? Math.ceil(Math.min(...remainingTimesUs) / 1_000_000) : null;
}
