import { getFileUrl } from '../browser-file-system';
import { createCanvasContext } from './stand-in-context';
import type { Picture } from './stand-in-source';

/**
 * Returns a function that seeks a second copy of the clip at `path` to a share of its length, and
 * returns the newest frame that has arrived. The clip is loaded on the first call.
 */
export function createWipePlayer(path: string): (position: number) => Picture | null {
  const video = document.createElement('video');
  let picture: Picture | null = null;
  let requestedPosition = Infinity;
  video.onseeked = () => {
    const { videoWidth: width, videoHeight: height } = video;
    const context = createCanvasContext(width, height);
    context.drawImage(video, 0, 0);
    picture = { image: context.canvas, width, height, revision: String(video.currentTime) };
  };

  return (position) => {
    video.src ||= getFileUrl(path);
    if (video.duration > 0 && !video.seeking && position !== requestedPosition) {
      requestedPosition = position;
      video.currentTime = position * video.duration;
    }
    return picture;
  };
}
