import type { EngineCommand, EngineEvent } from '../../../src/domain/engine/protocol';
import type { PlatformServices } from '../../../src/platform/platform-services';
import { createEmitter } from '../../../src/utils/emitter';
import { uploadFile } from '../browser-file-system';
import { createCanvasView, type AttachCanvas } from '../create-canvas-view';
import { startAudioMixer } from './audio-mixer';
import { createFeedPainter } from './feed-painter';
import { startNdiRuntime } from './ndi-runtime';
import { startOutputs } from './outputs';
import { startSceneTimeline } from './scene-timeline';
import { startSourceRegistry } from './source-registry';
import { startSrtCallers } from './srt-link';
import { createCanvasContext, type CommandOfType, type StandInContext } from './stand-in-context';

const FRAME_INTERVAL_MS = 1000 / 30;

/** Shows the engine's scenes with canvases and Web Audio. Exact pixels and samples are not its job. */
export function createStandInEngine(): Pick<PlatformServices, 'engine' | 'VideoView'> {
  const commands = createEmitter<EngineCommand>();
  const events = createEmitter<EngineEvent>();
  const frames = createEmitter<void>();
  const context: StandInContext = {
    audioContext: new AudioContext(),
    // Like the real engine, it never answers from within `sendCommand`.
    emitEvent: (event) => queueMicrotask(() => events.emit(event)),
    onCommand: (type, handler) =>
      commands.subscribe(
        (command) => command.type === type && handler(command as CommandOfType<typeof type>),
      ),
    onFrame: frames.subscribe,
  };
  setInterval(frames.emit, FRAME_INTERVAL_MS);
  addEventListener('pointerup', () => context.audioContext.resume(), { capture: true, once: true });

  const findSource = startSourceRegistry(context);
  const sceneState = startSceneTimeline(context);
  const attachCanvas: AttachCanvas = (feed, canvasContext) => {
    const paintFeed = createFeedPainter(sceneState, findSource, feed, canvasContext);
    paintFeed();
    return context.onFrame(paintFeed);
  };
  startOutputs(context, attachCanvas, startAudioMixer(context, sceneState, findSource));
  startNdiRuntime(context, findSource);
  startSrtCallers(context, (feed, canvasContext) =>
    createFeedPainter(sceneState, findSource, feed, canvasContext),
  );

  context.onCommand('captureThumbnail', ({ requestId, feed, path }) => {
    const canvasContext = createCanvasContext(640, 360);
    createFeedPainter(sceneState, findSource, feed, canvasContext)();
    canvasContext.canvas.toBlob(async (blob) => {
      await uploadFile(path, blob as Blob);
      context.emitEvent({ type: 'thumbnailCaptured', requestId, isSaved: true });
    }, 'image/jpeg');
  });

  return {
    engine: { sendCommand: commands.emit, subscribeToEvents: events.subscribe },
    VideoView: createCanvasView(attachCanvas),
  };
}
