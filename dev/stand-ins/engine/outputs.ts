import type { FeedId } from '../../../src/domain/engine/scene-protocol';
import { createSerialQueue } from '../../../src/utils/create-serial-queue';
import { uploadFile } from '../browser-file-system';
import type { AttachCanvas } from '../create-canvas-view';
import { createCanvasContext, type StandInContext } from './stand-in-context';

const CONNECTION_DELAY_MS = 400;
const RECORDING_CHUNK_MS = 1000;

/** Records with MediaRecorder, and pretends to connect streams. Nothing leaves the browser. */
export function startOutputs(
  { audioContext, onCommand, emitEvent }: StandInContext,
  attachCanvas: AttachCanvas,
  master: AudioNode,
): void {
  const stopFunctions = new Map<string, () => void>();
  const audioDestination = new MediaStreamAudioDestinationNode(audioContext);
  master.connect(audioDestination);

  function startRecording(feed: FeedId, path: string): () => void {
    const context = createCanvasContext(1280, 720);
    const detachCanvas = attachCanvas(feed, context);
    const tracks = [
      ...context.canvas.captureStream().getTracks(),
      ...audioDestination.stream.getTracks(),
    ];
    const recorder = new MediaRecorder(new MediaStream(tracks), { mimeType: 'video/mp4' });
    const enqueue = createSerialQueue();
    recorder.ondataavailable = ({ data }) => enqueue(() => uploadFile(path, data, 'PATCH'));
    recorder.start(RECORDING_CHUNK_MS);
    return () => {
      recorder.stop();
      detachCanvas();
    };
  }

  onCommand('startOutput', ({ runId, feed, destination }) => {
    const stopRecording =
      destination.kind === 'file' ? startRecording(feed, destination.path) : undefined;
    const timer = setTimeout(
      () => emitEvent({ type: 'outputStatus', runId, status: 'live' }),
      CONNECTION_DELAY_MS,
    );
    stopFunctions.set(runId, () => {
      clearTimeout(timer);
      stopRecording?.();
    });
  });
  onCommand('stopOutput', ({ runId }) => {
    stopFunctions.get(runId)?.();
    stopFunctions.delete(runId);
    emitEvent({ type: 'outputStatus', runId, status: 'stopped' });
  });
}
