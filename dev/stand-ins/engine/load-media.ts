import type { MediaErrorCode, MediaInfo } from '../../../src/domain/engine/source-protocol';
import { getFileUrl } from '../browser-file-system';
import { createCanvasContext } from './stand-in-context';

/** The browser does not tell a clip's frame rate. */
export const ASSUMED_FRAME_RATE = 30;

export type MediaElement = HTMLImageElement | HTMLVideoElement;

function hasTransparentPixel(element: MediaElement): boolean {
  const context = createCanvasContext(16, 9);
  context.drawImage(element, 0, 0, 16, 9);
  return context
    .getImageData(0, 0, 16, 9)
    .data.some((value, index) => index % 4 === 3 && value < 255);
}

function describeElement(element: MediaElement): MediaInfo {
  const hasAlpha = hasTransparentPixel(element);
  if (element instanceof HTMLImageElement) {
    return {
      width: element.naturalWidth,
      height: element.naturalHeight,
      frameRate: 0,
      durationUs: 0,
      hasAudio: false,
      hasAlpha,
    };
  }
  const { webkitAudioDecodedByteCount = 0 } = element as { webkitAudioDecodedByteCount?: number };
  const durationUs = Math.round(element.duration * 1_000_000);
  return {
    width: element.videoWidth,
    height: element.videoHeight,
    frameRate: ASSUMED_FRAME_RATE,
    durationUs,
    hasAudio: webkitAudioDecodedByteCount > 0,
    hasAlpha,
  };
}

async function findErrorCode(url: string): Promise<MediaErrorCode> {
  const response = await fetch(url, { method: 'HEAD' });
  if (!response.ok) {
    return 'fileMissing';
  }
  return response.headers.get('content-length') === '0' ? 'emptyFile' : 'notMedia';
}

/** Loads the file at `path` into `element`. */
export function loadMedia(
  element: MediaElement,
  path: string,
): Promise<{ info: MediaInfo } | { errorCode: MediaErrorCode }> {
  return new Promise((resolve) => {
    element.onload = element.onloadeddata = () => {
      const hasPicture = element instanceof HTMLImageElement || element.videoWidth > 0;
      resolve(hasPicture ? { info: describeElement(element) } : { errorCode: 'noVideo' });
    };
    element.onerror = async () => resolve({ errorCode: await findErrorCode(getFileUrl(path)) });
    element.setAttribute('preload', 'auto');
    element.src = getFileUrl(path);
  });
}
