import type {
  MediaControl,
  MediaInfo,
  SourceDescriptor,
} from '../../../src/domain/engine/source-protocol';
import { ASSUMED_FRAME_RATE, loadMedia, type MediaElement } from './load-media';
import type { StandInContext } from './stand-in-context';
import type { Picture, StandInSource } from './stand-in-source';
import { createWipePlayer } from './wipe-player';

/** A share of a frame that keeps a rounded time inside its frame. */
const FRAME_MARGIN = 0.02;

type FileDescriptor = Extract<SourceDescriptor, { path: string }>;

function openElement(
  { emitEvent }: StandInContext,
  { id, path }: FileDescriptor,
  element: MediaElement,
): StandInSource {
  let info: MediaInfo | null = null;
  void loadMedia(element, path).then((result) => {
    info = 'info' in result ? result.info : null;
    emitEvent(
      'info' in result
        ? { type: 'sourceStatus', sourceId: id, status: 'ready', ...result }
        : { type: 'sourceStatus', sourceId: id, status: 'error', ...result },
    );
  });
  const getRevision = (): string =>
    element instanceof HTMLVideoElement
      ? `${path} ${element.currentTime} ${element.seeking}`
      : path;
  return {
    getPicture: () =>
      info && { image: element, width: info.width, height: info.height, revision: getRevision() },
  };
}

export function openImageSource(
  context: StandInContext,
  descriptor: FileDescriptor,
): StandInSource {
  let image = openElement(context, descriptor, new Image());
  let shownPicture: Picture | null = null;
  return {
    // As in the real engine, the previous picture stays until the next file has opened.
    getPicture: () => (shownPicture = image.getPicture() ?? shownPicture),
    updateDescriptor(next) {
      if (next.kind === 'image') {
        image = openElement(context, next, new Image());
      }
      return next.kind === 'image';
    },
  };
}

function controlVideo(video: HTMLVideoElement, control: MediaControl): void {
  if (control.action === 'play') {
    // A pause before playback has begun rejects the promise.
    video.play().catch(() => undefined);
  } else if (control.action === 'seek') {
    video.currentTime = control.positionUs / 1_000_000;
  } else {
    video.pause();
    if (control.action === 'step') {
      const frameIndex = Math.floor(video.currentTime * ASSUMED_FRAME_RATE + FRAME_MARGIN);
      video.currentTime = (frameIndex + control.frameCount + FRAME_MARGIN) / ASSUMED_FRAME_RATE;
    }
  }
}

export function openMediaSource(
  context: StandInContext,
  descriptor: Extract<SourceDescriptor, { kind: 'media' }>,
): StandInSource {
  const video = Object.assign(document.createElement('video'), { loop: descriptor.loop });
  let reportedState = '';
  const stopReporting = context.onFrame(() => {
    const state = {
      positionUs: Math.round(video.currentTime * 1_000_000),
      isPlaying: !video.paused,
    };
    if (JSON.stringify(state) !== reportedState) {
      reportedState = JSON.stringify(state);
      context.emitEvent({ type: 'mediaPosition', sourceId: descriptor.id, ...state });
    }
  });

  return {
    ...openElement(context, descriptor, video),
    getWipePicture: createWipePlayer(descriptor.path),
    audioNode: context.audioContext.createMediaElementSource(video),
    controlMedia: (control) => controlVideo(video, control),
    updateDescriptor(next) {
      if (next.kind !== 'media' || next.path !== descriptor.path) {
        return false;
      }
      video.loop = next.loop;
      return true;
    },
    close() {
      stopReporting();
      video.pause();
    },
  };
}
