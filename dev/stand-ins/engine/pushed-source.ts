import { createId } from '../../../src/utils/create-id';
import { pushedPictures } from '../pushed-pictures';
import type { StandInContext } from './stand-in-context';
import type { Picture, StandInSource } from './stand-in-source';

/** Shows the last picture that was pushed, and is never lost. */
export function openPushedSource({ emitEvent }: StandInContext, id: string): StandInSource {
  let picture: Picture | null = null;
  emitEvent({ type: 'liveStatus', sourceId: id, status: 'connecting' });
  const close = pushedPictures.subscribe(({ sourceId, image }) => {
    if (sourceId !== id) {
      return;
    }
    if (!picture) {
      emitEvent({ type: 'liveStatus', sourceId, status: 'live' });
    }
    picture = { image, width: image.width, height: image.height, revision: createId() };
  });
  return { getPicture: () => picture, close };
}
