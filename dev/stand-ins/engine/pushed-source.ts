import type { LiveStatus, PushedSourceDescriptor } from '../../../src/domain/engine/live-protocol';
import { createId } from '../../../src/utils/create-id';
import { pushedPictures } from '../pushed-pictures';
import type { StandInContext } from './stand-in-context';
import type { Picture, StandInSource } from './stand-in-source';

/** Shows the last picture that was pushed, even after it has reported the signal as lost. */
export function openPushedSource(
  { emitEvent, onFrame }: StandInContext,
  { id, signalLoss }: PushedSourceDescriptor,
): StandInSource {
  let picture: Picture | null = null;
  let status: LiveStatus | undefined;
  let lastPushTimeMs = 0;

  function setStatus(nextStatus: LiveStatus): void {
    if (nextStatus !== status) {
      status = nextStatus;
      const info = picture
        ? { width: picture.width, height: picture.height, frameRate: 0 }
        : undefined;
      emitEvent({ type: 'liveStatus', sourceId: id, status, info });
    }
  }

  setStatus('connecting');
  const stopReceiving = pushedPictures.subscribe(({ sourceId, image }) => {
    if (sourceId === id) {
      picture = { image, width: image.width, height: image.height, revision: createId() };
      lastPushTimeMs = performance.now();
      setStatus('live');
    }
  });
  const stopWatching = onFrame(() => {
    if (picture && signalLoss && performance.now() - lastPushTimeMs > signalLoss.lostAfterMs) {
      setStatus('lost');
    }
  });
  return {
    getPicture: () => picture,
    close() {
      stopReceiving();
      stopWatching();
    },
  };
}
