import path from 'node:path';
import { startHostEngine } from '../../../dev/engine/host-engine';
import type { Destination, OutputStats } from '../../../src/domain/engine/output-protocol';
import type { EngineEvent } from '../../../src/domain/engine/protocol';
import { waitUntil } from '../../wait-until';
import { addCleanup, createTemporaryDirectory } from '../support/cleanup';
import { decodeCenterColors, runFfmpeg } from '../support/media';
import { createClipSceneCommands } from '../support/output-scene';
import type { Receiver } from '../support/receiver';

export const VIDEO_BITRATE_KBPS = 1500;
export const PASSPHRASE = 'correct&horse?battery';

export function createRtmpDestination(url: string, streamKey = 'key'): Destination {
  return { kind: 'rtmp', url, streamKey };
}

export function createSrtDestination(
  receiver: Receiver,
  passphrase: string | null = null,
  streamKey = 'key',
): Destination {
  const streamId = receiver.getSrtStreamId(streamKey);
  return { kind: 'srt', url: receiver.srtUrl, streamId, passphrase, latencyMs: 500 };
}

/** Names the feed of each frame by its centre: the clip's is grey, and Preview's is white. */
export function decodeFeeds(filePath: string) {
  return decodeCenterColors(filePath).map(([luma]) =>
    luma > 200 ? 'preview' : luma > 100 ? 'program' : 'black',
  );
}

/** Starts the real engine at 360p, with a moving clip on Program. */
export async function startOutputEngine(caFilePath?: string) {
  const directory = createTemporaryDirectory();
  const clipPath = path.join(directory, 'clip.mp4');
  const pattern = 'testsrc2=s=640x360:r=30:d=2,drawbox=280:140:80:80:gray:fill';
  runFfmpeg(['-f', 'lavfi', '-i', pattern, '-preset', 'ultrafast', clipPath]);

  const engine = startHostEngine(caFilePath ? { SSL_CERT_FILE: caFilePath } : {});
  addCleanup(engine.stop);
  const events: EngineEvent[] = [];
  engine.subscribeToEvents((event) => events.push(event));
  createClipSceneCommands(clipPath, 360).forEach(engine.sendCommand);
  await waitUntil(() =>
    events.some((event) => event.type === 'mediaPosition' && event.positionUs > 0),
  );

  function startRun(runId: string, destination: Destination, feed = 'program') {
    const videoBitrateKbps = VIDEO_BITRATE_KBPS;
    engine.sendCommand({ type: 'startOutput', runId, feed, destination, videoBitrateKbps });

    /** Each entry is `live`, `stopped` or an error code. */
    const getStatuses = () =>
      events.flatMap((event) =>
        event.type === 'outputStatus' && event.runId === runId
          ? [event.status === 'failed' ? event.errorCode : event.status]
          : [],
      );
    const getStats = (): OutputStats[] =>
      events.flatMap((event) =>
        event.type === 'outputStats' && event.runId === runId ? [event] : [],
      );
    async function waitForEnd() {
      await waitUntil(() => getStatuses().some((status) => status !== 'live'));
      return getStatuses();
    }

    return {
      getStatuses,
      getStats,
      waitForEnd,
      waitForLive: () => waitUntil(() => getStatuses().includes('live')),
      /** Waits for `count` more statistics events, which come once a second. */
      waitForStats(count: number) {
        const expectedCount = getStats().length + count;
        return waitUntil(() => getStats().length >= expectedCount);
      },
      setFeed: (newFeed: string) =>
        engine.sendCommand({ type: 'setOutputFeed', runId, feed: newFeed }),
      stop() {
        engine.sendCommand({ type: 'stopOutput', runId });
        return waitForEnd();
      },
    };
  }

  function startRecording() {
    const filePath = path.join(directory, 'recording.mp4');
    return { ...startRun('recording', { kind: 'file', path: filePath }), filePath };
  }

  return { startRun, startRecording };
}
