import type { FeedId } from '../../../src/domain/engine/scene-protocol';
import { createSerialQueue } from '../../../src/utils/create-serial-queue';
import { uploadFile } from '../browser-file-system';
import type { AttachCanvas } from '../create-canvas-view';
import { simulatedCongestion, simulatedOverload } from '../simulated-health';
import { createCanvasContext, type StandInContext } from './stand-in-context';

const CONNECTION_DELAY_MS = 400;
const REPORT_INTERVAL_MS = 1000;

interface Run {
  setFeed(feed: FeedId): void;
  /** Resolves when the file is complete. */
  stop(): Promise<void>;
}

const SIMULATED_STREAM: Run = { setFeed: () => undefined, stop: async () => undefined };

/** Records with MediaRecorder, and pretends to connect streams. Nothing leaves the browser. */
export function startOutputs(
  { audioContext, onCommand, emitEvent }: StandInContext,
  attachCanvas: AttachCanvas,
  master: AudioNode,
): void {
  const runs = new Map<string, Run>();
  const audioDestination = new MediaStreamAudioDestinationNode(audioContext);
  master.connect(audioDestination);

  function startRecording(feed: FeedId, path: string): Run {
    const context = createCanvasContext(1280, 720);
    let detachCanvas = attachCanvas(feed, context);
    const tracks = [
      ...context.canvas.captureStream().getTracks(),
      ...audioDestination.stream.getTracks(),
    ];
    const recorder = new MediaRecorder(new MediaStream(tracks), { mimeType: 'video/mp4' });
    const enqueue = createSerialQueue();
    recorder.ondataavailable = ({ data }) => enqueue(() => uploadFile(path, data, 'PATCH'));
    recorder.start(REPORT_INTERVAL_MS);
    return {
      setFeed(nextFeed) {
        detachCanvas();
        detachCanvas = attachCanvas(nextFeed, context);
      },
      stop() {
        detachCanvas();
        recorder.stop();
        return new Promise((resolve) => (recorder.onstop = () => enqueue(async () => resolve())));
      },
    };
  }

  /** Reports made-up statistics near `targetKbps`. Returns a function that stops them. */
  function startReports(runId: string, targetKbps: number, isStream: boolean): () => void {
    const totals = { droppedFrameCount: 0, writtenByteCount: 0 };
    const timer = setInterval(() => {
      const congestion = isStream ? simulatedCongestion.getValue() : 0;
      const bitrateKbps = targetKbps * (0.96 + Math.random() * 0.12) * (1 - congestion / 2);
      totals.droppedFrameCount += Math.round(congestion * 12);
      totals.writtenByteCount += bitrateKbps * 125;
      emitEvent({ type: 'outputStats', runId, bitrateKbps, congestion, ...totals });
    }, REPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  onCommand('startOutput', ({ runId, feed, destination, videoBitrateKbps }) => {
    const isStream = destination.kind !== 'file';
    const run = isStream ? SIMULATED_STREAM : startRecording(feed, destination.path);
    const stopReports = startReports(runId, videoBitrateKbps, isStream);
    const timer = setTimeout(
      () => emitEvent({ type: 'outputStatus', runId, status: 'live' }),
      CONNECTION_DELAY_MS,
    );
    runs.set(runId, {
      setFeed: run.setFeed,
      stop() {
        clearTimeout(timer);
        stopReports();
        return run.stop();
      },
    });
  });
  onCommand('setOutputFeed', ({ runId, feed }) => runs.get(runId)?.setFeed(feed));
  onCommand('stopOutput', async ({ runId }) => {
    const run = runs.get(runId);
    if (run) {
      runs.delete(runId);
      await run.stop();
      emitEvent({ type: 'outputStatus', runId, status: 'stopped' });
    }
  });

  setInterval(() => {
    const lateFrameRatio = simulatedOverload.getValue() ? 0.3 : 0;
    emitEvent({
      type: 'engineStats',
      frameCount: 0,
      lateFrameCount: 0,
      lateFrameRatio,
      renderLoad: 0,
    });
  }, REPORT_INTERVAL_MS);
}
